import { countOf } from '@household-budget/entities';
import { categoryIcon } from '../categories/labels.js';

export const REPEATS = { none: 'Once', weekly: 'Weekly', monthly: 'Monthly', yearly: 'Yearly' };

export const BILL_TYPES = { prepaid: 'Prepaid', postpaid: 'Postpaid', other: 'Other' };

export const STATUSES = { due: 'Not paid', paid: 'Paid', skipped: 'Skipped' };

export const reminderLabel = (days) => (days ? `${countOf(days, 'day')} before` : 'On the day');

export function billIcon({ toAccountId, giving, categoryId }, find) {
  if (toAccountId) return '🔁';
  if (find(categoryId)) return categoryIcon(find(categoryId), find);
  return giving ? '💝' : '🧾';
}
