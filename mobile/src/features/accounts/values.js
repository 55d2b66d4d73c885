import { fromMinor, isDebt, parseDecimal, toBigMinor } from '@household-budget/entities';
import { object, string } from 'yup';
import { locale } from '../../shared/format.js';
import { amountSchema, amountText, readAmount } from '../../shared/ui/index.js';

/** Turns a balance into what people say of that type of account, and back: a debt is told as what is owed. */
export function asSpoken(amount, { type, currency }) {
  return isDebt(type) ? fromMinor(-toBigMinor(amount, currency), currency) : amount;
}

const readDay = (text) => (text?.trim() ? Number(parseDecimal(text, { locale }).value) : null);

const currencyOf = ({ currency }) => currency;

const dayRule = string().test('day', 'Enter a day from 1 to 31.', (text) => {
  const day = readDay(text);
  return day === null || (Number.isInteger(day) && day >= 1 && day <= 31);
});

const forCards = (rule) => string().when('type', { is: 'card', then: () => rule });

export const accountSchema = object({
  name: string().trim().required('Name the account.'),
  openingBalance: amountSchema(currencyOf, { optional: true, allowZero: true, allowNegative: true }),
  creditLimit: forCards(amountSchema(currencyOf, { optional: true, allowZero: true })),
  statementDay: forCards(dayRule),
  dueDay: forCards(dayRule),
});

export const valuesOf = (account) => ({
  ...account,
  openingBalance: account.openingBalance ? amountText(asSpoken(account.openingBalance, account)) : '',
  creditLimit: amountText(account.creditLimit),
  statementDay: String(account.statementDay ?? ''),
  dueDay: String(account.dueDay ?? ''),
});

export function accountOf(values) {
  const { type, currency } = values;
  const isCard = type === 'card';
  return {
    ...values,
    openingBalance: asSpoken(readAmount(values.openingBalance, currency) ?? '0', values),
    creditLimit: isCard ? readAmount(values.creditLimit, currency) : null,
    statementDay: isCard ? readDay(values.statementDay) : null,
    dueDay: isCard ? readDay(values.dueDay) : null,
  };
}

/** Changing a saved account's type must not turn its opening balance round. */
export function keepOpeningBalance(type, { values, setFieldValue }) {
  const typed = readAmount(values.openingBalance, values.currency);
  if (typed)
    setFieldValue('openingBalance', amountText(asSpoken(asSpoken(typed, values), { ...values, type })));
}
