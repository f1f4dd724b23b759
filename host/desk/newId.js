const LONGEST = 40;
// Windows takes these for devices, whatever follows the dot.
const RESERVED = /^(con|prn|aux|nul|com\d|lpt\d)$/;

/**
 * An id for a new interface, made from its title. It is a safe file name on every system, and is
 * none of `fileNames` even where capitals make no difference.
 */
export function newId(title, fileNames) {
  const words = title
    .normalize("NFKD")
    .replace(/\p{Mark}/gu, "")
    .toUpperCase() // Which spells out ß.
    .toLowerCase()
    .match(/[a-z\d]+/g);
  const stem = words?.join("-").slice(0, LONGEST).replace(/-$/, "") ?? "interface";
  const taken = new Set(fileNames.map((name) => name.toLowerCase()));
  let id = stem;
  for (let n = 2; RESERVED.test(id) || taken.has(`${id}.json`); n++) id = `${stem}-${n}`;
  return id;
}
