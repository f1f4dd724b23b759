import { execFile } from "node:child_process";
import { createRequire } from "node:module";
import path from "node:path";
import { promisify } from "node:util";
import { PHONE } from "./paths.js";

const cli = createRequire(path.join(PHONE, "package.json")).resolve("expo/bin/cli");

/** Runs the Expo command line with its network use and telemetry off. */
export function expo(args, cwd = PHONE) {
  const env = { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", CI: "1" };
  return promisify(execFile)(process.execPath, [cli, ...args], { cwd, env });
}
