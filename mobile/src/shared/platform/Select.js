import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/index.js';
import { Button } from '../ui/Button.js';
import { Icon } from '../ui/Icon.js';
import { Sheet } from '../ui/Sheet.js';
import { Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';

/** Android's drop-down, or on iOS a box that opens the wheel in a sheet. */
export function Select({ label, labels, index, onChange, style }) {
  const { colors } = useTheme();
  const [open, setOpen] = useState(false);
  const picker = (
    <Picker
      accessibilityLabel={label}
      selectedValue={String(index)}
      onValueChange={(_value, position) => onChange(position)}
      dropdownIconColor={colors.muted}
      itemStyle={{ color: colors.text }}
      style={{ color: colors.text }}
    >
      {labels.map((text, position) => (
        <Picker.Item key={position} label={text} value={String(position)} />
      ))}
    </Picker>
  );
  if (Platform.OS === 'android') return <View style={[style, styles.dropDown]}>{picker}</View>;

  return (
    <>
      <Touchable
        aria-label={label}
        aria-valuetext={labels[index]}
        onPress={() => setOpen(true)}
        style={[style, styles.box]}
      >
        <Text style={styles.value}>{labels[index]}</Text>
        <Icon name="down" size={16} tone="muted" />
      </Touchable>
      {open && (
        <Sheet title={label} draggable={false} onClose={() => setOpen(false)}>
          {picker}
          <Button label="Done" onPress={() => setOpen(false)} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  dropDown: { justifyContent: 'center', paddingHorizontal: 0 },
  box: { flexDirection: 'row', alignItems: 'center' },
  value: { flex: 1 },
});
