// What Art-Net and sACN have in common: one universe, sent as a steady stream of whole frames.
import { overlapRule } from "../../protocol/interfaceFileRules.js";
import { fires } from "../../protocol/sends.js";
import { createLevels, dmxLevel, topOf } from "./dmxLevels.js";
import { plainHost } from "./hostName.js";
import { openLink } from "./udpLink.js";

/** A change is sent three times, so that one lost packet does not leave a light wrong. */
const FRAMES_PER_CHANGE = 3;

/**
 * An sACN receiver drops up to 20 packets whose numbers seem old, as they may after a restart.
 * At the idle rate that would outlast its 2.5 s of patience, and the stage would go dark.
 */
const FRAMES_AT_START = 24;

const describe = ({ route: { send, control }, touch }) =>
  `channel ${send.channel} at ${dmxLevel(send, control, touch)}`;

export const universeKey = ({ host, port, universe, interface: adapter = "" }) =>
  `${universe} ${plainHost(host)}:${port} ${adapter.toLowerCase()}`;

export const describeUniverse = ({ host, port, universe, interface: adapter }) =>
  `universe ${universe} to ${host}:${port}${adapter ? `, by adapter "${adapter}"` : ""}`;

export function describeSend(send) {
  const { channel, bits, range = [0, topOf(send)] } = send;
  const channels = bits === 16 ? `channels ${channel} and ${channel + 1}` : `channel ${channel}`;
  return `${channels} at ${range.join("…")}`;
}

/** A file is checked alone, so only here can the 16-bit pairs of several be compared. */
export function findOverlap(uses) {
  const claim = overlapRule();
  for (const { interfaceId, control, send } of uses.flatMap((use) => use.routes)) {
    const id = `${interfaceId}/${control.id}`;
    const [found] = claim(send, { id }, uses[0].target);
    if (found) return `Control ${JSON.stringify(id)}: ${found[1]}.`;
  }
  return null;
}

/**
 * `encode(levels, count)` makes the packet that follows `count` others, and `farewell` likewise the
 * packets that tell receivers that the universe was removed.
 */
export function openUniverse(target, context, { encode, farewell = () => [] }) {
  const { system, frames, saved, previous, onChange, report, record } = context;
  // A universe that an edit aims elsewhere keeps its levels, since the faders still show them.
  const inherited = previous?.target.universe === target.universe ? previous.saved : undefined;
  const kept = typeof saved === "string" ? saved : inherited;
  const levels = createLevels(kept && Buffer.from(kept, "base64"));
  let touched = typeof saved === "string";
  let framesOwed = 0;
  let count = 0;
  const problems = { link: null, overlap: null };

  function note(change) {
    Object.assign(problems, change);
    report(problems.link ?? problems.overlap);
  }

  const link = openLink(
    { host: plainHost(target.host), port: target.port, adapter: target.interface },
    system,
    {
      onProblem: (problem) => note({ link: problem }),
      onReady: () => touched && hurry(FRAMES_AT_START),
    },
  );

  function transmit(frame) {
    if (link.isReady()) link.send(encode(frame, count++));
  }

  function onFrame(refresh) {
    if (levels.hasSteps()) framesOwed = Math.max(framesOwed, FRAMES_PER_CHANGE);
    if (framesOwed || refresh) transmit(levels.nextFrame());
    framesOwed = Math.max(0, framesOwed - 1);
    return framesOwed > 0;
  }

  function hurry(wanted) {
    framesOwed = Math.max(framesOwed, wanted);
    frames.hurry(onFrame);
  }

  link.start();
  return {
    configure(uses) {
      levels.configure(uses.flatMap((use) => use.routes));
      note({ overlap: findOverlap(uses) });
    },

    play(route, touch) {
      if (!fires(route.send, touch)) return;
      levels.apply(route, touch);
      hurry(touched ? FRAMES_PER_CHANGE : FRAMES_AT_START);
      touched = true;
      record("out", route.name, describe, { route, touch });
      onChange();
    },

    save: () => (touched ? Buffer.from(levels.resting).toString("base64") : undefined),

    close({ quitting }) {
      frames.leave(onFrame);
      // Receivers hold the last frame, which must not be one with a button still down.
      if (framesOwed) transmit(levels.current());
      if (touched && !quitting && link.isReady()) {
        farewell(levels.current(), count).forEach(link.send);
      }
      return link.close();
    },
  };
}
