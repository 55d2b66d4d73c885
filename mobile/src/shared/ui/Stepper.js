import { StyleSheet, View } from 'react-native';
import { Button } from './Button.js';
import { Stack } from './Stack.js';
import { Text } from './Text.js';

/** ‹ label ›. An arrow without a handler is disabled. `unit` completes "Previous …" and "Next …". */
export function Stepper({ label, unit = 'period', onPrevious, onNext }) {
  const arrow = (icon, word, onPress) => (
    <Button
      variant="link"
      iconOnly
      icon={icon}
      label={`${word} ${unit}`}
      series={word}
      disabled={!onPress}
      onPress={onPress}
    />
  );
  return (
    <Stack row align="center" gap="xs">
      {arrow('left', 'Previous', onPrevious)}
      <View aria-live="polite" style={styles.label}>
        <Text variant="heading" align="center">
          {label}
        </Text>
      </View>
      {arrow('right', 'Next', onNext)}
    </Stack>
  );
}

const styles = StyleSheet.create({ label: { flex: 1 } });
