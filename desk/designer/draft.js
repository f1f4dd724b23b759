// The interface being designed. `file` is the draft, and `saved` what the disk held at `version`.
import { create } from "zustand";
import { checkInterface } from "../../protocol/interfaceFile.js";
import { setIn } from "./model/paths.js";

const UNDO_STEPS = 100;
// Checking a large interface takes longer than a frame, so it waits for a pause.
const CHECK_AFTER_MS = 150;

export const CLOSED = {
  id: null,
  version: null,
  saved: null,
  file: null,
  past: [],
  gesture: null,
  selected: null,
  problems: [],
  panel: "Control",
  columns: 32,
  saving: false,
  conflict: null,
  failure: null,
};

const useDraft = create(() => CLOSED);
export default useDraft;

const { getState, setState } = useDraft;

export const isEdited = ({ file, saved }) => file !== saved;

let checkTimer;

export function check() {
  clearTimeout(checkTimer);
  const { file } = getState();
  const problems = (file && checkInterface(file).problems) ?? [];
  setState({ problems });
  return problems;
}

useDraft.subscribe((state, before) => {
  if (state.file === before.file) return;
  clearTimeout(checkTimer);
  checkTimer = setTimeout(check, CHECK_AFTER_MS);
});

/**
 * Applies `change` to the draft. Edits in a row with the same `gesture`, such as a drag or a typed
 * word, are one step to undo. `select` gives the index to select in the changed file.
 */
export function edit(change, { gesture = null, select } = {}) {
  const state = getState();
  const file = change(state.file);
  const continues = gesture !== null && gesture === state.gesture;
  const step = { file: state.file, selected: state.selected };
  setState({
    file,
    gesture,
    past: continues ? state.past : [...state.past, step].slice(-UNDO_STEPS),
    ...(select && { selected: select(file), panel: "Control" }),
  });
}

export const setAt = (path, value, options) => edit((file) => setIn(file, path, value), options);

export const select = (index) => setState({ selected: index, panel: "Control", gesture: null });

export function undo() {
  const { past } = getState();
  if (past.length) setState({ ...past.at(-1), past: past.slice(0, -1), gesture: null });
}

/** Starts again from a file that the host sent, with the same control selected if it has it. */
export function adopt({ file, version }) {
  const state = getState();
  const selectedId = state.file?.controls?.[state.selected]?.id;
  const index = file.controls.findIndex(({ id }) => id === selectedId);
  setState({
    file,
    version,
    saved: file,
    selected: index < 0 ? null : index,
    past: [],
    gesture: null,
    problems: [],
    conflict: null,
    failure: null,
  });
}

/** Opens the form that holds a problem, at its first wrong field. */
export function reveal({ path: [section, index] }) {
  if (section === "controls" && index !== undefined) select(index);
  else setState({ panel: section === "targets" ? "Targets" : "Interface" });
  requestAnimationFrame(() => document.querySelector('[aria-invalid="true"]')?.focus());
}
