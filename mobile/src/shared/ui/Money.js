import { StyleSheet } from 'react-native';
import { money } from '../format.js';
import { Text } from './Text.js';

export function Money({ minor, currency, variant = 'strong', ...props }) {
  return (
    <Text variant={variant} style={styles.figure} {...props}>
      {money(minor, currency)}
    </Text>
  );
}

const styles = StyleSheet.create({ figure: { fontVariant: ['tabular-nums'] } });
