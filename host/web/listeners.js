import net from "node:net";
import { DEFAULT_PORT, isLoopback, isPort } from "../../protocol/links.js";
import { closeServer, listen } from "../../server/http.js";
import { urlAddress } from "../network/addresses.js";

const PORTS_TO_TRY = 100;
const LOOPBACK = "127.0.0.1";

// Not "::" unless asked: an IPv6 address is often reachable from the whole internet.
const EVERY_ADDRESS = "0.0.0.0";

const isWildcard = (bind) => bind === EVERY_ADDRESS || bind === "::";

// Windows gives EACCES for the ranges that Hyper-V keeps for itself.
const isTaken = ({ code }) => code === "EADDRINUSE" || code === "EACCES";

async function listenAlone(server, port, bind) {
  // macOS and Windows let us take every address while another program has the port on loopback,
  // and that one would get the requests for /desk.
  if (isWildcard(bind)) {
    const trial = net.createServer((socket) => socket.destroy());
    await listen(trial, port, LOOPBACK);
    await new Promise((done) => trial.close(done));
  }
  return listen(server, port, bind);
}

async function listenFrom(server, first, bind) {
  for (let port = first; ; port++) {
    try {
      return await listenAlone(server, port, bind);
    } catch (error) {
      if (!isTaken(error) || port === first + PORTS_TO_TRY || !isPort(port + 1)) throw error;
    }
  }
}

/**
 * Listens on `port` or, without one, on the `remembered` port or the next free one. `makeServer()`
 * may be called twice, since the desk needs loopback whatever `bind` is. Gives `{ port, kept, desk,
 * close }`, where `kept` is the port to remember and `desk` is `{ address, port }`.
 */
export async function openListeners(
  makeServer,
  { port: asked, bind = EVERY_ADDRESS, remembered, log },
) {
  const servers = [makeServer()];
  const close = () => Promise.all(servers.map(closeServer));
  const first = isPort(remembered) ? remembered : DEFAULT_PORT;
  const port = await (asked
    ? listenAlone(servers[0], asked, bind)
    : listenFrom(servers[0], first, bind));
  if (!asked && port !== first)
    log.info(`Port ${first} is taken, so this host uses ${port} from now on.`);

  const desk = { address: LOOPBACK, port };
  if (isLoopback(urlAddress(bind))) desk.address = urlAddress(bind);
  else if (!isWildcard(bind)) {
    servers.push(makeServer());
    desk.port = await listenFrom(servers[1], port, LOOPBACK).catch(async (error) => {
      await close();
      throw error;
    });
  }
  return { port, kept: asked ? first : port, desk, close };
}
