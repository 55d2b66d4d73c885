import { useState } from 'react';
import { HistoryBanner } from '../features/sync/HistoryBanner.js';
import { useSyncStatus } from '../features/sync/hooks.js';
import RecoveryCodeScreen from '../screens/auth/RecoveryCodeScreen.js';
import FirstSyncScreen from '../screens/sync/FirstSyncScreen.js';
import { useSessionState } from '../shared/auth/SessionProvider.js';
import { DirectoryContext } from '../shared/store/context.js';
import { useLoadDirectory } from '../shared/store/hooks.js';
import { StoreProvider } from '../shared/store/StoreProvider.js';
import { BannerContext, Interlude } from '../shared/ui/index.js';
import { Background } from './Background.js';
import { guestRoutes, onboardingRoutes } from './routes/entrance.js';
import { householdRoutes } from './routes/index.js';
import { StackOf } from './StackOf.js';

const AT_HOME = { routes: [{ name: 'Home' }] };

const BANNER = <HistoryBanner />;

function SignedIn() {
  const { recoveryCode } = useSessionState();
  const { directory, error, isPending } = useLoadDirectory();
  const { phase } = useSyncStatus();
  // The address counts only once: leaving a household must not open the next one at "Delete household".
  const [initialState, setInitialState] = useState();

  if (recoveryCode) return <RecoveryCodeScreen code={recoveryCode} />;
  if (error) return <Interlude icon="⚠️" title="Your data could not be read" message={error.message} />;
  if (isPending) return <Interlude />;
  if (!directory)
    return phase === 'noHousehold' ? <StackOf routes={onboardingRoutes} /> : <FirstSyncScreen />;
  return (
    <DirectoryContext value={directory}>
      <BannerContext value={BANNER}>
        <StackOf
          key={directory.me.id}
          routes={householdRoutes}
          initialState={initialState}
          onReady={() => setInitialState(AT_HOME)}
        >
          <Background />
        </StackOf>
      </BannerContext>
    </DirectoryContext>
  );
}

export function RootNavigator() {
  const { user } = useSessionState();
  if (!user) return <StackOf routes={guestRoutes} />;
  return (
    <StoreProvider key={user.id}>
      <SignedIn />
    </StoreProvider>
  );
}
