import { fit } from "../../../../protocol/geometry.js";

/** The least room for the status: a bar along the top, or a rail down the left. */
export const BAR = 48;
const RAIL = 92;
const WIDEST_RAIL = 200;
const MARGIN = 4;

/** Turning the device is worth a hint if it makes the controls this much longer. */
const WORTH_TURNING = 1.35;

function bestFit(aspect, { width, height }) {
  const under = fit(aspect, { width: width - 2 * MARGIN, height: height - BAR - MARGIN });
  const beside = fit(aspect, { width: width - RAIL - MARGIN, height: height - 2 * MARGIN });
  return beside.width > under.width ? { rail: true, ...beside } : { rail: false, ...under };
}

/**
 * Divides a screen between the panel, as large as its aspect allows, and the `strip` that holds the
 * status, so that neither covers the other. `turnHint` is room for the hint to turn the device, or null.
 */
export default function arrange(aspect, box) {
  const { rail, width, height } = bestFit(aspect, box);
  const left = Math.max(rail ? RAIL : 0, Math.floor((box.width - width) / 2));
  const top = Math.max(rail ? 0 : BAR, Math.floor((box.height - height) / 2));
  const strip = rail
    ? { width: Math.min(left, WIDEST_RAIL), height: box.height }
    : { width: box.width, height: top };
  const [right, bottom] = [left + width, top + height];
  const spare = rail
    ? { left: right, top: 0, width: box.width - right, height: box.height }
    : { left: 0, top: bottom, width: box.width, height: box.height - bottom };
  const turned = bestFit(aspect, { width: box.height, height: box.width });
  const roomy = spare.width >= RAIL && spare.height >= BAR;
  const turnHint = roomy && turned.width > width * WORTH_TURNING ? spare : null;
  return { rail, strip, panel: { left, top, width, height }, turnHint };
}
