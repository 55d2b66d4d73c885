import { movementsOf, toBigMinor } from '@household-budget/entities';
import { JSON_LIST } from '../../shared/storage/connection.js';
import { allOf, whereEntries, wherePostings } from './filter.js';

export const PAGE_SIZE = 60;

/** One condition per index, so that SQLite merges ordered runs and never sorts an account's history. */
function sidesOf(accountIds = []) {
  if (accountIds.length === 0) return [null];
  const all = JSON.stringify(accountIds);
  return accountIds.flatMap((id) => [
    ['e.account_id = ?', id],
    [`e.to_account_id = ? AND ifnull(e.account_id, '') NOT IN ${JSON_LIST}`, id, all],
  ]);
}

/** A page of entries, newest first, as `{ entries, next }`. Pass `next` as `after` for the page that follows. */
export async function listEntries(store, filter, { after, limit = PAGE_SIZE } = {}) {
  const categories = await store.all('category');
  const loans = filter.text && filter.byPerson ? await store.all('loan') : [];
  const older = after && ['(e.day, e.updated_at, e.id) < (?, ?, ?)', ...after];
  const runs = sidesOf(filter.accountIds).map((side) =>
    allOf([side, older, whereEntries(filter, categories, loans)]),
  );
  const rows = await store.select(
    `SELECT page.*, body FROM (
       ${runs.map(([sql]) => `SELECT e.day, e.updated_at, e.id, e.record FROM entries e WHERE ${sql}`).join(' UNION ALL ')}
       ORDER BY 1 DESC, 2 DESC, 3 DESC LIMIT ?
     ) page JOIN records ON records.rowid = page.record ORDER BY 1 DESC, 2 DESC, 3 DESC`,
    [...runs.flatMap(([, ...params]) => params), limit],
  );
  const last = rows[limit - 1];
  return {
    entries: rows.map(({ body }) => JSON.parse(body)),
    next: last && [last.day, last.updated_at, last.id],
  };
}

/** Spending and income among the matching entries, as `{ flow, currency, minor }`. */
export async function sumEntries(store, filter) {
  const [sql, ...params] = wherePostings(filter, await store.all('category'));
  return store.select(
    `SELECT flow, currency, sum(minor) AS minor FROM postings p WHERE ${sql} GROUP BY 1, 2 ORDER BY 1 DESC, 2`,
    params,
  );
}

/** What an entry did to one account's balance, in minor units as a BigInt. */
export function effectOn(account, entry) {
  const movement = movementsOf(entry).find(({ accountId }) => accountId === account.id);
  return movement ? toBigMinor(movement.amount, account.currency) : 0n;
}

/** A map from each of an account's newest `entries`, in order, to the balance just after it. */
export function runningBalances(account, entries) {
  let balance = toBigMinor(account.balance, account.currency);
  return new Map(
    entries.map((entry) => {
      const after = balance;
      balance -= effectOn(account, entry);
      return [entry.id, after];
    }),
  );
}
