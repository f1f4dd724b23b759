// npm runs this after installing in a clone, and before it packs the package or installs it from git.
import { existsSync } from "node:fs";
import path from "node:path";
import { APP, ROOT } from "./build/paths.js";

const hasBuildTools = ["esbuild", "expo"].every((name) =>
  existsSync(path.join(ROOT, "node_modules", name)),
);

if (hasBuildTools) {
  console.error("Building the web pages.");
  await import("./build.js");
} else if (!existsSync(APP)) {
  console.error(
    "The web pages cannot be built, because npm left the build tools out. It does that with\n" +
      "--omit=dev, and when it installs globally from git. Make a tarball and install that:\n\n" +
      "  npm pack <the git URL or a clone with its tools installed>\n" +
      "  npm install --global ./osc-midi-dmx-controller-<version>.tgz",
  );
  process.exitCode = 1;
}
