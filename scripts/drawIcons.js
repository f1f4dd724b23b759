// Draws the app's icons from its mark. Run it after changing phone/assets/svg/mark.js.
import path from "node:path";
import { launchBrowser } from "../e2e/support/browser.js";
import colors from "../phone/assets/constants/colors.js";
import { faders, ring } from "../phone/assets/svg/mark.js";
import { PHONE } from "./build/paths.js";

const kebab = (name) => name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
function element(tag, attributes) {
  const pairs = Object.entries(attributes).map(([name, value]) => `${kebab(name)}="${value}"`);
  return `<${tag} ${pairs.join(" ")}/>`;
}

const ground = (rx) => element("rect", { width: 100, height: 100, rx, fill: colors.ground });
const mark = (scale) =>
  `<g transform-origin="50 50" transform="scale(${scale})">` +
  `${faders.map((rectangle) => element("rect", rectangle)).join("")}</g>`;

const ICONS = {
  "assets/img/icon.png": [1024, ground(0) + mark(1.15)],
  // Android may cut all but a circle of 61% of the side.
  "assets/img/adaptive-icon.png": [1024, mark(0.76)],
  "assets/img/splash.png": [640, element("circle", ring) + mark(1)],
  "assets/img/favicon.png": [96, ground(20) + mark(1.45)],
  "public/touch-icon.png": [180, ground(0) + mark(1.15)],
};

const browser = await launchBrowser();
for (const [file, [size, shapes]] of Object.entries(ICONS)) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(
    `<svg style="position: fixed; inset: 0" viewBox="0 0 100 100">${shapes}</svg>`,
  );
  await page.screenshot({ path: path.join(PHONE, file), omitBackground: true });
}
await browser.close();
