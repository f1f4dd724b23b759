import { clamp } from "../../../../protocol/controls.js";

/** Smaller than this, words are noise, and are left to the screen reader. */
export const LEAST_FONT = 7;
export const LEADING = 1.25;

/** The mean width of a character of Inter, in ems, with a little to spare. */
const EM = 0.6;

/** The size at which a line of that many characters fits a width. */
export const sizeToFit = (characters, width) => width / (Math.max(characters, 1) * EM);

/**
 * `{ fontSize, lines }` for a name in a part's `room`: `{ width, height, size, wrap }`. A long name
 * wraps if it may, then shrinks, and is cut short only when it would become hard to read.
 */
export function fitName({ width, height, size, wrap }, name) {
  const floor = Math.min(size, clamp(Math.round(size * 0.4), LEAST_FONT + 1, 14));
  if (!wrap) return { fontSize: clamp(Math.floor(sizeToFit(name.length, width)), floor, size) };
  const words = name.split(/\s+/);
  const linesAt = (fontSize) => Math.max(1, Math.floor(height / (fontSize * LEADING)));
  function fits(fontSize) {
    const columns = width / (fontSize * EM);
    let lines = 1;
    let used = -1;
    for (const { length } of words) {
      used += 1 + length;
      if (used > columns) [lines, used] = [lines + 1, length];
      if (length > columns || lines > linesAt(fontSize)) return false;
    }
    return true;
  }
  let fontSize = size;
  while (fontSize > floor && !fits(fontSize)) fontSize--;
  return { fontSize, lines: linesAt(fontSize) };
}
