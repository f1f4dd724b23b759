import path from "node:path";
import { fileURLToPath } from "node:url";
import { buildSync } from "esbuild";
import { tempFolder } from "../../support/processes.js";

const beside = (file) => fileURLToPath(new URL(file, import.meta.url));
const program = path.join(tempFolder(), "phone.mjs");
buildSync({
  entryPoints: [beside("browsing.js")],
  outfile: program,
  bundle: true,
  platform: "node",
  format: "esm",
  // Metro takes a CommonJS module's `default` as its default export, and esbuild here would not.
  alias: {
    "react-native": beside("reactNative.js"),
    "react-native-zeroconf": "react-native-zeroconf/src/index.js",
  },
  banner: { js: 'const require = (await import("node:module")).createRequire(import.meta.url);' },
});

/** Runs the app's native discovery on a namespace's `wlan0`, as "ios" or "android". */
export function startPhone(namespace, os) {
  const phone = namespace.run(process.execPath, [program], {
    env: { ...process.env, PHONE_OS: os },
  });
  /** Each `{ ms, hosts, errors }` that it has shown. */
  const history = () =>
    phone
      .output()
      .split("\n")
      .slice(0, -1)
      .map((line) => JSON.parse(line));
  return { history, hosts: () => history().at(-1).hosts, stop: phone.stop };
}
