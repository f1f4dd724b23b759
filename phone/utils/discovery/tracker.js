import { originOf } from "../../../protocol/links";
import { fetchHost } from "../hostApi";

const ANSWER_WITHIN_MS = 4000;

/**
 * Turns rumours of hosts into a list of those that answer, each once. An advert proves nothing:
 * the system's cache keeps a dead host for minutes, and its address may be another host's by now.
 */
export default function createTracker({ onFound, onGone }) {
  const listed = new Map();
  const idsByOrigin = new Map();
  const asking = new Map();
  let stopped = false;

  function ask(endpoint) {
    const origin = originOf(endpoint);
    if (!asking.has(origin)) {
      const request = new AbortController();
      const timer = setTimeout(() => request.abort(), ANSWER_WITHIN_MS);
      const answer = fetchHost(endpoint, { signal: request.signal })
        .then((about) => ({ ...about, ...endpoint }))
        .finally(() => {
          clearTimeout(timer);
          asking.delete(origin);
        });
      asking.set(origin, { request, answer });
    }
    return asking.get(origin).answer;
  }

  function drop(id) {
    idsByOrigin.delete(originOf(listed.get(id)));
    listed.delete(id);
    onGone(id);
  }

  function list(host) {
    const origin = originOf(host);
    const tenant = idsByOrigin.get(origin);
    if (tenant !== undefined && tenant !== host.id) drop(tenant);
    if (listed.has(host.id)) idsByOrigin.delete(originOf(listed.get(host.id)));
    listed.set(host.id, host);
    idsByOrigin.set(origin, host.id);
    if (!stopped) onFound(host);
  }

  async function recheck({ address, port, secure }) {
    const endpoint = { address, port, secure };
    const host = await ask(endpoint).catch(() => null);
    // By now the host may have been found at a new address.
    const id = idsByOrigin.get(originOf(endpoint));
    if (stopped || id === undefined) return;
    if (host) list(host);
    else drop(id);
  }

  return {
    /** Lists the host at whichever of its endpoints answers first. Gives whether one did. */
    async consider(endpoints) {
      if (endpoints.some((endpoint) => idsByOrigin.has(originOf(endpoint)))) return true;
      const host = await Promise.any(endpoints.map(ask)).catch(() => null);
      if (host && !stopped) list(host);
      return Boolean(host);
    },
    recheck: (id) => listed.has(id) && recheck(listed.get(id)),
    recheckAll: () => [...listed.values()].forEach(recheck),
    stop() {
      stopped = true;
      for (const { request } of asking.values()) request.abort();
    },
  };
}
