import { Pressable, StyleSheet, Switch as NativeSwitch, View } from 'react-native';
import { size, space, useTheme } from '../theme/index.js';
import { Text } from './Text.js';

/** The whole row takes a tap. Keyboards and screen readers meet only the switch itself. */
export function Switch({ label, hint, value, onChange, disabled }) {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={({ pressed }) => [styles.words, pressed && styles.pressed]}
      >
        <Text variant="strong">{label}</Text>
        {Boolean(hint) && (
          <Text variant="caption" tone="muted">
            {hint}
          </Text>
        )}
      </Pressable>
      <NativeSwitch
        // A phone's Switch, unlike View, does not read `aria-label`.
        accessibilityLabel={label}
        value={Boolean(value)}
        onValueChange={onChange}
        disabled={disabled}
        trackColor={{ false: colors.neutral.bar, true: colors.primary.bar }}
        thumbColor={colors.onFill}
        activeThumbColor={colors.onFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1, justifyContent: 'center', minHeight: size.control, paddingEnd: space.md },
  pressed: { opacity: 0.6 },
});
