import { localDateOf, localDayOf } from '@household-budget/entities';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { day, today } from '../format.js';
import { Button } from '../ui/Button.js';
import { Sheet } from '../ui/Sheet.js';
import { Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';

/** A box that opens the system's calendar. `value` is a day. */
export function DatePicker({ label, value, placeholder, onChange, style }) {
  const [draft, setDraft] = useState(null);
  const shown = value ? day(value) : placeholder;
  const calendar = (selected, onPick) => ({
    mode: 'date',
    value: localDateOf(selected),
    onValueChange: (_event, date) => onPick(localDayOf(date)),
  });

  function open() {
    const selected = value || today();
    if (Platform.OS === 'android') DateTimePickerAndroid.open(calendar(selected, onChange));
    else setDraft(selected);
  }

  function finish() {
    onChange(draft);
    setDraft(null);
  }

  return (
    <>
      <Touchable aria-label={label} aria-valuetext={shown} onPress={open} style={[style, styles.box]}>
        <Text tone={value ? undefined : 'muted'}>{shown}</Text>
      </Touchable>
      {draft && (
        <Sheet title={label} draggable={false} onClose={() => setDraft(null)}>
          <DateTimePicker {...calendar(draft, setDraft)} display="inline" style={styles.calendar} />
          <Button label="Done" onPress={finish} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  box: { justifyContent: 'center' },
  calendar: { alignSelf: 'center' },
});
