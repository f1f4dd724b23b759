import { EventEmitter } from "node:events";
import FakeTimers from "@sinonjs/fake-timers";
import { checkInterface } from "../../../protocol/interfaceFile.js";
import { createStage } from "../index.js";

export const control = (id, kind, rest) => ({
  ...{ id, kind, x: 0, y: 0, w: 0.1, h: 0.5, send: [{ to: "out", address: `/${id}` }] },
  ...rest,
});

/**
 * A stage on a fake clock, with one interface, "show". `played` has a line for each touch that
 * reached the outputs, with the address and port that they had for it at that moment.
 */
export function createRig(controls, saved) {
  const toFake = ["setTimeout", "clearTimeout", "setInterval", "clearInterval", "performance"];
  const clock = FakeTimers.install({ toFake });
  const entries = new Map();
  const library = Object.assign(new EventEmitter(), {
    list: () => [...entries.values()],
    get: (id) => entries.get(id),
  });
  const played = [];
  const loaded = new Map();
  const outputs = Object.assign(new EventEmitter(), {
    load: (id, definition) => loaded.set(id, definition),
    unload: (id) => loaded.delete(id),
    play(id, { id: controlId }, { v, v2, edge, forced }) {
      const { controls, targets } = loaded.get(id);
      const { address } = controls.find((each) => each.id === controlId).send[0];
      const parts = [`${targets.out.port}${address}`, v, v2, edge, forced ? "forced" : undefined];
      played.push(parts.filter((part) => part !== undefined).join(" "));
    },
  });
  let rev = 0;

  function publish(id, entry) {
    if (entry) entries.set(id, { id, title: id, ...entry });
    else entries.delete(id);
    library.emit("change", id);
  }

  function edit(list, { port = 1, id = "show" } = {}) {
    const targets = { out: { type: "osc", host: "127.0.0.1", port } };
    publish(id, { rev: ++rev, ...checkInterface({ targets, controls: list }) });
  }

  edit(controls);
  const stage = createStage({ library, outputs, saved, onChange() {} });

  /** A device. `writes` holds each write's texts, and `shown()` what they add up to. */
  function join(id = "show") {
    const device = { writes: [] };
    const seat = stage.join(id, {
      send: (texts) => device.writes.push(texts),
      close: (code, reason) => (device.closed = { code, reason }),
    });
    const messages = () =>
      device.writes
        .flat()
        .map((text) => JSON.parse(text))
        .flatMap((it) => it.list?.map((change) => ({ t: "set", ...change })) ?? it);
    return Object.assign(device, seat, {
      all: (type) => messages().filter(({ t }) => t === type),
      touch: (id, v, rest) => seat.receive(JSON.stringify({ t: "touch", id, v, ...rest })),
      shown: () =>
        messages().reduce((values, { t, controls, id, v }) => {
          if (t === "layout") return Object.fromEntries(controls.map((it) => [it.id, it.value]));
          return t === "set" ? { ...values, [id]: v } : values;
        }, {}),
    });
  }

  return {
    ...{ clock, stage, played, loaded, publish, edit, join },
    hear: (id, change) => outputs.emit("feedback", "show", id, change),
    stop() {
      stage.close();
      clock.uninstall();
    },
  };
}

/** A rig that stops with the test. */
export function rigFor(t, controls, saved) {
  const rig = createRig(controls, saved);
  t.after(rig.stop);
  return rig;
}
