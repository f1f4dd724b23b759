import { isContinuous, isMomentary } from "../../../../protocol/controls.js";

/** What a screen reader calls a control. A label is plain text, and has no role. */
export function roleOf(control) {
  if (isContinuous(control)) return "slider";
  if (isMomentary(control)) return "button";
  if (control.kind === "toggle") return "switch";
  return control.kind === "label" ? undefined : "img";
}
