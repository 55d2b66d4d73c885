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
import { breakDown, childCategories, spendingFrom, spentByCurrency, spentByPeriod } from './sums.js';

const PAST_PERIODS = 6;

async function loadContext(store) {
  const [categories, accounts, budgets, moves] = await Promise.all([
    childCategories(store),
    store.all('account'),
    store.all('budget'),
    store.all('budgetMove'),
  ]);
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

/** The periods before the watched one: `count` of them, or all that rollover depends on. */
const periodsBefore = ({ budget, period }, count = 0) =>
  periodsBetween(budget, budget.rollover === 'none' ? period.index - count : 0, period.index - 1);

/** What the budget that this one succeeded had left when it ended, or has left so far. */
async function inheritanceOf(store, context, budget, without) {
  const before = context.predecessorOf(budget);
  if (!before) return 0;
  const watch = context.watch(before, nearestPeriod(before, addDays(budget.start, -1)));
  const [spent] = await spentByPeriod(store, watch, [watch.period]);
  return carriedFrom(before, (await courseOf(store, context, watch, { spent, without })).at(-1).left);
}

/** Figures for the periods up to the watched one, which had `spent`, leaving out the postings in `without`. */
async function courseOf(store, context, watch, { spent, count, without = [] }) {
  const { budget, coverage } = watch;
  const earlier = periodsBefore(watch, count);
  const periods = [...earlier, watch.period];
  const amounts = [...(await spentByPeriod(store, watch, earlier)), spent].map(
    (minor, position) => minor - sumCountedIn({ budget, coverage, period: periods[position] }, without),
  );
  const inherited = await inheritanceOf(store, context, budget, without);
  return budgetFigures(budget, periods, amounts, context.movesOf(budget), inherited);
}

export const spanOf = (periods) => ({
  from: periods.map(({ from }) => from).sort()[0],
  to: periods.map(({ to }) => to).sort()[periods.length - 1],
});

/** Each also has `otherCurrencies`, and `onlyMine`: what a shared budget counts from non-shared accounts. */
async function standingsOf(store, context, watches, without) {
  const shared = watches.filter(({ budget }) => budget.visibility === 'shared');
  const [totals, unshared] = await Promise.all([
    spentByCurrency(store, watches, context.currencies),
    shared.length > 0
      ? spendingFrom(store, context.unsharedIds, spanOf(shared.map(({ period }) => period)))
      : [],
  ]);
  return Promise.all(
    watches.map(async (watch, position) => {
      const { budget } = watch;
      const spent = totals[position].find(({ currency }) => currency === budget.currency)?.minor ?? 0;
      return {
        ...watch,
        ...(await courseOf(store, context, watch, { spent, without })).at(-1),
        otherCurrencies: totals[position].filter(({ currency }) => currency !== budget.currency),
        onlyMine: budget.visibility === 'shared' ? sumCountedIn(watch, unshared) : 0,
      };
    }),
  );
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
  return standingsOf(store, context, watches, without);
}

/** What a shared budget shows on the other phones, which lack the reader's non-shared accounts. */
async function seenByOthers(store, context, standing) {
  const firstDayOf = (budget) =>
    context.predecessorOf(budget) ? firstDayOf(context.predecessorOf(budget)) : budget.start;
  const { budget, period } = standing;
  const span = { from: budget.rollover === 'none' ? period.from : firstDayOf(budget), to: period.to };
  const without = await spendingFrom(store, context.unsharedIds, span);
  const course = await courseOf(store, context, standing, { spent: standing.spent, without });
  const { spent, carried, left } = course.at(-1);
  return spent === standing.spent && left === standing.left ? null : { spent, carried, left };
}

/** One budget's standing in the period nearest to `day`, with all that its screen shows. Null if it is gone. */
export async function loadBudget(store, id, day) {
  const budget = (await store.all('budget')).find((each) => each.id === id);
  if (!budget) return null;
  const context = await loadContext(store);
  const period = nearestPeriod(budget, day);
  const moves = context.movesOf(budget);
  const [standing] = await standingsOf(store, context, [context.watch(budget, period)]);
  const course = await courseOf(store, context, standing, { spent: standing.spent, count: PAST_PERIODS });
  return {
    ...standing,
    ...(await breakDown(store, standing, context.categories)),
    past: course.slice(-1 - PAST_PERIODS, -1),
    previous: periodAt(budget, period.index - 1),
    next: periodAt(budget, period.index + 1),
    moves: moves
      .filter(({ date }) => period.from <= date && date <= period.to)
      .sort((a, b) => b.date.localeCompare(a.date)),
    unsharedIds: context.unsharedIds,
    others: budget.visibility === 'shared' ? await seenByOthers(store, context, standing) : null,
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
  const amounts = await spentByPeriod(store, whole, periods);
  const unshared = budget.visibility === 'shared' ? await spendingFrom(store, unsharedIds, whole.period) : [];
  const onlyMine = sumCountedIn(whole, unshared);
  return {
    periods: periods.map((period, position) => ({ ...period, spent: amounts[position] })),
    onlyMine,
    average: Math.round((sum(amounts) - onlyMine) / amounts.length),
  };
}
