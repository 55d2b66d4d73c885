import { fromMinor } from '../money/index.js';
import { findDate } from './date.js';
import { findLineItems } from './items.js';
import { pricesIn } from './prices.js';
import { rowsOf } from './rows.js';
import { findShop } from './shop.js';
import { findTotal } from './total.js';

/**
 * Reads a receipt or a payment screenshot from its lines, each `{ text, frame?: { left, top, width, height } }`.
 * What is not found is null. With `today`, a date that has no year ("4 Jan", "Yesterday") is read too.
 */
export function parseReceipt(lines, { currency, locale, today }) {
  const rows = rowsOf(lines).map((row) => ({ ...row, prices: pricesIn(row.text, { currency, locale }) }));
  const total = findTotal(rows);
  return {
    shop: findShop(rows),
    date: findDate(rows, { locale, today }),
    total: total === null ? null : fromMinor(total, currency),
    lineItems: findLineItems(rows, total, currency),
  };
}
