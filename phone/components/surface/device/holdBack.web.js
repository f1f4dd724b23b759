/**
 * Calls `onBack` in place of going back, until the function that it gives is called. A page cannot
 * refuse to go back, so it adds a copy of itself to the history, and returns there each time.
 */
export default function holdBack(onBack) {
  if (!history.state?.held) history.pushState({ ...history.state, held: true }, "");
  function undo(event) {
    // The app's router must not hear of it.
    event.stopImmediatePropagation();
    history.forward();
    onBack();
  }
  addEventListener("popstate", undo, true);
  return () => removeEventListener("popstate", undo, true);
}
