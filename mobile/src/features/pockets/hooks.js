import { money } from '../../shared/format.js';
import { newId, put } from '../../shared/store/changes.js';
import { useStore, useStoreQuery } from '../../shared/store/hooks.js';
import { useOpenEntryForm } from '../entryForm/handoff.js';
import { listMoves, listPockets, withdrawalFor } from './api.js';

export const usePockets = () => useStoreQuery(['pockets'], ['pocket'], listPockets);

export const useMoves = (pocketId) =>
  useStoreQuery(['pocketMoves', pocketId], ['pocketMove'], (store) => listMoves(store, pocketId));

/** Opens a transfer form whose Save also takes the money out of the pocket. */
export function useMoveToAccount(pocket) {
  const [store, openForm] = [useStore(), useOpenEntryForm()];
  const prepare = async (transfer) => ({
    changes: [
      put('entry', transfer),
      await withdrawalFor(store, transfer, { id: newId(), pocketId: pocket.id }, money),
    ],
  });
  return () =>
    openForm({
      title: `Move from ${pocket.name}`,
      entry: { kind: 'transfer', accountId: pocket.accountId, amount: pocket.allocated },
      prepare,
    });
}
