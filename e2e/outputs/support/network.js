import { writeFileSync } from "node:fs";
import path from "node:path";
import { fileURLToPath } from "node:url";
import { OMDC } from "../../support/host.js";
import { createNamespace, linkNamespaces } from "../../support/netns.js";
import { tempFolder } from "../../support/processes.js";
import { until } from "../../support/until.js";

const INSIDE = fileURLToPath(new URL("inside.js", import.meta.url));
const PORT = "8080";

/** A network namespace that lasts until the test ends. */
export function createComputer(t) {
  const computer = createNamespace();
  t.after(computer.remove);
  const job = (...args) => computer.output(process.execPath, [INSIDE, ...args]);
  return Object.assign(computer, {
    play: (...touches) => job("play", PORT, ...touches),
    get: async (url) => JSON.parse(await job("get", url)),

    /** Gives a function that lists the packets so far, each `{ from, bytes }`. */
    async listen(...args) {
      const { output } = computer.run(process.execPath, [INSIDE, "listen", ...args]);
      await until(() => output().includes("listening"));
      return () =>
        [...output().matchAll(/^(\S+) (\w+)\n/gm)].map(([, from, hex]) => ({
          from,
          bytes: Buffer.from(hex, "hex"),
        }));
    },

    async startHost(show, folder = tempFolder()) {
      writeFileSync(path.join(folder, "show.json"), JSON.stringify(show));
      const options = ["--bind", "127.0.0.1", "--port", PORT, "--no-open"];
      const host = computer.run(process.execPath, [OMDC, folder, ...options]);
      await until(() => host.output().includes(`:${PORT}/`));
      return { ...host, folder };
    },
  });
}

/** A cable from the desk's adapter, at `<subnet>.1`, to the device's eth0, at `<subnet>.2`. */
export const plugIn = (desk, adapter, subnet, device) =>
  linkNamespaces(
    { namespace: desk, adapter, address: `${subnet}.1/24` },
    { namespace: device, adapter: "eth0", address: `${subnet}.2/24` },
  );
