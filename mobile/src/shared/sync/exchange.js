import { LIMITS } from '@household-budget/entities';
import { expecting } from '../api/ApiError.js';
import { endpoints } from '../api/endpoints.js';
import { carryOver } from './carryOver.js';
import { lostEditOf } from './lostEdits.js';

// A small first page puts the balances on screen while the history is still arriving.
const FIRST_PAGE = 300;
const CLOCK_TOLERANCE_MS = 1000;

/** One round with the server: send what is waiting, then pull until nothing is left. */
export function createExchange(parts) {
  const { api, outbox, replica, pusher, restoration, confirmedRecord, now, onProgress } = parts;

  async function fetchPage(since) {
    const params = since ? { since, limit: LIMITS.changesPerPull / 2 } : { limit: FIRST_PAGE };
    const page = expecting('cursor', await api.get(endpoints.sync, { params }));
    return { ...page, since, clockOffset: Date.parse(page.serverTime) - now() };
  }

  function isNews({ changes, cursor, clockOffset }) {
    const notes = replica.notes();
    const clockMoved = Math.abs(clockOffset - notes.clockOffset) > CLOCK_TOLERANCE_MS;
    return changes.length > 0 || cursor !== notes.cursor || !notes.isComplete || clockMoved;
  }

  /** The accepted Saves, each with a `problem` if it lost to someone's later edit. */
  async function settle(lastPage) {
    const pulled = new Map(lastPage.changes.map(({ id, record }) => [id, record]));
    const current = (id) => (pulled.has(id) ? pulled.get(id) : confirmedRecord(id));
    const waiting = outbox.waiting();
    const settled = [];
    for (const [index, save] of waiting.entries()) {
      const stale = pusher.accepted.get(save.id);
      if (!stale) continue;
      const problem = stale.length > 0 && (await lostEditOf(save, stale, waiting.slice(index + 1), current));
      settled.push(problem ? { ...save, problem } : save);
    }
    return settled;
  }

  async function storePage(page) {
    const settled = page.more ? [] : await settle(page);
    if (settled.length > 0 || isNews(page)) await replica.receive(page, settled);
    if (!page.more) pusher.accepted.clear();
    onProgress(page);
  }

  /** Fetches each page while it stores the one before, until a Save needs sending. Gives whether more is left. */
  async function pull() {
    let page = await fetchPage(replica.notes().cursor);
    while (page.more && pusher.unsent().length === 0) {
      const [next, stored] = await Promise.allSettled([fetchPage(page.cursor), storePage(page)]);
      if (stored.reason ?? next.reason) throw stored.reason ?? next.reason;
      page = next.value;
    }
    await storePage(page);
    return page.more;
  }

  async function forget() {
    // The server may have been restored from a backup that lacks what it had accepted.
    pusher.accepted.clear();
    await replica.forget();
  }

  /** Gives whether there is more to do. */
  async function step() {
    // Nothing is sent until the phone knows that what it takes for hidden is hidden on the server.
    const maySend = replica.notes().cursor && !replica.notes().formerMemberId;
    if (maySend) await pusher.push();
    if ((await pull()) || (await restoration.reconcile()) || (await carryOver(parts))) return true;
    return !maySend && pusher.unsent().length > 0;
  }

  return async function exchange() {
    let hasForgotten = false;
    for (let more = true; more;) {
      try {
        more = await step();
      } catch (error) {
        const isOutdated = ['cursor_reset', 'no_household'].includes(error.code) && replica.notes().cursor;
        // A second time is a fault, which backs off like any other rather than downloading without end.
        if (!isOutdated || hasForgotten) throw error;
        hasForgotten = true;
        await forget();
      }
    }
  };
}
