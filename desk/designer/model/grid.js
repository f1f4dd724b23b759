// Rectangles are fractions of the surface. A grid is `{ columns, rows }` of nearly square cells.
import { clamp } from "../../../protocol/controls.js";

const tidy = (fraction) => Number(fraction.toFixed(6));
const snap = (fraction, cells) => Math.round(fraction * cells) / cells;

export const gridOf = (columns, aspect) => ({
  columns,
  rows: Math.max(1, Math.round(columns / aspect)),
});

/** Applies a rule for one axis to both. An axis with no travel keeps what the file says. */
function alongBoth(rule, rect, [dx, dy], { columns, rows }) {
  const [x, w] = dx ? rule(rect.x, rect.w, dx, columns) : [rect.x, rect.w];
  const [y, h] = dy ? rule(rect.y, rect.h, dy, rows) : [rect.y, rect.h];
  return { x, y, w, h };
}

export const moved = (rect, travel, grid) =>
  alongBoth(
    (start, size, by, cells) => [tidy(clamp(snap(start + by, cells), 0, 1 - size)), size],
    rect,
    travel,
    grid,
  );

/** Moves the right and bottom edges. */
export const resized = (rect, travel, grid) =>
  alongBoth(
    (start, size, by, cells) => {
      const end = Math.max(snap(start + size + by, cells), start + Math.min(size, 1 / cells));
      return [start, tidy(Math.min(end, 1) - start)];
    },
    rect,
    travel,
    grid,
  );

const SLIVER = 1e-4;
const overlap = (a, b) =>
  Math.min(a.x + a.w, b.x + b.w) - Math.max(a.x, b.x) > SLIVER &&
  Math.min(a.y + a.h, b.y + b.h) - Math.max(a.y, b.y) > SLIVER;

/** The first free place on the grid for that size, in reading order, or else the middle. */
export function freePlace({ w, h }, rects, { columns, rows }) {
  for (let row = 0; row / rows + h <= 1 + SLIVER; row++) {
    const y = tidy(Math.min(row / rows, 1 - h));
    const band = rects.filter((rect) => overlap(rect, { x: 0, y, w: 1, h }));
    for (let column = 0; column / columns + w <= 1 + SLIVER; column++) {
      const place = { x: tidy(Math.min(column / columns, 1 - w)), y, w, h };
      if (!band.some((rect) => overlap(rect, place))) return place;
    }
  }
  return { x: tidy((1 - w) / 2), y: tidy((1 - h) / 2), w, h };
}

/** The size, in whole cells, that is nearest to those fractions of the surface. */
export const sizeOnGrid = ([w, h], { columns, rows }) => ({
  w: tidy(Math.max(snap(w, columns), 1 / columns)),
  h: tidy(Math.max(snap(h, rows), 1 / rows)),
});
