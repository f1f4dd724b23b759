// What the toolbar, the keyboard and the forms can do to controls.
import { confirm, toast } from "../../phone/stores/overlays";
import { clamp } from "../../protocol/controls.js";
import { MAX_CONTROLS } from "../../protocol/limits.js";
import { counted } from "../common/words";
import useDraft, { edit, setAt } from "./draft";
import { addControl, aspectOf, duplicateControl, restack } from "./model/edits.js";
import { gridOf } from "./model/grid.js";

const { getState } = useDraft;

export function currentGrid() {
  const { columns, file } = getState();
  return gridOf(columns, aspectOf(file));
}

function addOnTop(change) {
  if (getState().file.controls.length >= MAX_CONTROLS) {
    toast(`An interface holds at most ${counted(MAX_CONTROLS, "control")}`);
  } else {
    edit(change, { select: (file) => file.controls.length - 1 });
  }
}

export const add = (kind) => addOnTop((file) => addControl(file, kind, currentGrid()));

export const duplicate = () =>
  addOnTop((file) => duplicateControl(file, getState().selected, currentGrid()));

/** Lifts the selected control above that many others, or lowers it. */
export function raise(by) {
  const { file, selected } = getState();
  const to = clamp(selected + by, 0, file.controls.length - 1);
  if (to !== selected) edit(() => restack(file, selected, to), { select: () => to });
}

export function place(rect, gesture) {
  const { file, selected } = getState();
  const control = file.controls[selected];
  if (Object.entries(rect).every(([key, value]) => control[key] === value)) return;
  setAt(["controls", selected], { ...control, ...rect }, { gesture });
}

export async function remove() {
  const control = getState().file.controls[getState().selected];
  const accepted = await confirm({
    title: `Delete ${control.label || control.id || "this control"}?`,
    detail: "Its sends go with it. Phones keep it until you save.",
    accept: "Delete",
  });
  // The file may have been read again while the question was open.
  const index = getState().file.controls.indexOf(control);
  if (accepted && index >= 0) setAt(["controls", index], undefined, { select: () => null });
}
