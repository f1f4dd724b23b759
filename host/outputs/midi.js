import { isSwitch } from "../../protocol/controls.js";
import { fires, levelOf } from "../../protocol/sends.js";
import { openMidiPort } from "./midiPort.js";

const NOTE_OFF = 0x80;
const NOTE_ON = 0x90;
const CONTROL_CHANGE = 0xb0;
const PROGRAM_CHANGE = 0xc0;
const PITCH_BEND = 0xe0;
const MAX_DATA = 0x7f;
const MAX_BEND = 0x3fff;

const inHex = (bytes) =>
  bytes.map((byte) => byte.toString(16).padStart(2, "0").toUpperCase()).join(" ");

const status = (kind, { channel }) => kind | (channel - 1);

function messageOf({ send, control }, touch) {
  if (send.bytes) return send.bytes;
  if (send.program !== undefined) return [status(PROGRAM_CHANGE, send), send.program];
  if (send.cc !== undefined) {
    return [status(CONTROL_CHANGE, send), send.cc, levelOf(send, control, touch, MAX_DATA)];
  }
  const bend = levelOf(send, control, touch, MAX_BEND);
  return [status(PITCH_BEND, send), bend & 0x7f, bend >> 7];
}

const pitchOf = ({ channel, note }) => `${channel} ${note}`;

export const describeTarget = ({ port, virtual }) =>
  `MIDI to the ${virtual ? "virtual " : ""}port "${port}"`;

export function describeSend({ channel, cc, note, program, bend, bytes, range }) {
  if (bytes) return inHex(bytes);
  if (program !== undefined) return `channel ${channel}, program ${program}`;
  const span = (range ?? [0, bend ? MAX_BEND : MAX_DATA]).join("…");
  if (note !== undefined) return `channel ${channel}, note ${note} with velocity ${span}`;
  return `channel ${channel}, ${bend ? "pitch bend" : `cc ${cc}`} at ${span}`;
}

export const keyOf = ({ port, virtual }) => `${virtual ? "virtual" : "port"} ${port}`;

export function open(target, { system, report, record }) {
  /** By route id, each route whose note sounds. */
  const holders = new Map();
  /** By pitch, notes that ended while the port was away. The synth behind it still plays them. */
  const owed = new Map();

  const port = openMidiPort(target, system, {
    onProblem: report,
    onReady: () => [...owed.values()].forEach(silence),
  });

  function transmit({ name }, bytes) {
    const sent = port.send(bytes);
    if (sent) record("out", name, inHex, bytes);
    return sent;
  }

  const isHeld = ({ send }) =>
    [...holders.values()].some((other) => pitchOf(other.send) === pitchOf(send));

  function silence(route) {
    const { send } = route;
    const sent = transmit(route, [status(NOTE_OFF, send), send.note, 0]);
    if (sent) owed.delete(pitchOf(send));
    return sent;
  }

  function startNote(route, velocity) {
    const { send, control } = route;
    // Some synths want an off for each on. A fader's velocity is a level, which must not dip.
    if (isSwitch(control) && isHeld(route)) silence(route);
    if (transmit(route, [status(NOTE_ON, send), send.note, velocity])) holders.set(route.id, route);
  }

  function endNote(route) {
    const sounded = holders.delete(route.id);
    if (!isHeld(route) && !silence(route) && sounded) owed.set(pitchOf(route.send), route);
  }

  /** Whatever `on` and `range` say, letting go ends the note. */
  function playNote(route, touch) {
    const { send, control } = route;
    const atRest = isSwitch(control)
      ? touch.edge === "release"
      : (send.axis === 2 ? touch.v2 : touch.v) === control.min;
    if (send.on === "release") {
      if (touch.edge !== "release" || touch.forced) return;
      startNote(route, levelOf(send, control, { v: control.max, v2: control.max }, MAX_DATA));
      return endNote(route);
    }
    const velocity = levelOf(send, control, touch, MAX_DATA);
    if (atRest || velocity === 0) endNote(route);
    else if (fires(send, touch)) startNote(route, velocity);
  }

  /** A note that no control can end any more is ended now. */
  function keepOnly(routes) {
    const pitches = new Map(routes.map(({ id, send }) => [id, pitchOf(send)]));
    for (const route of holders.values()) {
      if (pitches.get(route.id) !== pitchOf(route.send)) endNote(route);
    }
  }

  port.start();
  return {
    configure: (uses) => keepOnly(uses.flatMap((use) => use.routes)),
    play(route, touch) {
      if (route.send.note !== undefined) playNote(route, touch);
      else if (fires(route.send, touch)) transmit(route, messageOf(route, touch));
    },
    async close() {
      keepOnly([]);
      port.close();
    },
  };
}
