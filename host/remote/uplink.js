import { unwatchFile, watchFile } from "node:fs";
import { accountFile } from "../folder/identity.js";
import { readAccount } from "./account.js";

const SIGNED_OUT = { state: "signed-out", server: null, user: null, problem: null };

/**
 * Keeps the host connected to its relay for as long as its folder is signed in, and follows
 * `omdc login` and `omdc logout` as they happen. A signed-out host loads none of the rest.
 */
export function startUplink(host) {
  const file = accountFile(host.stateFolder);
  let token;
  let link;
  let turn = Promise.resolve();

  async function follow() {
    const account = await readAccount(host);
    if (account?.token === token) return;
    await link?.close();
    link = undefined;
    token = account?.token;
    if (!account) return host.log.info("Signed out of the relay.");
    const { default: stayConnected } = await import("./stayConnected.js");
    link = await stayConnected(host, account);
  }

  function look() {
    turn = turn.then(follow).catch((error) => host.log.warn(error.stack));
  }

  watchFile(file, { interval: 500, persistent: false }, look);
  look();

  return {
    status: () => link?.status() ?? SIGNED_OUT,
    linkFor: (interfaceId) => link?.linkFor(interfaceId) ?? null,
    async close() {
      unwatchFile(file, look);
      await turn;
      await link?.close();
    },
  };
}
