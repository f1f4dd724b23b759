/** A browser could not send what it read, and expo-sensors gives other quantities there. */
export default function watchMotion() {
  return () => {};
}
