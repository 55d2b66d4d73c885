import { StyleSheet, View } from 'react-native';
import { radius, space, useTheme } from '../theme/index.js';
import { Button } from './Button.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';

export function EmptyState({ icon, title, message, action }) {
  const { colors } = useTheme();
  return (
    <View style={styles.state}>
      {icon && (
        <View style={[styles.badge, { backgroundColor: colors.primary.tint }]}>
          <Icon name={icon} size={36} tone="primary" />
        </View>
      )}
      <Text variant="heading" role="heading" aria-level={2} align="center">
        {title}
      </Text>
      {Boolean(message) && (
        <Text tone="muted" align="center" style={styles.message}>
          {message}
        </Text>
      )}
      {action && <Button style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.xxl },
  badge: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: space.xs,
    borderRadius: radius.round,
  },
  message: { maxWidth: 340 },
  action: { marginTop: space.sm },
});
