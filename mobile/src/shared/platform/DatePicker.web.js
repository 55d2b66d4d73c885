import { unstable_createElement as createElement } from 'react-native-web';
import { typography, useTheme } from '../theme/index.js';
import { enlarged } from './textSize';

export function DatePicker({ label, value, min, max, onChange, style }) {
  const { colors } = useTheme();
  return createElement('input', {
    type: 'date',
    'aria-label': label,
    value: value ?? '',
    min,
    // Without an upper bound a browser takes six-digit years.
    max: max ?? '9999-12-31',
    onChange: (event) => onChange(event.target.value || null),
    style: [
      style,
      enlarged(typography.body),
      { color: colors.text, fontFamily: 'System', borderStyle: 'solid', boxSizing: 'border-box' },
    ],
  });
}
