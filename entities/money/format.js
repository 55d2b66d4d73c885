import { memoize } from '../memoize.js';
import { decimalsOf } from './currencies.js';
import { digitsOf, gapsOf } from './notation.js';

const MINUS = '−';

function writeDigits(digits, decimals, currency, locale) {
  const gaps = gapsOf(locale, currency, decimals, digits.length - decimals);
  const glyphs = digitsOf(locale);
  let text = gaps[0];
  for (let index = 0; index < digits.length; index += 1) text += glyphs[digits[index]] + gaps[index + 1];
  return text;
}

/**
 * Minor units (a Number or a BigInt) in the locale's notation, exact at any size.
 * `style` is 'symbol' ("$1,200.00"), 'code' ("USD 1,200.00") or 'plain' ("1,200.00"); `sign` adds "+" above zero.
 */
export function formatMoney(minor, currency, { locale, sign = false, style = 'symbol' } = {}) {
  const decimals = decimalsOf(currency);
  const digits = String(BigInt(minor < 0 ? -minor : minor)).padStart(decimals + 1, '0');
  const figure = writeDigits(digits, decimals, style === 'symbol' ? currency : null, locale);
  const plus = sign && minor > 0 ? '+' : '';
  return `${minor < 0 ? MINUS : plus}${style === 'code' ? `${currency} ` : ''}${figure}`;
}

const percentFormat = memoize(
  (locale, decimals) => new Intl.NumberFormat(locale, { style: 'percent', maximumFractionDigits: decimals }),
);

/** A percentage (a Number or a decimal string) with at most `decimals` decimals: 12.5 gives "12.5%". */
export const formatPercent = (percent, { locale, decimals = 2 } = {}) =>
  percentFormat(locale, decimals)
    .format(Number(percent) / 100)
    .replace('-', MINUS);
