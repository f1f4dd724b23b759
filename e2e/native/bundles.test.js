import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { before, test } from "node:test";
import { globSync } from "tinyglobby";
import { expo } from "../../scripts/build/expo.js";
import { tempFolder } from "../support/processes.js";

const output = tempFolder();
const PLATFORMS = ["ios", "android"];

before(() => {
  const platforms = PLATFORMS.flatMap((platform) => ["--platform", platform]);
  // Compiling proves that Hermes takes the syntax, but it has no compiler for Linux on Arm.
  const bytecode = process.platform === "linux" && process.arch !== "x64" ? ["--no-bytecode"] : [];
  return expo(["export", ...platforms, ...bytecode, "--source-maps", "--output-dir", output]);
});

for (const platform of PLATFORMS) {
  test(`the ${platform} bundle builds from the native halves, without tests or the host`, () => {
    const [map] = globSync(`**/js/${platform}/*.map`, { cwd: output, absolute: true });
    const sources = JSON.parse(readFileSync(map, "utf8")).sources.map((s) =>
      s.replaceAll("\\", "/"),
    );
    for (const library of [
      "react-native-zeroconf",
      "react-native-udp",
      "expo-camera",
      "expo-sensors",
    ]) {
      assert.ok(
        sources.some((file) => file.includes(`node_modules/${library}/`)),
        library,
      );
    }
    const own = sources.filter((file) => !file.includes("node_modules"));
    assert.ok(own.some((file) => file.endsWith("protocol/messages.js")));
    const strays = own.filter((file) =>
      /\.web\.js$|\.test\.js$|^\/(host|relay|server|e2e)\//.test(file),
    );
    assert.deepEqual(strays, []);
  });
}
