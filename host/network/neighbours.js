import { sharesSubnet } from "./adapters.js";

const MAX_SIGHTINGS = 256;
const MISSED_QUESTIONS = 3;

/** The other hosts heard on each adapter. One that crashes sends no goodbye, so silence counts too. */
export function createNeighbours() {
  const sightings = new Map();
  return {
    heard(entry, { leaving, ...host }) {
      const key = `${entry.address} ${host.id}`;
      if (leaving) sightings.delete(key);
      else if (sightings.has(key) || sightings.size < MAX_SIGHTINGS) {
        sightings.set(key, { entry, host, missed: 0 });
      }
    },
    asked() {
      for (const [key, sighting] of sightings) {
        if (sighting.missed++ === MISSED_QUESTIONS) sightings.delete(key);
      }
    },
    forget(entry) {
      for (const [key, sighting] of sightings) if (sighting.entry === entry) sightings.delete(key);
    },
    /** Each host once: on the network of `address` if it was heard there. */
    list(address) {
      const hosts = new Map();
      for (const { entry, host } of sightings.values()) {
        if (!hosts.has(host.id) || sharesSubnet(entry, address)) hosts.set(host.id, host);
      }
      return [...hosts.values()];
    },
  };
}
