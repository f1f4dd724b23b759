import { PING_MS, WATCHDOG_MS } from "../protocol/timing.js";

// The steady clock stands still while a Linux laptop sleeps, and the calendar can be set back.
const stamp = () => ({ steady: performance.now(), calendar: Date.now() });
const ageOf = (then) => Math.max(performance.now() - then.steady, Date.now() - then.calendar);

/**
 * Sends numbered pings with `ping(payload)`, and calls `onSilence` once the newest answered one was
 * sent too long ago. Counting from the sending means that answers which come late prove nothing.
 */
export function startWatchdog({ ping, onSilence }) {
  const unanswered = [];
  let sent = 0;
  let proof = stamp();
  let deadline;

  const overdue = () => ageOf(proof) >= WATCHDOG_MS;

  function check() {
    if (overdue()) onSilence();
    else deadline = setTimeout(check, WATCHDOG_MS - ageOf(proof));
  }

  const pinging = setInterval(() => {
    const payload = String(++sent);
    unanswered.push({ payload, at: stamp() });
    ping(payload);
  }, PING_MS);
  check();

  return {
    /** After a stall, what waited in the socket may be read before the timer gets its turn. */
    overdue,

    /** Says whether the pong answers one of our pings. A peer may skip to the latest. */
    answer(payload) {
      const index = unanswered.findIndex((each) => each.payload === payload);
      if (index >= 0) proof = unanswered.splice(0, index + 1).at(-1).at;
      return index >= 0;
    },

    stop() {
      clearInterval(pinging);
      clearTimeout(deadline);
    },
  };
}
