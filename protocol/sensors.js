import { fractionOf, interpolate } from "./controls.js";

export const MIN_RATE_HZ = 10;
export const MAX_RATE_HZ = 60;

/** What a SensorMapping sends for a reading. Either range may run backwards. */
export function mapSensor({ inMin, inMax, outMin, outMax }, reading) {
  return interpolate(outMin, outMax, fractionOf({ min: inMin, max: inMax }, reading));
}
