export default {
  /** Steady, but on some systems it stands still while the device sleeps. */
  now: () => performance.now(),
  /** Counts sleep too, but may be set back. */
  date: () => Date.now(),
  setTimeout: (callback, ms) => setTimeout(callback, ms),
  clearTimeout: (timer) => clearTimeout(timer),
};
