// The 512 levels of one universe, from all the controls that share it.
import { isMomentary, isSwitch } from "../../protocol/controls.js";
import { levelOf } from "../../protocol/sends.js";

export const CHANNELS = 512;

/** A second's worth of frames. Taps that have waited longer than that are stale. */
const MAX_STEPS = 44;

/** With `on`, a button hears only one of its edges, so it sets a level as a fader does. */
const overrides = ({ control, send }) => isMomentary(control) && (send.on ?? "change") === "change";

export const topOf = (send) => (send.bits === 16 ? 0xffff : 0xff);
export const dmxLevel = (send, control, touch) => levelOf(send, control, touch, topOf(send));

function bytesOf({ send, control }, touch) {
  const level = dmxLevel(send, control, touch);
  return send.bits === 16 ? [level >> 8, level & 0xff] : [level];
}

export function createLevels(initial = []) {
  /** What stays when every button is let go. */
  const resting = new Uint8Array(CHANNELS);
  resting.set(initial.slice(0, CHANNELS));
  /** By route id, the latest press last. */
  const held = new Map();
  /** By channel, what switches did since the last frame. A tap between two frames still flashes. */
  const steps = new Map();
  let setByOthers = new Set();

  function current() {
    const levels = resting.slice();
    for (const { offset, bytes } of held.values()) levels.set(bytes, offset);
    return levels;
  }

  function addStep(offset, length) {
    if (!steps.has(offset)) steps.set(offset, []);
    const queue = steps.get(offset);
    queue.push(current().slice(offset, offset + length));
    if (queue.length > MAX_STEPS) queue.splice(0, 2);
  }

  return {
    resting,
    current,
    hasSteps: () => steps.size > 0,

    configure(routes) {
      setByOthers = new Set(routes.filter((r) => !overrides(r)).map(({ send }) => send.channel));
    },

    apply(route, touch) {
      const { id, send, control } = route;
      const offset = send.channel - 1;
      const bytes = bytesOf(route, touch);
      if (overrides(route)) {
        held.delete(id);
        if (touch.edge === "press") held.set(id, { offset, bytes });
        // Set at the press too, so that a crash under the finger restarts with the button released.
        if (!setByOthers.has(send.channel)) resting.set(bytesOf(route, { v: control.min }), offset);
      } else {
        resting.set(bytes, offset);
      }
      if (isSwitch(control)) addStep(offset, bytes.length);
    },

    nextFrame() {
      const levels = current();
      for (const [offset, queue] of steps) {
        levels.set(queue.shift(), offset);
        if (!queue.length) steps.delete(offset);
      }
      return levels;
    },
  };
}
