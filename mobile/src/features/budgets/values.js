// Between a budget and the form's values, which hold the limit as typed.
import {
  addDays,
  budgetLastDay,
  isDay,
  limitFrom,
  LIMITS,
  monthOf,
  nearestPeriod,
  partsOf,
  weekdayOf,
  withLimit,
} from '@household-budget/entities';
import { lazy, object, string } from 'yup';
import { amountSchema, amountText, readAmount } from '../../shared/ui/index.js';

/** The dates that a kind of period starts out with: this Monday, this month, this year, a fortnight. */
export function usualDates(period, today) {
  const starts = {
    week: addDays(today, -((weekdayOf(today) + 6) % 7)),
    month: monthOf(today).from,
    year: `${today.slice(0, 4)}-01-01`,
    custom: today,
  };
  return { start: starts[period], end: period === 'custom' ? addDays(today, 13) : null };
}

export const blankBudget = (fields, today) => ({
  ...{ name: '', scope: 'category', scopeId: null, categoryIds: [], exceptCategoryIds: [] },
  ...{ period: 'month', ...usualDates('month', today), repeats: false, stopsAfter: null },
  ...{ limit: null, limitChanges: [], rollover: 'none' },
  ...fields,
});

const limitNow = (budget, today) => limitFrom(budget, nearestPeriod(budget, today).from);

export const valuesOf = (budget, today) => ({
  ...budget,
  limit: amountText(limitNow(budget, today)),
  reach: 'onward',
  redraw: false,
});

/** The name of a budget that is not given one. */
export function usualName({ scope, scopeId }, find) {
  if (scope === 'household') return 'Household';
  return find(scopeId)?.name ?? find(scopeId)?.displayName ?? '';
}

export const hasNewLimit = ({ limit, currency }, saved, today) =>
  Boolean(saved) && readAmount(limit, currency) !== limitNow(saved, today);

const isUsableDay = (day) =>
  isDay(day) && partsOf(day).year >= LIMITS.firstYear && partsOf(day).year <= LIMITS.lastYear;

/** Whether periods can be worked out from what has been typed so far. */
export function hasValidDates(values) {
  const { period, start, end } = values;
  const fits = (day) => !day || (isUsableDay(day) && day >= start);
  return (
    isUsableDay(start) && Boolean(end || period !== 'custom') && [end, budgetLastDay(values)].every(fits)
  );
}

export function budgetOf(values, saved, find, today) {
  const limit = readAmount(values.limit, values.currency);
  const repeats = values.period === 'custom' && values.repeats;
  const budget = {
    ...values,
    name: values.name.trim() || usualName(values, find),
    repeats,
    stopsAfter: repeats ? values.stopsAfter : null,
    limit,
  };
  if (!saved) return budget;
  const kept = { ...budget, limit: saved.limit, limitChanges: saved.limitChanges };
  if (!hasNewLimit(values, saved, today)) return kept;
  const period = nearestPeriod(saved, today);
  const isWholeLife = period.index === 0 && values.reach === 'onward';
  return withLimit(kept, limit, isWholeLife ? 'always' : values.reach, period);
}

/** Checks only what is typed or left blank. The rules of a budget are the store's, which checks them on Save. */
export const budgetSchema = lazy(({ scope, currency }) =>
  object({
    ...(scope !== 'household' && { scopeId: string().required(`Choose a ${scope}.`) }),
    limit: amountSchema(currency, { allowZero: true }),
    start: string().required('Choose the first day.'),
  }),
);
