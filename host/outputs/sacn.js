// ANSI E1.31 data packets.
import { describeUniverse, openUniverse, universeKey } from "./dmx.js";
import { CHANNELS } from "./dmxLevels.js";

const PORT = 5568;
const PRIORITY = 100;
const STREAM_TERMINATED = 0x40;

const LAYERS = { root: 16, framing: 38, dmp: 115 };
const AT = { cid: 22, name: 44, priority: 108, sequence: 111, options: 112, universe: 113 };
const HEADER_BYTES = 126;
const NAME_BYTES = 63;

function blankPacket(universe, { id, name }) {
  const packet = Buffer.alloc(HEADER_BYTES + CHANNELS);
  packet.writeUInt16BE(0x0010, 0);
  packet.write("ASC-E1.17", 4);
  // Each layer starts with fixed flags and its length to the end of the packet, then its vector.
  for (const start of Object.values(LAYERS)) {
    packet.writeUInt16BE(0x7000 | (packet.length - start), start);
  }
  packet.writeUInt32BE(4, LAYERS.root + 2);
  packet.writeUInt32BE(2, LAYERS.framing + 2);
  packet.write(id.replaceAll("-", ""), AT.cid, 16, "hex");
  // Buffer never writes part of a character, and the 64th byte stays NUL.
  packet.write(name, AT.name, NAME_BYTES);
  packet[AT.priority] = PRIORITY;
  packet.writeUInt16BE(universe, AT.universe);
  // Set property; one-byte values; from address 0 in steps of 1; the start code and the channels.
  packet.set([0x02, 0xa1, 0, 0, 0, 1], LAYERS.dmp + 2);
  packet.writeUInt16BE(1 + CHANNELS, LAYERS.dmp + 8);
  return packet;
}

const complete = (target) => ({
  ...target,
  host: target.host ?? `239.255.${target.universe >> 8}.${target.universe & 0xff}`,
  port: target.port ?? PORT,
});

export { describeSend } from "./dmx.js";
export const describeTarget = (target) => `sACN ${describeUniverse(complete(target))}`;
export const keyOf = (target) => universeKey(complete(target));

export function open(target, context) {
  const blank = blankPacket(target.universe, context.source);

  function encode(levels, count, options = 0) {
    const packet = Buffer.from(blank);
    packet[AT.sequence] = count % 256;
    packet[AT.options] = options;
    packet.set(levels, HEADER_BYTES);
    return packet;
  }

  return openUniverse(complete(target), context, {
    encode,
    farewell: (levels, count) => [0, 1, 2].map((n) => encode(levels, count + n, STREAM_TERMINATED)),
  });
}
