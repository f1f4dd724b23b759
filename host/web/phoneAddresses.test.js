import assert from "node:assert/strict";
import { test } from "node:test";
import { phoneAddresses } from "./phoneAddresses.js";

const reachable = [
  { address: "192.168.1.20", adapter: "Wi-Fi" },
  { address: "10.0.0.5", adapter: "Ethernet" },
];
const order = (tlsNames) => phoneAddresses({ tlsNames }, reachable).map(({ address }) => address);

test("without a certificate, the adapters keep their order", () => {
  assert.deepEqual(order([]), ["192.168.1.20", "10.0.0.5"]);
});

test("what the certificate covers comes first, if a phone can reach it", () => {
  const names = ["localhost", "desk.test", "10.9.9.9", "10.0.0.5"];
  assert.deepEqual(order(names), ["10.0.0.5", "desk.test", "192.168.1.20"]);
});
