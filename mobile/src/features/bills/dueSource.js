import { addDays, toMinor } from '@household-budget/entities';
import { loadDirectory } from '../../shared/store/directory.js';
import { listOccurrences } from './api.js';
import { billIcon } from './labels.js';

export function dueItemOf({ bill, day = bill.dueDate }, find) {
  const { currency } = find(bill.accountId);
  return {
    id: `${bill.id}/${day}`,
    day,
    title: bill.name,
    icon: billIcon(bill, find),
    minor: toMinor(bill.amount, currency),
    currency,
    isIncoming: false,
    accountId: bill.accountId,
    path: `/bills/${bill.id}`,
    remindOn: addDays(day, -bill.remindDaysBefore),
  };
}

export const billsDue = {
  types: ['plannedPayment', 'entry', 'account', 'category'],
  async load(store, range) {
    const [{ find }, occurrences] = await Promise.all([loadDirectory(store), listOccurrences(store, range)]);
    return occurrences.filter(({ bill }) => find(bill.accountId)).map((each) => dueItemOf(each, find));
  },
};
