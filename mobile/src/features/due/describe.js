import { countOf, daysBetween } from '@household-budget/entities';
import { day, money } from '../../shared/format.js';

const NEAR = ['Due today', 'Due tomorrow'];

/** How near a due day is, as a Row's subtitle. */
export function describeDueDay(dueDay, today) {
  const days = daysBetween(today, dueDay);
  if (days < 0) return { subtitle: `${countOf(-days, 'day')} overdue`, subtitleTone: 'negative' };
  return { subtitle: NEAR[days] ?? `Due ${day(dueDay)}`, subtitleTone: days <= 3 ? 'warning' : undefined };
}

/** A due item as a Row's props. */
export function describeDue(item, { find }, today) {
  const { icon, title, minor, currency, isIncoming, accountId } = item;
  const isPersonal = find(accountId)?.visibility !== 'shared';
  return {
    icon,
    title: isPersonal ? `🔒\u00a0${title}` : title,
    ...describeDueDay(item.day, today),
    value: money(minor, currency, { sign: isIncoming }),
    valueTone: isIncoming ? 'positive' : undefined,
  };
}

/** Its words are read on a later day, so they never say "today" or "tomorrow". */
export const reminderOf = (item) => ({
  id: item.id,
  day: item.remindOn,
  title: item.title,
  body: `${money(item.minor, item.currency)} is due on ${day(item.day, { relative: false, today: item.remindOn })}.`,
  path: item.path,
});
