// What a phone gives the store, made of parts that run under Node.
import { rmSync } from 'node:fs';
import { setImmediate } from 'node:timers/promises';
import Database from 'better-sqlite3';
import { PHONE_SETTINGS } from '../storage/settings.js';

/** The part of expo-sqlite's async interface that the app uses. */
function asExpoDatabase(sqlite, close) {
  const statements = new Map();
  const prepared = (text) => statements.get(text) ?? statements.set(text, sqlite.prepare(text)).get(text);
  // On a phone each statement runs on another thread, and the app and its network go on meanwhile.
  const later = (work) => setImmediate().then(work);
  return {
    execAsync: (text) => later(() => void sqlite.exec(text)),
    runAsync: (text, params) => later(() => prepared(text).run(params)),
    getAllAsync: (text, params) => later(() => prepared(text).all(params)),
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

const UNREADABLE = {
  execAsync: () => Promise.reject(new Error('file is not a database')),
  closeAsync: async () => {},
};

function databaseAt(file) {
  let inMemory = null;
  let keyInUse = null;
  return {
    settings: PHONE_SETTINGS,
    async open(key) {
      // As with SQLCipher, another key opens the file, and then no statement can read it.
      if ((keyInUse ??= key) !== key) return UNREADABLE;
      // One in memory is never closed, so that it outlives a restart as a file does.
      if (!file) return asExpoDatabase((inMemory ??= new Database(':memory:')), () => {});
      const sqlite = new Database(file);
      return asExpoDatabase(sqlite, () => sqlite.close());
    },
    async remove() {
      inMemory = keyInUse = null;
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

/**
 * A device whose writes stop after `faults.failAfter(count)` more, until `faults.end()`. When `fault` is
 * 'full', what frees space still works. When it is 'killed', nothing does.
 */
export function withFaults(device, fault) {
  let writesLeft = Infinity;
  const faults = {
    hasStruck: false,
    failAfter(count) {
      writesLeft = count;
      faults.hasStruck = false;
    },
    end: () => void (writesLeft = Infinity),
  };
  const faulty =
    (write) =>
    async (...args) => {
      const isSpared = fault === 'full' && args[0] === 'ROLLBACK';
      if (isSpared || writesLeft-- > 0) return write(...args);
      faults.hasStruck = true;
      throw new Error(fault === 'full' ? 'database or disk is full' : 'Killed');
    };

  const { storage, database } = device;
  const removeItem = fault === 'full' ? storage.removeItem : faulty(storage.removeItem);
  async function open(key) {
    const opened = await database.open(key);
    return { ...opened, execAsync: faulty(opened.execAsync), runAsync: faulty(opened.runAsync) };
  }
  return {
    ...device,
    faults,
    storage: { ...storage, setItem: faulty(storage.setItem), removeItem },
    database: { ...database, open },
  };
}
