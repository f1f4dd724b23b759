import { encodeOsc } from "../../../protocol/osc.js";
import { STALE_PRESS_MS } from "../../../protocol/timing.js";
import systemClock from "../session/clock.js";

/** Failures that follow each other within this time are one outage, and are reported once. */
const OUTAGE_GAP_MS = 5000;

/** The end of a wait is timed afresh, so that an answer held up by our own JavaScript gets through. */
const LAST_CALL_MS = 250;

/**
 * Sends OSC to one target through react-native-udp's sockets, which `createSocket()` makes.
 * Everything asked of it happens in order and one at a time: Android may swap two packets in
 * flight, and discards those that are unsent when the socket closes.
 *
 * `key` names the control or axis that a message belongs to.
 */
export default function createOscSender({
  createSocket,
  host,
  port,
  onFailure,
  clock = systemClock,
}) {
  const queue = [];
  /** By key, the waiting values that a newer one may replace without overtaking a press. */
  const replaceable = new Map();
  let socket = null;
  let working = false;
  let failedAt = -Infinity;

  function discardSocket() {
    socket?.close();
    socket = null;
  }

  // iOS answers neither a failed send nor one on a socket that it killed, and a name may take
  // seconds to resolve. Closing the socket keeps such a packet from going out late.
  function patiently(start) {
    let timer;
    return new Promise((resolve, reject) => {
      function giveUp() {
        discardSocket();
        reject(new Error("the network is not responding"));
      }
      const lastCall = () => (timer = clock.setTimeout(giveUp, LAST_CALL_MS));
      timer = clock.setTimeout(lastCall, STALE_PRESS_MS - LAST_CALL_MS);
      start((error) => (error ? reject(error) : resolve()));
    }).finally(() => clock.clearTimeout(timer));
  }

  async function bind() {
    try {
      await patiently((done) => {
        socket = createSocket();
        socket.on("error", done).once("listening", done).bind(0);
      });
    } catch (error) {
      discardSocket();
      throw error;
    }
  }

  async function transmit({ key, message, isPress, at }) {
    if (!socket) await bind();
    if (clock.now() - at > STALE_PRESS_MS) {
      if (isPress) throw new Error("a press waited too long, and was dropped");
      // A release or a last value is a state, which is still right when late, unless it is outdated.
      if (queue.some((later) => later.key === key && !later.isPress)) return;
    }
    await patiently((done) =>
      socket.send(encodeOsc(message), undefined, undefined, port, host, done),
    );
  }

  function report({ message }) {
    if (clock.now() - failedAt > OUTAGE_GAP_MS)
      onFailure(`Cannot send to ${host}:${port}: ${message}`);
    failedAt = clock.now();
  }

  async function work() {
    working = true;
    while (queue.length > 0) {
      const job = queue.shift();
      if (replaceable.get(job.key) === job) replaceable.delete(job.key);
      try {
        await job.run(job);
        job.settle?.(true);
      } catch (error) {
        report(error);
        // A release or a last value that went down with its socket gets one try on a new one.
        const again = job.message && !job.isPress && !socket && !job.again;
        if (again) queue.unshift({ ...job, again });
        else job.settle?.(false);
      }
    }
    working = false;
  }

  function enqueue(job) {
    job.at = clock.now();
    queue.push(job);
    if (!working) work();
  }

  function enqueueInTurn(job) {
    replaceable.clear();
    return new Promise((settle) => enqueue({ ...job, settle }));
  }

  return {
    /** Each of these four resolves, in its turn, to whether it worked. */
    open: () => enqueueInTurn({ run: () => socket ?? bind() }),
    press: (key, message) => enqueueInTurn({ run: transmit, key, message, isPress: true }),
    release: (key, message) => enqueueInTurn({ run: transmit, key, message }),
    /** Whatever is sent afterwards gets a new socket. */
    close: () => enqueueInTurn({ run: discardSocket }),

    /** A continuous value. It takes the place of an older one that is still waiting. */
    stream(key, message) {
      const waiting = replaceable.get(key);
      if (waiting) {
        Object.assign(waiting, { message, at: clock.now() });
        return;
      }
      const job = { run: transmit, key, message };
      replaceable.set(key, job);
      enqueue(job);
    },
  };
}
