import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { space, useTheme } from '../theme/index.js';

export function Loading() {
  const { colors } = useTheme();
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.spinner}>
      <ActivityIndicator aria-hidden size="large" color={colors.primary.bar} />
    </View>
  );
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1, justifyContent: 'center', padding: space.xxl } });
