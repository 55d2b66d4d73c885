import { StyleSheet, Switch as NativeSwitch, View } from 'react-native';
import { size, useTheme } from '../theme/index.js';
import { Stack } from './Stack.js';
import { Text } from './Text.js';

export function Switch({ label, hint, value, onChange, disabled }) {
  const { colors } = useTheme();
  return (
    <Stack row align="center" style={styles.row}>
      <View style={styles.words}>
        <Text variant="strong">{label}</Text>
        {Boolean(hint) && (
          <Text variant="caption" tone="muted">
            {hint}
          </Text>
        )}
      </View>
      <NativeSwitch
        aria-label={label}
        value={Boolean(value)}
        onValueChange={onChange}
        disabled={disabled}
        trackColor={{ false: colors.neutral.bar, true: colors.primary.bar }}
        thumbColor={colors.onFill}
        activeThumbColor={colors.onFill}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({ row: { minHeight: size.control }, words: { flex: 1 } });
