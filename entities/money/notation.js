// How a locale writes numbers, learnt from sample output: Hermes has no formatToParts on iOS,
// and its `format` cannot take a BigInt.
import { memoize } from '../memoize.js';
import { ANY_DIGIT, plainTyping } from '../text/typing.js';

const plainFormat = memoize((locale) => new Intl.NumberFormat(locale));

/** The locale's own ten digits. */
export const digitsOf = memoize((locale) =>
  Array.from({ length: 10 }, (_, digit) => plainFormat(locale).format(digit).match(ANY_DIGIT)[0]),
);

/** Which of "." and "," the locale uses for decimals, and which (if either) for thousands. */
export const marksOf = memoize((locale) => {
  const sample = plainTyping(plainFormat(locale).format(1234567.5)).replace(/٬/g, ',');
  return { decimal: sample.endsWith(',5') ? ',' : '.', group: sample.match(/([.,])567/)?.[1] };
});

// Their symbols, "FCFA" and "F CFA", differ only by a thin space.
const SHOWN_AS_CODE = ['XAF', 'XOF'];

const decimalFormat = memoize(
  (locale, currency, decimals) =>
    new Intl.NumberFormat(locale, {
      ...(currency && { style: 'currency', currency }),
      currencyDisplay: SHOWN_AS_CODE.includes(currency) ? 'code' : 'symbol',
      minimumFractionDigits: decimals,
      maximumFractionDigits: decimals,
    }),
);

/** The text before, between and after the digits of a number of this shape. `currency` may be null. */
export const gapsOf = memoize((locale, currency, decimals, wholeDigits) =>
  decimalFormat(locale, currency, decimals)
    .format(Number('5'.repeat(wholeDigits)))
    .split(ANY_DIGIT),
);

/** What the locale writes for a currency: "$", "CA$", "zł". */
export const symbolOf = (currency, locale) => plainTyping(gapsOf(locale, currency, 0, 1).join(''));
