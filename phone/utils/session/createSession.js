import { isPlayable, isSwitch } from "../../../protocol/controls.js";
import { CLOSE, completeLayout } from "../../../protocol/messages.js";
import { BACKOFF_MS, MAX_FAILURES, STALE_PRESS_MS } from "../../../protocol/timing.js";
import createBoard from "./board.js";
import systemClock from "./clock.js";
import takeGrip from "./grips.js";
import startWatchdog from "./watchdog.js";

const NOTICE_MS = 8000;
let sessionsMade = 0;

function listeners() {
  const set = new Set();
  return {
    add(listener) {
      set.add(listener);
      return () => void set.delete(listener);
    },
    call(...args) {
      for (const listener of set) listener(...args);
    },
  };
}

/**
 * One visit to one interface, over any transport (see socketTransport.js). It knows nothing of React.
 * With `forever` it never gives up. Nothing happens until `start()`.
 */
export default function createSession({ transport, interfaceId, forever, clock = systemClock }) {
  let snapshot = {
    id: String(++sessionsMade),
    /** connecting, live, reconnecting, failed or closed */
    state: "connecting",
    /** `{ id, title, aspect, rev, controls }`. It stays while the link is down. */
    layout: null,
    peerCount: 0,
    retryCount: 0,
    startedAt: clock.date(),
    /** Why the link is down, in words, and the close code if there was one. */
    reason: null,
    code: null,
    /** Words about a press that may not have arrived. */
    notice: null,
  };
  const subscribers = listeners();
  const watchers = listeners();
  let connection = null;
  let failures = 0;
  let retryTimer;
  let noticeTimer;

  const board = createBoard({
    clock,
    send: (touch) => connection.link.send(touch),
    onShow: watchers.call,
    onDoubt: doubt,
  });

  function update(change) {
    snapshot = { ...snapshot, ...change };
    subscribers.call();
  }

  function doubt({ shown, control }) {
    clock.clearTimeout(noticeTimer);
    noticeTimer = clock.setTimeout(() => update({ notice: null }), NOTICE_MS);
    update({ notice: `“${shown.label || control.id}” may not have arrived` });
  }

  function takeLayout(message) {
    const first = snapshot.state !== "live";
    if (!first && message.rev <= snapshot.layout.rev) return;
    if (first && message.you !== undefined) connection.link.send({ t: "hello", batch: true });
    const complete = completeLayout(message);
    interfaceId = complete.id ?? interfaceId;
    const { title, aspect, rev } = complete;
    const layout = { id: interfaceId, title, aspect, rev, controls: board.load(complete) };
    failures = 0;
    const peerCount = snapshot.peerCount || 1;
    update({ state: "live", layout, peerCount, retryCount: 0, reason: null, code: null });
  }

  function receive(message) {
    connection.watchdog.heard(message);
    if (message.t === "layout") takeLayout(message);
    else if (message.t === "peers") update({ peerCount: message.n });
    else if (snapshot.state !== "live") return;
    else if (message.t === "set") board.apply(message);
    else if (message.t === "sets") message.list.forEach(board.apply);
  }

  function attempt() {
    const onSilence = () => lose({ reason: "The host is not answering" });
    connection = {
      startedAt: clock.now(),
      watchdog: startWatchdog({ clock, expireTouches: board.expire, onSilence }),
      link: transport.open({ interfaceId, onMessage: receive, onClose: lose }),
    };
  }

  function hangUp() {
    clock.clearTimeout(retryTimer);
    connection?.watchdog.stop();
    connection?.link.close();
    connection = null;
    board.disconnect();
  }

  const waitingState = () => (snapshot.layout ? "reconnecting" : "connecting");

  function lose({ code = null, reason }) {
    const wasLive = snapshot.state === "live";
    const spent = wasLive ? 0 : clock.now() - connection.startedAt;
    // Another server may have no watchdog, and would hold a button down until told.
    board.releaseAll();
    hangUp();
    if (!wasLive) failures++;
    reason ||= wasLive ? "Lost the connection to the host" : "Cannot reach host";
    if (code === CLOSE.unauthorized || (failures >= MAX_FAILURES && !forever)) {
      update({ state: "failed", peerCount: 0, reason, code });
      return;
    }
    const { retryCount } = snapshot;
    const delay = BACKOFF_MS[retryCount] ?? BACKOFF_MS.at(-1);
    retryTimer = clock.setTimeout(attempt, Math.max(0, delay - spent));
    update({ state: waitingState(), peerCount: 0, retryCount: retryCount + 1, reason, code });
  }

  function start() {
    board.releaseAll();
    hangUp();
    failures = 0;
    attempt();
    update({ state: waitingState(), peerCount: 0, retryCount: 0 });
  }

  function retry() {
    const refused = snapshot.code === CLOSE.unauthorized;
    if (snapshot.state !== "live" && snapshot.state !== "closed" && !refused) start();
  }

  return {
    getSnapshot: () => snapshot,
    /** Hears of a new snapshot. A moving value makes none. */
    subscribe: subscribers.add,

    /** What a control shows now, as `{ v, v2, label }`. The layout's own copies of these go stale. */
    valueOf: (id) => board.get(id)?.shown,
    /** Calls `listener(id, { v, v2, label }, byFinger)` whenever what a control shows changes. */
    watch: watchers.add,

    /**
     * A finger lands on a control, `waitedMs` after it really touched the glass. A button or toggle
     * fires here. Gives a grip (see grips.js), or null if the touch is dropped. Call it in every
     * state, so that the operator hears of a dropped press.
     */
    grab(id, waitedMs = 0) {
      const echo = board.get(id);
      if (!echo || !isPlayable(echo.control)) return null;
      const press = isSwitch(echo.control);
      if (snapshot.state === "live" && !(press && waitedMs > STALE_PRESS_MS)) return takeGrip(echo);
      if (press) doubt(echo);
      return null;
    },

    /** Connects afresh, from any state. For the first connection, "Retry" and "Reconnect". */
    start,
    /** Skips the back-off, for a hint that the host is back. A live session is left alone. */
    retry,
    /** The app is hidden: no finger can be trusted to lift. */
    suspend: board.releaseAll,
    /** The app is shown again, perhaps after sleeping on a socket that died without a word. */
    resume() {
      if (snapshot.state === "live" && connection.watchdog.overslept()) start();
      else retry();
    },
    close() {
      board.releaseAll();
      hangUp();
      clock.clearTimeout(noticeTimer);
      update({ state: "closed", peerCount: 0, notice: null });
    },
  };
}
