// Ids that follow from the bill make two phones that pay it offline agree on one payment and one
// next occurrence.
import { addDays } from '../dates/days.js';
import { occurrenceAfter, REPEAT_STEPS } from '../dates/repeats.js';
import { derivedId } from '../records/derivedId.js';

export const nextOccurrenceId = (billId) => derivedId(billId, 'next');

export const paymentIdOf = (billId, accountId) => derivedId(billId, accountId);

export const anchorOf = (bill) => bill.firstDueDate ?? bill.dueDate;

/** The occurrence that paying or skipping `bill` creates, or null when it does not repeat. */
export function nextOccurrenceOf(bill) {
  if (bill.repeat === 'none') return null;
  return {
    ...bill,
    id: nextOccurrenceId(bill.id),
    status: 'due',
    firstDueDate: anchorOf(bill),
    dueDate: occurrenceAfter(anchorOf(bill), REPEAT_STEPS[bill.repeat], bill.dueDate),
  };
}

/** The days from `from` to `to` on which a bill will fall due again, after its own due date. */
export function repeatDaysOf(bill, { from, to }) {
  const step = REPEAT_STEPS[bill.repeat];
  if (!step) return [];
  const after = (day) => occurrenceAfter(anchorOf(bill), step, day);
  const days = [];
  for (let day = after(from > bill.dueDate ? addDays(from, -1) : bill.dueDate); day <= to; day = after(day)) {
    days.push(day);
  }
  return days;
}
