import { readAdvert } from "../../../protocol/advert";
import { isPort, parseHostname } from "../../../protocol/links";
import joinScan from "./scanner";
import createTracker from "./tracker";

const PATIENCE_MS = 3000;

const INSTEAD = "Scan the QR code or type the address.";
const CANNOT_SEARCH = `This phone could not search the network. ${INSTEAD}`;
const NOT_ALLOWED = "Allow Local Network for this app in the phone's settings, then pull down.";
const noAddress = (name) => `Found ${name}, but no address to reach it at. ${INSTEAD}`;
const noAnswer = (name) =>
  `Found ${name}, but it does not answer. If it is running, allow it through that computer's firewall.`;

/** Apple's codes for a search that the user's Local Network setting forbids. */
const DENIED = /-65570|-72008/;
/** These are about one service, often a dead one, or about a scan that is over. */
const HARMLESS = /Resolving service|Stopping service|During Stop|-72007/;

export const canBrowse = (networkType) => networkType === "wifi" || networkType === "ethernet";

/** Android gives one address, perhaps IPv6, or none; iOS may give only a name, ending in a dot. */
function endpointsOf({ addresses = [], host, port }, advert) {
  if (!isPort(port)) return [];
  const usable = (list) => list.map((text) => parseHostname(text ?? "")).filter(Boolean);
  const given = [...new Set([...usable(addresses), ...advert.addresses])];
  const tried = given.length ? given : usable([host]);
  return tried.map((address) => ({ address, port, secure: advert.secure }));
}

/**
 * Looks for hosts until the function that it gives is called. `onFound(host)` is called when a
 * host answers, and again every few seconds while it does. `onError(message)` does not end the
 * search, and says each thing once.
 */
export function browse({ onFound, onGone, onError }) {
  const tracker = createTracker({ onFound, onGone });
  const idsByName = new Map();
  const said = new Set();
  const waits = new Map();
  let stopped = false;

  function say(message) {
    if (stopped || said.has(message)) return;
    said.add(message);
    onError(message);
  }

  /** Says the message unless `arrived` is called with it in time. */
  function sayUnlessArrived(message) {
    if (!waits.has(message)) waits.set(message, setTimeout(say, PATIENCE_MS, message));
  }
  const arrived = (message) => clearTimeout(waits.get(message));

  async function resolved(service) {
    const advert = readAdvert(service.txt ?? {});
    const endpoints = endpointsOf(service, advert);
    if (!endpoints.length) return sayUnlessArrived(noAddress(service.name));
    arrived(noAddress(service.name));
    idsByName.set(service.name, advert.id);
    // A quick refusal is a host that has quit and lingers in the cache. Silence may be a firewall.
    const silence = noAnswer(advert.name || service.name);
    sayUnlessArrived(silence);
    await tracker.consider(endpoints);
    arrived(silence);
  }

  sayUnlessArrived(CANNOT_SEARCH);
  const leaveScan = joinScan({
    scan: tracker.recheckAll,
    start: () => arrived(CANNOT_SEARCH),
    found: (name) => sayUnlessArrived(noAddress(name)),
    resolved,
    remove(name) {
      arrived(noAddress(name));
      // Android also reports a loss when multicast is merely dropped, so the host has the last word.
      tracker.recheck(idsByName.get(name));
    },
    error({ message }) {
      if (HARMLESS.test(message)) return;
      arrived(CANNOT_SEARCH);
      say(DENIED.test(message) ? NOT_ALLOWED : CANNOT_SEARCH);
    },
  });

  return () => {
    stopped = true;
    waits.forEach((timer) => clearTimeout(timer));
    tracker.stop();
    leaveScan();
  };
}
