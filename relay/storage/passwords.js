import { randomBytes, scrypt, timingSafeEqual } from "node:crypto";
import { promisify } from "node:util";

// One of the settings that OWASP lists as equal, and the one of them that takes 32 MiB.
const COST = { N: 2 ** 15, r: 8, p: 3 };

// Keyboards differ in how they compose an accented letter.
const derive = (password, salt, cost) =>
  promisify(scrypt)(password.normalize("NFKC"), salt, 32, {
    ...cost,
    maxmem: 256 * cost.N * cost.r,
  });

const record = (salt, hash) =>
  ["scrypt", COST.N, COST.r, COST.p, salt, hash.toString("hex")].join("$");

/** Checked in place of a user who does not exist, so that the time taken tells nothing. */
const NOBODY = record("", randomBytes(32));

export async function hashPassword(password) {
  const salt = randomBytes(16).toString("hex");
  return record(salt, await derive(password, salt, COST));
}

export async function checkPassword(password, stored = NOBODY) {
  const [, N, r, p, salt, hash] = stored.split("$");
  const derived = await derive(password, salt, { N: Number(N), r: Number(r), p: Number(p) });
  return timingSafeEqual(derived, Buffer.from(hash, "hex"));
}
