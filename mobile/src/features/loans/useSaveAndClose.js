import { useNavigation } from '@react-navigation/native';
import { useStore } from '../../shared/store/hooks.js';
import { useToast } from '../../shared/ui/index.js';
import { photoChange } from '../photos/api.js';

/** Makes one Save and leaves the form. A form's `photo` goes on the first entry. */
export function useSaveAndClose() {
  const [store, navigation, toast] = [useStore(), useNavigation(), useToast()];
  return async (changes, label, photo) => {
    const entryId = changes.find(({ type }) => type === 'entry')?.record.id;
    await store.save(changes, { label, photo: photoChange(entryId, photo) });
    toast(`Saved: ${label}`);
    navigation.goBack();
  };
}
