import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, size, space, useTheme } from '../theme/index.js';
import { Button } from './Button.js';
import { Text } from './Text.js';
import { CurrentToastContext } from './ToastProvider.js';

// Unlike useIsFocused, this also works on a screen shown outside the navigator.
function useIsInFront() {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (notify) => {
      const stops = ['focus', 'blur'].map((event) => navigation?.addListener(event, notify));
      return () => stops.forEach((stop) => stop?.());
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}

/** Each Screen draws this just above its own footer, so a toast never covers the main action. */
export function ToastBar() {
  const { colors } = useTheme();
  const toast = useContext(CurrentToastContext);
  const inFront = useIsInFront();
  if (!toast || !inFront) return null;

  function act() {
    toast.dismiss();
    return toast.action.onPress();
  }

  const surface = { backgroundColor: colors[toast.tone ?? 'neutral'].fill };
  return (
    <View style={styles.layer}>
      <View role="status" style={[styles.bar, surface, !toast.action && styles.untouchable]}>
        <Text tone="onFill" style={styles.message}>
          {toast.message}
        </Text>
        {toast.action && <Button variant="link" tone="onFill" label={toast.action.label} onPress={act} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    start: space.lg,
    end: space.lg,
    bottom: space.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    width: '100%',
    maxWidth: size.page - 2 * space.lg,
    paddingHorizontal: space.lg,
    borderRadius: radius.card,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.25)',
  },
  untouchable: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: space.md },
});
