// A standing is how a budget stands in one period: `{ budget, coverage }` with that period's `budgetFigures`.
import {
  addDays,
  budgetFigures,
  budgetPhase,
  calendarPeriods,
  carriedFrom,
  coverageOf,
  nearestPeriod,
  periodAt,
  periodIndexOn,
  periodsBetween,
  postingsOf,
  predecessorOf,
  sum,
  sumCountedIn,
} from '@household-budget/entities';
import { currenciesOf } from '../../shared/storage/dayTotals.js';
import { byName } from '../../shared/store/directory.js';
import { breakDown, spendingFrom, spentByPeriod } from './sums.js';

const PAST_PERIODS = 6;

async function loadContext(store) {
  const [categories, accounts, budgets, moves] = await Promise.all(
    ['category', 'account', 'budget', 'budgetMove'].map(store.all),
  );
  return {
    categories,
    currencies: currenciesOf(accounts),
    // The phone has entries only on accounts that are open to the reader, so these add up to their own.
    unsharedIds: accounts.filter(({ visibility }) => visibility !== 'shared').map(({ id }) => id),
    predecessorOf: (budget) => predecessorOf(budget, (id) => budgets.find((each) => each.id === id)),
    movesOf: (budget) => moves.filter(({ budgetId }) => budgetId === budget.id),
    watch: (budget, period) => ({ budget, period, coverage: coverageOf(budget, categories) }),
  };
}

/** The watched period and those before it: `count` of them, or all that rollover depends on. */
const periodsUpTo = ({ budget, period }, count = 0) =>
  periodsBetween(budget, budget.rollover === 'none' ? period.index - count : 0, period.index);

/** The spending of the budget that this one succeeded, up to when it did. Null if there was none. */
async function spendingBefore(store, context, { budget }) {
  const before = context.predecessorOf(budget);
  if (!before) return null;
  const watch = context.watch(before, nearestPeriod(before, addDays(budget.start, -1)));
  return (await spendingOf(store, context, [watch]))[0];
}

/**
 * Each `watch` with the `amounts` spent in its `periods`, what the last of them saw in `otherCurrencies`,
 * and the spending `before` it.
 */
async function spendingOf(store, context, watches, count) {
  const asks = watches.map((watch) => {
    const { budget, coverage, period } = watch;
    const others = context.currencies.filter((currency) => currency !== budget.currency);
    return [
      { coverage, currency: budget.currency, periods: periodsUpTo(watch, count) },
      ...others.map((currency) => ({ coverage, currency, periods: [period] })),
    ];
  });
  const [answers, ...befores] = await Promise.all([
    spentByPeriod(store, asks.flat()),
    ...watches.map((watch) => spendingBefore(store, context, watch)),
  ]);
  return asks.map(([{ periods }, ...others], position) => {
    const [amounts, ...elsewhere] = answers.splice(0, 1 + others.length);
    const totals = others.map(({ currency }, index) => ({ currency, minor: elsewhere[index][0] }));
    const otherCurrencies = totals.filter(({ minor }) => minor !== 0);
    return { watch: watches[position], periods, amounts, otherCurrencies, before: befores[position] };
  });
}

/** Figures for each period of a watch's spending, leaving out the postings in `without`. */
function courseOf(context, { watch: { budget, coverage }, periods, amounts, before }, without = []) {
  const counted = amounts.map(
    (minor, position) => minor - sumCountedIn({ budget, coverage, period: periods[position] }, without),
  );
  const inherited = before
    ? carriedFrom(before.watch.budget, courseOf(context, before, without).at(-1).left)
    : 0;
  return budgetFigures(budget, periods, counted, context.movesOf(budget), inherited);
}

export const spanOf = (periods) => ({
  from: periods.map(({ from }) => from).sort()[0],
  to: periods.map(({ to }) => to).sort()[periods.length - 1],
});

const isShared = ({ budget }) => budget.visibility === 'shared';

/** The reader's spending during `periods` that the other phones lack. */
const unsharedSpending = async (store, { unsharedIds }, periods) =>
  periods.length > 0 ? spendingFrom(store, unsharedIds, spanOf(periods)) : [];

/** It also has `otherCurrencies`, and `onlyMine`: what a shared budget counts from non-shared accounts. */
function standingOf({ watch, otherCurrencies }, course, unshared) {
  const onlyMine = isShared(watch) ? sumCountedIn(watch, unshared) : 0;
  return { otherCurrencies, onlyMine, budget: watch.budget, coverage: watch.coverage, ...course.at(-1) };
}

/**
 * The standings on `day` of the budgets in these `phases`, by name. One that is not running on that day
 * stands in its first or last period. `withoutEntryId` leaves an entry out, for the form that edits it.
 */
export async function listBudgets(store, day, { phases = ['running'], withoutEntryId } = {}) {
  const budgets = (await store.all('budget')).filter((budget) => phases.includes(budgetPhase(budget, day)));
  if (budgets.length === 0) return [];
  const context = await loadContext(store);
  const entry = withoutEntryId && (await store.get(withoutEntryId));
  const without = (entry ? postingsOf(entry) : []).filter(({ flow }) => flow === 'spent');
  const watches = budgets.sort(byName).map((budget) => context.watch(budget, nearestPeriod(budget, day)));
  const sharedPeriods = watches.filter(isShared).map(({ period }) => period);
  const [spendings, unshared] = await Promise.all([
    spendingOf(store, context, watches),
    unsharedSpending(store, context, sharedPeriods),
  ]);
  return spendings.map((spending) => standingOf(spending, courseOf(context, spending, without), unshared));
}

/** The days whose spending bears on what is left. */
function reachOf(context, { budget, period }) {
  const firstDayOf = (each) =>
    context.predecessorOf(each) ? firstDayOf(context.predecessorOf(each)) : each.start;
  return { from: budget.rollover === 'none' ? period.from : firstDayOf(budget), to: period.to };
}

/** What a shared budget shows on the other phones, or null when that is the same. */
function seenByOthers(standing, { spent, carried, left }) {
  return spent === standing.spent && left === standing.left ? null : { spent, carried, left };
}

/** One budget's standing in the period nearest to `day`, with all that its screen shows. Null if it is gone. */
export async function loadBudget(store, id, day) {
  const budget = (await store.all('budget')).find((each) => each.id === id);
  if (!budget) return null;
  const context = await loadContext(store);
  const period = nearestPeriod(budget, day);
  const watch = context.watch(budget, period);
  const [[spending], unshared, breakdown] = await Promise.all([
    spendingOf(store, context, [watch], PAST_PERIODS),
    unsharedSpending(store, context, isShared(watch) ? [reachOf(context, watch)] : []),
    breakDown(store, watch, context.categories),
  ]);
  const course = courseOf(context, spending);
  const standing = standingOf(spending, course, unshared);
  return {
    ...standing,
    ...breakdown,
    past: course.slice(-1 - PAST_PERIODS, -1),
    previous: periodAt(budget, period.index - 1),
    next: periodAt(budget, period.index + 1),
    moves: context
      .movesOf(budget)
      .filter(({ date }) => period.from <= date && date <= period.to)
      .sort((a, b) => b.date.localeCompare(a.date)),
    unsharedIds: context.unsharedIds,
    others: seenByOthers(standing, courseOf(context, spending, unshared).at(-1)),
  };
}

/**
 * What a budget that is being drawn up would have spent in its last three finished periods. The `average` is
 * offered as a limit, so for a shared budget it leaves out `onlyMine`, which the others could work out from it.
 */
export async function lookBack(store, budget, today) {
  const current = periodIndexOn(budget, today);
  const periods = calendarPeriods(budget, current - 3, current - 1);
  const { watch, unsharedIds } = await loadContext(store);
  const whole = watch(budget, spanOf(periods));
  const [amounts] = await spentByPeriod(store, [{ ...whole, currency: budget.currency, periods }]);
  const unshared = budget.visibility === 'shared' ? await spendingFrom(store, unsharedIds, whole.period) : [];
  const onlyMine = sumCountedIn(whole, unshared);
  return {
    periods: periods.map((period, position) => ({ ...period, spent: amounts[position] })),
    onlyMine,
    average: Math.round((sum(amounts) - onlyMine) / amounts.length),
  };
}
