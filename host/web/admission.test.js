import assert from "node:assert/strict";
import { X509Certificate } from "node:crypto";
import { test } from "node:test";
import { generate } from "selfsigned";
import { createAdmission } from "./admission.js";

const altNames = [
  { type: 2, value: "desk.venue.test" },
  { type: 2, value: "*.shared.test" },
  { type: 7, ip: "198.51.100.7" },
];
const { cert } = await generate([{ name: "commonName", value: "Venue" }], {
  extensions: [{ name: "subjectAltName", altNames }],
});
const admit = createAdmission({
  allowHosts: ["tunnel.example.test"],
  certificate: new X509Certificate(cert),
  system: {
    hostname: () => "FOH.campus.test",
    networkInterfaces: () => ({ eth: [{ address: "2.0.0.1" }, { address: "2001:db8::1" }] }),
  },
});

function passes(host, origin) {
  try {
    admit({ headers: { host, origin } });
    return true;
  } catch (error) {
    assert.equal(error.status, 403);
    return false;
  }
}

const words = (text) => text.trim().split(/\s+/);

const LOCAL = words(`
  127.0.0.1 127.9.9.9:8080 [::1]:8080 10.0.0.5 172.16.0.1 172.31.255.255 192.168.1.20:8080
  169.254.3.4 [fe80::1] [fd12::1] [::ffff:192.168.1.20]
  2.0.0.1:8080 [2001:db8:0::1] foh.campus.test desk.venue.test 198.51.100.7
  localhost:8080 desk DESK.LOCAL desk.local.:8080 a.b.lan desk.internal desk.home.arpa
  tunnel.example.test:443`);

const FOREIGN = words(`
  example.test 203.0.113.9 2.0.0.2 172.15.0.1 172.32.0.1 100.64.0.1 0.0.0.0 3405803785 [2001:db8::2]
  [::ffff:203.0.113.9] campus.test venue.test .venue.test x.desk.venue.test x.tunnel.example.test
  desk.local.example.test 192.168.1.20.example.test notlan.testlan home.arpa
  example.test@localhost localhost@example.test localhost/x example.test#.local localhost:x`);

test("local names and addresses pass, as Host and as Origin", () => {
  assert.deepEqual(
    LOCAL.filter((name) => !passes(name)),
    [],
  );
  assert.deepEqual(
    LOCAL.filter((name) => !passes("localhost", `https://${name}`)),
    [],
  );
});

test("all others are refused, as Host and as Origin", () => {
  assert.deepEqual(
    FOREIGN.filter((name) => passes(name, "http://localhost")),
    [],
  );
  assert.deepEqual(
    FOREIGN.filter((name) => passes("localhost", `http://${name}`)),
    [],
  );
  assert.equal(passes(undefined), false);
});

test("an Origin that is not an http(s) URL is refused", () => {
  for (const origin of [
    "null",
    "",
    "file://",
    "ws://localhost",
    "moz-extension://abc",
    "localhost",
  ]) {
    assert.equal(passes("localhost", origin), false, origin);
  }
});

test("a wildcard certificate names this host, but not its neighbours' pages", () => {
  assert.equal(passes("us.shared.test", "https://us.shared.test"), true);
  assert.equal(passes("us.shared.test", "https://them.shared.test"), false);
});

test("a refusal says how to allow the name", () => {
  assert.throws(
    () => admit({ headers: { host: "example.test:80" } }),
    /--allow-host example.test$/,
  );
});
