import { Picker } from '@react-native-picker/picker';
import { typography, useTheme } from '../theme/index.js';
import { enlarged } from './textSize';

export function Select({ label, labels, index, onChange, style }) {
  const { colors } = useTheme();
  return (
    <Picker
      aria-label={label}
      selectedValue={String(index)}
      onValueChange={(_value, position) => onChange(position)}
      style={[style, enlarged(typography.body), { color: colors.text, fontFamily: 'System' }]}
    >
      {labels.map((text, position) => (
        <Picker.Item key={position} label={text} value={String(position)} />
      ))}
    </Picker>
  );
}
