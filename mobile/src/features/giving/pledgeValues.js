// Between a pledge and its form's values, which hold numbers as typed.
import { parseDecimal } from '@household-budget/entities';
import { lazy, object, string } from 'yup';
import { locale } from '../../shared/format.js';
import { amountSchema, amountText, readAmount } from '../../shared/ui/index.js';

export const pledgeValuesOf = (pledge) => ({
  ...pledge,
  basis: pledge.percent ? 'percent' : 'amount',
  amount: amountText(pledge.amount),
  percent: amountText(pledge.percent),
  recipient: pledge.recipient ?? '',
});

export function pledgeOf({ basis, ...values }) {
  if (basis === 'percent')
    return { ...values, amount: null, percent: parseDecimal(values.percent, { locale }).value };
  const amount = readAmount(values.amount, values.currency);
  return { ...values, amount, percent: null, incomeCategoryIds: [] };
}

export const endRule = (startField) =>
  string()
    .required('Choose a date.')
    .test('order', 'The end cannot be before the start.', (end, { parent }) => !(end < parent[startField]));

const percentRule = string().test('percent', (text, { createError }) => {
  const { value, error } = parseDecimal(text, { locale });
  if (!error && Number(value) > 0 && Number(value) <= 100) return true;
  return createError({ message: () => error ?? 'Enter a percentage above 0 and up to 100.' });
});

export const pledgeSchema = lazy(({ basis, currency }) =>
  object({
    name: string().trim().required('Name the pledge.'),
    start: string().required('Choose a date.'),
    end: endRule('start'),
    ...(basis === 'percent' ? { percent: percentRule } : { amount: amountSchema(currency) }),
  }),
);
