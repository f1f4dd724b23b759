import { createHash, randomUUID } from "node:crypto";
import { mkdir, readFile, realpath, rm, stat } from "node:fs/promises";
import os from "node:os";
import path from "node:path";
import envPaths from "env-paths";
import { Refusal } from "../../server/refusal.js";
import { readStored, writeStored } from "./stored.js";

const UUID = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/;

export const defaultFolder = () => envPaths("omdc", { suffix: "" }).data;

/** Where the sign-in to a relay is kept. It goes when the folder turns out to be a copy. */
export const accountFile = (stateFolder) => path.join(stateFolder, "account.json");

export const digest = (text) => createHash("sha256").update(text).digest("hex").slice(0, 32);

/** Makes the folder if it is new, and gives its real path. */
export async function openFolder(folder) {
  try {
    await mkdir(folder, { recursive: true });
    return await realpath(folder);
  } catch ({ code }) {
    const cause = code === "EEXIST" ? "it is a file. Give the folder that holds it" : code;
    throw new Refusal(`Cannot use ${folder} as the folder of interfaces: ${cause}.`);
  }
}

/**
 * No single mark tells a copy from the original. A rename changes the path, a Mac takes its name from
 * the network, and a memory stick gets new inodes at each mount. A copy changes two of the three.
 */
async function marksOf(folder) {
  const { ino } = await stat(folder, { bigint: true });
  const machineId = await readFile("/etc/machine-id", "utf8").catch(() => "");
  return [folder, String(ino), machineId.trim() || os.hostname()].map(digest);
}

/**
 * Gives `{ id, stateFolder, copied, problem }`, where `problem` is the error that kept the id from
 * being stored. It takes no lock, so a command may call it beside a running host.
 */
export async function folderIdentity(givenFolder) {
  const folder = await openFolder(givenFolder);
  const stateFolder = path.join(folder, ".omdc");
  const file = path.join(stateFolder, "identity.json");
  const marks = await marksOf(folder);
  const stored = await readStored(file);
  const known = UUID.test(stored?.id);
  const agreeing = known ? marks.filter((mark, index) => mark === stored.marks?.[index]).length : 0;
  const id = agreeing >= 2 ? stored.id : randomUUID();
  const identity = { id, stateFolder, copied: known && id !== stored.id };
  try {
    if (id !== stored?.id) await rm(accountFile(stateFolder), { force: true });
    if (agreeing < marks.length) await writeStored(file, { id, marks });
    return identity;
  } catch (problem) {
    return { ...identity, problem };
  }
}
