// The mark, as SVG attributes in a square of 100. The logo and the icons are all drawn from it.
import colors from "../constants/colors.js";

const TRACK = { width: 4, y: 25, height: 50, rx: 2 };
const CAP = { width: 15, height: 9, rx: 3 };

export const ring = {
  cx: 50,
  cy: 50,
  r: 48.5,
  fill: colors.card,
  stroke: colors.mint,
  strokeWidth: 2.5,
};

/** Three faders, lit up to their caps. */
export const faders = [
  { centre: 30, level: 56 },
  { centre: 50, level: 36 },
  { centre: 70, level: 48 },
].flatMap(({ centre, level }) => {
  const track = { ...TRACK, x: centre - TRACK.width / 2 };
  return [
    { ...track, fill: colors.mint, opacity: 0.28 },
    { ...track, y: level, height: TRACK.y + TRACK.height - level, fill: colors.mint },
    { ...CAP, x: centre - CAP.width / 2, y: level - CAP.height / 2, fill: colors.mint },
  ];
});
