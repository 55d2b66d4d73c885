import { foldText } from '../text/index.js';
import { plainTyping } from '../text/typing.js';
import { addDays, addMonths, dayOf, daysBetween, isDay, partsOf, weekdayOf } from './days.js';
import { fieldOrderOf, monthNumber, WEEKDAYS } from './names.js';

const MAX_LENGTH = 60;
// Looking back, a day without a year may still be a little ahead: a bill that is entered early.
const DAYS_AHEAD = 31;
const COUNTS = 'zero one two three four five six seven eight nine ten'.split(' ');
const UNIT_DAYS = { day: 1, week: 7, fortnight: 14 };
const OFFSETS = [
  [/^(today|tonight|this (morning|afternoon|evening))$/, 0],
  [/^(yesterday( (morning|afternoon|evening))?|yday|yest|last night)$/, -1],
  [/^(the )?day before yesterday$/, -2],
  [/^tomorrow$/, 1],
  [/^(the )?day after tomorrow$/, 2],
  [/^last week$/, -7],
  [/^next week$/, 7],
];

function readCounted(text, { today }) {
  const [, future, number, unit, past] =
    text.match(/^(in )?(\d{1,3}|[a-z]+) (day|week|fortnight|month|year)s?( ago| back)?$/) ?? [];
  if (!future === !past) return null;
  const count = /\d/.test(number) ? Number(number) : COUNTS.indexOf(number === 'a' ? 'one' : number);
  if (count < 0) return null;
  const signed = past ? -count : count;
  if (unit in UNIT_DAYS) return addDays(today, signed * UNIT_DAYS[unit]);
  return addMonths(today, unit === 'year' ? signed * 12 : signed);
}

function readWeekday(text, { today }) {
  const [, which, name] =
    text.match(/^(?:(last|next|this) )?([a-z]{3,9})(?: (?:morning|night|evening))?$/) ?? [];
  const weekday = WEEKDAYS.findIndex((full) => name && full.startsWith(name));
  if (weekday < 0) return null;
  const since = (weekdayOf(today) - weekday + 7) % 7;
  if (which === 'next') return addDays(today, 7 - since);
  return addDays(today, which === 'last' && since === 0 ? -7 : -since);
}

function readRelative(text, options) {
  const offset = OFFSETS.find(([pattern]) => pattern.test(text));
  if (offset) return addDays(options.today, offset[1]);
  return readCounted(text, options) ?? readWeekday(text, options);
}

/** Of days that differ only in what was left unsaid, the one that was most likely meant. */
function likeliest(days, { today, lookBack }) {
  const real = days.filter(isDay);
  if (lookBack) return real.filter((day) => daysBetween(today, day) <= DAYS_AHEAD).at(-1);
  return real.sort((a, b) => Math.abs(daysBetween(today, a)) - Math.abs(daysBetween(today, b)))[0];
}

function complete({ y, m, d }, options) {
  if (y === undefined) {
    if (!options.today) return null;
    const { year } = partsOf(options.today);
    const days = [year - 1, year, year + 1].map((candidate) => dayOf(candidate, Number(m), Number(d)));
    return likeliest(days, options);
  }
  const day = dayOf(y.length === 2 ? `20${y}` : y, Number(m), Number(d));
  return /^(19|20|21)/.test(day) && isDay(day) ? day : null;
}

/** "the 3rd": the last time that the month reached that day. */
function readOrdinal(text, { today }) {
  const dayOfMonth = text.match(/^(?:the )?(\d\d?)(?:st|nd|rd|th)$/)?.[1];
  if (!dayOfMonth) return null;
  const days = [0, -1, -2].map((back) => addMonths(today, back).slice(0, 8) + dayOfMonth.padStart(2, '0'));
  return days.find((day) => isDay(day) && day <= today);
}

function fieldOrders(fields, monthAt, locale) {
  const hasYearFirst = fields[0].length === 4 && monthAt !== 0;
  if (monthAt === 0) return ['mdy'];
  if (monthAt === 1) return [hasYearFirst ? 'ymd' : 'dmy'];
  if (hasYearFirst) return fields.length === 3 ? ['ymd'] : [];
  const local = fieldOrderOf(locale);
  const first = fields.length === 3 && fields[2].length === 2 ? local : `${local.replace('y', '')}y`;
  // The locale decides, unless the day exists in only one order.
  return [first, 'dmy', 'mdy'];
}

function readWritten(text, options) {
  const fields = text
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3')
    .replace(/(\d)(st|nd|rd|th|er)\b/, '$1')
    .replace(/\b(the|of|de)\b|[年月日년월일]| [гр]\.?$/g, ' ')
    .match(/\d+|[^\d\s.,/'-]+/g);
  if (!fields || fields.length < 2 || fields.length > 3) return null;
  const monthAt = fields.findIndex((field) => /\D/.test(field));
  if (monthAt >= 0) fields[monthAt] = String(monthNumber(fields[monthAt], options.locale, options));
  if (monthAt > 1 || fields.some((field) => !/^(\d\d?|\d{4})$/.test(field))) return null;

  const inOrder = (order) => Object.fromEntries(fields.map((field, index) => [order[index], field]));
  return fieldOrders(fields, monthAt, options.locale)
    .map((order) => complete(inOrder(order), options))
    .find(Boolean);
}

/**
 * A typed date as `{ day }` or `{ error }`: "4/1/27", "4 Jan", "yesterday", "monday", "3 days ago".
 * Without a year it is the nearest such day, or with `lookBack` the last one. Without `today`, only
 * a full date is read. `anyLanguage` also reads month names that are neither English nor the locale's.
 */
export function parseDay(text, options = {}) {
  const typed = String(text ?? '');
  if (typed.length > MAX_LENGTH) return { error: 'That is too long to be a date.' };
  const words = foldText(plainTyping(typed)).normalize('NFC');
  if (!words) return { error: 'Enter a date.' };
  const withoutWeekday = words.replace(/^(mon|tue|wed|thu|fri|sat|sun)[a-z]*[.,]* /, '');
  const spoken = options.today && (readRelative(words, options) ?? readOrdinal(withoutWeekday, options));
  const day = spoken || readWritten(withoutWeekday, options);
  return day ? { day } : { error: `“${typed.trim()}” is not a date. Type one such as 2025-03-31 or 31 Mar.` };
}
