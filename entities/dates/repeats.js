// Repeats count from their anchor, so the 31st gives 31 Jan, 28 Feb, 31 Mar and never drifts.
// A step is `{ days }` or `{ months }`.
import { addDays, addMonths, daysBetween, partsOf } from './days.js';

export const REPEAT_STEPS = { weekly: { days: 7 }, monthly: { months: 1 }, yearly: { months: 12 } };

/** Occurrence 0 is the anchor itself. */
export const occurrence = (anchor, step, index) =>
  step.days ? addDays(anchor, step.days * index) : addMonths(anchor, step.months * index);

/** The index of the last occurrence on or before `day`; negative before the anchor. */
export function occurrenceIndex(anchor, step, day) {
  if (step.days) return Math.floor(daysBetween(anchor, day) / step.days);
  const [start, end] = [partsOf(anchor), partsOf(day)];
  const index = Math.floor(((end.year - start.year) * 12 + end.month - start.month) / step.months);
  return occurrence(anchor, step, index) > day ? index - 1 : index;
}

export const occurrenceAfter = (anchor, step, day) =>
  occurrence(anchor, step, occurrenceIndex(anchor, step, day) + 1);
