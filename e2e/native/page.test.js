import assert from "node:assert/strict";
import { test } from "node:test";
import { PNG } from "pngjs";
import { launchBrowser, openPhone } from "../support/browser.js";
import { startHost } from "../support/host.js";
import { needs } from "../support/needs.js";

test(
  "the web app is dark before its script runs, and has its icons",
  needs("chromium"),
  async (t) => {
    const [host, browser] = await Promise.all([startHost(), launchBrowser()]);
    t.after(() => Promise.all([host.stop(), browser.close()]));
    const { page } = await openPhone(browser);
    await page.route("**/*.js", (route) => route.abort());
    await page.goto(host.origin);

    const { data } = PNG.sync.read(await page.screenshot());
    assert.deepEqual([...new Set(data)], [0x1f, 0xff]);
    // While it routes requests, Playwright aborts those for a favicon.
    await page.unrouteAll();
    const widths = await page.locator("link[rel$=icon]").evaluateAll((links) =>
      Promise.all(
        links.map(async ({ href }) => {
          const image = Object.assign(document.createElement("img"), { src: href });
          await image.decode();
          return image.naturalWidth;
        }),
      ),
    );
    assert.deepEqual(widths, [180, 48]);
  },
);
