import { fromMinor, toBigMinor } from '../money/amounts.js';
import { declarationOf } from '../records/types.js';

const sharesOf = (row) => (row && !row.deleted ? declarationOf(row.type).addsTo(row.record) : []);

function addShare(ledger, { id, field, amount }, sign) {
  const row = ledger.row(id);
  // A phone can hold an entry before its loan has arrived.
  if (!row) return;
  const { currencyOf, fromTotals } = declarationOf(row.type);
  const currency = currencyOf(row.record, ledger.find);
  const total = toBigMinor(row.record[field], currency) + sign * toBigMinor(amount, currency);
  const record = { ...row.record, [field]: fromMinor(total, currency) };
  ledger.put({ ...row, record: { ...record, ...fromTotals?.(record) } });
}

/** Puts a row, and moves the totals that it is part of: balances, a loan's principal, a pocket's money. */
export function putWithTotals(ledger, row) {
  const replaced = ledger.row(row.record.id);
  ledger.put(row);
  for (const share of sharesOf(replaced)) addShare(ledger, share, -1n);
  for (const share of sharesOf(row)) addShare(ledger, share, 1n);
}
