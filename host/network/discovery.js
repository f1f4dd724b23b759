import { EventEmitter } from "node:events";
import { isDeepStrictEqual } from "node:util";
import { isLoopback } from "../../protocol/links.js";
import { phoneAddresses } from "../web/phoneAddresses.js";
import { sharesSubnet } from "./adapters.js";
import { discoverableAddresses, reachableAddresses, urlAddress } from "./addresses.js";
import { openLink } from "./link.js";
import { createNeighbours } from "./neighbours.js";
import { recordsOf } from "./records.js";
import { systemEntries } from "./systemEntries.js";
import { watchAdapters } from "./watchAdapters.js";

const ASK_WHEN_IDLE_MS = 10_000;
const ASK_GAP_MS = 1000;

/**
 * Advertises the host and listens for others, on each adapter as it comes and goes. Emits
 * "addresses" with the new `reachableAddresses` when they change, whether enabled or not.
 */
export function startDiscovery(host, { enabled }) {
  const events = new EventEmitter();
  const neighbours = createNeighbours();
  const links = new Map();
  const warned = new Set();
  const atStart = systemEntries();
  let reachable = reachableAddresses(host.bind, atStart);
  let askedAt = -Infinity;

  function open(entry, addresses) {
    const link = openLink(entry, recordsOf(host, addresses), {
      onHost: (other) => other.id !== host.id && neighbours.heard(entry, other),
      onError({ code }) {
        if (warned.has(code)) return;
        warned.add(code);
        host.log.warn(
          `Phones cannot discover this host: UDP port 5353 is not available (${code}). ` +
            "The QR code and the address still work.",
        );
      },
    });
    return { ...link, entry, addresses };
  }

  function followAdapters(all) {
    const entries = enabled ? discoverableAddresses(host.bind, all) : [];
    const wanted = new Map(
      entries.map((entry) => {
        // Wi-Fi and a cable into one network must say the same, or each would flush the other.
        const addresses = entries.map((e) => e.address).filter((a) => sharesSubnet(entry, a));
        return [JSON.stringify([entry, addresses]), () => open(entry, addresses)];
      }),
    );
    for (const [key, link] of links) {
      if (wanted.has(key)) continue;
      links.delete(key);
      neighbours.forget(link.entry);
      // The new records replace the old ones, and a goodbye could arrive after them.
      link.close({ goodbye: false });
    }
    for (const [key, openIt] of wanted) if (!links.has(key)) links.set(key, openIt());
  }

  function onChange(all) {
    followAdapters(all);
    const previous = reachable;
    reachable = reachableAddresses(host.bind, all);
    if (!isDeepStrictEqual(previous, reachable)) events.emit("addresses", reachable);
  }

  function ask() {
    if (performance.now() - askedAt < ASK_GAP_MS) return;
    askedAt = performance.now();
    neighbours.asked();
    for (const [key, link] of links) {
      if (!link.isDeaf()) link.ask();
      else {
        link.close({ goodbye: false });
        links.set(key, open(link.entry, link.addresses));
      }
    }
  }

  followAdapters(atStart);
  const timer = setInterval(ask, ASK_WHEN_IDLE_MS);
  const onError = ({ message }) =>
    host.log.warn(`Changes of address are no longer followed: ${message}`);
  const stopWatching = isLoopback(host.bind) ? null : watchAdapters(atStart, { onChange, onError });

  return Object.assign(events, {
    /** This host, at the address that the asker reached it by, and then the others. */
    nearby(requestAddress) {
      ask();
      const { id, name, version, port, secure } = host;
      const reached = urlAddress(requestAddress);
      const [{ address }] = phoneAddresses(host, [{ address: reached }]);
      return [{ id, name, version, secure, address, port }, ...neighbours.list(reached)];
    },
    async close() {
      clearInterval(timer);
      const closing = [...links.values()].map((link) => link.close({ goodbye: true }));
      links.clear();
      await Promise.all([...closing, stopWatching?.()]);
    },
  });
}
