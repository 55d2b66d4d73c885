import { unstable_createElement as createElement } from 'react-native-web';
import { typography, useTheme } from '../theme/index.js';
import { useScaledText } from '../ui/Room.js';

export function DatePicker({ label, value, onChange, style }) {
  const { colors } = useTheme();
  const text = useScaledText(typography.body).style;
  return createElement('input', {
    type: 'date',
    'aria-label': label,
    value: value ?? '',
    // Without an upper bound a browser takes six-digit years.
    max: '9999-12-31',
    onChange: (event) => onChange(event.target.value || null),
    style: [
      style,
      text,
      { color: colors.text, fontFamily: 'System', borderStyle: 'solid', boxSizing: 'border-box' },
    ],
  });
}
