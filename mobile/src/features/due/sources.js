import { billsDue } from '../bills/dueSource.js';
import { cardBillsDue } from '../cards/dueSource.js';
import { loansDue } from '../loans/dueSource.js';

/**
 * All that can fall due. It drives "Due soon" on Home, the calendar and reminders.
 *
 * A source is `{ types, load(store, { from, to, today }) }`, loaded again when a record of `types`
 * changes. It gives what is unpaid and due on or before `to`, overdue included, and may leave out
 * repeats before `from`. An item is
 * `{ id, day, title, icon, minor, currency, isIncoming, accountId, path, remindOn }`, where `path` is
 * a web path such as `/bills/…`, and `remindOn` is a day.
 */
export const SOURCES = [billsDue, cardBillsDue, loansDue];
