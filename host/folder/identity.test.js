import assert from "node:assert/strict";
import { cpSync, existsSync, readFileSync, renameSync, writeFileSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { tempFolder } from "../../e2e/support/processes.js";
import { accountFile, folderIdentity } from "./identity.js";

async function signedInFolder() {
  const folder = path.join(tempFolder(), "show");
  const { id, stateFolder } = await folderIdentity(folder);
  writeFileSync(accountFile(stateFolder), "{}");
  const file = path.join(stateFolder, "identity.json");
  /** Makes it look as if the given marks (path, inode, computer) had been others. */
  function alter(...indexes) {
    const stored = JSON.parse(readFileSync(file));
    for (const index of indexes) stored.marks[index] = "other";
    writeFileSync(file, JSON.stringify(stored));
  }
  return { folder, id, file, alter };
}

async function outcome(folder, formerId) {
  const { id, stateFolder, copied } = await folderIdentity(folder);
  return { same: id === formerId, signedIn: existsSync(accountFile(stateFolder)), copied };
}
const KEPT = { same: true, signedIn: true, copied: false };
const COPY = { same: false, signedIn: false, copied: true };

test("a folder keeps its id through a rename and then a change of the computer's name", async () => {
  const { folder, id, alter } = await signedInFolder();
  renameSync(folder, `${folder} 2`);
  assert.deepEqual(await outcome(`${folder} 2`, id), KEPT);
  renameSync(`${folder} 2`, folder);
  assert.deepEqual(await outcome(folder, id), KEPT);
  alter(2);
  assert.deepEqual(await outcome(folder, id), KEPT);
});

test("a memory stick keeps its id when it is mounted again", async () => {
  const { folder, id, alter } = await signedInFolder();
  alter(1);
  assert.deepEqual(await outcome(folder, id), KEPT);
});

test("a copy gets an id of its own and is signed out, and the original is not", async () => {
  const { folder, id } = await signedInFolder();
  cpSync(folder, `${folder} copy`, { recursive: true });
  assert.deepEqual(await outcome(`${folder} copy`, id), COPY);
  assert.deepEqual(await outcome(folder, id), KEPT);
});

test("a copy at the same path on another computer is a copy", async () => {
  const { folder, id, alter } = await signedInFolder();
  alter(1, 2);
  assert.deepEqual(await outcome(folder, id), COPY);
});

test("a damaged identity is replaced by one that lasts", async () => {
  const { folder, file } = await signedInFolder();
  writeFileSync(file, "null");
  const { id } = await folderIdentity(folder);
  assert.match(id, /^[\da-f-]{36}$/);
  assert.equal((await folderIdentity(folder)).id, id);
});
