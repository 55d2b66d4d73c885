import { useQuery } from '@tanstack/react-query';
import { createContext, useContext, useState } from 'react';
import { device } from '../config/device.js';
import { claimDatabase } from '../platform/database';
import { defaultAddress } from '../platform/server';
import { Interlude } from '../ui/index.js';
import { useObservable } from '../useObservable.js';
import { openSession } from './session.js';

const SessionContext = createContext(null);

export function SessionProvider({ children }) {
  const [isWaiting, setWaiting] = useState(false);
  const { data: session, error } = useQuery({
    queryKey: ['session'],
    async queryFn() {
      await claimDatabase(() => setWaiting(true));
      return openSession({ secrets: device.secrets, defaultAddress });
    },
  });

  if (session) return <SessionContext value={session}>{children}</SessionContext>;
  if (error) return <Interlude icon="⚠️" title="The app cannot start" message={error.message} />;
  if (isWaiting)
    return <Interlude icon="🗂️" title="Open in another tab" message="Close that tab to go on here." />;
  return <Interlude />;
}

export const useSession = () => useContext(SessionContext);

export const useSessionState = () => useObservable(useSession().state);
