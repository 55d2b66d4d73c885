import pLimit from 'p-limit';

/**
 * Runs all work on an expo-sqlite database one piece at a time. Its transactions share the one
 * connection, so any query that overlapped one would become part of it.
 */
export function connect(database) {
  const inTurn = pLimit(1);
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
  let closing;
  return {
    use: (work) => inTurn(() => work(sql)),
    close: () => (closing ??= inTurn(() => database.closeAsync())),
  };
}

/** SQL for a list passed as one JSON parameter, which has no limit on its length. */
export const JSON_LIST = '(SELECT value FROM json_each(?))';
