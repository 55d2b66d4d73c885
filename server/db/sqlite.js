import { closeSync, mkdirSync, openSync } from 'node:fs';
import { join } from 'node:path';
import Database from 'better-sqlite3';
import { SqliteDialect, sql } from 'kysely';
import { LruMap } from 'toad-cache';

export { groupCommits as transactionsOn } from './groupCommit.js';

export const TRAITS = { name: 'sqlite', serial: 'integer', bytes: 'blob', keyedTable: sql`without rowid` };

const STATEMENTS_KEPT = 100;

export const databaseFileIn = (dataDir) => join(dataDir, 'household-budget.sqlite');

/** SQLite gives its journal files the mode of the database, so only that one needs making. */
function privateFileIn(dataDir) {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const file = databaseFileIn(dataDir);
  closeSync(openSync(file, 'a', 0o600));
  return file;
}

/** Kysely prepares a statement each time it runs one, which costs more than most of our queries do. */
function reusingStatements(database) {
  const statements = new LruMap(STATEMENTS_KEPT);
  return {
    close: () => database.close(),
    // How Kysely tells that SQLite has rolled back by itself, as it does on a full disk.
    get inTransaction() {
      return database.inTransaction;
    },
    prepare(text) {
      if (!statements.get(text)) statements.set(text, database.prepare(text));
      return statements.get(text);
    },
  };
}

export function connect({ dataDir, inMemory }) {
  const database = new Database(inMemory ? ':memory:' : privateFileIn(dataDir));
  // Larger pages slow a Save, which writes a dozen of them. Smaller ones slow a big push.
  database.pragma('page_size = 8192');
  database.pragma('journal_mode = WAL');
  // In WAL mode only FULL puts a commit on disk before it is acknowledged.
  database.pragma('synchronous = FULL');
  // Every request waits while the log is copied out. A shorter log would copy the same index pages more often.
  database.pragma('wal_autocheckpoint = 2000');
  database.pragma('temp_store = MEMORY');
  database.pragma('foreign_keys = ON');
  // What a person erases must not linger in the file's free pages.
  database.pragma('secure_delete = ON');
  return { dialect: new SqliteDialect({ database: reusingStatements(database) }) };
}
