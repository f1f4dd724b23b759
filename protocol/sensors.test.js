import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { mapSensor } from "./sensors.js";

const bound = fc.double({ min: -1e9, max: 1e9, noNaN: true });
const mapping = fc
  .record({ inMin: bound, inMax: bound, outMin: bound, outMax: bound })
  .filter(({ inMin, inMax }) => inMin !== inMax);
const check = (...args) => fc.assert(fc.property(...args), { seed: 6, numRuns: 5000 });

test("a reading is clamped, then scaled", () => {
  const tilt = { inMin: -90, inMax: 90, outMin: 0, outMax: 1 };
  const mapped = [-120, -90, 0, 45, 90, 400].map((reading) => mapSensor(tilt, reading));
  assert.deepEqual(mapped, [0, 0, 0.5, 0.75, 1, 1]);
});

test("either range may run backwards", () => {
  assert.equal(mapSensor({ inMin: 90, inMax: -90, outMin: 0, outMax: 1 }, 45), 0.25);
  assert.equal(mapSensor({ inMin: -90, inMax: 90, outMin: 100, outMax: 0 }, 45), 25);
});

test("a mapped value never leaves its output range", () => {
  check(mapping, fc.double({ noNaN: true }), (ranges, reading) => {
    const { outMin, outMax } = ranges;
    const value = mapSensor(ranges, reading);
    return value >= Math.min(outMin, outMax) && value <= Math.max(outMin, outMax);
  });
});

test("the ends of the input give exactly the ends of the output", () => {
  check(
    mapping,
    (ranges) =>
      mapSensor(ranges, ranges.inMin) === ranges.outMin &&
      mapSensor(ranges, ranges.inMax) === ranges.outMax,
  );
});
