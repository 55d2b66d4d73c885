export const INVISIBLE = /[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;
const FULL_WIDTH = /[\uff01-\uff5e]/g;
const FULL_WIDTH_OFFSET = 0xfee0;

export const ANY_DIGIT = /\p{Nd}/u;

// Unicode keeps each script's digits together, from zero to nine.
function digitValue(digit) {
  const code = digit.codePointAt(0);
  let first = code;
  while (ANY_DIGIT.test(String.fromCodePoint(first - 1))) first -= 1;
  return (code - first) % 10;
}

/** Typed or pasted text with ASCII digits, spaces, dashes and apostrophes, and no invisible marks. */
export const plainTyping = (text) =>
  text
    .replace(INVISIBLE, '')
    .replace(FULL_WIDTH, (character) => String.fromCharCode(character.charCodeAt(0) - FULL_WIDTH_OFFSET))
    .replace(/(?![0-9])\p{Nd}/gu, digitValue)
    .replace(/[‘’ʼʹ′´`]/g, "'")
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[،、]/g, ',')
    .replace(/。/g, '.')
    .replace(/\s+/g, ' ')
    .trim();

/** Plain text with the thousands of Japanese and Chinese spelt out: "3万5千" gives "35000". */
export const withoutMyriads = (text) =>
  text
    .replace(/(^|[^\d.,])(\d)千(?![\d百万])/g, (_, before, thousands) => `${before}${thousands}000`)
    .replace(
      /(^|[^\d.,億])(\d+)万(\d{4})?(?![\d千百])/g,
      (_, before, myriads, rest = '0000') => before + myriads + rest,
    );
