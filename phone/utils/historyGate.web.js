const handlers = [];

// Chromium calls a window's listeners in the order they were added, capturing or not. So the root
// layout imports this module, which puts it ahead of the router.
addEventListener("popstate", (event) => {
  if (handlers.length === 0) return;
  event.stopImmediatePropagation();
  handlers.at(-1)();
});

/** Calls `onMove` in place of the router for the browser's back and forward. Gives the way to stop. */
export default function interceptHistory(onMove) {
  handlers.push(onMove);
  return () => void handlers.splice(handlers.indexOf(onMove), 1);
}
