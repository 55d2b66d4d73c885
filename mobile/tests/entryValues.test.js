import { entryOf, schemaOf, valuesOf } from '../src/features/entryForm/values.js';
import { settleConversion } from '../src/features/rates/conversion.js';

const find = (id) => ({ dollars: { currency: 'USD' }, euros: { currency: 'EUR' } })[id];
const base = { kind: 'expense', accountId: 'dollars', currency: 'USD', amount: '50.00', date: '2027-01-04' };

const splitInto = (...amounts) => ({
  ...valuesOf(base, find),
  splits: amounts.map((amount, index) => ({ id: `part${index}`, categoryId: null, amount })),
});

test('an empty or zero part is left out only once the others add up', async () => {
  const complete = splitInto('30', '0', '', '20');
  expect(await schemaOf(find).isValid(complete)).toBe(true);
  expect(entryOf(complete, base, find).splits.map(({ amount }) => amount)).toEqual(['30.00', '20.00']);

  for (const values of [
    splitInto('30', '0'),
    splitInto('60', ''),
    splitInto('x', ''),
    splitInto('', ''),
    splitInto('50', 'x'),
    splitInto('60', '-10'),
  ]) {
    expect(await schemaOf(find).isValid(values)).toBe(false);
  }
});

test('the only part left empty takes the rest', async () => {
  // Formik hands the schema an empty text as undefined.
  expect(await schemaOf(find).isValid(splitInto('30', undefined))).toBe(true);
  expect(entryOf(splitInto('30', ''), base, find).splits[1].amount).toBe('20.00');
});

test('a saved reference rate holds without a connection, until the date changes', () => {
  const conversion = { toAmount: '45.00', rate: '0.9', rateSource: 'reference', rateDate: base.date };
  const saved = { ...base, kind: 'transfer', toAccountId: 'euros', ...conversion };
  const typed = { ...valuesOf(saved, find), amount: '200', workedOut: 'toAmount' };
  const offline = (values) => settleConversion(values, 'USD', 'EUR', null);

  expect(offline(typed)).toMatchObject({ ...conversion, toAmount: '180.00' });
  expect(offline({ ...typed, date: '2026-06-01' })).toMatchObject({ rate: '', rateSource: null });
});
