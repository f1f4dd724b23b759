import { createReadStream } from "node:fs";
import { copyFile, readdir } from "node:fs/promises";
import path from "node:path";
import { fileURLToPath } from "node:url";
import { MAX_INTERFACE_BYTES } from "../../protocol/limits.js";

const TEMPLATES = fileURLToPath(new URL("../../templates", import.meta.url));

// What systems and editors leave in a folder, such as macOS's "._show.json".
const isLitter = (name) => /^(\.|~\$|thumbs\.db$|desktop\.ini$)/i.test(name);

/** macOS writes "é" in a file's name as two characters, and a keyboard types it as one. */
export const normalizeId = (id) => id.normalize("NFC");

/** The folder's interface files, as `[{ id, file }]` in order of id. */
export async function interfaceFiles(folder) {
  const entries = await readdir(folder, { withFileTypes: true });
  return entries
    .filter((entry) => entry.isFile() || entry.isSymbolicLink())
    .filter(({ name }) => /\.json$/i.test(name) && !isLitter(name))
    .map(({ name }) => ({ id: normalizeId(path.parse(name).name), file: path.join(folder, name) }))
    .sort(byId);
}

export const byId = (a, b) => Number(a.id > b.id) - Number(a.id < b.id);

/** Stops one byte past the limit, which is enough for readInterface to refuse the file. */
export async function readInterfaceBytes(file) {
  return Buffer.concat(await createReadStream(file, { end: MAX_INTERFACE_BYTES }).toArray());
}

/** Says whether the folder was empty, and so got the templates. */
export async function addTemplatesIfEmpty(folder) {
  if (!(await readdir(folder)).every(isLitter)) return false;
  for (const { file } of await interfaceFiles(TEMPLATES)) {
    await copyFile(file, path.join(folder, path.basename(file)));
  }
  return true;
}
