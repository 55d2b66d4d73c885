import { StyleSheet, View } from 'react-native';
import { radius, space, useTheme } from '../theme/index.js';
import { Button } from './Button.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';
import { useRoom } from './Room.js';

// What is beside the title moves below it before the title gets less than this.
const LEAST_FOR_TITLE = 112;

/** Beside the title goes either an `action` ({ label, onPress }) or a `value`. */
export function Card({ icon, title, action, value, valueTone, style, children, ...props }) {
  const { colors } = useTheme();
  const { scale } = useRoom();
  const surface = { backgroundColor: colors.card, borderColor: colors.border, boxShadow: colors.shadow };
  return (
    <Touchable style={[styles.card, surface, style]} {...props}>
      {Boolean(title) && (
        <View style={styles.header}>
          <View style={[styles.subject, { flexBasis: LEAST_FOR_TITLE * scale }]}>
            {icon && <Icon name={icon} />}
            <Text variant="heading" role="heading" aria-level={2} style={styles.title}>
              {title}
            </Text>
          </View>
          {value != null && (
            <Text variant="strong" tone={valueTone} align="right" style={styles.value}>
              {value}
            </Text>
          )}
          {action && <Button variant="link" style={styles.action} {...action} />}
        </View>
      )}
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 6,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  subject: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { minWidth: 0, flex: 1 },
  value: { maxWidth: '100%', marginStart: 'auto', fontVariant: ['tabular-nums'] },
  // Keeps a full-size target without making the header taller.
  action: { marginVertical: -10, marginStart: 'auto' },
});
