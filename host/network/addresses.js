import net from "node:net";
import { byLikelihood, kindOf } from "./adapters.js";
import { systemEntries } from "./systemEntries.js";

const isWildcard = (bind) => !bind || bind === "0.0.0.0" || bind === "::";

/** An address as it stands in a URL. */
export function urlAddress(address) {
  const plain = address.replace(/^::ffff:(?=\d+\.)/, "");
  return net.isIPv6(plain) ? `[${plain}]` : plain;
}

function outwardEntries(bind, entries) {
  return entries
    .filter(({ family, internal }) => family === "IPv4" && !internal)
    .filter(({ address }) => isWildcard(bind) || address === bind)
    .sort(byLikelihood);
}

/** Each `{ address, adapter }` of a host bound to `bind`, the likeliest first. Never empty. */
export function reachableAddresses(bind, entries = systemEntries()) {
  const outward = outwardEntries(bind, entries).map(({ address, adapter }) => ({
    address,
    adapter,
  }));
  if (outward.length) return outward;
  const address = isWildcard(bind) ? "127.0.0.1" : bind;
  const own = entries.find((entry) => entry.address === address && !entry.internal);
  return [{ address: urlAddress(address), adapter: own?.adapter ?? "this computer only" }];
}

/** Where mDNS goes: never loopback, and into a VPN only if the host is bound to it. */
export const discoverableAddresses = (bind, entries) =>
  outwardEntries(bind, entries)
    .filter((entry) => !isWildcard(bind) || kindOf(entry) !== "vpn")
    .map(({ address, adapter, cidr }) => ({ address, adapter, cidr }));
