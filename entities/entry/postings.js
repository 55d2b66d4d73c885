import { toMinor } from '../money/amounts.js';

/** 'spent', 'earned', 'inKind' (a gift that moved no money), or null for what is none of these. */
export function flowOf(entry) {
  if (entry.isCorrection) return null;
  if (entry.kind === 'expense') return entry.noCash ? 'inKind' : 'spent';
  return entry.kind === 'income' ? 'earned' : null;
}

/**
 * What an entry adds to spending or income, one posting per split. Every budget, report and giving
 * figure is a sum of these. A refund's postings are below zero.
 */
export function postingsOf(entry) {
  const flow = flowOf(entry);
  if (!flow) return [];
  const { date, accountId, memberId, currency, isGiving } = entry;
  const parts = entry.splits.length > 0 ? entry.splits : [{ categoryId: null, amount: entry.amount }];
  return parts.map(({ categoryId, amount }) => {
    const minor = toMinor(amount, currency) * (entry.isRefund ? -1 : 1);
    return { flow, date, accountId, categoryId, memberId, currency, minor, isGiving };
  });
}
