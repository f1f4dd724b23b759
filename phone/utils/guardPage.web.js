import interceptHistory from "./historyGate";

/**
 * Covers the ways out of a page that the router cannot refuse: the browser asks before a reload,
 * and its back button calls `onBack` in place of going back. Gives the way to stop.
 */
export default function guardPage(onBack) {
  const here = location.href;
  const ask = (event) => event.preventDefault();
  addEventListener("beforeunload", ask);
  const stop = interceptHistory(() => (location.href === here ? onBack() : history.forward()));
  return () => {
    removeEventListener("beforeunload", ask);
    stop();
  };
}
