import { fromMinor, sum, toMinor } from '../money/amounts.js';
import { derivedId } from '../records/derivedId.js';
import { foldText } from '../text/index.js';

/** In minor units. An item without a price adds nothing. */
export const priceOfItems = (items, currency) =>
  sum(items.map(({ price }) => toMinor(price ?? '0', currency)));

/** The start of the one expense that pays for `items`. Without any price, its amount is left to be typed. */
export function purchaseOf(items, currency) {
  const total = priceOfItems(items, currency);
  return {
    kind: 'expense',
    currency,
    amount: total > 0 ? fromMinor(total, currency) : null,
    lineItems: items.map(({ name, price }) => ({ name, price: price ?? '0' })),
  };
}

/** The same on two phones only when all that tells one purchase from another is the same. */
export function purchaseIdOf({ accountId, amount, currency, date, shop }, items) {
  const facts = [accountId, toMinor(amount, currency), date, foldText(shop ?? '')];
  return derivedId(items[0].listId, [...facts, ...items.map(({ id }) => id).sort()].join());
}
