import ControlElement from "./ControlElement.web";

// New text costs a layout, which moving a bar does not, and nobody reads 60 numbers a second. So
// when many controls move at once, their readouts take turns.
const READOUTS_PER_FRAME = 6;

/** Fills an element with a session's controls, and keeps them moving. Gives the way to stop. */
export default function showControls(panel, placed, session) {
  const byId = new Map();
  for (const { control, left, top, face } of placed) {
    const drawn = new ControlElement(control, face);
    const { element } = drawn;
    element.style.left = `${left}px`;
    element.style.top = `${top}px`;
    element.setAttribute("data-testid", `control-${control.id}`);
    drawn.show(session.valueOf(control.id));
    drawn.showReadout();
    byId.set(control.id, drawn);
  }
  const focused = panel.contains(document.activeElement) && document.activeElement.dataset.testid;
  const elements = [...byId.values()].map(({ element }) => element);
  panel.replaceChildren(...elements);
  if (focused) elements.find(({ dataset }) => dataset.testid === focused)?.focus();

  const waiting = new Set();
  let allowance = READOUTS_PER_FRAME;
  let frame = null;

  function catchUp() {
    for (const drawn of waiting) {
      if (allowance === 0) break;
      allowance--;
      waiting.delete(drawn);
      drawn.showReadout();
    }
  }

  function onFrame() {
    catchUp();
    allowance = READOUTS_PER_FRAME;
    frame = waiting.size ? requestAnimationFrame(onFrame) : null;
  }

  const unwatch = session.watch((id, shown, byFinger) => {
    const drawn = byId.get(id);
    if (!drawn) return;
    drawn.show(shown);
    if (!drawn.readout) return;
    if (byFinger) return drawn.showReadout();
    waiting.add(drawn);
    catchUp();
    frame ??= requestAnimationFrame(onFrame);
  });
  return () => {
    unwatch();
    cancelAnimationFrame(frame);
  };
}
