// Between a pledge and its form's values, which hold numbers as typed.
import { parseDecimal } from '@household-budget/entities';
import { lazy, object, string } from 'yup';
import { locale } from '../../shared/format.js';
import {
  amountSchema,
  amountText,
  dateRule,
  endRule,
  percentRule,
  readAmount,
} from '../../shared/ui/index.js';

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

export const pledgeSchema = lazy(({ basis, currency }) =>
  object({
    name: string().trim().required('Name the pledge.'),
    start: dateRule,
    end: endRule('start').concat(dateRule),
    ...(basis === 'percent' ? { percent: percentRule } : { amount: amountSchema(currency) }),
  }),
);
