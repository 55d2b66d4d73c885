import { closeSync, mkdirSync, openSync } from 'node:fs';
import { join } from 'node:path';
import Database from 'better-sqlite3';
import { SqliteDialect, sql } from 'kysely';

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
  const statements = new Map();
  return {
    close: () => database.close(),
    prepare(text) {
      // On a full disk SQLite rolls back by itself. A second rollback would fail and hide the cause.
      if (text === 'rollback' && !database.inTransaction) return database.prepare('select 1');
      const statement = statements.get(text) ?? database.prepare(text);
      statements.delete(text);
      statements.set(text, statement);
      if (statements.size > STATEMENTS_KEPT) statements.delete(statements.keys().next().value);
      return statement;
    },
  };
}

export function connect({ dataDir, inMemory }) {
  const database = new Database(inMemory ? ':memory:' : privateFileIn(dataDir));
  // Several entries to a page, where 4 KB would waste a third of each.
  database.pragma('page_size = 16384');
  database.pragma('journal_mode = WAL');
  // In WAL mode only FULL puts a commit on disk before it is acknowledged.
  database.pragma('synchronous = FULL');
  // Index pages that many commits rewrite are then copied out of the log once, not after each.
  database.pragma('wal_autocheckpoint = 4000');
  database.pragma('temp_store = MEMORY');
  database.pragma('foreign_keys = ON');
  // What a person erases must not linger in the file's free pages.
  database.pragma('secure_delete = ON');
  return { dialect: new SqliteDialect({ database: reusingStatements(database) }) };
}
