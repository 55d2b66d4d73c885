import { StyleSheet } from 'react-native';
import { money } from '../format.js';
import { Text } from './Text.js';

/** `sign` and `format` are the `sign` and `style` of formatMoney. */
export function Money({ minor, currency, sign, format, variant = 'strong', style, ...props }) {
  return (
    <Text variant={variant} style={[styles.figure, style]} {...props}>
      {money(minor, currency, { sign, style: format })}
    </Text>
  );
}

const styles = StyleSheet.create({ figure: { fontVariant: ['tabular-nums'] } });
