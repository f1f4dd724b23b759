import assert from "node:assert/strict";
import { test } from "node:test";
import { createNeighbours } from "./neighbours.js";

const house = { address: "192.168.1.20", cidr: "192.168.1.20/24" };
const lights = { address: "2.0.0.20", cidr: "2.0.0.20/8" };

test("a host on two networks is listed once, on the asker's", () => {
  const neighbours = createNeighbours();
  neighbours.heard(house, { id: "a", address: "192.168.1.5" });
  neighbours.heard(lights, { id: "a", address: "2.0.0.5" });
  assert.deepEqual(neighbours.list("2.0.0.20"), [{ id: "a", address: "2.0.0.5" }]);
  assert.deepEqual(neighbours.list("[::1]"), [{ id: "a", address: "192.168.1.5" }]);
  neighbours.forget(house);
  assert.deepEqual(neighbours.list("192.168.1.20"), [{ id: "a", address: "2.0.0.5" }]);
});

test("a host stays through two lost answers, and goes after three", () => {
  const neighbours = createNeighbours();
  neighbours.heard(house, { id: "a" });
  const counts = [1, 2, 3, 4].map(() => (neighbours.asked(), neighbours.list("").length));
  assert.deepEqual(counts, [1, 1, 1, 0]);
});

test("a flood of adverts neither grows the list for ever nor pushes a known host out", () => {
  const neighbours = createNeighbours();
  for (let id = 0; id < 5000; id++) neighbours.heard(house, { id, port: 1 });
  neighbours.heard(house, { id: 0, port: 2 });
  assert.equal(neighbours.list("").length, 256);
  assert.deepEqual(neighbours.list("")[0], { id: 0, port: 2 });
});
