// Where controls lie, and what a finger does to them. A size is `{ width, height }` and a rectangle
// adds `left` and `top`, all in pixels. These run on the phone's UI thread too (see controls.js).
import { clamp, fractionOf, isPlayable } from "./controls.js";

/** A small knob still needs this many pixels of drag, or it could not be set finely. */
const KNOB_TRAVEL = 120;

/** The largest size of that aspect within a box. */
export function fit(aspect, box) {
  "worklet";
  const width = Math.max(0, Math.min(box.width, box.height * aspect));
  return { width, height: width / aspect };
}

export function rectOf({ x, y, w, h }, { width, height }) {
  "worklet";
  return { left: x * width, top: y * height, width: w * width, height: h * height };
}

/** The index of the topmost playable control at a point of the panel, or -1. */
export function hitTest(controls, size, point) {
  "worklet";
  const across = point.x / size.width;
  const down = point.y / size.height;
  for (let index = controls.length - 1; index >= 0; index--) {
    const { x, y, w, h } = controls[index];
    const inside = across >= x && across < x + w && down >= y && down < y + h;
    if (inside && isPlayable(controls[index])) return index;
  }
  return -1;
}

/** Whether a continuous control moves from where it is, and so never jumps to the finger. */
export function isRelative(control) {
  "worklet";
  return control.kind === "knob" || control.relative === true;
}

/**
 * The drag after its finger has gone to a point. `at` and `at2` are fractions of the way from `min`
 * to `max`. They are not rounded to the control's step, so that slow movement adds up.
 */
export function moveDrag(drag, { x, y }) {
  "worklet";
  const { control, rect } = drag;
  const relative = isRelative(control);
  const least = control.kind === "knob" ? KNOB_TRAVEL : 0;
  const right = (x - (relative ? drag.x : rect.left)) / Math.max(rect.width, least);
  const up = ((relative ? drag.y : rect.top + rect.height) - y) / Math.max(rect.height, least);
  let along = control.kind === "xy" || control.orientation === "h" ? right : up;
  if (control.kind === "knob") along = right + up;
  const at = clamp((relative ? drag.at : 0) + along, 0, 1);
  const at2 = clamp((relative ? drag.at2 : 0) + up, 0, 1);
  return { control, rect, x, y, at, at2 };
}

/**
 * A finger lands on a continuous control that shows `{ v, v2 }`. The drag keeps the rectangle that
 * it began in, so an edit that moves the control does not move its value.
 */
export function startDrag(control, size, point, { v, v2 }) {
  "worklet";
  const at = fractionOf(control, v);
  const at2 = fractionOf(control, v2 ?? control.min);
  return moveDrag({ control, rect: rectOf(control, size), x: point.x, y: point.y, at, at2 }, point);
}
