import { occurrence, occurrenceAfter, occurrenceIndex, REPEAT_STEPS } from '../dates/repeats.js';
import { dayOf } from '../dates/days.js';

const MONTH = REPEAT_STEPS.monthly;

// January has every day that a card can name. In a shorter month the last day stands in.
const anchorOn = (dayOfMonth) => dayOf(2000, 1, dayOfMonth);

/** The card's latest statement on or before `today`. */
export function lastStatementDate({ statementDay }, today) {
  if (!statementDay) return today;
  const anchor = anchorOn(statementDay);
  return occurrence(anchor, MONTH, occurrenceIndex(anchor, MONTH, today));
}

/** The card's first due day after a statement, or null when it has none. */
export const cardDueDate = ({ dueDay }, statementDate) =>
  dueDay ? occurrenceAfter(anchorOn(dueDay), MONTH, statementDate) : null;
