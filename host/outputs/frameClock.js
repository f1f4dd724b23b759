/** DMX carries at most 44 frames a second. */
const FRAME_MS = 23;
const REFRESH_MS = 800;

/** A timer is up to this late on an idle computer, which must not slow the beat. */
const SLACK_MS = 1.5;

/**
 * One beat for all universes, so that a master fader moves them in the same instant. At each frame
 * it calls every `member(refresh)`, which says whether it needs the very next one too.
 */
export function createFrameClock(clock) {
  const members = new Set();
  let frameAt = -Infinity;
  let refreshAt = -Infinity;
  let hurrying = false;
  let timer;

  function tickAt(time) {
    timer = clock.setTimeout(tick, Math.max(1, Math.round(time - clock.performance.now())));
  }

  function tick() {
    const now = clock.performance.now();
    const due = frameAt + FRAME_MS;
    frameAt = now - due < SLACK_MS ? due : now;
    const refresh = now >= refreshAt - SLACK_MS;
    if (refresh) refreshAt = now + REFRESH_MS;
    hurrying = false;
    for (const member of members) if (member(refresh)) hurrying = true;
    if (members.size) tickAt(Math.max(frameAt + FRAME_MS, hurrying ? 0 : refreshAt));
  }

  return {
    /** Asks for a frame as soon as one may leave, and makes the caller a member. */
    hurry(member) {
      members.add(member);
      if (hurrying) return;
      hurrying = true;
      clock.clearTimeout(timer);
      timer = undefined;
      if (clock.performance.now() < frameAt + FRAME_MS) tickAt(frameAt + FRAME_MS);
      // Not at once: the other channels of this touch (red, green, blue) belong in the same frame.
      else queueMicrotask(tick);
    },
    leave(member) {
      members.delete(member);
      if (members.size || !timer) return;
      clock.clearTimeout(timer);
      hurrying = false;
    },
  };
}
