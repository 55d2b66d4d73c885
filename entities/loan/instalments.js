// Repayments cover instalments oldest first. The last is whatever remains, and falls on the due date
// at the latest. A loan with only a due date has that one instalment.
import { addDays, dayOf } from '../dates/days.js';
import { occurrence, occurrenceIndex, REPEAT_STEPS } from '../dates/repeats.js';
import { LIMITS } from '../limits.js';
import { toMinor } from '../money/amounts.js';
import { isAdvance, lessForgivenExcess, owedOn } from './history.js';

const LAST_DAY = dayOf(LIMITS.lastYear, 12, 31);

const clamp = (number, least, most) => Math.max(least, Math.min(number, most));

/**
 * Null for a loan with no dates. Instalments are worked out when asked for, as there can be thousands:
 * `at(index)` gives `{ index, day, minor, left }`, and `before(day)` the `count` and `left` of all before a day.
 * `forgivenOf(index, history)` is how much of one was forgiven, going by the loan's history.
 */
export function instalmentsOf({ principal, repaid, currency, dueDate, instalment }) {
  const [whole, paid] = [toMinor(principal, currency), toMinor(repaid, currency)];
  if (whole === 0 || !(instalment || dueDate)) return null;

  const { amount = principal, repeat = 'monthly', firstDate = dueDate } = instalment ?? {};
  const [each, step, end] = [toMinor(amount, currency), REPEAT_STEPS[repeat], dueDate ?? LAST_DAY];
  const repeatsBefore = (day) => Math.max(0, occurrenceIndex(firstDate, step, addDays(day, -1)) + 1);
  const count = Math.min(Math.ceil(whole / each), repeatsBefore(end) + 1);
  const sumOfFirst = (number) => (number >= count ? whole : number * each);

  return {
    count,
    paidCount: paid >= whole ? count : Math.min(Math.floor(paid / each), count - 1),
    at(index) {
      const day = occurrence(firstDate, step, index);
      const minor = sumOfFirst(index + 1) - sumOfFirst(index);
      return {
        index,
        day: day < end ? day : end,
        minor,
        left: clamp(sumOfFirst(index + 1) - paid, 0, minor),
      };
    },
    forgivenOf(index, history) {
      const within = (minor) => clamp(minor, sumOfFirst(index), sumOfFirst(index + 1));
      let [covered, forgiven] = [0, 0];
      for (const { entry, minor } of history.filter((step) => !isAdvance(step.entry))) {
        if (entry.forgiven) forgiven += within(covered + minor) - within(covered);
        covered += minor;
      }
      return forgiven;
    },
    before(day) {
      const passed = day > end ? count : Math.min(repeatsBefore(day), count);
      return { count: passed, left: Math.max(0, sumOfFirst(passed) - paid) };
    },
  };
}

/** The loan with what is `owed` and `overdue`, and its `next` unpaid instalment or null. */
export function loanStanding(loan, today, forgiven = 0) {
  const plan = instalmentsOf(loan);
  const isRunning = plan && plan.paidCount < plan.count;
  return {
    ...loan,
    owed: lessForgivenExcess(owedOn(loan), forgiven),
    overdue: isRunning ? plan.before(today).left : 0,
    next: isRunning ? plan.at(plan.paidCount) : null,
  };
}

/** What is unpaid up to `to`, as `{ day, minor }`. All that fell due before `from` is one item. */
export function unpaidInstalments(loan, { from, to }) {
  const plan = instalmentsOf(loan);
  if (!plan) return [];
  const earlier = plan.before(from);
  const items = earlier.left > 0 ? [{ day: plan.at(plan.paidCount).day, minor: earlier.left }] : [];
  const end = plan.before(addDays(to, 1)).count;
  for (let index = Math.max(earlier.count, plan.paidCount); index < end; index += 1) {
    const { day, left } = plan.at(index);
    items.push({ day, minor: left });
  }
  return items;
}
