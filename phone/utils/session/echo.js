import { ANSWER_MS, SENDS_PER_SECOND } from "../../../protocol/timing.js";

const SEND_EVERY_MS = 1000 / SENDS_PER_SECOND;

// A 60 Hz screen reports touches a little early or late. Without this slack, every early one would
// wait for a timer.
const SLACK_MS = 4;

const same = (a, b) => a.v === b.v && a.v2 === b.v2 && a.label === b.label;

/**
 * One control's value, between this phone's finger and the host. The finger's value shows at once,
 * and the host's takes over when no finger holds it and every touch has been answered.
 *
 * `transmit(touch)` sends and gives the touch's `seq`, if the host numbers them.
 */
export default class Echo {
  #wire;
  #host;
  #sent = [];
  #waiting = null;
  #timer = null;
  #nextSendAt = -Infinity;

  /** The fingers that decide what shows. */
  grips = new Set();

  constructor(control, wire) {
    this.#wire = wire;
    this.control = control;
    this.#host = this.shown = { v: control.value, v2: control.value2, label: control.label };
  }

  get busy() {
    return this.#sent.length > 0 || this.#waiting !== null;
  }

  /** Sends at once. For presses and releases, which are never thinned. */
  send(value, { press, forced } = {}) {
    this.#show({ ...this.shown, ...value }, true);
    this.#transmit(value, press, forced);
  }

  /** Sends at most 60 times a second, and always the last value. */
  stream(value) {
    this.#show({ ...this.shown, ...value }, true);
    this.#waiting = value;
    const wait = this.#nextSendAt - SLACK_MS - this.#wire.clock.now();
    if (wait <= 0) this.flush();
    else this.#timer ??= this.#wire.clock.setTimeout(() => this.flush(), wait + SLACK_MS);
  }

  flush() {
    const value = this.#takeWaiting();
    if (!value) return;
    this.#nextSendAt = Math.max(this.#nextSendAt, this.#wire.clock.now()) + SEND_EVERY_MS;
    this.#transmit(value);
  }

  /** Takes the host's word: from a layout, or from a `set`, which may also answer touches. */
  adopt({ v, v2, label }) {
    const host = this.#host;
    this.#host = { v: v ?? host.v, v2: v2 ?? host.v2, label: label ?? host.label };
    this.settle();
  }

  acknowledge(ack) {
    this.#sent = this.#sent.filter(({ seq }) => seq > ack);
  }

  /**
   * Without numbers, any `set` proves the host alive, but it may be the echo of an early part of a
   * drag. Showing that would jump back, so each `set` accounts only for the touches up to its own.
   */
  answer({ v }) {
    const echoed = this.#sent.findIndex((touch) => touch.v === v);
    this.#sent.splice(0, Math.max(echoed, 0) + 1);
    for (const touch of this.#sent) touch.answered = true;
  }

  /** Stops waiting for old touches. Says whether any of them had no answer at all. */
  expire() {
    const limit = this.#wire.clock.now() - ANSWER_MS;
    return this.#forget(({ at }) => at <= limit);
  }

  /** For a link that is gone: nothing more is sent, and the host's last value shows. */
  abandon() {
    this.grips.clear();
    this.#takeWaiting();
    this.#forget(() => true);
  }

  settle() {
    const fingerLeads = this.grips.size > 0 || this.busy;
    this.#show(fingerLeads ? { ...this.shown, label: this.#host.label } : this.#host, false);
  }

  #forget(isOver) {
    const unanswered = this.#sent.filter((touch) => isOver(touch) && !touch.answered);
    this.#sent = this.#sent.filter((touch) => !isOver(touch));
    if (unanswered.some(({ press }) => press)) this.#wire.onDoubt(this);
    this.settle();
    return unanswered.length > 0;
  }

  #takeWaiting() {
    const value = this.#waiting;
    if (this.#timer !== null) this.#wire.clock.clearTimeout(this.#timer);
    this.#waiting = this.#timer = null;
    return value;
  }

  #transmit(value, press, forced) {
    const seq = this.#wire.transmit(this, value, forced);
    this.#sent.push({ seq, v: value.v, press, at: this.#wire.clock.now() });
  }

  #show(value, byFinger) {
    if (same(value, this.shown)) return;
    this.shown = value;
    this.#wire.onShow(this.control.id, value, byFinger);
  }
}
