// What a host says of itself in its mDNS TXT record. iOS reads TXT as ASCII, so values are
// percent-encoded. Android reports one address, perhaps IPv6, so the addresses are repeated here.
import { parseHostname } from "./links.js";

const MAX_ENTRY_BYTES = 255;
const MAX_ADDRESSES = 4;

/** `key=value`, without the last parts if they would not fit. */
function entry(key, parts, separator) {
  let text = `${key}=`;
  for (const [index, part] of parts.entries()) {
    const longer = text + encodeURIComponent(index ? separator + part : part);
    if (longer.length > MAX_ENTRY_BYTES) break;
    text = longer;
  }
  return text;
}

/** The record's strings. */
export function writeAdvert({ id, name, version, secure, addresses }) {
  return [
    entry("id", [id]),
    entry("name", [...name.toWellFormed()], ""),
    entry("version", [version]),
    entry("addresses", addresses.slice(0, MAX_ADDRESSES), ","),
    ...(secure ? ["tls=1"] : []),
  ];
}

function decode(value) {
  try {
    return decodeURIComponent(value ?? "");
  } catch {
    return value;
  }
}

/** Reads a record, given as an object of strings, which anyone on the network may have written. */
export function readAdvert(txt) {
  const addresses = decode(txt.addresses).split(",", MAX_ADDRESSES).map(parseHostname);
  return {
    id: decode(txt.id),
    name: decode(txt.name),
    version: decode(txt.version),
    secure: txt.tls === "1",
    addresses: addresses.filter(Boolean),
  };
}
