import { mayRecordOn, plannedEntryOf } from '@household-budget/entities';
import { today } from '../../shared/format.js';
import { useDirectory, useStore } from '../../shared/store/hooks.js';
import { useToast } from '../../shared/ui/index.js';
import { useOpenEntryForm } from '../entryForm/handoff.js';
import { payAsPlanned, paymentOf, reopenBill, skipBill, undoOwnStep } from './api.js';

/** Paying and skipping, each with Undo. Null for a reader who may do neither. */
export function useBillActions(bill) {
  const [store, toast, openForm] = [useStore(), useToast(), useOpenEntryForm()];
  const { me, find } = useDirectory();
  const account = find(bill.accountId);
  if (!mayRecordOn(account, me)) return null;

  const { currency } = account;
  const needsRate = (find(bill.toAccountId) ?? account).currency !== currency;
  const reopen = () => reopenBill(store, bill);
  const undo = { label: 'Undo', onPress: () => undoOwnStep(store, bill) };
  const offerUndo = (done) => toast(`${done} ${bill.name}`, { action: undo });

  const payWithChanges = () =>
    openForm({
      title: `Pay ${bill.name}`,
      entry: plannedEntryOf(bill, { currency, date: today() }),
      prepare: (entry) => paymentOf(store, bill, entry),
    });

  async function payAtOnce() {
    await payAsPlanned(store, bill, today());
    offerUndo('Paid');
  }

  async function skip() {
    await skipBill(store, bill);
    offerUndo('Skipped');
  }

  return { pay: needsRate || account.archived ? payWithChanges : payAtOnce, payWithChanges, skip, reopen };
}
