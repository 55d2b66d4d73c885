import { addDays, toMinor } from '@household-budget/entities';
import { loadDirectory } from '../../shared/store/directory.js';
import { listUnpaidCardBills } from './api.js';

const REMIND_DAYS_BEFORE = 3;

export const dueItemOf = (bill, card) => ({
  id: bill.id,
  day: bill.dueDate,
  title: `${card.name} bill`,
  icon: '💳',
  minor: toMinor(bill.amount, card.currency),
  currency: card.currency,
  isIncoming: false,
  accountId: card.id,
  path: `/card-bills/${bill.id}`,
  remindOn: addDays(bill.dueDate, -REMIND_DAYS_BEFORE),
});

export async function listCardBillsDue(store) {
  const [{ find }, bills] = await Promise.all([loadDirectory(store), listUnpaidCardBills(store)]);
  return bills.filter((bill) => find(bill.accountId)).map((bill) => dueItemOf(bill, find(bill.accountId)));
}

export const cardBillsDue = {
  types: ['cardBill', 'entry', 'account'],
  load: async (store, { to }) => (await listCardBillsDue(store)).filter(({ day }) => day <= to),
};
