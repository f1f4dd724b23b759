/** Gives the way to put the keyboard's focus back where it is now. */
export default function keepFocus() {
  const { activeElement } = document;
  return () => activeElement.focus();
}
