// How one act becomes entries. Lists of loans are oldest first, and the entries get their ids when saved.
import { LOAN_FLOWS } from '../entry/check.js';
import { amountReceived } from '../entry/movements.js';
import { invalid } from '../errors.js';
import { apportion, fromMinor, splitEvenly, sum, toMinor } from '../money/amounts.js';
import { owedOn } from './history.js';

const ADVANCE_KINDS = { lent: 'loanOut', borrowed: 'loanIn' };

/** An entry on a loan, with the kind and direction that agree with it. `step` is advance, repay or forgive. */
export function loanEntry(loan, step, fields) {
  const kind = step === 'advance' ? ADVANCE_KINDS[loan.direction] : 'repayment';
  return {
    accountId: loan.accountId,
    currency: loan.currency,
    ...fields,
    ...(step === 'forgive' && { forgiven: true, noCash: true }),
    kind,
    direction: LOAN_FLOWS[loan.direction][kind],
    loanId: loan.id,
  };
}

/** The step that `loanEntry` made an entry from. */
export function loanStepOf({ kind, forgiven }) {
  if (kind !== 'repayment') return 'advance';
  return forgiven ? 'forgive' : 'repay';
}

export const totalOwedOn = (loans) => sum(loans.map((loan) => Math.max(0, owedOn(loan))));

/** Each loan takes what is owed on it, and the last also takes any excess. */
function coverInOrder(loans, minor) {
  let rest = minor;
  return loans.flatMap((loan, index) => {
    const part = index === loans.length - 1 ? rest : Math.min(rest, owedOn(loan));
    if (part <= 0) return [];
    rest -= part;
    return [{ loan, minor: part }];
  });
}

/**
 * One payment over loans of one direction and currency, as `{ loan, entry }` for each that it reaches.
 * In another currency, the money that moved is shared in proportion, so both sides add up exactly.
 */
export function spreadRepayment(loans, payment) {
  const { currency } = loans[0];
  const covered = coverInOrder(loans, toMinor(amountReceived(payment), currency));
  const weights = covered.map(({ minor }) => minor);
  const moved = apportion(toMinor(payment.amount, payment.currency), weights);
  return covered.map(({ loan, minor }, index) => ({
    loan,
    entry: loanEntry(loan, 'repay', {
      ...payment,
      amount: fromMinor(moved[index], payment.currency),
      toAmount: payment.toAmount && fromMinor(minor, currency),
      // With no money moving, an entry has no reason to show anywhere that its loan does not.
      ...(payment.noCash && { accountId: loan.accountId }),
    }),
  }));
}

const sidesOf = (loans) =>
  Object.keys(LOAN_FLOWS).map((side) => loans.filter(({ direction }) => direction === side));

/** How much of one person's loans in one currency cancels out. */
export const mostToOffset = (loans) => Math.min(...sidesOf(loans).map(totalOwedOn));

/** Takes `amount` off what each side owes, with no money moving. Gives `{ loan, entry }` for each loan reached. */
export function offsetLoans(loans, { amount, date }) {
  const { currency } = loans[0];
  const most = mostToOffset(loans);
  if (toMinor(amount, currency) > most) {
    throw invalid('amount', `At most ${fromMinor(most, currency)} ${currency} can be offset.`);
  }
  return sidesOf(loans).flatMap((side) => spreadRepayment(side, { amount, currency, date, noCash: true }));
}

/**
 * The shares of a bill in minor units. Each of `given` is a share, or null for an even part of the rest.
 * Null if they cannot add up to `total`.
 */
export function shareBill(total, given) {
  const rest = total - sum(given.map((share) => share ?? 0));
  const openCount = given.filter((share) => share === null).length;
  if (rest < 0 || (openCount === 0 && rest > 0)) return null;
  const even = splitEvenly(rest, openCount);
  return given.map((share) => share ?? even.shift());
}
