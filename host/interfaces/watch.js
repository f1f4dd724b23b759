import { watch } from "node:fs";

// An editor's save is several events, and the file is whole only after the last.
const SETTLE_MS = 25;

// Events do not come from a network share, a link's target, or a folder that was replaced.
const POLL_MS = 1000;

/** Calls `look()` whenever the folder may have changed. Gives `{ lookAgain(ms), close() }`. */
export function watchFolder(folder, look) {
  const polling = setInterval(look, POLL_MS);
  let settling;
  let watcher;

  function lookAgain(ms) {
    clearTimeout(settling);
    settling = setTimeout(look, ms);
  }

  try {
    watcher = watch(folder, () => lookAgain(SETTLE_MS)).on("error", () => watcher.close());
  } catch {
    // The system has run out of watches, and polling carries on alone.
  }

  return {
    lookAgain,
    close() {
      clearInterval(polling);
      clearTimeout(settling);
      watcher?.close();
    },
  };
}
