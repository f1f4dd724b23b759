import assert from "node:assert/strict";
import { test } from "node:test";
import { Packet } from "sacn";
import { createRig, hex } from "./test/rig.js";

const CONTROLS = [
  { id: "first", send: [{ to: "rig", channel: 1 }] },
  { id: "fine", send: [{ to: "rig", channel: 2, bits: 16 }] },
  { id: "last", send: [{ to: "rig", channel: 512, range: [0, 200] }] },
];
const LEVELS = `80 4000 ${"00".repeat(508)} c8`;

async function play(target, options) {
  const rig = createRig(options);
  rig.load({ rig: target }, CONTROLS);
  rig.touch("first", 0.5);
  rig.touch("fine", 0.25);
  rig.touch("last", 1);
  await rig.wait();
  return rig;
}

test("an Art-Net frame, byte for byte", async () => {
  const [{ bytes, address, port }] = (
    await play({ type: "artnet", host: "10.0.0.7", universe: 0x1234 })
  ).sent;
  assert.deepEqual([address, port], ["10.0.0.7", 6454]);
  //                           "Art-Net"        OpDmx v14  seq phys universe length
  assert.deepEqual(bytes, hex(`4172742d4e657400 0050  000e 01  00   3412     0200 ${LEVELS}`));
});

test("an sACN frame, byte for byte, to the universe's multicast group", async () => {
  const [{ bytes, address, port }] = (await play({ type: "sacn", universe: 0x0102 })).sent;
  assert.deepEqual([address, port], ["239.255.1.2", 5568]);
  const root = "0010 0000 4153432d45312e3137000000 726e 00000004 00112233445546778899aabbccddeeff";
  //                                 "Desk"                      priority sync seq options universe
  const framing = `7258 00000002 4465736b ${"00".repeat(60)} 64       0000 00  00      0102`;
  const dmp = "720b 02 a1 0000 0001 0201 00";
  assert.deepEqual(bytes, hex(root + framing + dmp + LEVELS));
});

test("another sACN implementation reads the frame, and a long name is cut between characters", async () => {
  const target = { type: "sacn", host: "10.0.0.7", port: 6000, universe: 63999 };
  const [{ bytes, port }] = (await play(target, { name: "é".repeat(40) })).sent;
  const { universe, priority, payloadAsBuffer } = new Packet(bytes);
  assert.deepEqual([port, universe, priority, payloadAsBuffer], [6000, 63999, 100, hex(LEVELS)]);
  assert.equal(bytes.toString("utf8", 44, 108), `${"é".repeat(31)}\0\0`);
});

test("Art-Net counts from 1 to 255 and sACN from 0 to 255", async () => {
  const cases = [
    { type: "artnet", at: 12, around: [254, 255, 1, 2] },
    { type: "sacn", at: 111, around: [253, 254, 255, 0] },
  ];
  for (const { type, at, around } of cases) {
    const rig = await play({ type, host: "10.0.0.7", universe: 1 });
    await rig.wait(240_000);
    assert.deepEqual(
      rig.sent.slice(253, 257).map(({ bytes }) => bytes[at]),
      around,
    );
  }
});

test("removing an sACN universe ends its stream with three packets, and forgets its levels", async () => {
  const rig = await play({ type: "sacn", universe: 1 });
  await rig.wait(2000);
  const before = rig.sent.length;
  rig.load({}, []);
  await rig.wait(5000);
  assert.deepEqual(
    rig.sent.slice(before).map(({ bytes }) => [bytes[111] - before, bytes[112], bytes[126]]),
    [0, 1, 2].map((n) => [n, 0x40, 0x80]),
  );
  assert.deepEqual([rig.outputs.save(), rig.sockets.size], [{ senders: {} }, 0]);
});

test("quitting neither ends an sACN stream nor sends a blackout", async () => {
  const rig = await play({ type: "sacn", universe: 1 });
  await rig.outputs.close();
  await rig.wait(5000);
  assert(rig.sent.every(({ bytes }) => bytes[112] === 0 && bytes[126] === 0x80));
  assert.deepEqual([rig.sockets.size, rig.clock.countTimers()], [0, 0]);
});
