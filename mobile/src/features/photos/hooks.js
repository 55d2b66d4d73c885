import { useStore, useStoreQuery } from '../../shared/store/hooks.js';
import { useObservable } from '../../shared/useObservable.js';
import { loadPhoto } from './api.js';

/** A saved entry's photo in base64, or null. */
export function usePhoto(entry) {
  const unsent = useObservable(useStore().outbox).filter(({ photo }) => photo && photo.entryId === entry?.id);
  const version = [entry?.id, entry?.attachmentPath, unsent.at(-1)?.id];
  return useStoreQuery(['photo', ...version], [], (store) => (entry ? loadPhoto(store, entry) : null), {
    gcTime: 0,
  });
}
