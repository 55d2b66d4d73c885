import { ActivityIndicator, StyleSheet } from 'react-native';
import { space, useTheme } from '../theme/index.js';

export function Loading() {
  const { colors } = useTheme();
  return (
    <ActivityIndicator aria-label="Loading" size="large" color={colors.primary.bar} style={styles.spinner} />
  );
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1, padding: space.xxl } });
