import { amountReceived } from '../entry/movements.js';
import { toMinor } from '../money/amounts.js';

/** Lending or borrowing, which adds to the principal. */
export const isAdvance = ({ kind }) => kind !== 'repayment';

/** In minor units. Below zero after an overpayment. */
export const owedOn = ({ principal, repaid, currency }) =>
  toMinor(principal, currency) - toMinor(repaid, currency);

/** What an entry counts for on its loan, in minor units of the loan's currency. */
export const worthOn = (loan, entry) => toMinor(amountReceived(entry), loan.currency);

// Within a day, money is lent before it comes back. A stub has no time.
const orderOf = (entry) => [entry.date, isAdvance(entry) ? 0 : 1, entry.updatedAt, entry.id].join();

/** The entries of some loans, oldest first, as `{ entry, loan, minor, owed }`. `owed` is on that loan, just after. */
export function loanHistory(loans, entries) {
  const loanById = new Map(loans.map((loan) => [loan.id, loan]));
  const owedById = new Map();
  return entries
    .filter(({ loanId }) => loanById.has(loanId))
    .sort((a, b) => (orderOf(a) < orderOf(b) ? -1 : 1))
    .map((entry) => {
      const loan = loanById.get(entry.loanId);
      const minor = worthOn(loan, entry);
      const owed = (owedById.get(loan.id) ?? 0) + (isAdvance(entry) ? minor : -minor);
      owedById.set(loan.id, owed);
      return { entry, loan, minor, owed };
    });
}
