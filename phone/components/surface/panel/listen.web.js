// The browser's input: pointers, keys, and the clicks that screen readers make.
import { isContinuous, isSwitch } from "../../../../protocol/controls.js";
import { hitTest, isRelative, moveDrag, startDrag } from "../../../../protocol/geometry.js";

const ARROWS = { ArrowRight: [1, 0], ArrowLeft: [-1, 0], ArrowUp: [0, 1], ArrowDown: [0, -1] };
const LEAPS = { PageUp: 10, PageDown: -10, End: Infinity, Home: -Infinity };

/** A click this soon after a pointer event is that pointer's own. */
const ECHO_MS = 700;

const waited = (event) => performance.now() - event.timeStamp;

/** `scene()` gives the present `{ controls, size }`. Listens until the signal aborts. */
export default function listen(panel, { session, fingers, scene, signal }) {
  const drags = new Map();
  let pointerAt = -Infinity;
  const on = (target, type, listener) =>
    target.addEventListener(type, listener, { signal, passive: false });

  function controlOf({ target }) {
    return scene().controls.find(({ id }) => target.dataset.testid === `control-${id}`);
  }

  on(panel, "pointerdown", (event) => {
    if (event.button !== 0) return;
    pointerAt = event.timeStamp;
    const { controls, size } = scene();
    const origin = panel.getBoundingClientRect();
    const point = { x: event.clientX - origin.x, y: event.clientY - origin.y };
    const control = controls[hitTest(controls, size, point)];
    if (!control) return;
    const key = event.pointerId;
    fingers.down(key, control, waited(event));
    if (!fingers.holds(key) || !isContinuous(control)) return;
    const drag = startDrag(control, size, point, session.valueOf(control.id));
    drags.set(key, { origin, drag });
    if (!isRelative(control)) fingers.move(key, drag.at, drag.at2);
  });

  function follow({ pointerId, clientX, clientY }) {
    const held = drags.get(pointerId);
    if (!held) return;
    const point = { x: clientX - held.origin.x, y: clientY - held.origin.y };
    if (point.x === held.drag.x && point.y === held.drag.y) return;
    held.drag = moveDrag(held.drag, point);
    fingers.move(pointerId, held.drag.at, held.drag.at2);
  }

  function end({ pointerId, timeStamp }, cancelled) {
    pointerAt = timeStamp;
    drags.delete(pointerId);
    fingers.up(pointerId, cancelled);
  }

  // On the window, because a finger keeps its control wherever it goes, even if an edit redraws it.
  on(window, "pointermove", (event) => {
    // A mouse button that came up over another window is never reported.
    if (event.pointerType === "mouse" && !(event.buttons & 1)) end(event, event.button !== 0);
    else follow(event);
  });
  on(window, "pointerup", (event) => {
    follow(event);
    end(event, false);
  });
  on(window, "pointercancel", (event) => end(event, true));
  on(window, "blur", fingers.cancelAll);
  // Safari's magnifier, double-tap zoom and edge swipe heed only this. It also stops made-up clicks.
  on(panel, "touchstart", (event) => event.cancelable && event.preventDefault());

  on(panel, "keydown", (event) => {
    const { key, repeat } = event;
    const control = controlOf(event);
    if (!control || event.altKey || event.ctrlKey || event.metaKey) return;
    if (isSwitch(control) && (key === " " || key === "Enter")) {
      if (!repeat) fingers.down(key, control, waited(event));
    } else if (isContinuous(control) && key in ARROWS) {
      const [right, up] = ARROWS[key].map((steps) => steps * (event.shiftKey ? 10 : 1));
      if (control.kind === "xy") fingers.nudge(control, right, up);
      else fingers.nudge(control, right + up);
    } else if (isContinuous(control) && key in LEAPS) fingers.nudge(control, LEAPS[key]);
    else return;
    event.preventDefault();
  });
  on(window, "keyup", ({ key }) => fingers.up(key));

  on(panel, "click", (event) => {
    const control = controlOf(event);
    const byReader = event.detail === 0 && event.timeStamp - pointerAt > ECHO_MS;
    if (control && isSwitch(control) && byReader) fingers.tap(control, waited(event));
  });
}
