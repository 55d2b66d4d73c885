import pLimit from 'p-limit';
import { observable } from '../observable.js';
import * as phone from '../platform/notifications';
import { planReminders, toNotice } from './plan.js';

// Each call reads the phone's state and then changes it, so calls take turns.
const inTurn = pLimit(1);
let hasAsked = false;

/** Whether there is something to remind of, and the person has refused notifications. */
export const areRemindersBlocked = observable(false);

/** Someone who said no is not asked again after every sync. */
async function mayNotify(ask = true) {
  const allowed = await phone.isAllowed({ ask: ask && !hasAsked });
  hasAsked ||= ask;
  return allowed;
}

const remove = (pending, shown) =>
  Promise.all([...pending.map(({ id }) => phone.cancel(id)), ...shown.map(({ id }) => phone.dismiss(id))]);

/**
 * Makes the phone's reminders equal to `reminders`, the complete list of `{ id, day, title, body, path }`.
 * Each comes at 09:00 on its day. `discreet` leaves out their words, for when the app is locked.
 */
export const scheduleReminders = (reminders, { discreet = false } = {}) =>
  inTurn(async () => {
    const [pending, shown] = await Promise.all([phone.listPending(), phone.listShown()]);
    const plan = planReminders(reminders, { pending, shown, discreet, now: Date.now() });
    await remove(plan.toCancel, plan.toDismiss);

    const isBlocked = plan.upcoming.length > 0 && !(await mayNotify());
    areRemindersBlocked.set(isBlocked && phone.hasNotifications);
    if (isBlocked) return;
    for (const notification of plan.toSchedule) {
      // The hour may have come while the question was on screen, and iOS refuses a time in the past.
      if (notification.at > Date.now()) await phone.schedule(notification);
    }
  });

/**
 * Shows `{ id, title, body, path }` at once, in place of an earlier notice with that id, and resolves to
 * whether it was shown. With `ask: false` it is shown only if permission was given before.
 */
export const notifyNow = (notice, { discreet = false, ask = true } = {}) =>
  inTurn(async () => {
    const allowed = await mayNotify(ask);
    if (allowed) await phone.schedule(toNotice(notice, discreet));
    return allowed;
  });

/** Leaves nothing pending or shown, for signing out. */
export const clearReminders = () =>
  inTurn(async () => {
    await remove(await phone.listPending(), await phone.listShown());
  });

/** Calls `open(path)` for each tapped notification, also after a cold start. Returns a function to stop. */
export const onReminderOpened = (open) => phone.onTap(({ path }) => path && open(path));
