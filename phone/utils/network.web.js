// netinfo's web half probes the network, and a browser cannot tell Wi-Fi from other networks anyway.
const currentType = () => (navigator.onLine ? "other" : "none");

/** Calls `listener(type, previousType)` with "other" or "none", at once and on each change. */
export function watchNetwork(listener) {
  let known;
  const report = () => {
    const previous = known;
    known = currentType();
    if (known !== previous) listener(known, previous);
  };
  const events = ["online", "offline"];
  for (const event of events) window.addEventListener(event, report);
  report();
  return () => events.forEach((event) => window.removeEventListener(event, report));
}

export const recheckNetwork = async () => currentType();
