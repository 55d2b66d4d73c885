import { parseDecimal } from '@household-budget/entities';
import { string } from 'yup';
import { locale } from '../../format.js';

export const dateRule = string().required('Choose a date.');

/** A day that may be blank, and is not before the one in `startField`. */
export const endRule = (startField) =>
  string()
    .nullable()
    .test(
      'order',
      'The end cannot be before the start.',
      (end, { parent }) => !end || !(end < parent[startField]),
    );

export const percentRule = string().test('percent', (text, { createError }) => {
  const { value, error } = parseDecimal(text, { locale });
  if (!error && Number(value) > 0 && Number(value) <= 100) return true;
  return createError({ message: () => error ?? 'Enter a percentage above 0 and up to 100.' });
});

/** The id of a record that `find` knows. A sync can take the chosen one away while its form is open. */
export const choiceRule = (find, message) =>
  string()
    .nullable()
    .test('choice', message, (id) => Boolean(find(id)));
