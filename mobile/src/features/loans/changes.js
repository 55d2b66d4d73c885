// The changes of each Save that makes more than one record.
import {
  fromMinor,
  invalid,
  loanEntry,
  offsetLoans,
  personKeyOf,
  shareBill,
  toMinor,
} from '@household-budget/entities';
import { newId, put } from '../../shared/store/changes.js';

const putEntry = (entry) => put('entry', { id: newId(), ...entry });

/** A loan and its first entry. */
export function startLoan(terms, advance) {
  const loan = { id: newId(), ...terms };
  return [put('loan', loan), putEntry(loanEntry(loan, 'advance', advance))];
}

/** The entries of `{ loan, entry }` parts. */
export function putParts(parts) {
  if (parts.length > 1 && parts.some(({ entry }) => Number(entry.amount) === 0)) {
    throw invalid('amount', 'This is too little to share between these loans. Choose one.');
  }
  return parts.map(({ entry }) => putEntry(entry));
}

export const isSharedLoan = (loan, find) => find(loan.accountId)?.visibility === 'shared';

/** Whether a Save of `{ loan }` parts touches both a loan that everyone sees and one that they do not. */
export const mixesAudiences = (parts, find) =>
  new Set(parts.map(({ loan }) => isSharedLoan(loan, find))).size > 1;

/** An offset's parts, each with a note, except where that would tell others of a loan hidden from them. */
export function offsetParts(loans, offset, find) {
  const parts = offsetLoans(loans, offset);
  const isDiscreet = (loan) => mixesAudiences(parts, find) && isSharedLoan(loan, find);
  return parts.map(({ loan, entry }) => ({
    loan,
    entry: { ...entry, notes: isDiscreet(loan) ? null : 'Offset against what was owed the other way' },
  }));
}

/** The shares of a bill in minor units, one's own first. Null if they do not add up. */
export function sharesOf({ amount, currency, ownShare, others }) {
  const given = [ownShare, ...others.map(({ share }) => share)];
  return shareBill(
    toMinor(amount, currency),
    given.map((share) => (share ? toMinor(share, currency) : null)),
  );
}

function checkOthers(others, shares) {
  const keys = others.map(personKeyOf);
  keys.forEach((key, index) => {
    if (keys.indexOf(key) < index)
      throw invalid(`others.${index}.counterparty`, 'This person is listed twice.');
    if (shares[index] === 0) throw invalid(`others.${index}.share`, 'Nothing is left for this share.');
  });
}

/**
 * One's own share as an expense, and a loan to each of `others` (`{ counterparty, share }`). A share of
 * null is an even part of the rest. No name is copied into an entry.
 */
export function payForOthers(bill) {
  const { accountId, currency, date, shop, notes, tags, categoryId, others } = bill;
  const shares = sharesOf(bill);
  if (!shares) throw invalid(undefined, 'The shares do not add up to the bill.');
  const [own, ...theirs] = shares;
  checkOthers(others, theirs);

  const amount = fromMinor(own, currency);
  const splits = categoryId ? [{ id: newId(), categoryId, amount }] : [];
  const expense = { kind: 'expense', accountId, currency, amount, date, shop, notes, tags, splits };
  const loans = others.flatMap(({ counterparty }, index) =>
    startLoan(
      { direction: 'lent', counterparty, accountId, currency, notes: shop },
      { amount: fromMinor(theirs[index], currency), date, notes, tags },
    ),
  );
  return own > 0 ? [putEntry(expense), ...loans] : loans;
}
