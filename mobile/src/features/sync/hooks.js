import { useLinkTo } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from '../../shared/store/hooks.js';
import { useToast } from '../../shared/ui/index.js';
import { useObservable } from '../../shared/useObservable.js';

const notSavedIn = (saves) => saves.filter(({ problem }) => problem);

export function useSyncStatus() {
  const store = useStore();
  return { ...useObservable(store.status), isComplete: store.isComplete(), sync: store.sync };
}

export function useOutbox() {
  const store = useStore();
  const saves = useObservable(store.outbox);
  const waiting = saves.filter(({ problem }) => !problem);
  return { waiting, notSaved: notSavedIn(saves), retry: store.retry, discard: store.discard };
}

export function useLacking() {
  const store = useStore();
  return { count: useObservable(store.lacking), sendBack: store.sendBack, dismiss: store.dismissLacking };
}

/** Says so when this device's copy had to be rebuilt, and when a restored server lacks something. */
export function useRecoveryToasts() {
  const wasRebuilt = useObservable(useStore().wasRebuilt);
  const { count, sendBack } = useLacking();
  const toast = useToast();

  useEffect(() => {
    if (wasRebuilt) toast('This device’s copy was damaged, so it was fetched again. Unsent Saves were kept.');
  }, [wasRebuilt, toast]);
  useEffect(() => {
    const action = { label: 'Send back', onPress: sendBack };
    if (count > 0) toast(`The server was restored, and lacks ${count} of your records.`, { action });
  }, [count, sendBack, toast]);
}

/** Says so at once, on whatever screen, when a Save is turned away. */
export function useNotSavedToast() {
  const { outbox } = useStore();
  const toast = useToast();
  const linkTo = useLinkTo();

  useEffect(() => {
    const told = new Set(notSavedIn(outbox.get()).map(({ id }) => id));
    return outbox.subscribe((saves) => {
      for (const { id, label } of notSavedIn(saves).filter((save) => !told.has(save.id))) {
        told.add(id);
        const action = { label: 'See why', onPress: () => linkTo('/sync-status') };
        toast(`Not saved: ${label}`, { tone: 'negative', action });
      }
    });
  }, [outbox, toast, linkTo]);
}
