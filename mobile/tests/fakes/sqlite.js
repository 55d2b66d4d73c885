// expo-sqlite's async API on a real SQLite in memory. It has no SQLCipher, so `PRAGMA key` does nothing.
import Database from 'better-sqlite3';

const databases = new Map();

// expo-sqlite binds booleans and whole numbers as integers.
const bindable = (value) => (typeof value === 'boolean' || Number.isInteger(value) ? BigInt(value) : value);

export async function openDatabaseAsync(name) {
  if (!databases.has(name)) databases.set(name, new Database(':memory:'));
  const database = databases.get(name);

  function all(sql, params) {
    const statement = database.prepare(sql);
    const values = params.flat().map(bindable);
    if (statement.reader) return statement.all(values).map((row) => ({ ...row }));
    statement.run(values);
    return [];
  }

  return {
    execAsync: async (sql) => void database.exec(sql),
    getAllAsync: async (sql, ...params) => all(sql, params),
    getFirstAsync: async (sql, ...params) => all(sql, params)[0] ?? null,
    async runAsync(sql, ...params) {
      const { changes, lastInsertRowid } = database.prepare(sql).run(params.flat().map(bindable));
      return { changes, lastInsertRowId: lastInsertRowid };
    },
    async withTransactionAsync(work) {
      database.exec('BEGIN');
      try {
        await work();
        database.exec('COMMIT');
      } catch (error) {
        database.exec('ROLLBACK');
        throw error;
      }
    },
    closeAsync: async () => {},
  };
}

export async function deleteDatabaseAsync(name) {
  databases.delete(name);
}

export const reset = () => databases.clear();
