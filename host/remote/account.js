import path from "node:path";
import { accountFile } from "../folder/identity.js";
import { readStored } from "../folder/stored.js";

/** Apart from the account's file, because the running host writes this one and `login` the other. */
export const keysFile = (stateFolder) => path.join(stateFolder, "link-keys.json");

/** `{ server, user, token }` if this very host is signed in, or else null. */
export async function readAccount({ id, stateFolder }) {
  const { hostId, server, user, token } = (await readStored(accountFile(stateFolder))) ?? {};
  return hostId === id ? { server, user, token } : null;
}
