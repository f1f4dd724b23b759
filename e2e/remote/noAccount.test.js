// Whatever has become of the sign-in, every local screen works, and none calls the relay.
import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { after, before, describe, test } from "node:test";
import { globSync } from "tinyglobby";
import { APP } from "../../scripts/build/paths.js";
import { LAN_NAME, launchBrowser, openPhone } from "../support/browser.js";
import { recordRequests, walkWithoutAccount } from "../support/browserUser.js";
import { startHost } from "../support/host.js";
import { needs } from "../support/needs.js";
import { freePort, tempFolder } from "../support/processes.js";
import { linkOf, startRelay } from "../support/relay.js";
import { PROMPT, button, signIn, tokenIn, visible } from "./screens.js";
import { show } from "./show.js";

describe("local use beside an account", needs("chromium"), () => {
  let browser, relay, host, oscPort;
  before(async () => {
    [browser, relay, oscPort] = await Promise.all([launchBrowser(), startRelay(), freePort()]);
    const folder = tempFolder();
    await relay.logIn(folder);
    host = await startHost({ folder, interfaces: { show: show(oscPort) } });
    await linkOf(host);
  });
  after(() => Promise.all([browser.close(), host.stop(), relay.stop()]));

  const situations = {
    async "signed in, and after a restart of the app"(page) {
      await visible(page, "Settings").tap();
      const urls = recordRequests(page);
      await page.reload();
      await visible(page, "Request remote data deletion").waitFor();
      assert.ok(!urls.some((url) => url.startsWith(relay.origin)));
      assert.ok(await tokenIn(page));
    },
    async "signed out"(page) {
      const revoked = page.waitForResponse(`${relay.origin}/auth/logout`);
      await button(page, "Sign out").tap();
      await Promise.all([revoked, visible(page, PROMPT).waitFor()]);
    },
    async "after a 401"(page) {
      await relay.call("POST", "/auth/logout", await tokenIn(page));
      await button(page, "Refresh the list").tap();
      await visible(page, "Your sign-in has ended. Sign in again.").waitFor();
      assert.equal(await tokenIn(page), undefined);
    },
    async "signed in to a relay that has died"(page) {
      await relay.stop("SIGKILL");
      await button(page, "Refresh the list").tap();
      await visible(page, /^Cannot reach/).waitFor();
    },
  };

  for (const [situation, bringAbout] of Object.entries(situations)) {
    test(`${situation}, no local screen mentions an account or calls the relay`, async (t) => {
      const phone = await openPhone(browser, `http://${LAN_NAME}:${host.port}/remote`);
      t.after(phone.close);
      await signIn(phone.page, { server: relay.origin });
      await visible(phone.page, "Main stage").waitFor();
      await bringAbout(phone.page);
      await walkWithoutAccount(phone, { host, oscPort });
    });
  }
});

test("the web build keeps the token in the tab, and holds no keychain code", () => {
  const scripts = globSync("**/*.js", { cwd: APP, absolute: true });
  const code = scripts.map((file) => readFileSync(file, "utf8")).join("");
  assert.ok(code.includes("omdc.sign-in"));
  assert.ok(!code.includes("SecureStore"));
});
