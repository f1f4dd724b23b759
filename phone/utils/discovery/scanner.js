import Zeroconf from "react-native-zeroconf";
import { SERVICE_TYPE } from "../../../protocol/links";

// The library reports a service once per scan, so only a new scan shows a new address or port.
const RESCAN_MS = 5000;
const EVENTS = ["start", "found", "resolved", "remove", "error"];

// The native half has one scan, which every instance would share and any of them could stop.
const listeners = new Set();
let zeroconf;
let timer;

function tell(event, detail) {
  for (const listener of [...listeners]) if (listeners.has(listener)) listener[event](detail);
}

function scan() {
  clearTimeout(timer);
  timer = setTimeout(scan, RESCAN_MS);
  tell("scan");
  try {
    if (!zeroconf) {
      zeroconf = new Zeroconf();
      // "stop" is left out: a rescan emits the old scan's after the new one has begun.
      for (const event of EVENTS) zeroconf.on(event, (detail) => tell(event, detail));
    }
    zeroconf.scan(SERVICE_TYPE, "tcp", "local.");
  } catch (error) {
    tell("error", error);
  }
}

/** Starts a fresh scan. `listener` has a function for "scan" and for each of the library's events. */
export default function joinScan(listener) {
  listeners.add(listener);
  scan();
  return () => {
    if (!listeners.delete(listener) || listeners.size) return;
    clearTimeout(timer);
    try {
      zeroconf.stop();
    } catch {
      // A build without the native half has no scan to stop, and has already said so.
    }
  };
}
