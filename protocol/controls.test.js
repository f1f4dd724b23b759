import assert from "node:assert/strict";
import test from "node:test";
import fc from "fast-check";
import { fitValue, fractionOf, isOn, valueAt, withDefaults } from "./controls.js";

const number = fc.double({ min: -1e6, max: 1e6, noNaN: true });
const step = fc.option(fc.double({ min: 1e-3, max: 1e3, noNaN: true }), { nil: undefined });
const control = fc.record({ min: number, max: number, step });
const holds = (...args) => fc.assert(fc.property(...args), { seed: 1, numRuns: 500 });

test("a fitted value lies in the range, whichever way round it runs", () =>
  holds(control, fc.double({ noNaN: true }), (c, v) => {
    const fitted = fitValue(c, v);
    return fitted >= Math.min(c.min, c.max) && fitted <= Math.max(c.min, c.max);
  }));

test("the host changes nothing when it fits a value that the phone has fitted", () =>
  holds(control, number, (c, v) => fitValue(c, fitValue(c, v)) === fitValue(c, v)));

test("the ends of the travel are exactly min and max", () =>
  holds(control, (c) => valueAt(c, 0) === c.min && valueAt(c, 1) === c.max));

test("steps count from min, and leave no rounding dust", () => {
  assert.equal(fitValue({ min: 0, max: 1, step: 0.1 }, 0.31), 0.3);
  assert.equal(fitValue({ min: 1, max: 9, step: 2 }, 4.2), 5);
  assert.equal(fitValue({ min: 10, max: 0, step: 3 }, 5), 4);
});

test("a control whose min exceeds its max is on at its max", () => {
  const mute = { min: 1, max: 0 };
  assert.deepEqual([isOn(mute, 0), isOn(mute, 1), fractionOf(mute, 0.25)], [true, false, 0.75]);
});

test("defaults follow the control's range and its shape on the screen", () => {
  const full = withDefaults({ id: "a", kind: "xy", x: 0, y: 0, w: 0.4, h: 0.5, min: -1 }, 1.6);
  assert.deepEqual(
    [full.max, full.value, full.value2, full.label, full.orientation],
    [1, -1, -1, "", "h"],
  );
});
