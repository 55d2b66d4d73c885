// Which of one person's loans a single act can cover.
import { foldText, isOpenLoan, mayRecordOn, mostToOffset, personKeyOf } from '@household-budget/entities';

export const mayRecordOnLoan = (loan, { find, me }) => mayRecordOn(find(loan.accountId), me);

const openInCurrencyOf = (loan, loans, directory) =>
  loans.filter(
    (other) => other.currency === loan.currency && isOpenLoan(other) && mayRecordOnLoan(other, directory),
  );

/** The open loans with the person of this name, or else with the only one who has it as part of theirs. */
export function openLoansWith(name, loans, directory) {
  const key = foldText(name);
  const alike = loans.filter(
    (loan) =>
      isOpenLoan(loan) && mayRecordOnLoan(loan, directory) && ` ${personKeyOf(loan)} `.includes(` ${key} `),
  );
  const isOnePerson = new Set(alike.map(personKeyOf)).size === 1;
  return isOnePerson ? alike : alike.filter((loan) => personKeyOf(loan) === key);
}

/** The loans that one payment can cover together with `loan`. */
export const payableWith = (loan, loans, directory) =>
  openInCurrencyOf(loan, loans, directory).filter(({ direction }) => direction === loan.direction);

/** The loans both ways in the currency of `loan`, or none if nothing cancels out. */
export function offsettableWith(loan, loans, directory) {
  // An offset has no rate, and its entries go on each loan's own account.
  const both = openInCurrencyOf(loan, loans, directory).filter(
    ({ accountId, currency }) => directory.find(accountId).currency === currency,
  );
  return mostToOffset(both) > 0 ? both : [];
}

/** The distinct groups that `groupWith` makes of `loans`. */
export const groupsOf = (groupWith, loans, directory) =>
  loans.map((loan) => groupWith(loan, loans, directory)).filter((group, index) => group[0] === loans[index]);
