import { addDays } from '@household-budget/entities';
import { keepPreviousData } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { today as currentDay } from '../../shared/format.js';
import { onWake } from '../../shared/platform/wake';
import { useStoreQuery } from '../../shared/store/hooks.js';
import { loadDue } from './api.js';
import { SOURCES } from './sources.js';

// A reminder can be set up to a year before its day.
const DAYS_AHEAD = 400;

const TYPES = SOURCES.flatMap(({ types }) => types);

/** Today, brought up to date at midnight and when the app comes back to the front. */
export function useToday() {
  const [today, setToday] = useState(currentDay);
  useEffect(() => onWake(() => setToday(currentDay())), []);
  useEffect(() => {
    const justAfterMidnight = new Date().setHours(24, 0, 1);
    const timer = setTimeout(() => setToday(currentDay()), justAfterMidnight - Date.now());
    return () => clearTimeout(timer);
  }, [today]);
  return today;
}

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
