import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { KINDS } from "../../../protocol/controls.js";
import { checkInterface } from "../../../protocol/interfaceFile.js";
import * as edits from "./edits.js";
import { gridOf, moved, resized } from "./grid.js";

const GRID = gridOf(32, 1.6);
const RECT = { x: 0.015, y: 0.03, w: 0.1125, h: 0.5 };
const SHOW = {
  targets: {
    desk: { type: "osc", host: "127.0.0.1", port: 9000 },
    rig: { type: "artnet", host: "127.0.0.1", universe: 0 },
  },
  controls: [
    { id: "a", kind: "fader", ...RECT, send: [{ to: "desk", address: "/a", on: "press" }] },
    { id: "b", kind: "fader", ...RECT, send: [{ to: "rig", channel: 3 }] },
  ],
};

test("new controls fill free places, with ids of their own and no defaults", () => {
  const file = ["fader", "fader"].reduce((f, kind) => edits.addControl(f, kind, GRID), {
    controls: [],
  });
  assert.deepEqual(file.controls, [
    { id: "fader1", kind: "fader", x: 0, y: 0, w: 0.125, h: 0.6 },
    { id: "fader2", kind: "fader", x: 0.125, y: 0, w: 0.125, h: 0.6 },
  ]);
});

test("a target's sends follow its new name, and go when it goes", () => {
  const renamed = edits.renameTarget(SHOW, "desk", "x32");
  assert.deepEqual(Object.keys(renamed.targets), ["x32", "rig"]);
  assert.equal(renamed.controls[0].send[0].to, "x32");
  assert.equal(renamed.controls[1], SHOW.controls[1]);
  assert.equal("send" in edits.removeTarget(SHOW, "desk").controls[0], false);
});

test("a send keeps what its new target can use, and no channel is guessed", () => {
  assert.deepEqual(edits.retypeTarget(SHOW, "rig", "sacn").controls, SHOW.controls);
  assert.deepEqual(edits.aimSend(SHOW, 0, 0, "rig").controls[0].send, [{ to: "rig", on: "press" }]);
});

test("a drag along one axis leaves the other as it was written", () => {
  assert.deepEqual(moved(RECT, [0.1, 0], GRID), { ...RECT, x: 0.125 });
  assert.deepEqual(resized(RECT, [0, 0.11], GRID), { ...RECT, h: 0.62 });
});

test("any run of adding, copying, moving and resizing gives a file that loads, on the surface", () => {
  const travel = fc.double({ min: -2, max: 2, noNaN: true });
  const step = fc.tuple(fc.constantFrom(...KINDS), fc.constantFrom(moved, resized), travel, travel);
  const aspect = fc.double({ min: 0.1, max: 10, noNaN: true });
  const columns = fc.constantFrom(16, 48, 256);
  const property = fc.property(fc.array(step), aspect, columns, (steps, shape, across) => {
    const grid = gridOf(across, shape);
    let file = { aspect: shape, controls: [] };
    for (const [kind, gesture, ...by] of steps) {
      const { controls } = edits.addControl(file, kind, grid);
      const dragged = { ...controls.at(-1), ...gesture(controls.at(-1), by, grid) };
      const last = controls.length - 1;
      file = edits.duplicateControl({ ...file, controls: controls.with(-1, dragged) }, last, grid);
    }
    assert.equal(checkInterface(file).problems, undefined);
    for (const { x, y, w, h } of file.controls) assert.ok(x + w < 1.00001 && y + h < 1.00001);
  });
  fc.assert(property, { seed: 1, numRuns: 60 });
});
