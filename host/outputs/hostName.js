import { isIP } from "node:net";

const RECHECK_MS = 10_000;

export const plainHost = (host) => (host === "localhost" ? "127.0.0.1" : host);

/**
 * Keeps `address` current without ever making a send wait for the resolver. An address that once
 * worked outlives a failed lookup: mDNS often misses a device that is still there.
 */
export function followHost(host, { lookup, clock }, onChange) {
  const literal = isIP(host) !== 0;
  let dueAt = literal ? Infinity : 0;
  const name = {
    address: literal ? host : null,
    missing: false,
    refresh() {
      // A resolver may take half a minute to give up, and the operator should not wait for that.
      if (dueAt === Infinity) name.missing = !name.address;
      if (clock.performance.now() < dueAt) return;
      dueAt = Infinity;
      lookup(host, { family: 4 }, (error, address) => {
        if (!error) name.address = address;
        name.missing = !name.address;
        dueAt = name.missing ? 0 : clock.performance.now() + RECHECK_MS;
        onChange();
      });
    },
  };
  return name;
}
