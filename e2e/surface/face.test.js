import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { deskBrowser, hostFor } from "../desk/support.js";
import { oscInterface } from "../support/host.js";
import { needs } from "../support/needs.js";
import { colourAt } from "./rig.js";

describe("a control at rest, in the designer", needs("chromium"), () => {
  const desk = deskBrowser();

  test("a fader is filled only up to its value", async (t) => {
    const fader = { id: "a", kind: "fader", value: 0.3, x: 0.1, y: 0, w: 0.2, h: 1 };
    const host = await hostFor(t, { interfaces: { show: oscInterface(9000, [fader]) } });
    const page = await desk.open(t, host, { design: "show" });
    const box = await page.getByRole("application").locator(".omdc-control").boundingBox();
    const at = (down) =>
      colourAt({ page }, { x: box.x + box.width / 2, y: box.y + box.height * down });
    const [high, low, bar] = [await at(0.2), await at(0.65), await at(0.75)];
    assert.deepEqual(high, low);
    assert.ok(bar[1] > low[1] + 30, `${bar} is no brighter than ${low}`);
  });
});
