import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { run, tempFolder } from "../../e2e/support/processes.js";
import { until } from "../../e2e/support/until.js";
import { lockFolder } from "./lock.js";

// Linux can also try the kind of lock that macOS uses.
for (const platform of process.platform === "linux" ? ["linux", "darwin"] : [process.platform]) {
  describe(`the lock of ${platform}`, () => {
    const lock = (folder) => lockFolder(folder, () => "It is the first.", platform);

    test("keeps a second host out of that folder only, until it is let go", async () => {
      const folder = tempFolder();
      const unlock = await lock(folder);
      await assert.rejects(lock(folder), /already running on .* It is the first\.$/);
      await (
        await lock(tempFolder())
      )();
      await unlock();
      await (
        await lock(folder)
      )();
    });

    test("is free as soon as its holder is killed", async () => {
      const folder = tempFolder();
      const script = `const [, url, folder, platform] = process.argv;
        import(url).then((it) => it.lockFolder(folder, String, platform)).then(() => console.log("held"))`;
      const url = new URL("lock.js", import.meta.url).href;
      const holder = run(process.execPath, ["-e", script, url, folder, platform]);
      await until(() => holder.output().includes("held"));
      await assert.rejects(lock(folder), /already running/);
      await holder.stop("SIGKILL");
      await (
        await lock(folder)
      )();
    });
  });
}
