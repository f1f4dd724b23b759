import { once } from "node:events";
import net from "node:net";
import { DEFAULT_PORT, isPort } from "../../protocol/links.js";
import { listen } from "../../server/http.js";

const PORTS_TO_TRY = 100;
const PROBE_MS = 250;

/**
 * macOS and Windows let a program listen on every address while another has the same port on
 * loopback, and that one would then get the requests for /desk.
 */
async function answersOnLoopback(port) {
  const socket = net.connect(port, "127.0.0.1");
  const connected = once(socket, "connect", { signal: AbortSignal.timeout(PROBE_MS) });
  return connected
    .then(
      () => true,
      () => false,
    )
    .finally(() => socket.destroy());
}

/** Listens on `first` or, if that is taken, the next free port, and gives it. */
export async function listenFrom(server, { first = DEFAULT_PORT, bind }) {
  for (let port = first; ; port++) {
    const last = port === first + PORTS_TO_TRY || !isPort(port + 1);
    try {
      if (last || bind || !(await answersOnLoopback(port))) return await listen(server, port, bind);
    } catch (error) {
      // Windows gives EACCES for the ranges that Hyper-V keeps for itself.
      if (last || !["EADDRINUSE", "EACCES"].includes(error.code)) throw error;
    }
  }
}
