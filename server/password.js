import { text } from "node:stream/consumers";
import { read } from "read";
import { Refusal } from "./refusal.js";

const ask = (prompt) =>
  read({ prompt, silent: true, output: process.stderr })
    .catch(() => {
      throw new Refusal("No password was given.");
    })
    // A hidden prompt hides the Enter too.
    .finally(() => process.stderr.write("\n"));

/**
 * A password from a hidden prompt, or the first line of standard input. It is never an argument,
 * which other users of the computer could see. With `twice`, a prompt asks again to catch a slip.
 */
export async function readPassword({ twice = false } = {}) {
  if (!process.stdin.isTTY) return (await text(process.stdin)).split(/\r?\n/)[0];
  const password = await ask("Password:");
  if (twice && password !== (await ask("Once more:"))) throw new Refusal("The passwords differ.");
  return password;
}
