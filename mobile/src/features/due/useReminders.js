import { useLinkTo } from '@react-navigation/native';
import { useEffect } from 'react';
import { onWake } from '../../shared/platform/wake';
import { onReminderOpened, scheduleReminders } from '../../shared/reminders/index.js';
import { useLockPreference } from '../lock/hooks.js';
import { reminderOf } from './describe.js';
import { useDueAhead } from './hooks.js';

/** Keeps the phone's reminders equal to what is due, and opens the one that is tapped. */
export function useReminders() {
  const { data: items } = useDueAhead();
  const [discreet, , isLockKnown] = useLockPreference();
  const linkTo = useLinkTo();

  useEffect(() => {
    if (!items || !isLockKnown) return undefined;
    const reminders = items.map(reminderOf);
    const schedule = () => scheduleReminders(reminders, { discreet });
    schedule();
    // The phone holds only the nearest reminders, and permission may have been given meanwhile.
    return onWake(schedule);
  }, [items, discreet, isLockKnown]);

  useEffect(() => onReminderOpened(linkTo), [linkTo]);
}
