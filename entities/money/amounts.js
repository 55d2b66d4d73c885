// Records hold amounts as decimal strings ("12.50"). Arithmetic is on whole minor units (1250).
import { decimalsOf } from './currencies.js';

const RATE_DIGITS = 10;

/** A decimal string as a whole number of its `decimals`-th places, as a BigInt. */
function scaled(decimal, decimals) {
  const [whole, fraction = ''] = decimal.split('.');
  return BigInt(whole + fraction.padEnd(decimals, '0'));
}

function unscaled(units, decimals) {
  const text = String(units);
  if (decimals === 0) return text;
  const sign = text.startsWith('-') ? '-' : '';
  const digits = text.slice(sign.length).padStart(decimals + 1, '0');
  return `${sign}${digits.slice(0, -decimals)}.${digits.slice(-decimals)}`;
}

export const tenTo = (power) => BigInt('1'.padEnd(power + 1, '0'));

/** A decimal string as `[numerator, denominator]` BigInts. */
export function asFraction(decimal) {
  const decimals = decimal.split('.')[1]?.length ?? 0;
  return [scaled(decimal, decimals), tenTo(decimals)];
}

/** Divides two BigInts, rounding half away from zero. The divisor is above zero. */
export function divideRounded(dividend, divisor) {
  const half = dividend < 0n ? -divisor : divisor;
  return (2n * dividend + half) / (2n * divisor);
}

/** For running totals such as balances, which can outgrow a Number. */
export const toBigMinor = (amount, currency) => scaled(amount, decimalsOf(currency));

export const toMinor = (amount, currency) => Number(toBigMinor(amount, currency));

/** Takes a Number or a BigInt. */
export const fromMinor = (minor, currency) => unscaled(minor, decimalsOf(currency));

export const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

/** The total of `{ minor }` items in one currency. */
export const minorIn = (items) => sum(items.map(({ minor }) => minor));

/** `minor` times a decimal string, such as a quantity. */
export function multiply(minor, factor) {
  const [numerator, denominator] = asFraction(factor);
  return Number(divideRounded(BigInt(minor) * numerator, denominator));
}

export function percentOf(minor, percent) {
  const [numerator, denominator] = asFraction(percent);
  return Number(divideRounded(BigInt(minor) * numerator, denominator * 100n));
}

/** Minor units of `from` in minor units of `to`, where `rate` is units of `to` per unit of `from`. */
export function convert(minor, rate, from, to) {
  const [numerator, denominator] = asFraction(rate);
  const dividend = BigInt(minor) * numerator * tenTo(decimalsOf(to));
  return Number(divideRounded(dividend, denominator * tenTo(decimalsOf(from))));
}

/** The inverse of `convert`: what `toMinorUnits` of `to` cost in `from`. */
export function convertBack(toMinorUnits, rate, from, to) {
  const [numerator, denominator] = asFraction(rate);
  const dividend = BigInt(toMinorUnits) * denominator * tenTo(decimalsOf(from));
  return Number(divideRounded(dividend, numerator * tenTo(decimalsOf(to))));
}

/** One positive decimal string over another, to about ten significant digits, as a decimal string. */
export function ratio(dividend, divisor) {
  const [a, b] = asFraction(dividend);
  const [c, d] = asFraction(divisor);
  const [numerator, denominator] = [a * d, b * c];
  const decimals = Math.max(1, RATE_DIGITS + String(denominator).length - String(numerator).length);
  return unscaled(divideRounded(numerator * tenTo(decimals), denominator), decimals).replace(/\.?0+$/, '');
}

/** Parts in proportion to whole-number `weights` that add up to `minor`. Earlier parts get the remainder. */
export function apportion(minor, weights) {
  const whole = BigInt(sum(weights));
  const parts = weights.map((weight) => Number((BigInt(minor) * BigInt(weight)) / whole));
  let remainder = minor - sum(parts);
  return parts.map((part, index) => {
    const extra = weights[index] > 0 ? Math.sign(remainder) : 0;
    remainder -= extra;
    return part + extra;
  });
}

export const splitEvenly = (minor, count) => apportion(minor, Array(count).fill(1));

/** Adds up `{ currency, minor }` items into one such item per currency, `firstCurrency` leading. */
export function totalsByCurrency(items, firstCurrency) {
  const totals = new Map();
  for (const { currency, minor } of items) {
    totals.set(currency, totals.has(currency) ? totals.get(currency) + minor : minor);
  }
  const rank = (currency) => (currency === firstCurrency ? '' : currency);
  return [...totals]
    .map(([currency, minor]) => ({ currency, minor }))
    .sort((a, b) => (rank(a.currency) < rank(b.currency) ? -1 : 1));
}
