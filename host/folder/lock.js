// The lock is a listening local socket, which the system closes however the process ends. A file
// with a process id would outlive a power cut, and then name some other program.
import { once } from "node:events";
import { rm } from "node:fs/promises";
import net from "node:net";
import { Refusal } from "../../server/refusal.js";
import { digest } from "./identity.js";

const ASK_MS = 1000;

function addressOf(folder, platform) {
  const name = `omdc-${digest(folder)}`;
  if (platform === "win32") return `\\\\.\\pipe\\${name}`;
  // Only Linux has names that are not files. A file in the folder could have too long a path.
  return platform === "linux" ? `\0${name}` : `/tmp/${name}.sock`;
}

/** What the holder says of itself, or null if nobody listens. */
async function ask(address) {
  const socket = net.connect(address).setTimeout(ASK_MS, () => socket.destroy());
  try {
    return Buffer.concat(await socket.toArray()).toString();
  } catch ({ code }) {
    return code === "ECONNREFUSED" || code === "ENOENT" ? null : "";
  }
}

/**
 * Takes the folder, given by its real path, or throws a Refusal that includes the other host's
 * `describe()`. Gives a function that lets it go.
 */
export async function lockFolder(folder, describe, platform = process.platform) {
  const address = addressOf(folder, platform);
  const server = net.createServer((socket) => {
    socket.on("error", () => {}).end(describe(), () => socket.destroy());
  });
  const take = () => once(server.listen(address), "listening");
  try {
    await take();
  } catch (error) {
    if (error.code !== "EADDRINUSE") throw error;
    const holder = await ask(address);
    if (holder !== null) {
      throw new Refusal(`Another host is already running on ${folder}. ${holder}`.trim());
    }
    if (address.startsWith("/")) await rm(address, { force: true });
    await take();
  }
  return () => new Promise((done) => server.close(done));
}
