import { StyleSheet, View } from 'react-native';
import { radius, space, useTheme } from '../theme/index.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** A line of a list. `initial` takes a name and shows its first letter in place of an `icon`; `mark` is any node there. */
export function Row({
  icon,
  initial,
  mark,
  title,
  titleTone,
  subtitle,
  subtitleTone,
  value,
  valueTone,
  detail,
  chevron,
  leading,
  trailing,
  ...props
}) {
  const { colors } = useTheme();
  const badge = icon || (initial && [...initial.trim()][0]?.toUpperCase());
  return (
    // `leading` and `trailing` sit outside the pressable part, so they can be controls of their own.
    <View style={styles.row}>
      {leading}
      <Touchable style={[styles.row, styles.main]} {...props}>
        {mark}
        {Boolean(badge) && (
          <View style={[styles.badge, { backgroundColor: colors.primary.tint }]}>
            <Icon name={badge} tone="primary" />
          </View>
        )}
        <View style={styles.words}>
          <Text variant="strong" tone={titleTone} numberOfLines={2}>
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="caption" tone={subtitleTone ?? 'muted'} numberOfLines={3}>
              {subtitle}
            </Text>
          )}
        </View>
        {(value != null || Boolean(detail)) && (
          <View style={styles.figures}>
            {value != null && (
              <Text variant="strong" tone={valueTone} style={styles.figure}>
                {value}
              </Text>
            )}
            {Boolean(detail) && (
              <Text variant="caption" tone="muted" style={styles.figure}>
                {detail}
              </Text>
            )}
          </View>
        )}
        {chevron && <Icon name="right" size={16} tone="muted" />}
      </Touchable>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  main: { flex: 1, minHeight: 52, paddingVertical: space.xs },
  badge: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  words: { flex: 1 },
  figures: { maxWidth: '50%' },
  figure: { textAlign: 'right', fontVariant: ['tabular-nums'] },
});
