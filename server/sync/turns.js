import { conflict } from '../http/errors.js';
import { Books } from './Books.js';

export const wrongHousehold = () => conflict('wrong_household', 'You are no longer in that household.');

export function checkHasHousehold(caller) {
  if (!caller.householdId) throw conflict('no_household', 'Create or join a household first.');
}

/**
 * Runs `task(work)` in a transaction, where `work` is `{ trx, now, announce(userId, ids), disconnect(userId) }`.
 * Sockets hear of it only once it is committed.
 */
export async function inTransaction({ transact, clock, sockets }, task) {
  const news = [];
  const disconnected = [];
  const result = await transact(async (trx) =>
    task({
      trx,
      now: clock(),
      announce: (userId, ids) => news.push({ userId, ids }),
      disconnect: (userId) => disconnected.push(userId),
    }),
  );
  sockets.dropUsers(disconnected);
  sockets.announce(news.filter(({ userId }) => !disconnected.includes(userId)));
  return result;
}

/** Runs `task(books, self, work)` in the caller's household, where `self` is their member record as of this turn. */
export function inHousehold(app, caller, task) {
  checkHasHousehold(caller);
  return inTransaction(app, async (work) => {
    const books = await Books.open(work, caller.householdId);
    const self = books.members.find(({ id }) => id === caller.memberId);
    if (!self) throw wrongHousehold();
    return task(books, self, work);
  });
}
