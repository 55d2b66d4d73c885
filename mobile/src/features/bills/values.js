// Between a planned payment and its form's values.
import { mayManageAccount } from '@household-budget/entities';
import { lazy, object, string } from 'yup';
import { amountSchema, amountText, choiceRule, readAmount } from '../../shared/ui/index.js';
import { likeliestAccounts } from '../accounts/choices.js';

export const accountsToPlanOn = (directory, chosenId) =>
  likeliestAccounts(directory, [], chosenId).filter((account) => mayManageAccount(account, directory.me));

export const valuesOf = (bill) => ({
  name: bill.name ?? '',
  kind: bill.toAccountId ? 'transfer' : 'expense',
  amount: amountText(bill.amount),
  accountId: bill.accountId,
  toAccountId: bill.toAccountId ?? null,
  categoryId: bill.categoryId ?? null,
  dueDate: bill.dueDate,
  repeat: bill.repeat ?? 'monthly',
  billType: bill.billType ?? 'other',
  remindDaysBefore: bill.remindDaysBefore ?? 1,
  shop: bill.shop ?? '',
  isGift: Boolean(bill.giving),
  recipient: bill.giving?.recipient ?? '',
});

export function billOf({ kind, isGift, recipient, ...values }, base, find) {
  const bill = { ...base, ...values, amount: readAmount(values.amount, find(values.accountId).currency) };
  if (kind === 'transfer') return { ...bill, categoryId: null, shop: null, giving: null };
  return { ...bill, toAccountId: null, giving: isGift ? { ...base.giving, recipient } : null };
}

export const schemaOf = (find) =>
  lazy(({ accountId }) =>
    object({
      name: string().trim().required('Enter a name, such as Rent.'),
      accountId: choiceRule(find, 'Choose an account.'),
      ...(find(accountId) && { amount: amountSchema(find(accountId).currency) }),
      dueDate: string().required('Choose the day that it is due.'),
      toAccountId: string()
        .nullable()
        .when('kind', {
          is: 'transfer',
          then: (rule) => rule.required('Choose the account that the money goes to.'),
        }),
    }),
  );
