let noSleep;

/**
 * Keeps the screen on until the function that it gives is called. On plain http there is no wake
 * lock, so the library plays a silent video, which a browser allows only as a touch ends. Hiding the
 * page stops either, so every touch is another chance.
 */
export default function stayAwake() {
  const listening = new AbortController();
  const { signal } = listening;
  let awake = false;

  async function wake() {
    if (awake || document.hidden) return;
    awake = true;
    try {
      const { default: NoSleep } = await import("nosleep.js");
      noSleep ??= new NoSleep();
      if (!signal.aborted) await noSleep.enable();
    } catch {
      awake = false;
    }
  }

  function onVisibility() {
    awake = false;
    wake();
  }

  for (const type of ["pointerup", "touchend", "keyup"]) addEventListener(type, wake, { signal });
  document.addEventListener("visibilitychange", onVisibility, { signal });
  if (navigator.wakeLock) wake();
  return () => {
    listening.abort();
    noSleep?.disable();
  };
}
