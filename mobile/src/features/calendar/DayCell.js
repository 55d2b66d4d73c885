import { StyleSheet, View } from 'react-native';
import { plainDay } from '../../shared/format.js';
import { radius, useTheme } from '../../shared/theme/index.js';
import { Text, Touchable } from '../../shared/ui/index.js';

/** Filled for what was recorded and hollow for what is due, so that colour is not the only sign. */
export function Dot({ isDue }) {
  const { colors } = useTheme();
  const color = colors[isDue ? 'warning' : 'primary'].text;
  return <View style={[styles.dot, { borderColor: color }, !isDue && { backgroundColor: color }]} />;
}

/** One day of the grid, with the props that react-native-calendars gives a `dayComponent`. */
export function DayCell({ date, state, marking = {}, onPress }) {
  const { colors } = useTheme();
  const { isChosen = false, hasEntries, hasDue } = marking;
  const isToday = state === 'today';
  const label = [
    plainDay(date.dateString),
    isToday && 'today',
    hasEntries && 'has entries',
    hasDue && 'something is due',
    isChosen && 'shown below',
  ];
  const chosen = { backgroundColor: colors.primary.tint, borderColor: colors.primary.text };
  return (
    <Touchable
      aria-label={label.filter(Boolean).join(', ')}
      onPress={() => onPress(date)}
      style={[styles.cell, isChosen && chosen]}
    >
      <Text
        variant={isToday ? 'strong' : 'body'}
        tone={isToday ? 'primary' : undefined}
        maxFontSizeMultiplier={1.5}
      >
        {date.day}
      </Text>
      <View style={styles.dots}>
        {hasEntries && <Dot />}
        {hasDue && <Dot isDue />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {
    width: '100%',
    minHeight: 46,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radius.card,
  },
  dots: { height: 8, flexDirection: 'row', gap: 3 },
  dot: { width: 8, height: 8, borderWidth: 1.5, borderRadius: radius.round },
});
