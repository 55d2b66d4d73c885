import { localDateOf } from '@household-budget/entities';

// iOS silently drops whatever is pending beyond 64.
const MOST_PENDING = 60;
const REMINDER_HOUR = 9;
const REMINDER_PREFIX = 'reminder:';

const DISCREET_TEXT = { title: 'Household Budget', body: 'You have a reminder. Open the app to see it.' };

const wording = ({ title, body }, discreet) => (discreet ? DISCREET_TEXT : { title, body });

// The phone gives back null or '' for what was left out.
const sameIn = (fields, a, b) =>
  b != null && fields.every((field) => (a[field] || null) === (b[field] || null));

const byId = (notifications) => new Map(notifications.map((item) => [item.id, item]));

export const toNotice = (notice, discreet) => ({
  id: `notice:${notice.id}`,
  ...wording(notice, discreet),
  path: notice.path,
  at: null,
});

const toNotification = (reminder, discreet) => ({
  id: REMINDER_PREFIX + reminder.id,
  ...wording(reminder, discreet),
  path: reminder.path,
  at: localDateOf(reminder.day, REMINDER_HOUR).getTime(),
});

/**
 * The steps from what the phone holds (`pending`, and `shown` in its notification list) to the wanted
 * reminders. What is already right is left alone.
 */
export function planReminders(reminders, { pending, shown, discreet, now }) {
  const wanted = byId(reminders.map((reminder) => toNotification(reminder, discreet)));
  const upcoming = [...wanted.values()]
    .filter(({ at }) => at > now)
    .sort((a, b) => a.at - b.at || (a.id < b.id ? -1 : 1))
    .slice(0, MOST_PENDING);
  const [upcomingById, pendingById] = [byId(upcoming), byId(pending)];
  const isUnchanged = (a, b) => sameIn(['title', 'body', 'path', 'at'], a, b);

  const isReminder = ({ id }) => id.startsWith(REMINDER_PREFIX);
  // Android may deliver an alarm late. Opening the app meanwhile must not swallow it.
  const isRunningLate = (item) => item.at <= now && isUnchanged(item, wanted.get(item.id));
  const isKept = (item) => isUnchanged(item, upcomingById.get(item.id)) || isRunningLate(item);
  const saysTooMuch = (item) => discreet && !sameIn(['title', 'body'], item, DISCREET_TEXT);

  return {
    upcoming,
    toCancel: pending.filter((item) => isReminder(item) && !isKept(item)),
    toDismiss: shown.filter((item) => (isReminder(item) && !wanted.has(item.id)) || saysTooMuch(item)),
    toSchedule: upcoming.filter((item) => !isUnchanged(item, pendingById.get(item.id))),
  };
}
