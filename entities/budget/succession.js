// Changing a budget's periods in place would redraw its past, so it ends and a successor begins.
import { addDays, partsOf } from '../dates/days.js';
import { limitFrom } from './limits.js';
import { budgetPhase, calendarPeriods, lastDayField, nearestPeriod, periodIndexOn } from './periods.js';

const scheduleOf = ({ period, start, end, repeats }) =>
  (period === 'custom' ? [period, start, end, repeats] : [period, start]).join();

/** Whether `edited` has other periods than `saved`, which is running and has finished at least one. */
export const redrawsPast = (saved, edited, today) =>
  scheduleOf(saved) !== scheduleOf(edited) &&
  budgetPhase(saved, today) === 'running' &&
  nearestPeriod(saved, today).index > 0;

/** Today's period under the new schedule, or the first later one that leaves finished periods alone. */
function firstNewPeriod(edited, earliest, today) {
  if (edited.period === 'custom' && !edited.repeats) return { from: edited.start, to: edited.end };
  // Begun on 28 February, a month from the 31st would stay on the 28th.
  const keepsAnchor = (day) =>
    !['month', 'year'].includes(edited.period) ||
    partsOf(day).dayOfMonth === partsOf(edited.start).dayOfMonth;
  for (let index = Math.max(0, periodIndexOn(edited, today)); ; index += 1) {
    const [period] = calendarPeriods(edited, index, index);
    if (period.from >= earliest && keepsAnchor(period.from)) return period;
  }
}

/** `{ ended, successor }`. The successor still needs an id of its own. */
export function budgetSuccession(saved, edited, today) {
  const current = nearestPeriod(saved, today);
  const { from, to } = firstNewPeriod(edited, current.from, today);
  const end = addDays(from > current.from ? from : current.from, -1);
  return {
    ended: { ...saved, [lastDayField(saved)]: end },
    successor: {
      ...edited,
      predecessorId: saved.id,
      start: from,
      end: edited.period === 'custom' ? to : edited.end,
      limit: limitFrom(edited, current.from),
      limitChanges: [],
    },
  };
}

/**
 * The budget whose remainder `budget` takes over, if any. A shared budget takes nothing from a private
 * one, or its figures would differ from phone to phone.
 */
export function predecessorOf(budget, find) {
  const before = budget.rollover !== 'none' && find(budget.predecessorId);
  const fits =
    before &&
    before.rollover !== 'none' &&
    before.currency === budget.currency &&
    before.start < budget.start;
  return fits && (before.visibility === 'shared' || budget.visibility !== 'shared') ? before : null;
}
