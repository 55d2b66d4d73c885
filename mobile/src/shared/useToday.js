import { useEffect, useState } from 'react';
import { today as currentDay } from './format.js';
import { onWake } from './platform/wake';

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
