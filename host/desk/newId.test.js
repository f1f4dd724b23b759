import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { newId } from "./newId.js";

test("an id reads like its title", () => {
  assert.equal(newId("  Scène 2: Große Bühne! ", []), "scene-2-grosse-buhne");
  assert.equal(newId("照明", []), "interface");
  assert.equal(newId("../../etc/passwd", []), "etc-passwd");
});

test("an id is never a Windows device, nor another file in other capitals", () => {
  assert.equal(newId("AUX", []), "aux-2");
  assert.equal(newId("COM¹", []), "com1-2");
  assert.equal(newId("Show", ["SHOW.JSON", "show-2.json"]), "show-3");
});

test("any title gives a short, plain, unused file name", () => {
  const property = fc.property(fc.string({ unit: "binary", maxLength: 300 }), (title) => {
    const first = newId(title, []);
    const second = newId(title, [`${first}.json`]);
    assert.notEqual(first, second);
    for (const id of [first, second]) assert.match(id, /^(?=.{1,44}$)[a-z\d]+(-[a-z\d]+)*$/);
  });
  fc.assert(property, { seed: 1 });
});
