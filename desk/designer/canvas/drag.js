import { currentGrid, place } from "../commands";
import useDraft, { select } from "../draft";
import { moved, resized } from "../model/grid.js";
import { placeOf } from "./drawable";

// A click that wobbles must not pull a control that lies off the grid onto it.
const SLOP_PX = 4;

function controlAt({ file, selected }, [across, down]) {
  const holds = (control) => {
    const { x, y, w, h } = placeOf(control);
    return across >= x && across <= x + w && down >= y && down <= y + h;
  };
  const { controls } = file;
  const top = controls.findLastIndex(holds);
  // One that lies under others is chosen from the list, and can then be dragged from there.
  const grabbed = selected !== null && holds(controls[selected]) ? selected : top;
  return [top, grabbed].map((index) => (index < 0 ? null : index));
}

/** For a pointer going down on the board: a click selects, and a drag moves or resizes. */
export default function startDrag(down) {
  if (down.button !== 0 || !down.isPrimary) return;
  const board = down.currentTarget;
  const { left, top, width, height } = board.getBoundingClientRect();
  const state = useDraft.getState();
  const resizing = down.target.dataset.testid === "resize-handle";
  const point = [(down.clientX - left) / width, (down.clientY - top) / height];
  const [clicked, grabbed] = resizing ? [state.selected, state.selected] : controlAt(state, point);
  select(grabbed);
  if (grabbed === null) return;

  const from = placeOf(state.file.controls[grabbed]);
  const gesture = Symbol("drag");
  const listening = new AbortController();
  const on = (type, listener) => board.addEventListener(type, listener, listening);
  const beyondSlop = (pixels) => (Math.abs(pixels) < SLOP_PX ? 0 : pixels);
  let dragged = false;
  board.setPointerCapture(down.pointerId);
  on("pointermove", ({ clientX, clientY, pointerId }) => {
    if (pointerId !== down.pointerId || useDraft.getState().selected !== grabbed) return;
    const dx = beyondSlop(clientX - down.clientX);
    const dy = beyondSlop(clientY - down.clientY);
    dragged ||= Boolean(dx || dy);
    if (!dragged) return;
    place((resizing ? resized : moved)(from, [dx / width, dy / height], currentGrid()), gesture);
  });
  on("lostpointercapture", () => {
    listening.abort();
    if (!dragged) select(clicked);
  });
}
