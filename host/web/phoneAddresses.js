import { isIP } from "node:net";
import { isLoopback } from "../../protocol/links.js";

/**
 * The `{ address, adapter }` pairs to offer a phone, the likeliest first, given what
 * reachableAddresses found. Over https, a phone accepts only what is on the certificate.
 */
export function phoneAddresses({ tlsNames }, reachable) {
  const certified = reachable.filter(({ address }) => tlsNames.includes(address));
  const names = tlsNames
    .filter((name) => !isIP(name) && !isLoopback(name))
    .map((address) => ({ address, adapter: "name on the certificate" }));
  return [...new Set([...certified, ...names, ...reachable])];
}
