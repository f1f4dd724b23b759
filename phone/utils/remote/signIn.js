import { forgetSignIn, keepSignIn, useSignIn } from "../../stores/account";
import { logIn, logOut } from "./backend";

// This device has forgotten the token either way, and it expires by itself.
const revoke = (signIn) => signIn && logOut(signIn).catch(() => {});

/** There is one sign-in at a time: a new one ends the one before. */
export async function signInAt({ server, username, password }) {
  const answer = await logIn({ server, username, password });
  const previous = useSignIn.getState().signIn;
  await keepSignIn({ ...answer, server, username });
  revoke(previous);
}

export async function signOut() {
  revoke(useSignIn.getState().signIn);
  await forgetSignIn();
}

/** The server no longer takes this token. A late refusal of an older one changes nothing. */
export function endRefused(signIn) {
  if (useSignIn.getState().signIn === signIn)
    forgetSignIn("Your sign-in has ended. Sign in again.");
}

/** Makes a call of backend.js, and signs out on a 401. */
export async function withSignIn(signIn, call) {
  try {
    return await call(signIn);
  } catch (error) {
    if (error.status === 401) endRefused(signIn);
    throw error;
  }
}
