import os from "node:os";

/** Every address of this computer, as `os.networkInterfaces` gives it, with its `adapter`'s name. */
export function systemEntries() {
  try {
    return Object.entries(os.networkInterfaces()).flatMap(([adapter, entries]) =>
      entries.map((entry) => ({ ...entry, adapter })),
    );
  } catch {
    // Some sandboxes refuse to list adapters. The host still serves this computer.
    return [];
  }
}
