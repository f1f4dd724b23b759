// Reads and writes interface files for the designer. A path only ever comes from the library, the
// starters or newId, never from a request. A version is a hash of a file's bytes.
import { createHash } from "node:crypto";
import { access, constants, readdir, rm } from "node:fs/promises";
import path from "node:path";
import { setImmediate as nextTurn } from "node:timers/promises";
import { checkInterface } from "../../protocol/interfaceFile.js";
import { FORMAT } from "../../protocol/interfaceFileSchema.js";
import { Refusal } from "../../server/refusal.js";
import { replaceFile } from "../folder/replaceFile.js";
import { readInterfaceBytes } from "../interfaces/files.js";
import { describeProblems, readInterface } from "../interfaces/read.js";
import { newId } from "./newId.js";
import { reviseText } from "./reviseText.js";
import { listStarters } from "./starters.js";

const BLANK = `{
  "format": ${FORMAT},
  "title": "",
  "targets": {},
  "controls": []
}
`;

const versionOf = (bytes) => createHash("sha256").update(bytes).digest("hex");
const gone = () => new Refusal("The file is no longer in the host's folder.", 404);

async function load(file) {
  const bytes = await readInterfaceBytes(file).catch((error) => {
    throw error.code === "ENOENT" ? gone() : error;
  });
  return { bytes, version: versionOf(bytes) };
}

function jsonOf(bytes, file) {
  const { json, problems } = readInterface(bytes);
  if (problems) throw new Refusal(describeProblems(path.basename(file), problems), 422);
  return json;
}

/** The text to write. It is read back first, so that nothing is saved that would not load. */
async function textFor(json, oldText, file) {
  const { problems } = checkInterface(json);
  if (problems) throw new Refusal(problems.map(({ message }) => message).join("\n"), 422);
  // With a large interface each step takes tens of milliseconds, so touches get a turn in between.
  await nextTurn();
  const text = reviseText(oldText, json);
  await nextTurn();
  jsonOf(text, file);
  return text;
}

export function createEditing({ folder, library }) {
  let queue = Promise.resolve();

  /** One change at a time, or two windows could both pass the same check. */
  const inTurn =
    (change) =>
    (...args) => {
      const done = queue.then(() => change(...args));
      queue = done.catch(() => {});
      return done.catch((error) => {
        if (!error.syscall) throw error;
        throw new Refusal(`The system would not change the file: ${error.message}`, 500);
      });
    };

  function fileOf(id) {
    const entry = library.get(id);
    if (!entry) throw gone();
    return entry.file;
  }

  async function sourceOf({ starter, copyOf }) {
    if (copyOf !== undefined) return fileOf(copyOf);
    if (starter === undefined) return undefined;
    const found = (await listStarters()).find(({ id }) => id === starter);
    if (!found) throw new Refusal("There is no such template or example.", 404);
    return found.file;
  }

  return {
    async read(id) {
      const { bytes, version } = await load(fileOf(id));
      return { file: jsonOf(bytes, fileOf(id)), version };
    },

    save: inTurn(async (id, { file: json, version }) => {
      const file = fileOf(id);
      async function loadUnchanged() {
        const onDisk = await load(file);
        if (onDisk.version === version) return onDisk.bytes;
        throw new Refusal("The file was changed by something else while you were editing.", 409);
      }
      const text = await textFor(json, String(await loadUnchanged()), file);
      // Renaming over a read-only file would succeed, and defeat whoever locked it for the show.
      await access(file, constants.W_OK);
      // Again, since making the text took time.
      await loadUnchanged();
      await replaceFile(file, text);
      await library.reload(id);
      return { version: versionOf(text) };
    }),

    /** From a `starter`, as a `copyOf` an interface, from a draft `file`, or else blank. */
    create: inTurn(async (request) => {
      const source = await sourceOf(request);
      const oldText = source ? String((await load(source)).bytes) : BLANK;
      const json = { ...(request.file ?? jsonOf(oldText, source)), title: request.title };
      if (json.public) json.public = false;
      const id = newId(request.title, await readdir(folder));
      const file = path.join(folder, `${id}.json`);
      await replaceFile(file, await textFor(json, oldText, file));
      await library.reload(id);
      return { id };
    }),

    remove: inTurn(async (id) => {
      await rm(fileOf(id), { force: true });
      await library.reload(id);
      return {};
    }),
  };
}
