import { clamp, fitValue, isMomentary, isOn, isSwitch } from "../../protocol/controls.js";

// What a phone may know of a control. A list of what goes, so that `send` can never slip out.
const DRAWN = [
  "id",
  "kind",
  "x",
  "y",
  "w",
  "h",
  "min",
  "max",
  "step",
  "relative",
  "color",
  "orientation",
];

const isNumber = Number.isFinite;

function fit(control, value) {
  if (!isSwitch(control)) return fitValue(control, value);
  return isOn(control, value) ? control.max : control.min;
}

/** One control on stage: its definition, its value, and who holds it down. */
export class LiveControl {
  holders = new Set();
  touchedAt = -Infinity;

  // Only what touches and feedback have set. The rest follows the file as it is edited.
  #set = {};

  /** `saved` comes from the disk, and may be anything. */
  constructor(control, saved) {
    this.control = control;
    if (!isMomentary(control)) this.#restore(saved ?? {});
    if (typeof saved?.label === "string" && saved.over === control.label)
      this.#set.label = saved.label;
  }

  get v() {
    const { control } = this;
    return this.#set.v ?? (isMomentary(control) ? control.min : control.value);
  }

  /** Undefined but for an xy control. */
  get v2() {
    return this.control.kind === "xy" ? (this.#set.v2 ?? this.control.value2) : undefined;
  }

  get label() {
    return this.#set.label ?? this.control.label;
  }

  /** Takes the parts that are given, as the nearest that the control can show. */
  set({ v, v2, label }) {
    if (isNumber(v)) this.#set.v = fit(this.control, v);
    if (isNumber(v2) && this.control.kind === "xy") this.#set.v2 = fit(this.control, v2);
    if (label !== undefined) this.#set.label = label;
  }

  /** Takes the control's new definition, and keeps its value. */
  edit(control) {
    const before = this.control;
    const { label, ...value } = this.#set;
    this.control = control;
    this.#set = control.label === before.label && label !== undefined ? { label } : {};
    if (value.v !== undefined && isSwitch(before) && isMomentary(before) === isMomentary(control)) {
      // What is on stays on, whatever number now stands for that.
      this.#set.v = isOn(before, value.v) ? control.max : control.min;
    } else if (!isMomentary(control) && !isMomentary(before)) this.#restore(value);
  }

  /** What outlives a restart, or undefined if that is nothing. */
  save() {
    const { label, ...value } = this.#set;
    const kept = isMomentary(this.control) ? {} : value;
    if (label !== undefined) Object.assign(kept, { label, over: this.control.label });
    return Object.keys(kept).length ? kept : undefined;
  }

  /** As it stands in a layout. */
  toJSON() {
    const drawn = {};
    for (const key of DRAWN) drawn[key] = this.control[key];
    return Object.assign(drawn, { label: this.label, value: this.v, value2: this.v2 });
  }

  // Not rounded to a new `step`: the equipment is still at the old value.
  #restore({ v, v2 }) {
    const { min, max } = this.control;
    if (isNumber(v)) this.#set.v = clamp(v, min, max);
    if (isNumber(v2)) this.#set.v2 = clamp(v2, min, max);
  }
}
