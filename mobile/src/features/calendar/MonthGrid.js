import { addDays, addMonths, formatMonth, memoize, monthOf } from '@household-budget/entities';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
// The package's index would also bundle its agenda, timeline and list views.
import Calendar from 'react-native-calendars/src/calendar';
import { locale } from '../../shared/format.js';
import { Stack, Stepper, Text } from '../../shared/ui/index.js';
import { DayCell, Dot } from './DayCell.js';

// Weeks start on Monday on every phone, so that a household sees one calendar.
const [MONDAY, A_MONDAY] = [1, '2024-01-01'];

// The cells take their colours from the app's theme. The library would keep its first theme for good.
const THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

const weekdayFormat = memoize(() => new Intl.DateTimeFormat(locale, { weekday: 'short', timeZone: 'UTC' }));

function Weekdays() {
  const { format } = weekdayFormat();
  return (
    <View style={styles.weekdays} aria-hidden>
      {Array.from({ length: 7 }, (_, index) => (
        <Text
          key={index}
          variant="small"
          tone="muted"
          align="center"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={styles.weekday}
        >
          {format(new Date(addDays(A_MONDAY, index)))}
        </Text>
      ))}
    </View>
  );
}

const Key = ({ label, isDue }) => (
  <Stack row align="center" gap="xs">
    <Dot isDue={isDue} />
    <Text variant="caption" tone="muted">
      {label}
    </Text>
  </Stack>
);

/** The month that holds `chosen`, with dots on `entryDays` and `dueDays`. */
export function MonthGrid({ chosen, entryDays, dueDays, onChoose }) {
  const { from } = monthOf(chosen);
  // With the same function each time, only the days whose marks change are drawn again.
  const onDayPress = useCallback(({ dateString }) => onChoose(dateString), [onChoose]);
  const markingOf = (day) => ({
    isChosen: day === chosen,
    hasEntries: entryDays.includes(day),
    hasDue: dueDays.includes(day),
  });
  return (
    <Stack gap="sm">
      <Stepper
        unit="month"
        label={formatMonth(chosen, { locale })}
        onPrevious={() => onChoose(addMonths(from, -1))}
        onNext={() => onChoose(addMonths(from, 1))}
      />
      <Calendar
        key={from}
        current={from}
        firstDay={MONDAY}
        hideExtraDays
        theme={THEME}
        style={styles.grid}
        customHeader={Weekdays}
        dayComponent={DayCell}
        markedDates={Object.fromEntries(
          [...new Set([chosen, ...entryDays, ...dueDays])].map((day) => [day, markingOf(day)]),
        )}
        onDayPress={onDayPress}
      />
      <Stack row justify="center" gap="lg">
        <Key label="Recorded" />
        <Key label="Due" isDue />
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  grid: { paddingLeft: 0, paddingRight: 0 },
  weekdays: { flexDirection: 'row', paddingBottom: 4 },
  weekday: { flex: 1 },
});
