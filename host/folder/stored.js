// The host's own files, under <folder>/.omdc/.
import { mkdir, readFile } from "node:fs/promises";
import path from "node:path";
import { replaceFile } from "./replaceFile.js";

const FORMAT = 1;

/** Gives what was stored, or undefined. `onDamaged(cause)` hears of a file that is there but of no use. */
export async function readStored(file, onDamaged = () => {}) {
  try {
    const { format, ...data } = JSON.parse(await readFile(file, "utf8"));
    if (format === FORMAT) return data;
    onDamaged("it is in another format");
  } catch ({ code }) {
    if (code !== "ENOENT") onDamaged(code ?? "it is damaged");
  }
  return undefined;
}

/** Only this user can read what it writes. */
export async function writeStored(file, data) {
  const text = JSON.stringify({ format: FORMAT, ...data });
  // Not recursive: if the user's folder was moved or unplugged, it must not reappear, empty.
  await mkdir(path.dirname(file)).catch(() => {});
  await replaceFile(file, text, 0o600);
}
