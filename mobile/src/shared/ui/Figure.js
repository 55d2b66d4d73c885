import { StyleSheet, View } from 'react-native';
import { radius, space, useTheme } from '../theme/index.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** Figures side by side. Long ones move to the next line rather than being cut. */
export function Figures({ children }) {
  return <View style={styles.row}>{children}</View>;
}

export function Figure({ label, value, tone = 'neutral', ...props }) {
  const { colors } = useTheme();
  return (
    <Touchable style={[styles.figure, { backgroundColor: colors[tone].tint }]} {...props}>
      <Text variant="caption" tone="muted" align="center">
        {label}
      </Text>
      <Text variant="heading" tone={tone} align="center" style={styles.value}>
        {value}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  figure: { flexGrow: 1, minWidth: '30%', maxWidth: '100%', padding: space.sm, borderRadius: radius.card },
  value: { fontVariant: ['tabular-nums'] },
});
