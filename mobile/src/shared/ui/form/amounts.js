import { amountToText, parseAmount } from '@household-budget/entities';
import { string } from 'yup';
import { locale } from '../../format.js';

const parse = (text, currency, allowNegative) => parseAmount(text ?? '', { currency, locale, allowNegative });

/** What an AmountField holds as a decimal string, or null if it is blank or not an amount. */
export const readAmount = (text, currency) => parse(text, currency, true).amount ?? null;

/** A stored amount as an AmountField's initial text. */
export const amountText = (amount) => (amount == null ? '' : amountToText(amount, locale));

/** Checks an AmountField. `currency` is a code, or a function of the form's values that gives one. */
export const amountSchema = (currency, { optional, allowZero, allowNegative } = {}) =>
  string()
    .nullable()
    .test('amount', (text, { createError, from }) => {
      // As a function, so that Yup does not read typed text as a template.
      const refuse = (message) => createError({ message: () => message });
      if (!text?.trim()) return Boolean(optional) || refuse('Enter an amount.');
      const code = typeof currency === 'function' ? currency(from.at(-1).value) : currency;
      const { amount, error } = parse(text, code, allowNegative);
      if (error) return refuse(error);
      return Boolean(allowZero) || Number(amount) !== 0 || refuse('Enter an amount other than zero.');
    });
