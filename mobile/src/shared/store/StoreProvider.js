import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useSession } from '../auth/SessionProvider.js';
import { device } from '../config/device.js';
import { onWake } from '../platform/wake';
import { keepInSync } from '../sync/keepInSync.js';
import { Interlude } from '../ui/index.js';
import { STORE_KEY, StoreContext } from './context.js';
import { openStore } from './openStore.js';

function refreshQueries(client, changedTypes) {
  const predicate = ({ meta }) => meta?.types?.some((type) => changedTypes.has(type));
  // A screen that opens later must not start from an old answer: a form would save it back.
  client.removeQueries({ predicate, type: 'inactive' });
  client.cancelQueries({ predicate }).then(() => client.invalidateQueries({ predicate }));
}

/** Opens the signed-in person's store, keeps it in sync, and keeps queries fresh as it changes. */
export function StoreProvider({ children }) {
  const session = useSession();
  const client = useQueryClient();
  const {
    data: store,
    error,
    refetch,
  } = useQuery({ queryKey: [STORE_KEY], queryFn: () => openStore(device, session) });

  useEffect(() => {
    if (!store) return undefined;
    const stops = [
      store.changed.subscribe((types) => refreshQueries(client, types)),
      keepInSync(store, session),
      onWake(store.sync),
    ];
    return () => {
      for (const stop of stops) stop();
      client.removeQueries({ queryKey: [STORE_KEY] });
      store.close();
    };
  }, [store, session, client]);

  if (store) return <StoreContext value={store}>{children}</StoreContext>;
  if (!error) return <Interlude />;
  const retry = { label: 'Retry', onPress: () => refetch() };
  return <Interlude icon="⚠️" title="Your data could not be opened" message={error.message} action={retry} />;
}
