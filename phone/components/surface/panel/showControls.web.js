import ControlElement from "./ControlElement.web";

// Any new text costs its frame a layout, which moving a bar does not, and nobody reads a thousand
// numbers a second. So while many controls move, their readouts take turns in a few frames.
const TURN_MS = 250;
const READOUTS_PER_TURN = 32;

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
  let allowance = READOUTS_PER_TURN;
  let stirred = false;
  let timer = null;

  function catchUp() {
    for (const drawn of waiting) {
      if (allowance === 0) break;
      allowance--;
      waiting.delete(drawn);
      drawn.showReadout();
    }
  }

  function nextTurn() {
    // Once all is still, no figure is left behind.
    allowance = stirred ? READOUTS_PER_TURN : Infinity;
    catchUp();
    timer = stirred ? setTimeout(nextTurn, TURN_MS) : null;
    allowance = Math.min(allowance, READOUTS_PER_TURN);
    stirred = false;
  }

  const unwatch = session.watch((id, shown, byFinger) => {
    const drawn = byId.get(id);
    if (!drawn) return;
    drawn.show(shown);
    if (!drawn.readout) return;
    if (byFinger) return drawn.showReadout();
    stirred = true;
    waiting.add(drawn);
    if (allowance > 0) catchUp();
    timer ??= setTimeout(nextTurn, TURN_MS);
  });
  return () => {
    unwatch();
    clearTimeout(timer);
  };
}
