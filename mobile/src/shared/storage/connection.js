import { takeTurns } from './turns.js';

// SQLite's own words. SQLCipher says the last of a file whose key is gone.
const DAMAGE = /disk image is malformed|malformed database schema|file is not a database/i;

const isDamage = (error) => Boolean(error) && (DAMAGE.test(error.message) || isDamage(error.cause));

/**
 * `use` runs work on an expo-sqlite database one piece at a time. Its transactions share the one
 * connection, so any query that overlapped one would become part of it. `read` is for work that only
 * reads, which may overlap other such work. A damaged database is replaced by an empty one, on which
 * `onEmptied(sql)` runs first. No other error removes anything.
 */
export async function connect({ open, remove, settings }, key, onEmptied) {
  const { alone, together } = takeTurns();
  let database = await open(key);
  let closing;
  let isClosed = false;
  const sql = {
    all: (text, params = []) => database.getAllAsync(text, params),
    run: (text, params = []) => database.runAsync(text, params),
    exec: (text) => database.execAsync(text),

    async transaction(work) {
      await sql.exec('BEGIN');
      try {
        await work();
        await sql.exec('COMMIT');
      } catch (error) {
        // SQLite rolls back by itself when the disk is full, and that is the error to report.
        await sql.exec('ROLLBACK').catch(() => {});
        throw error;
      }
    },
  };

  function attempt(work) {
    if (isClosed) throw new Error('You are signed out. Sign in again.');
    return work(sql);
  }

  async function run(work) {
    try {
      return await attempt(work);
    } catch (error) {
      if (!isDamage(error)) throw error;
      await database.closeAsync();
      await remove();
      database = await open(key);
      await sql.exec(settings);
      await onEmptied(sql);
      return work(sql);
    }
  }

  function close() {
    isClosed = true;
    return database.closeAsync();
  }

  const use = (work) => alone(() => run(work));
  const read = (work) =>
    together(() => attempt(work)).catch((error) => (isDamage(error) ? use(work) : Promise.reject(error)));

  await run(() => sql.exec(settings));
  return { use, read, close: () => (closing ??= alone(close)) };
}

/** SQL for a list passed as one JSON parameter, which has no limit on its length. */
export const JSON_LIST = '(SELECT value FROM json_each(?))';
