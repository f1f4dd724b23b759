/** On a phone, every way back passes through the router. */
export default function guardPage() {
  return () => {};
}
