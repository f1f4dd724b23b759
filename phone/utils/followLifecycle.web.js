/** Tells a session when the page is hidden, shown, or gets a network. Gives the way to stop. */
export default function followLifecycle(session) {
  const listening = new AbortController();
  const on = (target, type, listener) =>
    target.addEventListener(type, listener, { signal: listening.signal });
  on(document, "visibilitychange", () => (document.hidden ? session.suspend() : session.resume()));
  on(document, "resume", session.resume);
  on(window, "pagehide", session.suspend);
  on(window, "pageshow", ({ persisted }) => persisted && session.resume());
  on(window, "online", session.retry);
  return () => listening.abort();
}
