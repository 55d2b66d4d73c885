// A pocket earmarks part of its account's balance. All figures are minor units, as BigInts.
import { balanceOf } from '../account/totals.js';
import { invalid } from '../errors.js';
import { toBigMinor } from '../money/amounts.js';

const earmarkedIn = (account, pockets) =>
  pockets
    .filter(({ accountId }) => accountId === account.id)
    .reduce((total, { allocated }) => total + toBigMinor(allocated, account.currency), 0n);

export const freeToSpend = (account, pockets) => balanceOf(account) - earmarkedIn(account, pockets);

export const freeToSpendIn = (currency, accounts, pockets) =>
  accounts
    .filter((account) => account.currency === currency)
    .reduce((total, account) => total + freeToSpend(account, pockets), 0n);

/**
 * Throws unless `pocket` can go up or down by `change`. Only forms ask this: if the server did, a
 * race between two phones could sink an income. `format(minor, currency)` writes an amount.
 */
export function checkPocketChange(pocket, change, { account, pockets, format }) {
  const { currency, name } = account;
  const held = toBigMinor(pocket.allocated, currency);
  const free = freeToSpend(account, pockets);
  if (change < 0n && held + change < 0n) {
    throw invalid('amount', `${pocket.name} holds only ${format(held, currency)}.`);
  }
  if (change > 0n && change > free) {
    const left = free > 0n ? `Only ${format(free, currency)}` : 'Nothing';
    throw invalid('amount', `${left} is free to spend in ${name}.`);
  }
}
