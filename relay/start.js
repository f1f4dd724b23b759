import { closeServer, createServer, listen } from "../server/http.js";
import { isLoopbackIp } from "../server/loopback.js";
import { Refusal } from "../server/refusal.js";
import { readTls } from "../server/tls.js";
import createSwitchboard from "./live/switchboard.js";
import createRoutes from "./routes.js";
import createAccounts from "./storage/accounts.js";
import openDatabase from "./storage/database.js";
import createLinks from "./storage/links.js";
import createUpgrades from "./upgrades.js";

/** Starts a relay with the options of `omdc relay`. Gives `{ address, port, secure, close }`. */
export default async function startRelay({ data, port, bind, publicUrl, onError, ...files }) {
  const tls = readTls(files);
  const address = bind ?? (tls ? "0.0.0.0" : "127.0.0.1");
  if (!tls && !isLoopbackIp(address)) {
    throw new Refusal(
      `Plain http is served only on loopback, not on ${address}. Give --tls-cert and --tls-key, or leave out --bind and put a proxy with TLS in front.`,
    );
  }

  const db = openDatabase(data);
  const switchboard = createSwitchboard();
  const parts = {
    accounts: createAccounts(db),
    links: createLinks(db),
    switchboard,
    publicUrl,
    onError,
  };
  const server = createServer({
    tls,
    onRequest: createRoutes(parts),
    onUpgrade: createUpgrades(parts),
    onError,
  });
  return {
    address,
    port: await listen(server, port, address),
    secure: Boolean(tls),
    async close() {
      switchboard.close();
      await closeServer(server);
      db.close();
    },
  };
}
