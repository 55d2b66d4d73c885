import { createHash } from 'node:crypto';
import { countOf, RuleError } from '#entities';

const WINDOW_MS = 15 * 60_000;
const PER_SUBJECT = 10;
// Stops one machine from trying a few guesses on each of many people, yet leaves room for a shared address.
const PER_ADDRESS = 200;

const keyOf = (...parts) => createHash('sha256').update(parts.join('\n')).digest('base64url');

function tooManyGuesses(waitMs) {
  const message = `Too many wrong tries. Try again in ${countOf(Math.ceil(waitMs / 60_000), 'minute')}.`;
  const error = new RuleError(429, 'too_many_tries', message);
  return Object.assign(error, { retryAfter: Math.ceil(waitMs / 1000) });
}

export const forgetGuesses = (db, kind, subject) =>
  db.deleteFrom('guesses').where('key', '=', keyOf(kind, subject)).execute();

/**
 * Gives `limitGuesses({ kind, subject, address }, check)`, which returns what `check` found and counts
 * a wrong guess when it found nothing. The count is taken again once the check is done, so of many
 * guesses sent at once only the first ten wrong ones are answered, while right ones never use any up.
 */
export function createGuessLimit({ db, clock, settings }) {
  if (!settings.rateLimits) return (_guess, check) => check();

  const readCounts = (keys) =>
    db.selectFrom('guesses').selectAll().where('key', 'in', keys).where('resetsAt', '>', clock()).execute();

  async function countWrongGuess(keys) {
    await db.deleteFrom('guesses').where('resetsAt', '<=', clock()).execute();
    return db
      .insertInto('guesses')
      .values(keys.map((key) => ({ key, wrong: 1, resetsAt: clock() + WINDOW_MS })))
      .onConflict((clash) =>
        clash.column('key').doUpdateSet((eb) => ({ wrong: eb('guesses.wrong', '+', 1) })),
      )
      .returningAll()
      .execute();
  }

  return async ({ kind, subject, address }, check) => {
    const limits = { [keyOf(kind, subject)]: PER_SUBJECT, [keyOf(kind, 'from', address)]: PER_ADDRESS };
    const keys = Object.keys(limits);
    const refuseIfSpent = (counts, own = 0) => {
      const spent = counts.find(({ key, wrong }) => wrong - own >= limits[key]);
      if (spent) throw tooManyGuesses(spent.resetsAt - clock());
    };
    refuseIfSpent(await readCounts(keys));
    const found = await check();
    if (found) refuseIfSpent(await readCounts(keys));
    else refuseIfSpent(await countWrongGuess(keys), 1);
    return found;
  };
}
