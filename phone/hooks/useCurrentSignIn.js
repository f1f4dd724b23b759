import { useEffect } from "react";
import { loadSignIn, useSignIn } from "../stores/account";

/** The sign-in, null if there is none, and undefined while the keychain is being read. */
export default function useCurrentSignIn() {
  useEffect(() => void loadSignIn(), []);
  return useSignIn((state) => state.signIn);
}
