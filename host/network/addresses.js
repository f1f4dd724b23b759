import net from "node:net";
import os from "node:os";
import { byLikelihood, kindOf } from "./adapters.js";

const isWildcard = (bind) => !bind || bind === "0.0.0.0" || bind === "::";

/** An address as it stands in a URL. */
export function urlAddress(address) {
  const plain = address.replace(/^::ffff:(?=\d+\.)/, "");
  return net.isIPv6(plain) ? `[${plain}]` : plain;
}

function systemEntries() {
  try {
    return Object.entries(os.networkInterfaces()).flatMap(([adapter, entries]) =>
      entries.map((entry) => ({ ...entry, adapter })),
    );
  } catch {
    // Some sandboxes refuse to list adapters. The host still serves this computer.
    return [];
  }
}

function outwardEntries(bind) {
  return systemEntries()
    .filter(({ family, internal }) => family === "IPv4" && !internal)
    .filter(({ address }) => isWildcard(bind) || address === bind)
    .sort(byLikelihood);
}

/** Each `{ address, adapter }` of a host bound to `bind`, the likeliest first. Never empty. */
export function reachableAddresses(bind) {
  const outward = outwardEntries(bind).map(({ address, adapter }) => ({ address, adapter }));
  if (outward.length) return outward;
  const address = isWildcard(bind) ? "127.0.0.1" : bind;
  const own = systemEntries().find((entry) => entry.address === address && !entry.internal);
  return [{ address: urlAddress(address), adapter: own?.adapter ?? "this computer only" }];
}

/** Where mDNS goes: never loopback, and into a VPN only if the host is bound to it. */
export const discoverableAddresses = (bind) =>
  outwardEntries(bind)
    .filter((entry) => !isWildcard(bind) || kindOf(entry) !== "vpn")
    .map(({ address, adapter, cidr }) => ({ address, adapter, cidr }));
