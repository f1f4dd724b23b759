/** Safari has no way to vibrate. */
export default function tick() {
  navigator.vibrate?.(10);
}
