import assert from "node:assert/strict";
import test from "node:test";
import fc from "fast-check";
import { fromBuffer } from "osc-min";
import { encodeOsc, isOscAddress } from "./osc.js";

const hex = (message) => Buffer.from(encodeOsc(message)).toString("hex");

test("packets, byte for byte", () => {
  assert.equal(hex({ address: "/go", args: [] }), "2f676f00" + "2c000000");
  assert.equal(
    hex({ address: "/mix", args: [{ f: 0.5 }, { bool: true }, { i: -2 }, { s: "é" }] }),
    "2f6d697800000000" + "2c66546973000000" + "3f000000" + "fffffffe" + "c3a90000",
  );
});

test("another decoder reads back whatever is encoded", () => {
  const text = fc.string({ unit: "grapheme" }).filter((s) => !s.includes("\0"));
  const arg = fc.oneof(
    fc.record({ f: fc.float({ noNaN: true }) }),
    fc.record({ i: fc.integer() }),
    fc.record({ s: text }),
    fc.record({ bool: fc.boolean() }),
  );
  fc.assert(
    fc.property(text, fc.array(arg), (name, args) => {
      const decoded = fromBuffer(Buffer.from(encodeOsc({ address: `/${name}`, args })));
      assert.equal(decoded.address, `/${name}`);
      assert.deepEqual(
        decoded.args.map(({ value }) => value),
        args.map((each) => Object.values(each)[0]),
      );
    }),
    { seed: 2, numRuns: 300 },
  );
});

test("an address starts with a slash and has no space of any kind", () => {
  assert.ok(isOscAddress("/cue/1.5/start"));
  for (const bad of ["", "tilt", "tilt x", "/tilt x", "/a\u00a0b", "/a\n", "/a\0b"]) {
    assert.equal(isOscAddress(bad), false, JSON.stringify(bad));
  }
});
