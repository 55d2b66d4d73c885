// A budget's periods run back to back from its `start`. A period is `{ index, from, to }`, both days included.
import { addDays, daysBetween } from '../dates/days.js';
import { occurrence, occurrenceIndex, REPEAT_STEPS } from '../dates/repeats.js';
import { memoize } from '../memoize.js';

const STEPS = { week: REPEAT_STEPS.weekly, month: REPEAT_STEPS.monthly, year: REPEAT_STEPS.yearly };

const stepOf = ({ period, start, end }) => STEPS[period] ?? { days: daysBetween(start, end) + 1 };

/** The field that stops a budget. The `end` of a repeating range only sets its length. */
export const lastDayField = ({ period, repeats }) => (period === 'custom' && repeats ? 'stopsAfter' : 'end');

export const budgetLastDay = (budget) => budget[lastDayField(budget)];

/** The index that `day` would have if the periods ran for ever both ways. */
export const periodIndexOn = (budget, day) => occurrenceIndex(budget.start, stepOf(budget), day);

// Rollover walks years of periods on every read, and date arithmetic would be most of that work.
const knownPeriodsOf = memoize(() => new Map());

/** The periods from index `first` to `last`, as if they ran for ever both ways. */
export function calendarPeriods(budget, first, last) {
  const step = stepOf(budget);
  const known = knownPeriodsOf(budget.start, step.days, step.months);
  const startOf = (index) => occurrence(budget.start, step, index);
  const periods = [];
  for (let index = first; index <= last; index += 1) {
    if (!known.has(index))
      known.set(index, { index, from: startOf(index), to: addDays(startOf(index + 1), -1) });
    periods.push(known.get(index));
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
