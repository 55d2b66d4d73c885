// A cache below zero is in kilobytes. It is all of the database that stays in memory.

// Each checkpoint flushes to the disk. By default, every page of a download would cause one.
export const PHONE_SETTINGS = `
  PRAGMA journal_mode = WAL; PRAGMA synchronous = NORMAL; PRAGMA cache_size = -16000;
  PRAGMA wal_autocheckpoint = 8000; PRAGMA journal_size_limit = 4000000`;

// A browser's files cost by the call more than by the byte, so a new database gets large pages.
// Nothing here is encrypted, so what the reader may no longer see is overwritten.
export const BROWSER_SETTINGS = `
  PRAGMA page_size = 16384; PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = TRUNCATE;
  PRAGMA secure_delete = ON; PRAGMA cache_size = -32000`;
