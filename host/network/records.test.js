import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { askedFor, goodbyeTo, hostsIn, recordsOf, SERVICE } from "./records.js";

const about = {
  id: "0123abcd-ef",
  name: "Front of house",
  version: "2.2.0",
  port: 8080,
  secure: false,
};
const records = recordsOf({ ...about, tlsNames: [] }, ["192.168.1.20"]);
const heard = (answers) => hostsIn({ answers, additionals: [] }, "192.168.1.99");

test("a host's records read back as that host, and its goodbye as its leaving", () => {
  const host = { ...about, address: "192.168.1.20" };
  assert.deepEqual(heard(records), [{ ...host, leaving: false }]);
  assert.deepEqual(heard(goodbyeTo(records)), [{ ...host, leaving: true }]);
});

test("an https host is offered under a name on its certificate", () => {
  const tlsNames = ["localhost", "desk.example.org"];
  const [host] = heard(recordsOf({ ...about, secure: true, tlsNames }, ["192.168.1.20"]));
  assert.deepEqual([host.address, host.secure], ["desk.example.org", true]);
});

test("any name makes one DNS label, which ends in the host's id", () => {
  fc.assert(
    fc.property(fc.string({ unit: "binary", maxLength: 80, size: "max" }), (text) => {
      const [{ data }] = recordsOf({ ...about, tlsNames: [], name: `a.b.${text}` }, []);
      const [label, ...rest] = data.split(".");
      assert.equal(rest.join("."), SERVICE);
      assert.ok(Buffer.byteLength(label) <= 63 && label.endsWith(" (0123abcd)"));
    }),
    { seed: 1 },
  );
});

test("a question is answered in any case, unless the asker has a fresh answer", () => {
  const ask = (name, type, answers = []) =>
    askedFor(records, { questions: [{ name, type }], answers });
  const [pointer, service, text] = records;
  assert.deepEqual(ask(SERVICE.toUpperCase(), "PTR"), [pointer]);
  assert.deepEqual(ask(pointer.data, "ANY"), [service, text]);
  assert.deepEqual(ask(SERVICE, "PTR", [pointer]), []);
  assert.deepEqual(ask(SERVICE, "PTR", [{ ...pointer, ttl: 30 }]), [pointer]);
  assert.deepEqual(ask("_http._tcp.local", "PTR"), []);
});

test("other services, and adverts without an id or a port, are not hosts", () => {
  const changed = (type, change) => records.map((r) => (r.type === type ? { ...r, ...change } : r));
  assert.deepEqual(heard(changed("SRV", { name: "Printer._ipp._tcp.local" })), []);
  assert.deepEqual(
    heard(changed("TXT", { data: [Buffer.from([0xff, 0x3d]), Buffer.alloc(0)] })),
    [],
  );
  assert.deepEqual(heard(changed("SRV", { data: { target: "desk.local", port: 0 } })), []);
});
