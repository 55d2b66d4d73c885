import { useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { space, useTheme } from '../theme/index.js';

// Most waits are shorter, and a spinner would only flicker and hold up what it stands for.
const QUIET_MS = 300;

export function Loading() {
  const { colors } = useTheme();
  const [isSlow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), QUIET_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.spinner}>
      {isSlow && <ActivityIndicator aria-hidden size="large" color={colors.primary.bar} />}
    </View>
  );
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, justifyContent: 'center', minHeight: 100, padding: space.xxl },
});
