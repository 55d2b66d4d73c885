import { convert, convertBack, fromMinor, ratio, toMinor } from '../money/amounts.js';

/**
 * One of `amount`, `rate` and `toAmount` worked out from the other two, as a decimal string.
 * Null while either of those is missing.
 */
export function workOutConversion(field, { amount, rate, toAmount }, from, to) {
  if (field === 'rate') return amount && toAmount ? ratio(toAmount, amount) : null;
  if (!rate) return null;
  if (field === 'amount')
    return toAmount && fromMinor(convertBack(toMinor(toAmount, to), rate, from, to), from);
  return amount && fromMinor(convert(toMinor(amount, from), rate, from, to), to);
}
