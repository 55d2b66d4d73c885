import { addDays } from '@household-budget/entities';
import { keepPreviousData } from '@tanstack/react-query';
import { useStoreQuery } from '../../shared/store/hooks.js';
import { useToday } from '../../shared/useToday.js';
import { loadDue } from './api.js';
import { SOURCES } from './sources.js';

// A reminder can be set up to a year before its day.
const DAYS_AHEAD = 400;

const TYPES = SOURCES.flatMap(({ types }) => types);

/** What is unpaid and due on or before `to`, earliest first. */
export function useDue({ from, to }) {
  const range = { from, to, today: useToday() };
  return useStoreQuery(['due', range], TYPES, (store) => loadDue(store, SOURCES, range), {
    placeholderData: keepPreviousData,
  });
}

export function useDueAhead() {
  const today = useToday();
  return useDue({ from: today, to: addDays(today, DAYS_AHEAD) });
}
