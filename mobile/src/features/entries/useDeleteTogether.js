import { countOf, offsetAround } from '@household-budget/entities';
import { useNavigation } from '@react-navigation/native';
import { useStoreQuery } from '../../shared/store/hooks.js';
import { useDelete } from '../../shared/store/useDelete.js';
import { useDealings } from '../loans/hooks.js';

async function mayChangeAll(store, entries) {
  const permissions = await Promise.all(entries.map(({ id }) => store.permissionsOf(id)));
  return permissions.every(({ mayChange }) => mayChange);
}

function groupOf(entry, refunds, history) {
  if (refunds.length > 0) {
    const theirs = countOf(refunds.length, 'refund');
    return {
      label: `Delete with its ${theirs}`,
      name: `the purchase and ${theirs}`,
      entries: [...refunds, entry],
    };
  }
  return { label: 'Delete the whole offset', name: 'the offset', entries: offsetAround(entry, history) };
}

/** An action that deletes a purchase with its refunds, or both sides of an offset, if the reader may. */
export function useDeleteTogether(entry, refunds) {
  const [navigation, deleteWithUndo] = [useNavigation(), useDelete()];
  const { label, name, entries } = groupOf(entry, refunds, useDealings(entry.loanId).data?.history ?? []);
  const { data: isOffered } = useStoreQuery(
    ['may change all', entries.map(({ id }) => id)],
    ['entry', 'account', 'member'],
    (store) => mayChangeAll(store, entries),
    { enabled: entries.length > 0 },
  );
  const records = entries.map((each) => ['entry', each]);
  const onPress = () => deleteWithUndo(name, records).then(navigation.goBack);
  return isOffered && { label, icon: '🗑️', danger: true, onPress };
}
