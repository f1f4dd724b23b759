import { renameSync, writeFileSync } from "node:fs";
import path from "node:path";
import { fileURLToPath } from "node:url";
import { tempFolder } from "../../support/processes.js";
import { startShow } from "./show.js";

const PRELOAD = fileURLToPath(new URL("nativeMidi.cjs", import.meta.url));

/** As startShow, on a computer with those MIDI ports. `sent()` gives `<port>: <hex>` lines. */
export async function startMidiShow(t, show, ports) {
  const file = path.join(tempFolder(), "ports");
  function setPorts(names) {
    writeFileSync(`${file}.new`, names.join("\n"));
    renameSync(`${file}.new`, file);
  }
  setPorts(ports);
  const env = { MIDI_PORTS: file, NODE_OPTIONS: `--require ${JSON.stringify(PRELOAD)}` };
  const { host, phone } = await startShow(t, show, { env });
  const sent = () => [...host.output().matchAll(/^midi (.*)\n/gm)].map(([, line]) => line);
  return { host, phone, setPorts, sent };
}
