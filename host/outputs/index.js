// Turns touches into OSC, MIDI and DMX, and keeps one sender for each port or universe.
import { EventEmitter } from "node:events";
import { createFrameClock } from "./frameClock.js";
import { KINDS, readUses } from "./kinds.js";
import { createMonitor } from "./monitor.js";
import { realSystem } from "./system.js";

function readDefinition(interfaceId, definition) {
  const uses = readUses(interfaceId, definition);
  const plays = new Map(definition.controls.map(({ id }) => [id, []]));
  for (const { key, routes } of uses.values()) {
    for (const route of routes) plays.get(route.control.id)[route.index] = { route, key };
  }
  return { uses, plays };
}

/**
 * `saved` is what `save()` gave before a restart, and `onChange` says that it would now differ.
 * Emits "feedback" (interfaceId, controlId, { v, v2, label }), with only the parts that were heard.
 */
export function createOutputs({ hostId, name, saved, onChange, log, system = realSystem }) {
  const outputs = new EventEmitter();
  const monitor = createMonitor(system.clock);
  const frames = createFrameClock(system.clock);
  const unclaimed = new Map(Object.entries(saved?.senders ?? {}));
  const interfaces = new Map();
  const shared = new Map();
  const closing = new Set();

  const allUses = () => [...interfaces.values()].flatMap(({ uses }) => [...uses.values()]);

  function announce({ uses, problem }) {
    for (const use of uses) {
      if (use.failing === Boolean(problem)) continue;
      use.failing = Boolean(problem);
      const subject = `Output ${JSON.stringify(use.name)} of ${use.interfaceId}`;
      if (problem) log.warn(`${subject}: ${problem}`);
      else log.info(`${subject} works again.`);
    }
  }

  /** `old` is the use of the same name before an edit. */
  function openSender({ key, target }, old) {
    const entry = { uses: [], problem: null };
    entry.sender = KINDS[target.type].open(target, {
      system,
      frames,
      source: { id: hostId, name },
      saved: unclaimed.get(key),
      previous: old && { target: old.target, saved: shared.get(old.key).sender.save?.() },
      onChange,
      record: monitor.record,
      feedback: (route, change) =>
        outputs.emit("feedback", route.interfaceId, route.control.id, change),
      report(problem) {
        entry.problem = problem;
        announce(entry);
      },
    });
    if (unclaimed.delete(key)) onChange();
    return entry;
  }

  function closeSender(entry, options) {
    entry.uses = [];
    const closed = entry.sender.close(options).finally(() => closing.delete(closed));
    closing.add(closed);
  }

  function replace(interfaceId, next) {
    const before = interfaces.get(interfaceId)?.uses ?? new Map();
    const after = [...(next?.uses.values() ?? [])];
    if (next) interfaces.set(interfaceId, next);
    else interfaces.delete(interfaceId);
    for (const use of after) {
      const old = before.get(use.name);
      use.failing = old?.key === use.key && old.failing;
      // New senders open before old ones close, so a port that both use is never let go.
      if (!shared.has(use.key)) shared.set(use.key, openSender(use, old));
    }
    const uses = allUses();
    for (const key of new Set([...after, ...before.values()].map((use) => use.key))) {
      const entry = shared.get(key);
      entry.uses = uses.filter((use) => use.key === key);
      if (entry.uses.length) {
        entry.sender.configure(entry.uses);
        announce(entry);
      } else {
        shared.delete(key);
        closeSender(entry, { quitting: false });
        if (entry.sender.save) onChange();
      }
    }
  }

  return Object.assign(outputs, {
    load: (interfaceId, definition) =>
      replace(interfaceId, readDefinition(interfaceId, definition)),
    unload: (interfaceId) => replace(interfaceId, null),

    play(interfaceId, control, touch) {
      for (const { route, key } of interfaces.get(interfaceId)?.plays.get(control.id) ?? []) {
        shared.get(key).sender.play(route, touch);
      }
    },

    save: () => ({
      senders: Object.fromEntries(
        [...shared].map(([key, { sender }]) => [key, sender.save?.()]).filter(([, kept]) => kept),
      ),
    }),

    status: () =>
      allUses().map(({ interfaceId, name, target, key }) => {
        const { problem } = shared.get(key);
        const [aim] = KINDS[target.type].describeTarget(target).split("\n");
        return { interfaceId, name, aim, ok: !problem, problem };
      }),

    recent: monitor.recent,

    /** `save()` still answers afterwards. */
    async close() {
      interfaces.clear();
      for (const entry of shared.values()) closeSender(entry, { quitting: true });
      await Promise.all(closing);
    },
  });
}
