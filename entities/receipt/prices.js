import { decimalsOf, parseAmount, toMinor } from '../money/index.js';
import { currenciesOfSign } from '../money/signs.js';

const NUMERAL = /\d{1,3}(?: \d{3})+,\d\d(?!\d)|\d+(?:[.,']\d+)*|\B\.\d\d\b/g;
const LOOKS_LIKE_DIGIT = { O: '0', o: '0', I: '1', l: '1' };

/** Mends what a text reader does to figures: "1O.5O". */
export const mendDigits = (text) =>
  text.replace(/[\dOoIl]+(?:[.,/-] ?[\dOoIl]+)+(?![a-z])/g, (run, at) =>
    /\d.*\d/.test(run) && !/[a-z]/i.test(text[at - 1] ?? '')
      ? run.replace(/[OoIl]/g, (letter) => LOOKS_LIKE_DIGIT[letter])
      : run,
  );

const closeDecimals = (text) => text.replace(/(\d)(?: \. ?|\. | , ?)(\d\d)(?![\d.,:/%-])/g, '$1.$2');

const isSign = (text) => currenciesOfSign(text ?? '').length > 0;

/**
 * The numbers in a text that could be money, as `{ minor, at, isClear, hasSign, isNegative }`.
 * A clear one has the currency's decimals or its sign.
 */
export function pricesIn(typed, { currency, locale }) {
  const text = closeDecimals(mendDigits(typed));
  const decimals = decimalsOf(currency);
  return [...text.matchAll(NUMERAL)].flatMap(({ 0: numeral, index: at }) => {
    const [before, after] = [text.slice(0, at), text.slice(at + numeral.length)];
    const isPartOfCode =
      /\d[/:-]$|[#*]$/.test(before) || /^( ?%|[/:-]\d)/.test(after) || /^\d{8}/.test(numeral);
    const { amount } = isPartOfCode ? {} : parseAmount(numeral, { currency, locale });
    if (!amount) return [];
    const hasSign =
      isSign(before.slice(-8).match(/([^\s\d:(=+-]+)[ -]*$/)?.[1]) ||
      isSign(after.match(/^ *([^\s\d)]+)(?! *\d)/)?.[1]);
    const hasDecimals = decimals === 0 || new RegExp(`[.,]\\d{${decimals}}$`).test(numeral);
    const isNegative = /-[^\s\d]{0,3}$/.test(before.slice(-4)) || /^-/.test(after);
    return { minor: toMinor(amount, currency), at, isClear: hasDecimals || hasSign, hasSign, isNegative };
  });
}
