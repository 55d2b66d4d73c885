import { addDays, daysBetween } from '../dates/days.js';
import { divideRounded, minorIn } from '../money/amounts.js';
import { isInPeriod } from './periods.js';

/** How far `today` is through a period, or null outside it. Today is among the days to go. */
export function periodProgress({ period, left }, today) {
  if (!isInPeriod(period, today)) return null;
  const length = daysBetween(period.from, period.to) + 1;
  const daysToGo = daysBetween(today, period.to) + 1;
  // Rounded down, so that spending this much every day never goes over.
  const perDay = Math.floor(Math.max(0, left) / daysToGo);
  return { daysToGo, perDay, elapsed: (length - daysToGo + 1) / length };
}

function runningTotals({ from, to }, amounts) {
  const totals = Array(daysBetween(from, to) + 1).fill(0);
  for (const { date, minor } of amounts) totals[daysBetween(from, date)] += minor;
  for (let day = 1; day < totals.length; day += 1) totals[day] += totals[day - 1];
  return totals;
}

/**
 * Running totals by day of the period: `actual` up to today, and `heading` from today to its end.
 * `spending` and the bills still to come are `{ date, minor }`. Spending marked `isBill` does not set the
 * pace, so rent paid on the 1st is not expected again every day.
 */
export function paceOf({ period, available }, spending, toCome, today) {
  const recorded = runningTotals(period, spending);
  if (!isInPeriod(period, today)) return { actual: recorded, heading: [], runsOutOn: null };

  const now = daysBetween(period.from, today);
  const everyday = minorIn(spending.filter(({ date, isBill }) => date <= today && !isBill));
  const atPace = (days) =>
    Number(divideRounded(BigInt(Math.max(0, everyday)) * BigInt(days), BigInt(now + 1)));
  const bills = runningTotals(period, toCome);
  const heading = recorded.slice(now).map((total, days) => total + bills[now + days] + atPace(days));
  const daysUntilOver = heading.findIndex((total) => total > available);
  return {
    actual: recorded.slice(0, now + 1),
    heading,
    runsOutOn: daysUntilOver < 0 ? null : addDays(today, daysUntilOver),
  };
}
