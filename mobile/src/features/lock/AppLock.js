import { StyleSheet, View } from 'react-native';
import { useSessionState } from '../../shared/auth/SessionProvider.js';
import { TopLayer } from '../../shared/platform/screenLock';
import { Interlude } from '../../shared/ui/index.js';
import { useObservable } from '../../shared/useObservable.js';
import { Cover } from './Cover.js';
import { useLock, useLockPreference } from './hooks.js';

function Guarded({ isOn, children }) {
  const lock = useLock(isOn);
  const { isLocked, isAway, hasOpened } = useObservable(lock.state);
  const isCovered = isOn && (isLocked || isAway);
  return (
    <>
      <View aria-hidden={isCovered} collapsable={false} style={[styles.app, isCovered && styles.unseen]}>
        {hasOpened && children}
      </View>
      {isCovered && (
        <TopLayer>
          <Cover lock={lock} />
        </TopLayer>
      )}
    </>
  );
}

/** Shows nothing until the app has been unlocked once. After that it only covers, so what was typed stays. */
export function AppLock({ children }) {
  const [isWanted, , isLoaded] = useLockPreference();
  const { user } = useSessionState();
  if (!isLoaded) return <Interlude />;
  return <Guarded isOn={isWanted && Boolean(user)}>{children}</Guarded>;
}

const styles = StyleSheet.create({ app: { flex: 1 }, unseen: { opacity: 0 } });
