import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { readAdvert, writeAdvert } from "./advert.js";

const asObject = (strings) => Object.fromEntries(strings.map((text) => text.split("=")));
const host = { id: "a1", name: "Régie", version: "2.2.0", addresses: ["10.0.0.2", "10.0.0.3"] };

test("an advert is ASCII, and has tls=1 only for https", () => {
  const plain = ["id=a1", "name=R%C3%A9gie", "version=2.2.0", "addresses=10.0.0.2%2C10.0.0.3"];
  assert.deepEqual(writeAdvert(host), plain);
  assert.deepEqual(writeAdvert({ ...host, secure: true }), [...plain, "tls=1"]);
});

test("any name fits a TXT string, and is read back whole or cut between characters", () => {
  fc.assert(
    fc.property(fc.string({ unit: "binary", maxLength: 120, size: "max" }), (name) => {
      const strings = writeAdvert({ ...host, name });
      for (const text of strings) assert.match(text, /^[!-~]{1,255}$/);
      const read = readAdvert(asObject(strings));
      assert.ok(name.startsWith(read.name));
      if (encodeURIComponent(name).length <= 250) assert.equal(read.name, name);
      assert.deepEqual(read.addresses, host.addresses);
    }),
    { seed: 1 },
  );
});

test("a record that someone else wrote gives what can be used of it", () => {
  assert.deepEqual(readAdvert({ name: "100% Desk", addresses: "fe80::1,a/b,10.0.0.2", tls: "0" }), {
    id: "",
    name: "100% Desk",
    version: "",
    secure: false,
    addresses: ["10.0.0.2"],
  });
});
