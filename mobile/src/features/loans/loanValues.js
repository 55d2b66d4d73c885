// Between a loan and its form's values, which hold amounts as typed.
import { lazy, object, string } from 'yup';
import { today } from '../../shared/format.js';
import { amountSchema, amountText, dateRule, readAmount } from '../../shared/ui/index.js';
import { likeliestAccounts } from '../accounts/choices.js';

/** The account that was named, or the likeliest in the currency that was. */
export function startingAccount(directory, { accountId, currency }) {
  const accounts = likeliestAccounts(directory, [], accountId);
  return (
    accounts.find(({ id }) => id === accountId) ??
    accounts.find((account) => account.currency === currency) ??
    accounts[0]
  );
}

/** `loan` is saved, or any part of a new one and of its first entry. */
export const loanValues = (loan, directory) => ({
  direction: loan.direction === 'borrowed' ? 'borrowed' : 'lent',
  counterparty: loan.counterparty ?? '',
  accountId: startingAccount(directory, loan).id,
  dueDate: loan.dueDate ?? null,
  instalment: {
    repeat: null,
    firstDate: null,
    ...loan.instalment,
    amount: amountText(loan.instalment?.amount),
  },
  notes: loan.notes ?? '',
  amount: amountText(loan.amount),
  date: loan.date ?? today(),
  noCash: false,
  memberId: directory.me.id,
});

export function termsOf({ direction, counterparty, accountId, dueDate, instalment, notes }, currency) {
  const plan = instalment.repeat ? { ...instalment, amount: readAmount(instalment.amount, currency) } : null;
  return { direction, counterparty, accountId, currency, dueDate, instalment: plan, notes };
}

export const advanceOf = ({ amount, date, noCash, memberId }, currency) => ({
  amount: readAmount(amount, currency),
  date,
  noCash,
  memberId,
});

export const personRule = string().trim().required('Enter the other person’s name.');

const instalmentRules = (currency, dueDate) =>
  object({
    amount: amountSchema(currency),
    firstDate: dateRule.test('late', 'This is after the due date.', (day) => !(dueDate && day > dueDate)),
  });

/** `currencyOf(values)` gives the loan's currency. */
export const loanSchema = (currencyOf, isNew) =>
  lazy((values) =>
    object({
      ...(isNew && { amount: amountSchema(currencyOf(values)), date: dateRule }),
      counterparty: personRule,
      ...(values.instalment.repeat && { instalment: instalmentRules(currencyOf(values), values.dueDate) }),
    }),
  );

/** The chosen account may be hidden while the form is open. Save then says so. */
export const currencyOfAccount = ({ accountId }, { find, household }) =>
  find(accountId)?.currency ?? household.baseCurrency;
