import { create } from "zustand";

const TOAST_MS = 3500;

const useOverlays = create(() => ({ message: null, question: null }));
export default useOverlays;

let toastTimer;

/** Shows a line that blocks nothing. There is only ever one. */
export function toast(message) {
  clearTimeout(toastTimer);
  toastTimer = setTimeout(() => useOverlays.setState({ message: null }), TOAST_MS);
  useOverlays.setState({ message });
}

/** Asks `{ title, detail, accept, decline, tone }` and resolves to whether it was accepted. */
export function confirm(question) {
  useOverlays.getState().question?.answer(false);
  return new Promise((resolve) => {
    function answer(accepted) {
      useOverlays.setState({ question: null });
      resolve(accepted);
    }
    useOverlays.setState({ question: { ...question, answer } });
  });
}
