import { postingsOf } from '../entry/postings.js';
import { memoize } from '../memoize.js';
import { toMinor } from '../money/amounts.js';
import { countedIn, sumCountedIn } from './coverage.js';
import { limitFrom } from './limits.js';
import { periodIndexOn } from './periods.js';

const CARRY = { none: () => 0, surplus: (left) => Math.max(0, left), both: (left) => left };

/** What a period that ends with `left` hands on. */
export const carriedFrom = ({ rollover }, left) => CARRY[rollover](left);

function movedByPeriod(budget, periods, moves) {
  const moved = periods.map(() => 0);
  for (const { date, amount } of moves) {
    if (date < periods[0].from || date > periods.at(-1).to) continue;
    moved[periodIndexOn(budget, date) - periods[0].index] += toMinor(amount, budget.currency);
  }
  return moved;
}

/**
 * `{ period, limit, moved, carried, available, spent, left }` in minor units, for each of a run of `periods`
 * with what was spent in it. With rollover, the run must begin at the budget's first period, which is
 * handed `inherited` by its predecessor.
 */
export function budgetFigures(budget, periods, spentByPeriod, moves, inherited = 0) {
  const movedIn = movedByPeriod(budget, periods, moves);
  const minorOf = memoize((amount) => toMinor(amount, budget.currency));
  let left = inherited;
  return periods.map((period, position) => {
    const limit = minorOf(limitFrom(budget, period.from));
    const [moved, spent, carried] = [movedIn[position], spentByPeriod[position], carriedFrom(budget, left)];
    const available = limit + moved + carried;
    left = available - spent;
    return { period, limit, moved, carried, available, spent, left };
  });
}

/** The standings that `entry` touches, as they will be with it. An amount not yet typed counts as zero. */
export function standingsAfter(standings, entry) {
  const orZero = (part) => ({ ...part, amount: part.amount ?? '0' });
  const postings = postingsOf({ ...orZero(entry), splits: entry.splits.map(orZero) });
  const spending = postings.filter(({ flow }) => flow === 'spent');
  return standings
    .filter((standing) => countedIn(standing, spending).length > 0)
    .map((standing) => {
      const added = sumCountedIn(standing, spending);
      return { ...standing, spent: standing.spent + added, left: standing.left - added };
    });
}

/** 'over', 'usedUp', 'near' (80% or more) or 'fine'. */
export function budgetLevel({ available, spent }) {
  if (spent > available) return 'over';
  if (spent <= 0) return 'fine';
  if (spent === available) return 'usedUp';
  return spent * 5 >= available * 4 ? 'near' : 'fine';
}

const ALERT_MARKS = { fine: 0, near: 80, usedUp: 100, over: 100 };

/**
 * Which of the running budgets' `standings` have newly reached 80% or 100%. `told` maps a budget's id to the
 * highest `{ from, mark }` told of so far, and comes back brought up to date.
 */
export function dueBudgetAlerts(standings, told) {
  const markOf = (standing) => ALERT_MARKS[budgetLevel(standing)];
  const toldMarkOf = ({ budget, period }) =>
    told[budget.id]?.from === period.from ? told[budget.id].mark : 0;
  const due = standings.filter((standing) => markOf(standing) > toldMarkOf(standing));
  const reached = due.map((each) => [each.budget.id, { from: each.period.from, mark: markOf(each) }]);
  return { due, told: { ...told, ...Object.fromEntries(reached) } };
}
