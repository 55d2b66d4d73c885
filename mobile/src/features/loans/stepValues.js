// Between a step on a loan and its form's values. `amount` is what moves on the account, and in another
// currency `toAmount` is what it counts for on the loan.
import { fromMinor, loanEntry, spreadRepayment, totalOwedOn } from '@household-budget/entities';
import { array, lazy, object } from 'yup';
import { today } from '../../shared/format.js';
import { newId } from '../../shared/store/changes.js';
import { amountSchema, amountText, dateRule, readAmount } from '../../shared/ui/index.js';
import { conversionRules, conversionValues, readConversion } from '../rates/conversion.js';
import { startingAccount } from './loanValues.js';

/** Moves to another account, keeping what the step counts for on the loan. */
export function withAccount(values, account, loanCurrency) {
  const { id: accountId, currency } = account;
  if (currency === values.currency) return { ...values, accountId };
  const worth = values.currency === loanCurrency ? values.amount : values.toAmount;
  const moved = { ...values, ...conversionValues({}), accountId, currency };
  if (currency === loanCurrency) return { ...moved, amount: worth };
  const workedOut = worth ? 'amount' : 'toAmount';
  return { ...moved, amount: '', toAmount: worth, workedOut, ratePair: `${currency}/${loanCurrency}` };
}

function suggestedMinor(loans, step) {
  if (step === 'advance') return 0;
  const isOneRepayment = step === 'repay' && loans.length === 1;
  return (isOneRepayment && loans[0].next?.left) || totalOwedOn(loans);
}

export function stepValues({ loans, step, saved, given = {} }, directory) {
  const [{ currency, accountId }] = loans;
  const loanIds = loans.map(({ id }) => id);
  if (saved) {
    const typed = { amount: amountText(saved.amount), notes: saved.notes ?? '' };
    return { ...saved, ...typed, ...conversionValues(saved, currency), loanIds };
  }
  const minor = suggestedMinor(loans, step);
  const amount = amountText(given.amount ?? (minor > 0 ? fromMinor(minor, currency) : null));
  const noCash = step === 'forgive';
  const isUsable = noCash || !directory.find(accountId).archived;
  const account = startingAccount(directory, {
    accountId: given.accountId ?? (isUsable ? accountId : null),
    currency,
  });
  const values = {
    id: newId(),
    amount,
    currency,
    date: given.date ?? today(),
    notes: given.notes ?? '',
    noCash,
    loanIds,
  };
  return withAccount({ ...values, ...conversionValues({}) }, account ?? directory.find(accountId), currency);
}

export const chosenLoans = (loans, { loanIds }) => loans.filter(({ id }) => loanIds.includes(id));

/** What Save would make, as `{ loan, entry }`. Amounts that cannot be read yet are null. */
export function partsOf({ loans, step, saved }, values) {
  const { id, accountId, currency, date, notes, noCash } = values;
  const conversion = readConversion(values, currency, loans[0].currency);
  const fields = {
    accountId,
    currency,
    amount: readAmount(values.amount, currency),
    date,
    notes,
    noCash,
    ...conversion,
  };
  if (loans.length === 1)
    return [{ loan: loans[0], entry: loanEntry(loans[0], step, { ...saved, ...fields, id }) }];

  const chosen = chosenLoans(loans, values);
  const amounts = [fields.amount, currency === loans[0].currency ? fields.amount : fields.toAmount];
  return chosen.length > 0 && amounts.every((amount) => Number(amount) > 0)
    ? spreadRepayment(chosen, fields)
    : [];
}

export const stepSchema = (loanCurrency) =>
  lazy(({ currency }) =>
    object({
      amount: amountSchema(currency),
      date: dateRule,
      loanIds: array().min(1, 'Choose at least one loan.'),
      ...(currency !== loanCurrency && conversionRules(loanCurrency)),
    }),
  );
