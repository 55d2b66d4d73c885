import { categoryIcon } from '../categories/labels.js';

export const REPEATS = { none: 'Once', weekly: 'Weekly', monthly: 'Monthly', yearly: 'Yearly' };

export const BILL_TYPES = { prepaid: 'Prepaid', postpaid: 'Postpaid', other: 'Other' };

export const STATUSES = { due: 'Not paid', paid: 'Paid', skipped: 'Skipped' };

export function billIcon({ toAccountId, giving, categoryId }, find) {
  if (toAccountId) return '🔁';
  if (find(categoryId)) return categoryIcon(find(categoryId), find);
  return giving ? '💝' : '🧾';
}
