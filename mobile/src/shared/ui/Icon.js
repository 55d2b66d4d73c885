import { memoize } from '@household-budget/entities';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Text, useToneColor } from './Text.js';

const DRAWINGS = {
  back: 'M20 12H4M11 5l-7 7 7 7',
  left: 'M15 5l-7 7 7 7',
  right: 'M9 5l7 7-7 7',
  down: 'M5 9l7 7 7-7',
  up: 'M5 15l7-7 7 7',
  plus: 'M12 5v14M5 12h14',
  close: 'M6 6l12 12M18 6L6 18',
  check: 'M5 13l4.5 4.5L19 7',
  search: 'M4 10.5a6.5 6.5 0 1 0 13 0a6.5 6.5 0 1 0-13 0M15.5 15.5L20 20',
  camera: 'M3 8h4l2-3h6l2 3h4v11H3zM9 13a3 3 0 1 0 6 0a3 3 0 1 0-6 0',
  settings: 'M4 7h9M19 7h1M4 17h1M11 17h9M13 7a3 3 0 1 0 6 0a3 3 0 1 0-6 0M5 17a3 3 0 1 0 6 0a3 3 0 1 0-6 0',
};

const glyphOf = memoize(
  (size) => StyleSheet.create({ glyph: { fontSize: size * 0.9, lineHeight: size * 1.2 } }).glyph,
);

/** One of the drawings above by name, or else an emoji or letter. Screen readers skip it. */
export function Icon({ name, size = 20, tone }) {
  const color = useToneColor(tone);
  return (
    <View aria-hidden>
      {Object.hasOwn(DRAWINGS, name) ? (
        <Svg width={size} height={size} viewBox="0 0 24 24" fill="none">
          <Path
            d={DRAWINGS[name]}
            stroke={color}
            strokeWidth={2.2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      ) : (
        <Text variant="heading" tone={tone} allowFontScaling={false} style={glyphOf(size)}>
          {name}
        </Text>
      )}
    </View>
  );
}
