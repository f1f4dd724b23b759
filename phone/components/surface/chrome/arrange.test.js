import fc from "fast-check";
import arrange, { BAR } from "./arrange";

test("the strip, which holds the dot and the kiosk's corner, never meets the panel", () => {
  const side = fc.integer({ min: 240, max: 2800 });
  const aspects = fc.integer({ min: 5, max: 2000 }).map((n) => n / 100);
  const property = fc.property(aspects, side, side, (aspect, width, height) => {
    const { strip, panel, turnHint } = arrange(aspect, { width, height });
    const [right, bottom] = [panel.left + panel.width, panel.top + panel.height];
    expect(panel.width / panel.height).toBeCloseTo(aspect);
    expect(right <= width && bottom <= height).toBe(true);
    expect(Math.min(strip.width, strip.height)).toBeGreaterThanOrEqual(BAR);
    expect(strip.width <= panel.left || strip.height <= panel.top).toBe(true);
    if (turnHint) expect(turnHint.left >= right || turnHint.top >= bottom).toBe(true);
  });
  fc.assert(property, { seed: 20 });
});

test("on a phone held sideways the status costs the controls no height", () => {
  const { rail, panel } = arrange(1.6, { width: 844, height: 390 });
  expect([rail, panel.height]).toEqual([true, 382]);
});
