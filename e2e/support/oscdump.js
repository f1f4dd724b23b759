import dgram from "node:dgram";
import { encodeOsc } from "../../protocol/osc.js";
import { freePort, run } from "./processes.js";
import { until } from "./until.js";

/**
 * liblo's receiver. `lines()` gives what it decoded, such as `/go` or `/level f 0.500000`, and
 * `values(address)` the first argument of each message to that address.
 */
export async function startOscdump() {
  const port = await freePort();
  const dump = run("oscdump", ["-L", String(port)]);
  const socket = dgram.createSocket("udp4");
  let marks = 0;

  /** Resolves once all that was sent to it so far is in `lines()`. */
  async function flush() {
    const address = `/mark/${++marks}/`;
    await until(() => {
      socket.send(encodeOsc({ address, args: [] }), port, "127.0.0.1");
      return dump.output().includes(address);
    });
  }

  const lines = () =>
    dump
      .output()
      .split("\n")
      .slice(0, -1)
      .map((line) => line.replace(/^\S+ /, "").trim())
      .filter((line) => !line.startsWith("/mark/"));

  await flush();
  return {
    port,
    lines,
    flush,
    values: (address) =>
      lines()
        .map((line) => line.split(" "))
        .filter(([to]) => to === address)
        .map(([, , first]) => Number(first)),
    stop() {
      socket.close();
      return dump.stop();
    },
  };
}
