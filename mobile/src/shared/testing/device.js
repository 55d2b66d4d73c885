// What a phone gives the store, made of parts that run under Node.
import { rmSync } from 'node:fs';
import Database from 'better-sqlite3';

/** The part of expo-sqlite's async interface that the app uses. */
function asExpoDatabase(sqlite, close) {
  const statements = new Map();
  const prepared = (text) => statements.get(text) ?? statements.set(text, sqlite.prepare(text)).get(text);
  return {
    execAsync: async (text) => void sqlite.exec(text),
    runAsync: async (text, params) => prepared(text).run(params),
    getAllAsync: async (text, params) => prepared(text).all(params),
    closeAsync: async () => void close(),
  };
}

function memoryStorage() {
  const items = new Map();
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
    getAllKeys: async () => [...items.keys()],
    multiGet: async (keys) => keys.map((key) => [key, items.get(key) ?? null]),
  };
}

function databaseAt(file) {
  let inMemory = null;
  return {
    settings: 'PRAGMA journal_mode = WAL; PRAGMA synchronous = NORMAL',
    async open() {
      // One in memory is never closed, so that it outlives a restart as a file does.
      if (!file) return asExpoDatabase((inMemory ??= new Database(':memory:')), () => {});
      const sqlite = new Database(file);
      return asExpoDatabase(sqlite, () => sqlite.close());
    },
    async remove() {
      inMemory = null;
      if (file) rmSync(file);
    },
  };
}

/** A device whose database is in `file`, or in memory. */
export function createDevice({ file, now = Date.now } = {}) {
  const keychain = memoryStorage();
  return {
    secrets: { get: keychain.getItem, set: keychain.setItem, remove: keychain.removeItem },
    storage: memoryStorage(),
    database: databaseAt(file),
    now,
  };
}
