import { addDays, addMonths, dayOf, daysBetween, monthOf, partsOf } from '@household-budget/entities';

const isSame = (a, b) => a.from === b.from && a.to === b.to;

export function yearOf(day) {
  const { year } = partsOf(day);
  return { from: dayOf(year, 1, 1), to: dayOf(year, 12, 31) };
}

/** 'month', 'year' or 'custom'. */
export function periodKindOf(range) {
  if (isSame(range, monthOf(range.from))) return 'month';
  return isSame(range, yearOf(range.from)) ? 'year' : 'custom';
}

/** The period of the same kind and length that is `count` periods later. */
export function shiftPeriod({ from, to }, count) {
  const kind = periodKindOf({ from, to });
  if (kind === 'month') return monthOf(addMonths(from, count));
  if (kind === 'year') return yearOf(addMonths(from, 12 * count));
  const days = (daysBetween(from, to) + 1) * count;
  return { from: addDays(from, days), to: addDays(to, days) };
}

/** The months that a range touches, each cut to it. Empty when there are more than `most`. */
export function monthsOf({ from, to }, most) {
  const months = Array.from({ length: most + 1 }, (_, index) => monthOf(addMonths(from, index)))
    .filter((month) => month.from <= to)
    .map((month) => ({ from: month.from < from ? from : month.from, to: month.to > to ? to : month.to }));
  return months.length > most ? [] : months;
}
