let noSleep;

/**
 * Keeps the screen on until the function that it gives is called. On plain http there is no wake
 * lock, so the library plays a silent video, which a browser starts only as a touch ends. The system
 * may stop either without a word, so every touch is another chance.
 */
export default function stayAwake() {
  const listening = new AbortController();
  const { signal } = listening;

  async function wake() {
    try {
      const { default: NoSleep } = await import("nosleep.js");
      noSleep ??= new NoSleep();
      // The library renews a real wake lock by itself.
      const held = navigator.wakeLock && noSleep.isEnabled;
      if (!held && !signal.aborted) await noSleep.enable();
    } catch {
      // The browser refused this time, and the show goes on.
    }
  }

  for (const type of ["pointerup", "keyup"]) addEventListener(type, wake, { signal });
  if (navigator.wakeLock) wake();
  return () => {
    listening.abort();
    noSleep?.disable();
  };
}
