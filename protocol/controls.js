// Functions marked "worklet" also run on the phone's UI thread. There they are not hoisted, so each
// is defined before its first use.

export const KINDS = ["button", "toggle", "fader", "slider", "pad", "xy", "knob", "label"];
export const DEFAULT_ASPECT = 1.6;
export const DEFAULT_COLOR = "#64FFDA";

export function isMomentary(control) {
  "worklet";
  return control.kind === "button" || control.kind === "pad";
}

/** Buttons, pads and toggles: every touch of theirs counts, so none may be thinned or replayed. */
export function isSwitch(control) {
  "worklet";
  return isMomentary(control) || control.kind === "toggle";
}

export function isContinuous(control) {
  "worklet";
  const { kind } = control;
  return kind === "fader" || kind === "slider" || kind === "knob" || kind === "xy";
}

export function isPlayable(control) {
  "worklet";
  return isSwitch(control) || isContinuous(control);
}

/** The bounds may come in either order. */
export function clamp(value, a, b) {
  "worklet";
  return Math.min(Math.max(value, Math.min(a, b)), Math.max(a, b));
}

/** Where a value lies on the way from `min` (0) to `max` (1). */
export function fractionOf({ min, max }, value) {
  "worklet";
  return min === max ? 0 : clamp((value - min) / (max - min), 0, 1);
}

/** The inverse of fractionOf. It is exact at both ends and never passes them. */
export function interpolate(from, to, fraction) {
  "worklet";
  return clamp(from * (1 - fraction) + to * fraction, from, to);
}

/** The nearest value that the control can take. Its ends are always among them. */
export function fitValue({ min, max, step }, value) {
  "worklet";
  const inRange = clamp(value, min, max);
  if (!step || inRange === min || inRange === max) return inRange;
  const stepped = min + Math.round((inRange - min) / step) * step;
  return clamp(Number(stepped.toFixed(10)), min, max);
}

export function valueAt(control, fraction) {
  "worklet";
  return fitValue(control, interpolate(control.min, control.max, fraction));
}

export function isOn(control, value) {
  "worklet";
  return fractionOf(control, value) >= 0.5;
}

/** Fills in what a file or a layout may leave out. */
export function withDefaults(control, aspect) {
  const { min = 0, max = 1 } = control;
  const full = {
    ...control,
    min,
    max,
    value: clamp(control.value ?? min, min, max),
    label: control.label ?? "",
    color: control.color ?? DEFAULT_COLOR,
    orientation: control.orientation ?? (control.w * aspect > control.h ? "h" : "v"),
  };
  if (control.kind === "xy") full.value2 = clamp(control.value2 ?? min, min, max);
  return full;
}
