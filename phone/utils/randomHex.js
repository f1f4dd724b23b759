import { getRandomValues } from "expo-crypto";

/** Not randomUUID, which a page on plain http lacks. */
export default function randomHex(bytes) {
  const random = getRandomValues(new Uint8Array(bytes));
  return Array.from(random, (byte) => byte.toString(16).padStart(2, "0")).join("");
}
