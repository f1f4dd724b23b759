import assert from "node:assert/strict";
import { test } from "node:test";
import { mayUseDesk } from "./guard.js";

const from = (remoteAddress, headers, socket) =>
  mayUseDesk({
    method: "GET",
    socket: { remoteAddress, ...socket },
    headers: { host: "localhost:8080", ...headers },
  });

test("only a loopback peer may use the desk, however its address is written", () => {
  for (const peer of ["127.0.0.1", "127.8.0.2", "::1", "::ffff:127.0.0.1"]) assert.ok(from(peer));
  for (const peer of ["192.168.1.20", "::ffff:10.0.0.2", "fe80::1%eth0", undefined]) {
    assert.equal(from(peer), false);
  }
});

test("the desk's own origin includes its scheme", () => {
  const headers = { origin: "https://localhost:8080" };
  assert.equal(from("::1", headers, { encrypted: true }), true);
  assert.equal(from("::1", headers), false);
});
