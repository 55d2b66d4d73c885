import { useNavigation } from '@react-navigation/native';
import { useToast } from '../ui/index.js';
import { put, remove } from './changes.js';
import { useStore } from './hooks.js';

/**
 * `deleteWithUndo(name, [[type, record], ...])` deletes the records in order, as one Save. Undo brings
 * them back in reverse order, each with whatever went with it.
 */
export function useDelete() {
  const store = useStore();
  const toast = useToast();
  return async function deleteWithUndo(name, records) {
    // Just after an edit, the screen may still hold the record as it was before.
    const latest = await Promise.all(records.map(([, { id }]) => store.get(id)));
    const restorations = records.map(([type, record], index) => put(type, latest[index] ?? record)).reverse();
    await store.save(
      records.map(([type, record]) => remove(type, record)),
      { label: `Delete ${name}` },
    );
    const undo = () => store.save(restorations, { label: `Bring back ${name}` });
    toast(`Deleted ${name}`, { action: { label: 'Undo', onPress: undo } });
  };
}

/** For the action sheet of a screen about one record: deletes it with Undo, and leaves. */
export function useDeleteAction(type, record, name = record.name) {
  const [navigation, deleteWithUndo] = [useNavigation(), useDelete()];
  const onPress = () => deleteWithUndo(name, [[type, record]]).then(navigation.goBack);
  return { label: 'Delete', icon: '🗑️', danger: true, onPress };
}
