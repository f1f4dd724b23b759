import path from "node:path";
import { fileURLToPath } from "node:url";
import { interfaceFiles, readInterfaceBytes } from "../interfaces/files.js";
import { readInterface } from "../interfaces/read.js";

const ROOT = fileURLToPath(new URL("../..", import.meta.url));

/** What a new interface can start from, as `[{ id, group, title, file }]`. */
export async function listStarters() {
  const starters = [];
  for (const group of ["templates", "examples"]) {
    for (const { id, file } of await interfaceFiles(path.join(ROOT, group))) {
      const { title } = readInterface(await readInterfaceBytes(file)).definition;
      starters.push({ id: `${group}/${id}`, group, title, file });
    }
  }
  return starters;
}
