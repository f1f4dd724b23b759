import path from "node:path";
import { parseServer } from "../../protocol/remote.js";
import { accountFile } from "../folder/identity.js";
import { readStored } from "../folder/stored.js";

/** Apart from the account's file, because the running host writes this one and `login` the other. */
export const keysFile = (stateFolder) => path.join(stateFolder, "link-keys.json");

/** `{ server, user, token }` if this very host is signed in, or else null. */
export async function readAccount({ id, stateFolder }) {
  const { hostId, server, user, token } = (await readStored(accountFile(stateFolder))) ?? {};
  // The file may have been edited, and the token must not go out as plain text.
  const isSound = token && parseServer(String(server)).origin === server;
  return hostId === id && isSound ? { server, user, token } : null;
}
