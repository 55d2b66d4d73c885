// A budget's periods run back to back from its `start`. A period is `{ index, from, to }`, both days included.
import { addDays, daysBetween } from '../dates/days.js';
import { occurrence, occurrenceIndex, REPEAT_STEPS } from '../dates/repeats.js';

const STEPS = { week: REPEAT_STEPS.weekly, month: REPEAT_STEPS.monthly, year: REPEAT_STEPS.yearly };

const stepOf = ({ period, start, end }) => STEPS[period] ?? { days: daysBetween(start, end) + 1 };

/** A repeating custom range has none: its `end` only sets the length. */
export const budgetLastDay = ({ period, repeats, end }) => (period === 'custom' && repeats ? null : end);

/** The index that `day` would have if the periods ran for ever both ways. */
export const periodIndexOn = (budget, day) => occurrenceIndex(budget.start, stepOf(budget), day);

/** The periods from index `first` to `last`, as if they ran for ever both ways. */
export function calendarPeriods(budget, first, last) {
  const step = stepOf(budget);
  const periods = [];
  for (let index = first, from = occurrence(budget.start, step, first); index <= last; index += 1) {
    const next = occurrence(budget.start, step, index + 1);
    periods.push({ index, from, to: addDays(next, -1) });
    from = next;
  }
  return periods;
}

/** Those of the periods from index `first` to `last` that the budget has. Its end may cut the last one short. */
export function periodsBetween(budget, first, last) {
  const lastDay = budgetLastDay(budget);
  const periods = calendarPeriods(budget, Math.max(0, first), last);
  if (!lastDay) return periods;
  return periods
    .filter(({ from }) => from <= lastDay)
    .map((period) => (period.to > lastDay ? { ...period, to: lastDay } : period));
}

export const periodAt = (budget, index) => periodsBetween(budget, index, index)[0] ?? null;

/** The index of the period that holds `day`, or else of the first or last one. */
export function nearestPeriodIndex(budget, day) {
  const lastDay = budgetLastDay(budget);
  return Math.max(0, periodIndexOn(budget, lastDay && lastDay < day ? lastDay : day));
}

export const nearestPeriod = (budget, day) => periodAt(budget, nearestPeriodIndex(budget, day));

export const isInPeriod = ({ from, to }, day) => from <= day && day <= to;

/** 'upcoming', 'running', 'ended' or 'archived'. */
export function budgetPhase(budget, today) {
  if (budget.archived) return 'archived';
  if (today < budget.start) return 'upcoming';
  return today > (budgetLastDay(budget) ?? today) ? 'ended' : 'running';
}
