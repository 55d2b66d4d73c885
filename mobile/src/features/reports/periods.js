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
