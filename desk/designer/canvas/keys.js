import { currentGrid, place, raise, remove } from "../commands";
import useDraft, { select } from "../draft";
import { moved, resized } from "../model/grid.js";
import { placeOf } from "./drawable";

function nudge(across, down, { shiftKey }) {
  const { file, selected } = useDraft.getState();
  const grid = currentGrid();
  const travel = [across / grid.columns, down / grid.rows];
  place((shiftKey ? resized : moved)(placeOf(file.controls[selected]), travel, grid), "keys");
}

function selectNext({ shiftKey }) {
  const { file, selected } = useDraft.getState();
  const count = file.controls.length;
  if (count) select(selected === null ? 0 : (selected + (shiftKey ? count - 1 : 1)) % count);
}

const ON_SELECTION = {
  ArrowLeft: (event) => nudge(-1, 0, event),
  ArrowRight: (event) => nudge(1, 0, event),
  ArrowUp: (event) => nudge(0, -1, event),
  ArrowDown: (event) => nudge(0, 1, event),
  PageUp: () => raise(1),
  PageDown: () => raise(-1),
  Delete: remove,
  Backspace: remove,
  Escape: () => select(null),
};

export default function handleKey(event) {
  if (event.ctrlKey || event.metaKey || event.altKey) return;
  const hasSelection = useDraft.getState().selected !== null;
  const action = event.key === " " ? selectNext : hasSelection && ON_SELECTION[event.key];
  if (!action) return;
  event.preventDefault();
  action(event);
}
