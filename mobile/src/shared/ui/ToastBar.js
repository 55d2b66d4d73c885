import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, size, space, useTheme } from '../theme/index.js';
import { Button } from './Button.js';
import { BarRoom, Narrower } from './Room.js';
import { Text } from './Text.js';
import { CurrentToastContext } from './ToastProvider.js';

const ACTION_WIDTH = 72;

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

/** Each Screen makes room for this above its footer, so a toast covers nothing. With `tone`, others are left out. */
export function ToastBar({ tone }) {
  const { colors } = useTheme();
  const toast = useContext(CurrentToastContext);
  const inFront = useIsInFront();
  if (!toast || !inFront || (tone && toast.tone !== tone)) return null;

  function act() {
    toast.dismiss();
    return toast.action.onPress();
  }

  const surface = { backgroundColor: colors[toast.tone ?? 'neutral'].fill };
  return (
    <BarRoom largest={1.3}>
      <View style={styles.layer}>
        <View role="status" style={[styles.bar, surface]}>
          <Narrower by={toast.action ? ACTION_WIDTH : 0}>
            <Text tone="onFill" style={styles.message}>
              {toast.message}
            </Text>
          </Narrower>
          {toast.action && <Button variant="link" tone="onFill" label={toast.action.label} onPress={act} />}
        </View>
      </View>
    </BarRoom>
  );
}

const styles = StyleSheet.create({
  layer: { alignItems: 'center', paddingHorizontal: space.lg, paddingVertical: space.sm },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    width: '100%',
    maxWidth: size.page - 2 * space.lg,
    paddingHorizontal: space.lg,
    borderRadius: radius.card,
  },
  message: { flex: 1, minWidth: 0, paddingVertical: space.md },
});
