import { parseDay } from '../dates/index.js';
import { mendDigits } from './prices.js';
import { DATE_LABEL, OTHER_DATE } from './vocabulary.js';

// Each has the date as its first group. They look ahead, so that a false start does not hide a real date.
const SPELLINGS = [
  /date\D{0,10}(?=(20\d{6})(?!\d))/gi,
  /(?:^|[^\d.])(?=((?:19|20)\d\d ?([/.年-]) ?\d\d? ?[/.月-] ?\d\d?))/g,
  /(?:^|[^\d/-])(?=(\d\d? ?([/.-]) ?\d\d? ?\2 ?(?:20\d\d|\d\d(?![\d/]|[.-]\d))))/g,
  /(?:^|[^\d.:])(?=(\d\d?(?:st|nd|rd|th|\.| de)?[ /-]{0,2}\p{L}{3,10}(?: de)?[ .,/'-]{0,3}(?:20\d\d|\d\d(?![\d:]|[.,]\d|,? 20\d\d))))/gu,
  /(?:^|[^a-z])(?=(\p{L}{3,10}[ .-]{0,2}\d\d?(?:st|nd|rd|th)?(?:[ ,/-]{1,3}20\d\d|[ ,]{0,2}'\d\d)))/giu,
];
const WITHOUT_YEAR =
  /(?:^|[^\p{L}\d])(?=(\d\d? \p{L}{3,9}|\p{L}{3,9} \d\d?|today|yesterday)(?:,| at|$| +\d\d?:))/giu;
const TIME = /\d:\d\d/;

function daysIn(rows, patterns, options) {
  return rows.flatMap((row) => {
    const text = mendDigits(row.text);
    const weight = OTHER_DATE.test(row.folded) ? 0.1 : 1 + DATE_LABEL.test(row.folded) + TIME.test(text);
    return patterns
      .flatMap((pattern) => [...text.matchAll(pattern)])
      .map((match) => ({ weight, ...parseDay(match[1], { ...options, anyLanguage: true, lookBack: true }) }))
      .filter(({ day }) => day?.startsWith('20'));
  });
}

/** The day of the purchase: the one most often printed, labelled or given a time. */
export function findDate(rows, { locale, today }) {
  const full = daysIn(rows, SPELLINGS, { locale });
  const days = full.length > 0 || !today ? full : daysIn(rows, [WITHOUT_YEAR], { locale, today });
  const votes = new Map();
  for (const { day, weight } of days) votes.set(day, (votes.get(day) ?? 0) + weight);
  return [...votes].sort((a, b) => b[1] - a[1])[0]?.[0] ?? null;
}
