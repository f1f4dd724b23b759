import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { parseServer } from "./remote.js";
import { frame, parseFrame, parseOffer } from "./uplink.js";

const SEEDED = { seed: 7 };

test("a server is understood as people type or paste it", () => {
  const cases = {
    " Relay.Example.org ": "https://relay.example.org",
    "HTTPS://relay.example.org:443/": "https://relay.example.org",
    "relay.example.org:8443": "https://relay.example.org:8443",
    "https://relay.example.org/r/abc": "https://relay.example.org",
    "http://localhost:8443": "http://localhost:8443",
    "http://[::1]:8443": "http://[::1]:8443",
  };
  for (const [typed, origin] of Object.entries(cases)) {
    assert.deepEqual(parseServer(typed), { origin });
  }
});

test("a server is refused if a password could go astray on the way", () => {
  for (const typed of ["http://relay.example.org", "http://127.0.0.1.example.org"]) {
    assert.match(parseServer(typed).error, /Must be https/);
  }
  for (const typed of [
    "",
    "ftp://a",
    "https://good.test@bad.test",
    "good.test\\.bad.test",
    "a:0",
  ]) {
    assert.match(parseServer(typed).error, /Must be an address/, typed);
  }
});

test("a server's origin is one that a URL parser reads the same way", () => {
  fc.assert(
    fc.property(
      fc.webUrl({ validSchemes: ["https"], authoritySettings: { withPort: true } }),
      (url) => {
        const { origin } = parseServer(url);
        if (origin) assert.equal(origin, new URL(url).origin);
      },
    ),
    SEEDED,
  );
});

test("any body crosses the uplink unchanged, and no text makes its parsers throw", () => {
  fc.assert(
    fc.property(fc.nat(), fc.oneof(fc.string({ unit: "binary" }), fc.json()), (phone, body) => {
      assert.deepEqual(parseFrame(frame("say", phone, body)), { kind: "say", phone, body });
      assert.equal(parseFrame(` ${body}`), null);
      assert.equal(parseOffer(body), null);
    }),
    SEEDED,
  );
});
