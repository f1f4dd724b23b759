import { copyFile } from "node:fs/promises";
import path from "node:path";
import { throttle } from "../throttle.js";
import { readStored, writeStored } from "./stored.js";

// Leaves a slow disk the rest of the second that a crash may cost.
const SAVE_MS = 400;
const RETRY_MS = 2000;

async function readSaved(file, log) {
  let damage;
  const saved = await readStored(file, (cause) => (damage = cause));
  if (damage) {
    log.warn(`Cannot use ${file}: ${damage}. Controls start at the values in their files.`);
    // The next save replaces it, and a newer version of the host may still be able to read it.
    await copyFile(file, `${file}.unreadable`).catch(() => {});
  }
  return saved ?? {};
}

/**
 * The values, DMX levels and port that outlive a restart. No failure here stops the show. `saved` is
 * from the last run; after `keep(collect)`, each `touch()` has what `collect()` gives written soon.
 */
export async function openState(stateFolder, log) {
  const file = path.join(stateFolder, "state.json");
  const saved = await readSaved(file, log);
  let collect;
  let open = false;
  let writing = null;
  let stale = false;
  let failing = false;
  let retry;

  async function write() {
    stale = false;
    try {
      await writeStored(file, collect());
      if (failing) log.info("Values are being saved again.");
      failing = false;
    } catch ({ code, message }) {
      if (!failing) {
        const cause = code === "ENOSPC" ? "the disk is full" : (code ?? message);
        log.warn(
          `Cannot save ${file}: ${cause}. The show goes on, but a restart loses new values.`,
        );
      }
      failing = true;
      clearTimeout(retry);
      retry = setTimeout(touch, RETRY_MS).unref();
    }
  }

  const saving = throttle(SAVE_MS, () => {
    // On the next turn, so that the touch which asked for it has been answered first.
    writing ??= new Promise(setImmediate).then(write).then(() => {
      writing = null;
      if (stale) touch();
    });
  });

  function touch() {
    stale = true;
    if (open) saving.request();
  }

  return {
    saved,
    touch,
    keep(collector) {
      collect = collector;
      open = true;
      touch();
    },
    async close() {
      open = false;
      saving.stop();
      await writing;
      if (collect) await write();
    },
  };
}
