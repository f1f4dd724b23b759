import { describeUniverse, openUniverse, universeKey } from "./dmx.js";

const PORT = 6454;
const HEADER_BYTES = 18;
const OP_DMX = 0x5000;
const PROTOCOL_VERSION = 14;

/** An ArtDmx packet. Its sequence skips 0, which would tell a node not to check the order. */
function encodeArtDmx(universe, levels, count) {
  const packet = Buffer.alloc(HEADER_BYTES + levels.length);
  packet.write("Art-Net");
  packet.writeUInt16LE(OP_DMX, 8);
  packet.writeUInt16BE(PROTOCOL_VERSION, 10);
  packet[12] = (count % 255) + 1;
  packet.writeUInt16LE(universe, 14);
  packet.writeUInt16BE(levels.length, 16);
  packet.set(levels, HEADER_BYTES);
  return packet;
}

const complete = (target) => ({ ...target, port: target.port ?? PORT });

export { describeSend } from "./dmx.js";
export const describeTarget = (target) => `Art-Net ${describeUniverse(complete(target))}`;
export const keyOf = (target) => universeKey(complete(target));

export const open = (target, context) =>
  openUniverse(complete(target), context, {
    encode: (levels, count) => encodeArtDmx(target.universe, levels, count),
  });
