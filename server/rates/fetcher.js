import { setTimeout as delay } from 'node:timers/promises';
import { addDays, daysBetween } from '#entities';
import { download } from './download.js';
import { MAX_AGE_DAYS } from './tables.js';

const MINUTE = 60_000;
const MEGABYTE = 1024 * 1024;

const REST_AFTER_REPLY = 60 * MINUTE;
const REST_AFTER_FAILURE = 5 * MINUTE;
const FAILURES_TO_REST_BANK = 10;

// A request waits `patience` for a file. The download goes on without it, for the next request to use.
const USUAL = { maxBytes: 2 * MEGABYTE, patience: 1500, timeout: MINUTE / 2 };
const LARGE = { maxBytes: 32 * MEGABYTE, patience: 4000, timeout: 2 * MINUTE };

const STILL_COMING = Symbol('still coming');

const keyOf = (file) => file.key ?? file.path;

const reaches = (fetched, day) =>
  fetched?.firstDay != null && fetched.firstDay <= day && daysBetween(fetched.lastDay, day) <= MAX_AGE_DAYS;

/** Fills the store from one bank, asking it as seldom as possible and never waiting long for it. */
export function createFetcher({ bank, baseUrl, store, now, log, patience }) {
  const closing = new AbortController();
  const downloads = new Map();

  const timeAgo = (milliseconds) => new Date(now() - milliseconds).toISOString();

  async function isDue(last, day) {
    if (last?.lastDay >= day) return false;
    if (last?.askedAt > timeAgo(last?.failed ? REST_AFTER_FAILURE : REST_AFTER_REPLY)) return false;
    return (await store.failuresSince(bank.source, timeAgo(REST_AFTER_FAILURE))) < FAILURES_TO_REST_BANK;
  }

  async function readTables(file, { maxBytes, timeout }, today) {
    const url = `${baseUrl.replace(/\/+$/, '')}/${file.path}`;
    const parsed = await bank.parse(await download(url, { maxBytes, timeout, signal: closing.signal }));
    // A day from the future would pass for the newest, and the real ones would never be fetched.
    const tables = parsed.filter((table) => table && table.day <= addDays(today, 1));
    if (tables.length === 0) throw new Error('The reply holds no rates');
    return tables;
  }

  async function refresh(series, file, limits, { day, today }) {
    const record = (outcome) =>
      store.recordFetch(bank.source, keyOf(file), { askedAt: timeAgo(0), ...outcome });
    if (!(await isDue(await store.lastFetch(bank.source, keyOf(file)), day))) return;
    try {
      const tables = await readTables(file, limits, today);
      await store.addTables(series, tables);
      const days = tables.map((table) => table.day).sort();
      await record({ failed: 0, firstDay: days[0], lastDay: file.completeUntil ?? days.at(-1) });
    } catch (error) {
      if (closing.signal.aborted) return;
      log.warn({ source: bank.source, file: file.path, reason: error.message }, 'Could not fetch rates');
      await record({ failed: 1 });
    }
  }

  /** Requests for the same file share one download, and one wait. */
  function refreshOnce(series, file, dates) {
    const key = keyOf(file);
    if (!downloads.has(key)) {
      const limits = file.large ? LARGE : USUAL;
      const done = refresh(series, file, limits, dates).finally(() => downloads.delete(key));
      const waited = Promise.race([done, delay(patience ?? limits.patience, STILL_COMING, { ref: false })]);
      downloads.set(key, { done, waited });
    }
    return downloads.get(key).waited;
  }

  return {
    /** Tries the bank's files in turn, until one tells what was in force on `day`. Says if the bank is slow. */
    async cover(series, day, today) {
      for (const file of bank.filesFor(series, day, today)) {
        const last = () => store.lastFetch(bank.source, keyOf(file));
        if (await isDue(await last(), day)) {
          if ((await refreshOnce(series, file, { day, today })) === STILL_COMING) return { slow: true };
        }
        if (reaches(await last(), day)) break;
      }
      return { slow: false };
    },

    async close() {
      closing.abort();
      await Promise.allSettled([...downloads.values()].map(({ done }) => done));
    },
  };
}
