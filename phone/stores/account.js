import * as z from "zod/mini";
import { create } from "zustand";
import vault from "../utils/remote/vault";
import createPersistedStore from "./persisted";

/** Where and as whom the user last signed in, to fill in the form. It holds nothing secret. */
const useAccount = createPersistedStore("account", {
  version: 1,
  schema: z.object({ server: z.string(), username: z.string() }),
  initial: { server: "", username: "" },
});
export default useAccount;

const savedSignIn = z.object({
  version: z.literal(1),
  /** The origin that issued the token, and the only one that may see it. */
  server: z.string(),
  token: z.string(),
  userId: z.string(),
  displayName: z.string(),
  signedInAt: z.number(),
});

/**
 * `signIn` is undefined until `loadSignIn()`, and then a record or null. Only remote screens load
 * it, so a locked or broken keychain cannot hold up local use. `ended` says why a server ended it.
 */
export const useSignIn = create(() => ({ signIn: undefined, ended: null }));

async function readVault() {
  try {
    const saved = savedSignIn.parse(JSON.parse(await vault.read()));
    await useAccount.loaded;
    // iOS keeps the keychain when an app is deleted, but a new install should start signed out.
    return useAccount.getState().server ? saved : null;
  } catch {
    return null;
  }
}

export async function loadSignIn() {
  if (useSignIn.getState().signIn === undefined) {
    const saved = await readVault();
    useSignIn.setState((state) => (state.signIn === undefined ? { signIn: saved } : state));
  }
  return useSignIn.getState().signIn;
}

export async function keepSignIn({ server, username, token, userId, displayName }) {
  const signIn = { version: 1, server, token, userId, displayName, signedInAt: Date.now() };
  await vault.write(JSON.stringify(signIn));
  useAccount.setState({ server, username });
  useSignIn.setState({ signIn, ended: null });
}

export function forgetSignIn(ended = null) {
  useSignIn.setState({ signIn: null, ended });
  return vault.clear();
}

const eraseForm = useAccount.erase;
useAccount.erase = () => Promise.all([eraseForm(), forgetSignIn()]);
