import { amountReceived } from '../entry/movements.js';
import { sum, toMinor } from '../money/amounts.js';

/** Lending or borrowing, which adds to the principal. */
export const isAdvance = ({ kind }) => kind !== 'repayment';

/** In minor units. Below zero after an overpayment. */
export const owedOn = ({ principal, repaid, currency }) =>
  toMinor(principal, currency) - toMinor(repaid, currency);

/** Money that comes back after it was forgiven, as when two phones were offline, is no overpayment. */
export const lessForgivenExcess = (owed, forgiven) => (owed < 0 ? Math.min(0, owed + forgiven) : owed);

/** What an entry counts for on its loan, in minor units of the loan's currency. */
export const worthOn = (loan, entry) => toMinor(amountReceived(entry), loan.currency);

// Within a day, money is lent before it comes back. A stub has no time.
const orderOf = (entry) => [entry.date, isAdvance(entry) ? 0 : 1, entry.updatedAt, entry.id].join();

/** The entries of some loans, oldest first, as `{ entry, loan, minor }` with what is `owed` and `forgiven` just after. */
export function loanHistory(loans, entries) {
  const loanById = new Map(loans.map((loan) => [loan.id, loan]));
  const totalsById = new Map();
  return entries
    .filter(({ loanId }) => loanById.has(loanId))
    .sort((a, b) => (orderOf(a) < orderOf(b) ? -1 : 1))
    .map((entry) => {
      const loan = loanById.get(entry.loanId);
      const minor = worthOn(loan, entry);
      const before = totalsById.get(loan.id) ?? { owed: 0, forgiven: 0 };
      const owed = before.owed + (isAdvance(entry) ? minor : -minor);
      const forgiven = before.forgiven + (entry.forgiven ? minor : 0);
      totalsById.set(loan.id, { owed, forgiven });
      return { entry, loan, minor, forgiven, owed: lessForgivenExcess(owed, forgiven) };
    });
}

/** The entries of the offset that `entry` is part of, if any: one day's repayments without money that cancel out. */
export function offsetAround(entry, history) {
  const parts = history.filter(
    ({ entry: { kind, noCash, forgiven, date, currency } }) =>
      kind === 'repayment' && noCash && !forgiven && date === entry.date && currency === entry.currency,
  );
  const net = sum(parts.map(({ loan, minor }) => (loan.direction === 'lent' ? minor : -minor)));
  const entries = parts.map((part) => part.entry);
  return net === 0 && entries.some(({ id }) => id === entry.id) ? entries : [];
}
