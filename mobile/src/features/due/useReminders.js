import { useLinkTo } from '@react-navigation/native';
import { useEffect } from 'react';
import { onWake } from '../../shared/platform/wake';
import { onReminderOpened, scheduleReminders } from '../../shared/reminders/index.js';
import { useToast } from '../../shared/ui/index.js';
import { useLockPreference } from '../lock/hooks.js';
import { reminderOf } from './describe.js';
import { useDueAhead } from './hooks.js';

const NOT_SET = 'This phone could not set your reminders. The app tries again when you next open it.';

/** Keeps the phone's reminders equal to what is due, and opens the one that is tapped. */
export function useReminders() {
  const { data: items } = useDueAhead();
  const [discreet, , isLockKnown] = useLockPreference();
  const linkTo = useLinkTo();
  const toast = useToast();

  useEffect(() => {
    if (!items || !isLockKnown) return undefined;
    const reminders = items.map(reminderOf);
    const schedule = () =>
      scheduleReminders(reminders, { discreet }).catch(() => toast(NOT_SET, { tone: 'negative' }));
    schedule();
    // The phone holds only the nearest reminders, and permission may have been given meanwhile.
    return onWake(schedule);
  }, [items, discreet, isLockKnown, toast]);

  useEffect(() => onReminderOpened(linkTo), [linkTo]);
}
