import { marksOf } from './notation.js';

const THOUSANDS = /^[1-9]\d{0,2}([., '٬])\d{3}(\1\d{3})*$/;
const LAKHS = /^[1-9]\d?([, ٬])(\d\d\1)+\d{3}$/;

function readWithDecimalMark(numeral, mark) {
  const [whole, fraction = '', ...rest] = numeral.replace(/٫/g, mark).split(mark);
  const isWhole = /^\d*$/.test(whole) || THOUSANDS.test(whole) || LAKHS.test(whole);
  if (rest.length > 0 || !isWhole || !/^\d*$/.test(fraction) || whole + fraction === '') return null;
  return { whole: whole.replace(/\D/g, '').replace(/^0+/, '') || '0', fraction };
}

/**
 * Reads digits and separators as `{ whole, fraction }` or `{ error }`. What can be read in only one
 * way is accepted in any locale. "1,234" can be read in two: the locale decides, and `ambiguous` is set.
 */
export function readNumeral(numeral, locale, maxDecimals = Infinity) {
  const [point, comma] = ['.', ','].map((mark) => readWithDecimalMark(numeral, mark));
  if (!point && !comma) return { error: `Check the separators in “${numeral}”.` };
  if (!point || !comma || point.fraction === comma.fraction) return point ?? comma;

  const marks = marksOf(locale);
  const isForeignMark = !numeral.includes(marks.decimal) && !numeral.includes(marks.group);
  if (isForeignMark && maxDecimals >= 3) {
    const [thousands, decimals] = ['', marks.decimal].map((mark) => numeral.replace(/[.,]/, mark));
    return { error: `“${numeral}” can be read in two ways. Type ${thousands} or ${decimals}.` };
  }
  return { ...(marks.decimal === '.' ? point : comma), ambiguous: true };
}

export const significantDecimals = ({ fraction }) => fraction.replace(/0+$/, '');
