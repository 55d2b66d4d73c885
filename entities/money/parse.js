import { LIMITS } from '../limits.js';
import { plainTyping, withoutMyriads } from '../text/typing.js';
import { asFraction, divideRounded, fromMinor, tenTo } from './amounts.js';
import { decimalsOf } from './currencies.js';
import { marksOf, symbolOf } from './notation.js';
import { readNumeral, significantDecimals } from './numerals.js';
import { currenciesOfSign, signKey } from './signs.js';

const MAX_LENGTH = 200;
const MAX_DIGITS = LIMITS.amountDigits;
const NOT_AN_AMOUNT = 'Enter the amount in digits, such as 45.';

// A pasted date would otherwise be worked out as a sum.
const DATE = /^(\d{4}-\d\d-\d\d|\d\d?([/-])\d\d?\2\d{4})$/;
// "12.-", "12:-" and "500/-" all say that there are no cents.
const NO_CENTS = /(\d)[.,:/]-{1,2}(?! ?\d)/g;
// A dot after a letter belongs to the sign ("Rs.500"), not to the number.
const OPERAND = /^([^\d.,٫]*(?:\p{L}\.[^\d.,٫]*)*?) ?([.,٫]?\d(?:[\d.,'٫٬ ]*[\d.,٫])?)(\D*)$/u;

const tidy = (text) => withoutMyriads(plainTyping(text)).replace(/(\d) ?([.,]) ?(?=\d)/g, '$1$2');

function signError(sign, { currency, locale }) {
  const meanings = currenciesOfSign(sign);
  if (!sign.trim() || meanings.includes(currency)) return null;
  if ([locale, 'en'].some((place) => signKey(symbolOf(currency, place)) === signKey(sign))) return null;
  return meanings.length > 0
    ? `This amount is in ${currency}, not ${sign.trim()}.`
    : `“${sign.trim()}” is not part of an amount.`;
}

function readOperand(text, options) {
  const match = text
    .trim()
    .replace(/(\p{L})\.(?=\d)/u, '$1. ')
    .match(OPERAND);
  if (!match) return { error: text.trim() ? NOT_AN_AMOUNT : 'The sum is missing a number.' };
  const [, before, numeral, after] = match;
  const error = signError(before, options) ?? signError(after, options);
  return error ? { error } : readNumeral(numeral, options.locale, decimalsOf(options.currency));
}

function decimalsError(number, currency) {
  const decimals = decimalsOf(currency);
  // "1.000" may have been meant as a thousand, so its zeros are not dropped.
  const typed = number.ambiguous ? number.fraction : significantDecimals(number);
  if (typed.length <= decimals) return null;
  return `${currency} amounts have ${decimals === 0 ? 'no' : `at most ${decimals}`} decimals.`;
}

/** Factors joined by * and /, as an exact fraction. Only a factor may have more decimals than the currency. */
function readProduct(text, options) {
  const parts = text.split(/([*/])/);
  let [numerator, denominator] = [1n, 1n];
  for (let index = 0; index < parts.length; index += 2) {
    const number = readOperand(parts[index], options);
    const error = number.error ?? (parts.length === 1 && decimalsError(number, options.currency));
    if (error) return { error };
    const [top, bottom] = asFraction(`${number.whole}.${number.fraction}`);
    numerator *= parts[index - 1] === '/' ? bottom : top;
    denominator *= parts[index - 1] === '/' ? top : bottom;
  }
  return denominator === 0n ? { error: 'An amount cannot be divided by zero.' } : { numerator, denominator };
}

function readSum(text, options) {
  const parts = (/^[+-]/.test(text) ? text : `+${text}`).split(/([+-])/);
  let [numerator, denominator] = [0n, 1n];
  for (let index = 1; index < parts.length; index += 2) {
    const term = readProduct(parts[index + 1], options);
    if (term.error) return term;
    const signed = parts[index] === '-' ? -term.numerator : term.numerator;
    numerator = numerator * term.denominator + signed * denominator;
    denominator *= term.denominator;
  }
  return { numerator, denominator };
}

// "12€50" in French and "۱۲/۵" in Persian put another mark where the decimal point goes.
function withDecimalPoint(text, locale) {
  const pointed = text.replace(/^(\d+) ?€ ?(\d\d)$/, '$1.$2 €');
  return /^fa\b/i.test(locale) ? pointed.replace(/^(\d+)\/(\d{1,2})$/, '$1.$2') : pointed;
}

const asExpression = (text, locale) =>
  withDecimalPoint(tidy(text), locale)
    .replace(NO_CENTS, '$1')
    .replace(/^s\/\.?/i, 'PEN ')
    .replace(/^([^\d+-]+)-/, '-$1')
    .replace(/×|([\d ])x(?=[^a-z])/gi, '$1*')
    .replace(/÷/g, '/')
    .replace(/ ?=$/, '');

/** Typed text, which may be a simple sum, as `{ amount }` with the currency's decimals, or `{ error }`. */
export function parseAmount(text, { currency, locale, allowNegative = false }) {
  const typed = String(text ?? '');
  if (typed.length > MAX_LENGTH) return { error: 'That is too long to be an amount.' };
  const expression = asExpression(typed, locale);
  if (!expression) return { error: 'Enter an amount.' };
  if (!/\d/.test(expression) || DATE.test(expression) || /^\s*0x/i.test(typed))
    return { error: NOT_AN_AMOUNT };

  const { numerator, denominator, error } = readSum(expression, { currency, locale });
  if (error) return { error };
  const minor = divideRounded(numerator * tenTo(decimalsOf(currency)), denominator);
  if (minor < 0n && !allowNegative) return { error: 'The amount cannot be below zero.' };
  if (String(minor).replace('-', '').length > MAX_DIGITS) return { error: 'That amount is too large.' };
  return { amount: fromMinor(minor, currency) };
}

/** A rate, percentage or quantity as `{ value }`, a decimal string with no spare zeros, or `{ error }`. */
export function parseDecimal(text, { locale } = {}) {
  const typed = String(text ?? '');
  if (typed.length > MAX_LENGTH) return { error: 'That is too long to be a number.' };
  const numeral = tidy(typed).replace(/^[+%] ?| ?[%٪]$/g, '');
  if (!numeral) return { error: 'Enter a number.' };
  if (/^-.*\d/.test(numeral)) return { error: 'The number cannot be below zero.' };
  if (!/^[\d.,'٫٬ ]+$/.test(numeral)) return { error: 'Enter the number in digits, such as 5.' };

  const number = readNumeral(numeral, locale);
  if (number.error) return number;
  const decimals = significantDecimals(number);
  if (number.whole.length > MAX_DIGITS) return { error: 'That number is too large.' };
  if (decimals.length > MAX_DIGITS) return { error: `Use at most ${MAX_DIGITS} decimals.` };
  return { value: decimals ? `${number.whole}.${decimals}` : number.whole };
}

/** A stored decimal as text to edit, which `parseAmount` and `parseDecimal` read back unchanged. */
export const amountToText = (amount, locale) => (amount ?? '').replace('.', marksOf(locale).decimal);
