import { countOf, listOf } from '@household-budget/entities';
import { useNavigation } from '@react-navigation/native';
import { remove } from '../../shared/store/changes.js';
import { useDirectory, useStore } from '../../shared/store/hooks.js';
import { useDelete } from '../../shared/store/useDelete.js';
import { useConfirm } from '../../shared/ui/index.js';
import { planDeletion } from './api.js';
import { loanTitle } from './labels.js';

/** Asks, and deletes a loan with its entries. `reason` opens the question. */
export function useDeleteLoan() {
  const [store, { find }, navigation] = [useStore(), useDirectory(), useNavigation()];
  const [confirm, deleteWithUndo] = [useConfirm(), useDelete()];

  return async (loan, reason) => {
    const { records, blockers, isFinal } = await planDeletion(store, loan);
    if (blockers.length > 0) {
      const names = new Set(
        blockers.map(({ createdBy, memberId }) => find(createdBy ?? memberId)?.displayName),
      );
      throw new Error(
        `${listOf([...names])} recorded steps on this loan that you cannot delete. Ask them to delete those first.`,
      );
    }
    const message = [
      reason,
      `This deletes ${countOf(records.length - 1, 'entry', 'entries')}, and balances change back.`,
      isFinal && 'It cannot be undone.',
    ];
    const question = { title: 'Delete this loan?', confirmLabel: 'Delete', danger: true };
    if (!(await confirm({ ...question, message: message.filter(Boolean).join(' ') }))) return;

    const name = loanTitle(loan).replace('Loan', 'the loan');
    if (isFinal)
      await store.save(
        records.map((record) => remove(...record)),
        { label: `Delete ${name}` },
      );
    else await deleteWithUndo(name, records);
    navigation.popTo('Loans');
  };
}
