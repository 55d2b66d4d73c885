import { useQuery } from '@tanstack/react-query';
import Constants from 'expo-constants';
import { useEffect } from 'react';
import { useSession } from '../../shared/auth/SessionProvider.js';
import { usePreference } from '../../shared/config/preferences.js';
import { onWake } from '../../shared/platform/wake';
import { notifyNow } from '../../shared/reminders/index.js';
import { findUpdate } from './api.js';

export const installedVersion = Constants.expoConfig?.version;

/** The newer version that the server knows of, if any. It asks at start and on return, and a failure is silent. */
export function useUpdate() {
  const session = useSession();
  const { data, refetch } = useQuery({
    queryKey: ['update'],
    queryFn: () => findUpdate(session, installedVersion),
    gcTime: 0,
  });
  useEffect(() => onWake(refetch), [refetch]);
  return data;
}

/** One notification for each version, where notifications are already allowed. */
export function useUpdateNotification(version) {
  const [notified, setNotified, isLoaded] = usePreference('notifiedVersion', null);
  useEffect(() => {
    if (!version || !isLoaded || notified === version) return;
    const notice = { id: 'update', title: 'Update available', body: `Version ${version} is out.`, path: '/' };
    // The notice on Home says the same, so a failure here loses nothing.
    Promise.all([setNotified(version), notifyNow(notice, { ask: false })]).catch(() => {});
  }, [version, isLoaded, notified, setNotified]);
}
