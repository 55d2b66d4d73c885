import { addDays } from '@household-budget/entities';

const SOON_DAYS = 7;

const byDay = (a, b) => (a.day === b.day ? a.title.localeCompare(b.title) : a.day < b.day ? -1 : 1);

/** What all `sources` have due, earliest first. */
export async function loadDue(store, sources, range) {
  const lists = await Promise.all(sources.map(({ load }) => load(store, range)));
  return lists.flat().sort(byDay);
}

/** Overdue, due within a week, or already reminded of. */
export const isDueSoon = ({ day, remindOn }, today) => day <= addDays(today, SOON_DAYS) || remindOn <= today;
