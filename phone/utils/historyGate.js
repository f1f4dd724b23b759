/** A phone has no browser history. */
export default function interceptHistory() {
  return () => {};
}
