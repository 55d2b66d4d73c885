import { useSignOut } from '../../features/auth/hooks.js';
import { useSyncStatus } from '../../features/sync/hooks.js';
import { Button, Interlude } from '../../shared/ui/index.js';

/** Shown while this device has no copy of the household. */
export default function FirstSyncScreen() {
  const { message, sync } = useSyncStatus();
  const signOut = useSignOut();
  if (!message) return <Interlude />;
  return (
    <Interlude
      icon="📡"
      title="Your household could not be fetched"
      message={message}
      action={{ label: 'Retry', onPress: sync }}
      footer={<Button variant="secondary" label="Sign out" onPress={signOut} />}
    />
  );
}
