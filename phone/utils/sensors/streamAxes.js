import { mapSensor } from "../../../protocol/sensors.js";

/**
 * Gives a function that takes readings, `{ axis: value }`, and sends each enabled axis at its own
 * rate. Readings set the pace and not a timer, since a phone's timers tick only once a frame.
 */
export default function streamAxes(mappings, sender, now = () => performance.now()) {
  const streams = mappings
    .filter(({ enabled }) => enabled)
    .map((mapping) => ({ mapping, due: now() }));

  return (readings) => {
    const time = now();
    for (const stream of streams) {
      const { mapping, due } = stream;
      const reading = readings[mapping.axis];
      if (time < due || !Number.isFinite(reading)) continue;
      // Counting from when it was due keeps the rate, and a pause earns no burst.
      stream.due = Math.max(due + 1000 / mapping.rateHz, time);
      const args = [{ f: mapSensor(mapping, reading) }];
      sender.stream(mapping.axis, { address: mapping.oscAddress, args });
    }
  };
}
