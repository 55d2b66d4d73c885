import { Picker } from '@react-native-picker/picker';
import { typography, useTheme } from '../theme/index.js';
import { useScaledText } from '../ui/Room.js';

export function Select({ label, labels, index, onChange, style }) {
  const { colors } = useTheme();
  const text = useScaledText(typography.body).style;
  return (
    <Picker
      aria-label={label}
      selectedValue={String(index)}
      onValueChange={(_value, position) => onChange(position)}
      style={[style, text, { color: colors.text, fontFamily: 'System' }]}
    >
      {labels.map((text, position) => (
        <Picker.Item key={position} label={text} value={String(position)} />
      ))}
    </Picker>
  );
}
