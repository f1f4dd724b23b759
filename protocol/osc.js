export const OSC_ADDRESS_RULE = "Must start with / and contain no spaces";

// A NUL would end the string early on the wire.
export const isOscAddress = (text) => /^\/[^\s\0]*$/.test(text);

const utf8 = new TextEncoder();

// An OSC string ends in one to four NULs, which bring it to a multiple of four bytes.
const paddedLength = (bytes) => (bytes.length & ~3) + 4;

function tagOf(arg) {
  if ("bool" in arg) return arg.bool ? "T" : "F";
  return Object.keys(arg)[0];
}

/**
 * Encodes one OSC 1.0 message. Each argument is `{ f }`, `{ i }`, `{ s }` or `{ bool }`.
 * @returns {Uint8Array}
 */
export function encodeOsc({ address, args }) {
  const parts = [
    { text: utf8.encode(address) },
    { text: utf8.encode(`,${args.map(tagOf).join("")}`) },
    ...args
      .filter((arg) => !("bool" in arg))
      .map((arg) => ("s" in arg ? { text: utf8.encode(arg.s) } : arg)),
  ];
  const sizeOf = (part) => (part.text ? paddedLength(part.text) : 4);
  const packet = new Uint8Array(parts.reduce((sum, part) => sum + sizeOf(part), 0));
  const view = new DataView(packet.buffer);
  let offset = 0;
  for (const part of parts) {
    if (part.text) packet.set(part.text, offset);
    else if ("f" in part) view.setFloat32(offset, part.f);
    else view.setInt32(offset, part.i);
    offset += sizeOf(part);
  }
  return packet;
}
