// Node has no event for a change of address, so the adapters are listed every second. That can block
// for tens of milliseconds on Windows, which a fader would show, so this file runs itself in a thread.
import { isDeepStrictEqual } from "node:util";
import { parentPort, Worker, workerData } from "node:worker_threads";
import { systemEntries } from "./systemEntries.js";

const CHECK_MS = 1000;

/** Calls `onChange` with the system's entries whenever they differ from `known`. Gives the way to stop. */
export function watchAdapters(known, { onChange, onError }) {
  const worker = new Worker(new URL(import.meta.url), { workerData: { adapters: known } });
  worker.on("message", onChange).on("error", onError);
  return () => worker.off("message", onChange).terminate();
}

if (workerData?.adapters) {
  let known = workerData.adapters;
  setInterval(() => {
    const entries = systemEntries();
    if (!isDeepStrictEqual(entries, known)) parentPort.postMessage(entries);
    known = entries;
  }, CHECK_MS);
}
