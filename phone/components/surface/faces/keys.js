// Buttons, pads and toggles, which light up whole; and the two kinds that are only words.
import { clamp } from "../../../../protocol/controls.js";
import { box, gradient, lineHeightOf, nameBlock, readoutLine } from "./parts";

function measure({ width, height }, share, most) {
  const short = Math.min(width, height);
  return {
    short,
    margin: Math.floor(clamp(short * 0.08, 1, 16)),
    size: Math.floor(Math.min(clamp(short * share, 12, most), short * 0.7)),
    small: Math.floor(clamp(short * 0.09, 9, 16)),
  };
}

const switches = (key, off, on) => ({ off: { [key]: off }, on: { [key]: on } });

/** The whole key: `style` at rest, and the control's own colour when it is on. */
function lamp({ width, height, radius, palette }, rest, style) {
  const lights = switches("backgroundColor", rest, palette.light);
  return box(0, 0, width, height, { borderRadius: radius, ...style }, lights);
}

function centredName({ width, height, palette }, { margin, size }, clear = margin) {
  const ink = switches("color", palette.text, palette.ink);
  const style = { textAlign: "center" };
  return nameBlock(margin, clear, width - 2 * margin, height - 2 * clear, size, style, ink);
}

function cornerReadout({ width, palette, digits }, { margin, small }) {
  const ink = switches("color", palette.soft, palette.ink);
  const right = { textAlign: "right" };
  return readoutLine(width / 2, margin * 0.75, width / 2 - margin, small, digits, right, ink);
}

const clearOfCorner = ({ margin, small }) => margin * 0.75 + lineHeightOf(small);

export function button(shape) {
  const { height, palette } = shape;
  const sizes = measure(shape, 0.2, 56);
  const roomy = sizes.short >= 48;
  const lip = Math.round(clamp(height * 0.03, 1, 5));
  return [
    lamp(shape, palette.dim, { borderColor: palette.light, borderBottomWidth: lip }),
    centredName(shape, sizes, roomy ? clearOfCorner(sizes) : undefined),
    roomy && cornerReadout(shape, sizes),
  ];
}

export function pad(shape) {
  const { width, height, palette } = shape;
  const sizes = measure(shape, 0.17, 32);
  const roomy = sizes.short >= 48;
  return [
    { ...box(0, 0, width, height, gradient("bottom", palette.dim, palette.glow)), backdrop: true },
    lamp(shape, "transparent"),
    centredName(shape, sizes, roomy ? clearOfCorner(sizes) : undefined),
    roomy && cornerReadout(shape, sizes),
  ];
}

export function toggle(shape) {
  const { width, palette } = shape;
  const sizes = measure(shape, 0.2, 56);
  const { margin, small, short } = sizes;
  const roomy = short >= 48;
  // The pilot light tells a toggle from a button, at any size.
  const led = roomy ? Math.round(small * 0.8) : clamp(Math.round(short * 0.16), 2, 6);
  const top = roomy ? margin * 0.75 + (lineHeightOf(small) - led) / 2 : margin;
  const pilot = { borderRadius: led / 2, borderWidth: 1, borderColor: palette.light };
  return [
    lamp(shape, palette.well),
    box(
      margin,
      top,
      Math.min(led * 2.2, width / 3),
      led,
      pilot,
      switches("backgroundColor", palette.well, palette.ink),
    ),
    centredName(shape, sizes, roomy ? clearOfCorner(sizes) : undefined),
    roomy && cornerReadout(shape, sizes),
  ];
}

export function label({ width, height, palette, plated }) {
  const size = Math.floor(
    Math.min(height * 0.7, clamp(Math.min(height * 0.5, width * 0.25), 12, 64)),
  );
  const style = { color: palette.soft, textAlign: "center" };
  // Over another control, which may light up in this very colour, the words bring their own ground.
  const plate = { backgroundColor: palette.well, alignSelf: "center", borderRadius: size / 4 };
  const margin = plated ? Math.ceil(size / 4) : 0;
  const padding = { paddingLeft: margin, paddingRight: margin, maxWidth: width };
  const own = plated ? { ...style, ...plate, ...padding } : style;
  return [nameBlock(0, 0, width, height, size, own)];
}

export function inert(shape) {
  const { width, height, palette } = shape;
  const { margin, small } = measure(shape, 0, 0);
  const size = Math.min(small, Math.floor(height * 0.7));
  const style = { color: palette.soft, textAlign: "center" };
  return [nameBlock(margin, 0, width - 2 * margin, height, size, style)];
}
