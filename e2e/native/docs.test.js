import assert from "node:assert/strict";
import { test } from "node:test";
import { expo } from "../../scripts/build/expo.js";
import { examplesIn } from "../support/docs.js";

// Running them takes Xcode or the Android SDK.
test("Expo knows each build command in the docs, and its options", async () => {
  const commands = examplesIn("docs/phone-build.md", "sh").join("").trim().split("\n");
  assert.equal(commands.length, 5);
  for (const command of commands) {
    const [, name, rest] = /^npx expo (\S+)(.*)$/.exec(command);
    const { stdout } = await expo([name, "--help"]);
    for (const word of [`expo ${name}`, ...rest.match(/--[\w-]+/g)]) {
      assert.ok(stdout.includes(word), `${word} in ${command}`);
    }
  }
});
