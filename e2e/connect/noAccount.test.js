import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { after, before, describe, test } from "node:test";
import { globSync } from "tinyglobby";
import { APP } from "../../scripts/build/paths.js";
import { LAN_NAME, launchBrowser, openPhone } from "../support/browser.js";
import {
  assertOnlyLocal,
  browserUser,
  recordRequests,
  walkWithoutAccount,
} from "../support/browserUser.js";
import { oscInterface, startHost } from "../support/host.js";
import { walkOnboarding } from "../support/localWalk.js";
import { needs } from "../support/needs.js";
import { freePort } from "../support/processes.js";
import { SPEC_CONTROLS } from "../support/servers.js";

describe("local use in a browser", needs("chromium"), () => {
  let browser, host, oscPort;
  before(async () => {
    oscPort = await freePort();
    host = await startHost({ interfaces: { show: oscInterface(oscPort, SPEC_CONTROLS) } });
    browser = await launchBrowser();
  });
  after(() => Promise.all([browser.close(), host.stop()]));

  // Only localhost is a secure context, which the kiosk needs.
  for (const name of [LAN_NAME, "localhost"]) {
    test(`on ${name}, no screen mentions an account or talks to anything but the host`, async (t) => {
      const phone = await openPhone(browser);
      t.after(phone.close);
      const urls = recordRequests(phone.page);
      await phone.page.goto(`http://${name}:${host.port}/`);
      await walkOnboarding(browserUser(phone));
      await walkWithoutAccount(phone, { host, oscPort });
      assertOnlyLocal(urls, phone.page, host);
    });
  }

  test("the check itself notices a request to another server", async (t) => {
    const phone = await openPhone(browser, host.origin);
    t.after(phone.close);
    const urls = recordRequests(phone.page);
    await phone.page.evaluate((url) => fetch(url).catch(() => {}), `http://stats.test:${oscPort}/`);
    assert.throws(() => assertOnlyLocal(urls, phone.page, host), /stats\.test/);
  });
});

test("the web build holds neither the camera nor a reachability probe", () => {
  const scripts = globSync("**/*.js", { cwd: APP, absolute: true });
  const code = scripts.map((file) => readFileSync(file, "utf8")).join("");
  assert.ok(code.includes("No scanner in the browser"));
  for (const trace of ["ExpoCamera", "jsdelivr", "BarcodeDetector", "generate_204"]) {
    assert.ok(!code.includes(trace), trace);
  }
});
