import { appendFileSync, mkdirSync } from "node:fs";
import path from "node:path";
import Database from "libsql";
import { Refusal } from "../../server/refusal.js";

const SCHEMA_VERSION = 1;

const SCHEMA = `
  CREATE TABLE users (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL UNIQUE,
    display_name TEXT NOT NULL,
    password TEXT NOT NULL
  );
  CREATE TABLE tokens (
    hash TEXT PRIMARY KEY,
    user_id TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
    host_id TEXT,
    expires_at INTEGER,
    UNIQUE (user_id, host_id)
  );
  CREATE INDEX tokens_by_expiry ON tokens (expires_at);
  CREATE TABLE links (
    id TEXT PRIMARY KEY,
    user_id TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
    host_id TEXT NOT NULL,
    key TEXT NOT NULL,
    name TEXT NOT NULL,
    owner_device TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    UNIQUE (user_id, host_id, key)
  );
  PRAGMA user_version = ${SCHEMA_VERSION};
`;

function prepare(db) {
  // The timeout lets `add-user` work beside a running relay. secure_delete zeroes what is deleted.
  db.exec(`
    PRAGMA busy_timeout = 5000;
    PRAGMA journal_mode = WAL;
    PRAGMA synchronous = NORMAL;
    PRAGMA foreign_keys = ON;
    PRAGMA secure_delete = ON;
  `);
  db.transaction(() => {
    const version = db.prepare("PRAGMA user_version").get().user_version;
    if (version === 0) db.exec(SCHEMA);
    else if (version > SCHEMA_VERSION) throw new Error("a newer version of omdc wrote it");
  }).immediate();
  return db;
}

/** Opens `<folder>/relay.db`, and creates it on first use. */
export default function openDatabase(folder) {
  const file = path.join(folder, "relay.db");
  try {
    mkdirSync(folder, { recursive: true, mode: 0o700 });
    // SQLite would make it readable by all. It gives its side files the mode of this one.
    appendFileSync(file, "", { mode: 0o600 });
    return prepare(new Database(file));
  } catch (error) {
    throw new Refusal(`Cannot use ${file}: ${error.message}`);
  }
}
