// A range is `{ from, to }`, both days included. A year start is `MM-DD`.
import { addDays, addMonths, monthOf } from '../dates/days.js';
import { occurrence, occurrenceIndex, REPEAT_STEPS } from '../dates/repeats.js';

const { yearly } = REPEAT_STEPS;

export function givingYearOf(day, yearStart) {
  // A leap year holds every possible start.
  const anchor = `2000-${yearStart}`;
  const index = occurrenceIndex(anchor, yearly, day);
  return { from: occurrence(anchor, yearly, index), to: addDays(occurrence(anchor, yearly, index + 1), -1) };
}

export function isGivingYear({ from, to }, yearStart) {
  const year = givingYearOf(from, yearStart);
  return year.from === from && year.to === to;
}

/** An end on the last day of a month stays on the last day, also in February. */
export const monthsLater = ({ from, to }, count) => ({
  from: addMonths(from, count),
  to: to === monthOf(to).to ? monthOf(addMonths(to, count)).to : addMonths(to, count),
});

/** The next (1) or previous (-1) giving year, or for any other range the same dates a year away. */
export function stepGivingYear(range, step, yearStart) {
  if (!isGivingYear(range, yearStart)) return monthsLater(range, 12 * step);
  return givingYearOf(addDays(step > 0 ? range.to : range.from, step), yearStart);
}

/** The calendar months of a range, the first and last cut to fit it. */
export function monthsWithin({ from, to }) {
  const months = [];
  for (let day = from; day <= to; day = addDays(monthOf(day).to, 1)) {
    const end = monthOf(day).to;
    months.push({ from: day, to: end < to ? end : to });
    // The day after 31 December 9999 would sort before it.
    if (end >= to) break;
  }
  return months;
}
