import assert from "node:assert/strict";
import test from "node:test";
import { edgeOf, fires, levelOf, oscMessage } from "./sends.js";

const fader = { kind: "fader", min: 0, max: 100 };
const xy = { kind: "xy", min: 0, max: 1 };
const argsFor = (send, control, touch) =>
  oscMessage({ address: "/a", ...send }, control, touch).args;

test("OSC carries the value as it is, one float for each axis", () => {
  assert.deepEqual(argsFor({}, fader, { v: 42 }), [{ f: 42 }]);
  assert.deepEqual(argsFor({}, xy, { v: 0.25, v2: 1 }), [{ f: 0.25 }, { f: 1 }]);
  assert.deepEqual(argsFor({ axis: 2 }, xy, { v: 0.25, v2: 1 }), [{ f: 1 }]);
});

test("typed arguments keep their fixed values, and a range maps the rest", () => {
  const args = [{ i: 3 }, { s: "v" }, { i: "v" }, { f: "v" }, { bool: "v" }, { bool: false }];
  assert.deepEqual(argsFor({ args, range: [0, 10] }, fader, { v: 75 }), [
    { i: 3 },
    { s: "v" },
    { i: 8 },
    { f: 7.5 },
    { bool: true },
    { bool: false },
  ]);
});

test("a range that runs backwards turns a boolean over too", () => {
  const send = { args: [{ i: "v" }, { bool: "v" }], range: [1, 0] };
  assert.deepEqual(argsFor(send, fader, { v: 100 }), [{ i: 0 }, { bool: false }]);
});

test("MIDI and DMX levels fill their field unless given a range", () => {
  assert.equal(levelOf({}, fader, { v: 50 }, 255), 128);
  assert.equal(levelOf({}, { min: 1, max: 0 }, { v: 0 }, 127), 127);
  assert.equal(levelOf({ range: [10, 20], axis: 2 }, xy, { v: 0, v2: 0.5 }, 255), 15);
});

test("when each kind of send fires", () => {
  const touches = [{ edge: "press" }, { edge: "release" }, { edge: "release", forced: true }, {}];
  const when = (send) => touches.map((touch) => Number(fires(send, touch))).join("");
  assert.equal(when({ address: "/level" }), "1111");
  assert.equal(when({ address: "/level", on: "release" }), "0110");
  assert.equal(when({ address: "/go", args: [] }), "1000");
  assert.equal(when({ address: "/cue", args: [{ s: "v" }] }), "1000");
  assert.equal(when({ address: "/stop", args: [], on: "release" }), "0100");
  assert.equal(when({ program: 0 }), "1000");
  assert.equal(when({ bytes: [0xfa] }), "1000");
});

test("a switch has an edge at every touch, and a fader only on arriving at an end", () => {
  const toggle = { kind: "toggle", min: 0, max: 1 };
  assert.deepEqual([edgeOf(toggle, 1, 1), edgeOf(toggle, 0, 1)], ["press", "release"]);
  assert.deepEqual(
    [edgeOf(fader, 100, 90), edgeOf(fader, 100, 100), edgeOf(fader, 50, 0), edgeOf(fader, 0, 5)],
    ["press", undefined, undefined, "release"],
  );
});
