import { setTimeout as sleep } from "node:timers/promises";

export { sleep };

/**
 * Polls until `check` gives something truthy without throwing, and returns that. The limit only
 * ends a test that would hang: speed is the benchmark's business.
 */
export async function until(check, limitMs = 20_000) {
  const end = Date.now() + limitMs;
  for (;;) {
    try {
      const result = await check();
      if (result) return result;
      throw new Error(`Never became true: ${check}`);
    } catch (error) {
      if (Date.now() > end) throw error;
    }
    await sleep(15);
  }
}

/** As until, for a function that asserts. */
export const eventually = (assertion, limitMs) =>
  until(async () => {
    await assertion();
    return true;
  }, limitMs);
