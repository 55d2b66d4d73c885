import { StyleSheet, View } from 'react-native';
import { radius, space, useTheme } from '../theme/index.js';
import { Button } from './Button.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { useRoom } from './Room.js';

export function Notice({ tone = 'primary', icon, action, children }) {
  const { colors } = useTheme();
  const { isCramped } = useRoom();
  const surface = { backgroundColor: colors[tone].tint, borderLeftColor: colors[tone].bar };
  return (
    <View
      role={tone === 'negative' ? 'alert' : undefined}
      style={[styles.notice, isCramped && styles.stacked, surface]}
    >
      {icon && !isCramped && <Icon name={icon} size={17} />}
      <Text variant="caption" style={styles.message}>
        {children}
      </Text>
      {action && <Button variant="link" tone={tone} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderLeftWidth: 3,
    borderRadius: radius.control,
  },
  message: { flexGrow: 1, flexShrink: 1, paddingVertical: 10 },
  stacked: { flexDirection: 'column', alignItems: 'stretch', gap: 0 },
});
