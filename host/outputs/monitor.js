const KEPT = 100;

/**
 * The latest messages. They are put into words only when somebody looks, and each direction has
 * its own ring, so that a flood of feedback does not hide the cue that went out.
 */
export function createMonitor(clock) {
  const rings = { in: [], out: [] };
  const counts = { in: 0, out: 0 };
  let order = 0;
  return {
    record(direction, target, describe, subject) {
      const entry = { order: order++, at: clock.Date.now(), direction, target, describe, subject };
      rings[direction][counts[direction]++ % KEPT] = entry;
    },
    /** Oldest first. */
    recent: () =>
      [...rings.in, ...rings.out]
        .sort((a, b) => a.order - b.order)
        .map(({ at, direction, target, describe, subject }) => ({
          at,
          direction,
          target,
          text: describe(subject),
        })),
  };
}
