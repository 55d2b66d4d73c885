// A form's amount, rate and amount received. Two are given, and `workedOut` names the third.
import { parseDecimal, workOutConversion } from '@household-budget/entities';
import { string } from 'yup';
import { locale } from '../../shared/format.js';
import { amountSchema, amountText, readAmount } from '../../shared/ui/index.js';

const NO_CONVERSION = { toAmount: null, rate: null, rateSource: null, rateDate: null };

const aboveZero = (decimal) => (Number(decimal) > 0 ? decimal : null);

const readRate = (text) => aboveZero(parseDecimal(text, { locale }).value);

/** The form's values for an entry's conversion. A saved one stays as it is until something is typed. */
export const conversionValues = (entry, toCurrency) => ({
  toAmount: amountText(entry.toAmount),
  rate: amountText(entry.rate),
  rateSource: entry.rateSource ?? null,
  rateDate: entry.rateDate ?? null,
  ratePair: entry.rate ? `${entry.currency}/${toCurrency}` : null,
  savedRateDay: entry.rate ? entry.date : null,
  workedOut: entry.rate ? null : 'toAmount',
});

/** The entry's conversion fields. */
export function readConversion({ toAmount, rate, rateSource, rateDate }, from, to) {
  if (!to || from === to) return NO_CONVERSION;
  return { toAmount: readAmount(toAmount, to), rate: readRate(rate), rateSource, rateDate };
}

/** Yup rules for the two fields. Call it only while the currencies differ. */
export const conversionRules = (to) => ({
  rate: string().test('rate', 'Enter the rate, or the amount received.', (text) =>
    Boolean(readRate(text ?? '')),
  ),
  toAmount: amountSchema(to),
});

/** Typing in a field makes it a given. Pass these as each field's `onChange`. */
export const onTyped = {
  amount(_text, { values: { workedOut }, setFieldValue }) {
    setFieldValue('workedOut', { amount: 'rate', rate: 'rate' }[workedOut] ?? 'toAmount');
  },
  toAmount(_text, { values: { workedOut, amount }, setFieldValue }) {
    setFieldValue('workedOut', workedOut === 'amount' || !amount ? 'amount' : 'rate');
  },
  rate(_text, { values: { workedOut, amount, toAmount }, setValues }) {
    const next = workedOut === 'amount' || (!amount && toAmount) ? 'amount' : 'toAmount';
    setValues((values) => ({ ...values, workedOut: next, rateSource: 'manual', rateDate: null }));
  },
};

function withRate(values, reference) {
  if (values.workedOut === 'rate') return { ...values, rateSource: 'manual', rateDate: null };
  if (values.rateSource === 'manual') return values;
  // A saved reference rate still holds for its day, also on a phone that cannot look it up now.
  if (values.savedRateDay && values.savedRateDay === values.date) return values;
  const rateSource = reference ? 'reference' : null;
  return {
    ...values,
    rate: amountText(reference?.rate),
    rateSource,
    rateDate: reference?.date ?? null,
    savedRateDay: null,
  };
}

/** The values with the `reference` rate (unless one was typed) and the third field filled in. */
export function settleConversion(typed, from, to, reference) {
  const ratePair = `${from}/${to}`;
  const current = typed.ratePair === ratePair ? typed : { ...typed, ...conversionValues({}), ratePair };
  if (!current.workedOut) return current;

  const values = withRate(current, reference);
  const givens = {
    amount: aboveZero(readAmount(values.amount, from)),
    toAmount: aboveZero(readAmount(values.toAmount, to)),
    rate: readRate(values.rate),
  };
  return { ...values, [values.workedOut]: amountText(workOutConversion(values.workedOut, givens, from, to)) };
}
