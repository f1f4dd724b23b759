import assert from "node:assert/strict";
import test from "node:test";
import fc from "fast-check";
import { interfaceUrl, parseAddress, parseLink, parseRemoteLink, socketUrl } from "./links.js";

test("an address as people type or paste it", () => {
  const cases = {
    "192.168.1.20": ["192.168.1.20", undefined, undefined],
    " 192.168.1.20:8080 ": ["192.168.1.20", 8080, undefined],
    "192,168,1,20": ["192.168.1.20", undefined, undefined],
    "002.000.000.010": ["2.0.0.10", undefined, undefined],
    "HTTP://Desk.local:8080/i/show/": ["desk.local", 8080, "show"],
    "desk.local./i/Caf%C3%A9?x=1": ["desk.local", undefined, "Café"],
    "https://desk.lan": ["desk.lan", 443, undefined],
    "[fe80::1]:81": ["[fe80::1]", 81, undefined],
  };
  for (const [typed, expected] of Object.entries(cases)) {
    const { address, port, interfaceId } = parseAddress(typed);
    assert.deepEqual([address, port, interfaceId], expected, typed);
  }
});

test("an address that cannot be used gets a message that names the part at fault", () => {
  for (const typed of ["", "192.168.1", "192.168.1.256", "my desk", "a@b", "desk.1", "[::zz]"]) {
    assert.match(parseAddress(typed).error, /address like/, typed);
  }
  for (const typed of ["desk:0", "desk:65536", "desk:80a"]) {
    assert.match(parseAddress(typed).error, /^Port/, typed);
  }
});

test("a code is a local or a remote link, and nothing else", () => {
  assert.deepEqual(parseLink("https://desk.local:8443/i/show"), {
    kind: "local",
    address: "desk.local",
    port: 8443,
    secure: true,
    interfaceId: "show",
  });
  assert.deepEqual(parseLink("https://Relay.example:443/r/Ab_9"), {
    kind: "remote",
    origin: "https://relay.example",
    linkId: "Ab_9",
  });
  for (const text of [
    "desk.local:8080/i/show",
    "http://desk.local:8080/",
    "http://desk.local:8080/i/",
    "http://desk.local:8080/i/a/b",
    "http://desk.local:8080/i/%E0",
    "http://desk.local:8080/i/show?x",
    "http://user:word@desk.local:8080/i/show",
    "ftp://desk.local:8080/i/show",
    "http://relay.example/r/abc",
    "http://127.0.0.1:8443/r/abc",
    "WIFI:S:Stage;T:WPA;P:x;;",
  ]) {
    assert.equal(parseLink(text), null, text);
  }
});

test("a pasted remote link may be plain http on loopback alone", () => {
  assert.equal(parseRemoteLink("http://127.0.0.1:8443/r/abc").origin, "http://127.0.0.1:8443");
  assert.equal(parseRemoteLink("http://127.0.0.1.relay.example/r/abc"), null);
});

test("every link that a host makes is read back as it was", () => {
  const endpoint = fc.record({
    address: fc.oneof(fc.ipV4(), fc.constant("desk.local")),
    port: fc.oneof(fc.constantFrom(80, 443), fc.integer({ min: 1, max: 65535 })),
    secure: fc.boolean(),
  });
  fc.assert(
    fc.property(endpoint, fc.string({ unit: "grapheme", minLength: 1 }), (at, interfaceId) => {
      assert.deepEqual(parseLink(interfaceUrl(at, interfaceId)), {
        kind: "local",
        ...at,
        interfaceId,
      });
    }),
    { seed: 3, numRuns: 300 },
  );
});

test("no text makes a parser throw, or yields a socket URL that would crash Android", () => {
  const piece = fc.constantFrom(
    "http://",
    "https://",
    "/i/",
    "/r/",
    ":",
    ".",
    ",",
    "[",
    "]",
    "%",
    "1",
    "a",
    "0x",
    "xn--",
  );
  const text = fc
    .array(fc.oneof(piece, piece, fc.string({ maxLength: 3 })))
    .map((all) => all.join(""));
  fc.assert(
    fc.property(text, (typed) => {
      parseLink(typed);
      const found = parseAddress(typed);
      return (
        Boolean(found.error) ||
        URL.canParse(socketUrl({ ...found, port: found.port ?? 1 }, found.interfaceId))
      );
    }),
    { seed: 4, numRuns: 3000 },
  );
});
