import { fromMinor, isLoanEntry, mayRecordOn, toMinor, apportion } from '@household-budget/entities';
import { useNavigation } from '@react-navigation/native';
import { today } from '../../shared/format.js';
import { remove } from '../../shared/store/changes.js';
import { useDirectory, usePermissions, useStore } from '../../shared/store/hooks.js';
import { useDelete } from '../../shared/store/useDelete.js';
import { useConfirm } from '../../shared/ui/index.js';
import { useOpenEntryForm } from '../entryForm/handoff.js';
import { useDeleteWithLoan } from '../loans/useDeleteWithLoan.js';
import { nameOfEntry } from './describe.js';
import { leftToRefund } from './refunds.js';
import { useDeleteTogether } from './useDeleteTogether.js';

const DELETE_FOR_GOOD = {
  title: 'Delete this entry?',
  message: 'You see only one side of it, so this cannot be undone.',
  confirmLabel: 'Delete',
  danger: true,
};

/** A copy for today, without what ties the original to a bill, a purchase or its own receipt. */
function duplicateOf(entry) {
  const { kind, accountId, toAccountId, currency, amount, splits, lineItems, shop, notes, tags } = entry;
  const giving = entry.giving && { ...entry.giving, receiptReceived: false, reference: null };
  const flags = { isGiving: entry.isGiving, noCash: entry.noCash, isRefund: entry.isRefund };
  return {
    kind,
    accountId,
    toAccountId,
    currency,
    amount,
    splits,
    lineItems,
    shop,
    notes,
    tags,
    giving,
    ...flags,
  };
}

/** What has not come back yet, shared between the purchase's categories as the purchase was. */
function refundOf(purchase, refunds) {
  const { currency } = purchase;
  const minorOf = ({ amount }) => toMinor(amount, currency);
  const left = leftToRefund(purchase, refunds);
  const minor = left > 0 ? left : minorOf(purchase);
  const splits = apportion(minor, purchase.splits.map(minorOf))
    .map((part, index) => ({ ...purchase.splits[index], amount: fromMinor(part, currency) }))
    .filter((split) => minorOf(split) > 0);
  const links = { isRefund: true, refundOf: purchase.id, memberId: purchase.memberId };
  return {
    ...duplicateOf(purchase),
    amount: fromMinor(minor, currency),
    splits,
    lineItems: [],
    notes: null,
    ...links,
  };
}

/** What the reader may do with an entry: `edit`, and `others` for an action sheet. */
export function useEntryActions(entry, refunds) {
  const navigation = useNavigation();
  const store = useStore();
  const directory = useDirectory();
  const { mayChange, mayDelete, isPending } = usePermissions('entry', entry.id);
  const [openForm, deleteWithUndo, confirm] = [useOpenEntryForm(), useDelete(), useConfirm()];
  const deleteWithLoan = useDeleteWithLoan(entry);
  const deleteTogether = useDeleteTogether(entry, refunds);

  // A sheet keeps the actions that it opened with, so none are offered until all are known.
  if (isPending) return { others: [] };

  const isEveryday = !isLoanEntry(entry) && !entry.isCorrection;
  const mayRepeat =
    isEveryday && !entry.otherMemberId && mayRecordOn(directory.find(entry.accountId), directory.me);
  const mayRefund = mayRepeat && entry.kind === 'expense' && !entry.isRefund && !entry.noCash;
  const openCopy = (copy, title) => openForm({ title, entry: { ...copy, date: today() } });

  async function deleteEntry() {
    const name = nameOfEntry(entry, directory);
    if (mayChange) await deleteWithUndo(name, [['entry', entry]]);
    else if (await confirm(DELETE_FOR_GOOD))
      await store.save([remove('entry', entry)], { label: `Delete ${name}` });
    else return;
    navigation.goBack();
  }

  // An allocation's transfer is edited and deleted with its income.
  if (entry.entryId) return { others: [] };
  return {
    edit:
      mayChange &&
      (() => navigation.navigate(isLoanEntry(entry) ? 'EditLoanStep' : 'EditEntry', { id: entry.id })),
    others: [
      mayRepeat && { label: 'Duplicate', icon: '📄', onPress: () => openCopy(duplicateOf(entry)) },
      mayRefund && {
        label: 'Record a refund',
        icon: '↩️',
        onPress: () => openCopy(refundOf(entry, refunds), 'Record a refund'),
      },
      deleteTogether,
      mayDelete && {
        label: deleteTogether ? 'Delete only this' : 'Delete',
        icon: '🗑️',
        danger: true,
        onPress: deleteWithLoan || deleteEntry,
      },
    ].filter(Boolean),
  };
}
