import { StyleSheet, View } from 'react-native';
import { radius, space, useTheme } from '../theme/index.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';
import { BarRoom, Narrower, useRoom } from './Room.js';

const BADGE = 40;
// About what a short button, and a chevron or a legend's key, take from the line.
const [TRAILING, MARKER] = [60, 28];
// Figures move to a line of their own before the words get less than this.
const LEAST_FOR_WORDS = 84;

const DIGIT_WIDTH = 9;

/** Enough for a few words, and for the longest figure among them, which must never break in two. */
function roomFor(words) {
  const figures = (typeof words === 'string' && words.match(/[\d.,]+/g)) || [];
  return Math.max(LEAST_FOR_WORDS, ...figures.map(({ length }) => length * DIGIT_WIDTH));
}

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
  const { scale, isCramped } = useRoom();
  const badge = !isCramped && (icon || (initial && [...initial.trim()][0]?.toUpperCase()));
  const flexBasis = roomFor(subtitle) * scale + (badge ? BADGE + space.md : 0);
  const beside = (trailing ? TRAILING : 0) + (leading || chevron ? MARKER : 0);
  return (
    // `leading` and `trailing` sit outside the pressable part, so they can be controls of their own.
    <View style={styles.row}>
      {leading}
      <Touchable style={[styles.row, styles.main]} {...props}>
        <Narrower by={beside}>
          <View style={styles.lines}>
            <View style={[styles.row, styles.subject, { flexBasis }]}>
              {mark}
              {Boolean(badge) && (
                <View style={[styles.badge, { backgroundColor: colors.primary.tint }]}>
                  <Icon name={badge} tone="primary" />
                </View>
              )}
              <View style={styles.words}>
                <Text variant="strong" tone={titleTone} numberOfLines={isCramped ? 4 : 2}>
                  {title}
                </Text>
                {Boolean(subtitle) && (
                  <Text variant="caption" tone={subtitleTone ?? 'muted'} numberOfLines={isCramped ? 6 : 3}>
                    {subtitle}
                  </Text>
                )}
              </View>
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
          </View>
        </Narrower>
        {chevron && <Icon name="right" size={16} tone="muted" />}
      </Touchable>
      {Boolean(trailing) && <BarRoom largest={1.3}>{trailing}</BarRoom>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  main: { flex: 1, minHeight: 52, paddingVertical: space.xs },
  badge: {
    width: BADGE,
    height: BADGE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  words: { flex: 1 },
  lines: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.md },
  subject: { flexGrow: 1, flexShrink: 1 },
  figures: { maxWidth: '100%', marginStart: 'auto' },
  figure: { textAlign: 'right', fontVariant: ['tabular-nums'] },
});
