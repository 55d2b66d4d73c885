import { memoize } from '../memoize.js';
import { dayOf, daysBetween, monthOf, partsOf } from './days.js';

const FIELDS = {
  day: { day: 'numeric', month: 'short' },
  dayAndYear: { day: 'numeric', month: 'short', year: 'numeric' },
  long: { month: 'long', year: 'numeric' },
  name: { month: 'long' },
  short: { month: 'short' },
  narrow: { month: 'narrow' },
};
const NEARBY_DAYS = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

const formatOf = memoize(
  (locale, fields) =>
    new Intl.DateTimeFormat(locale, { ...FIELDS[fields], calendar: 'gregory', timeZone: 'UTC' }),
);

const write = (day, fields, locale) => formatOf(locale, fields).format(new Date(day));

const sameYear = (day, other) => day.slice(0, 4) === other?.slice(0, 4);

/** "Today", "4 Jan" or "4 Jan 2026". Without `today`, the year is always written. */
export function formatDay(day, { today, locale, relative = true } = {}) {
  const nearby = relative && today && NEARBY_DAYS[daysBetween(today, day)];
  return nearby || write(day, sameYear(day, today) ? 'day' : 'dayAndYear', locale);
}

/** `style` is 'long' ("January 2027"), 'name' ("January"), 'short' ("Jan") or 'narrow' ("J"). */
export const formatMonth = (day, { locale, style = 'long' } = {}) => write(day, style, locale);

function writeWithinMonth(from, to, fields, locale) {
  const partsFor = (day) => formatOf(locale, fields).formatToParts(new Date(day));
  const first = partsFor(from).find(({ type }) => type === 'day');
  const parts = partsFor(to);
  // Where the month is a number too, "4 – 10/01" would be hard to read.
  if (parts.some(({ value }) => value === '/')) return null;
  return parts.map(({ type, value }) => (type === 'day' ? `${first.value} – ${value}` : value)).join('');
}

/** "25 Dec – 24 Jan", "4 – 10 Jan", "January" or "2026", with years only where they are needed. */
export function formatRange(from, to, { today, locale } = {}) {
  const { year } = partsOf(from);
  const month = monthOf(from);
  if (from === to) return formatDay(from, { today, locale, relative: false });
  if (from === dayOf(year, 1, 1) && to === dayOf(year, 12, 31)) return String(year);
  if (from === month.from && to === month.to)
    return write(from, sameYear(from, today) ? 'name' : 'long', locale);

  const isNow = sameYear(from, to)
    ? sameYear(to, today)
    : (sameYear(from, today) || sameYear(to, today)) && daysBetween(from, to) < 100;
  const fields = isNow ? 'day' : 'dayAndYear';
  const compact = to <= month.to && writeWithinMonth(from, to, fields, locale);
  return (
    compact || `${write(from, sameYear(from, to) ? 'day' : fields, locale)} – ${write(to, fields, locale)}`
  );
}
