import { inWrittenOrder, memoize } from '@household-budget/entities';
import { createContext, useContext } from 'react';
import { StyleSheet, Text as NativeText } from 'react-native';
import { typography, useTheme } from '../theme/index.js';
import { useRoom, useScaledText } from './Room.js';

// A number in groups or with decimals, and the sign and currency that hold on to it.
const FIGURE = /[^ ]{0,5}\p{Nd}[.,’٫٬\u00a0\u202f]\p{Nd}[\p{Nd}.,’٫٬\u00a0\u202f]*[^ ]{0,4}/gu;
// The margins of the page and of a card, with a little to spare.
const MARGINS = 72;
// Text that starts large needs less enlarging, as in the phones' own type scales.
const LARGEST_DISPLAY = 1.5;
const SMALLEST = typography.small.fontSize;

/** About how wide a bold digit is, as a share of the font size. */
export const DIGIT_WIDTH = 0.58;

/** True inside a coloured surface, where all text is white whatever its tone. */
export const OnFillContext = createContext(false);

export function useToneColor(tone) {
  const { colors } = useTheme();
  const onFill = useContext(OnFillContext);
  if (onFill || tone === 'onFill') return colors.onFill;
  return tone === 'muted' ? colors.muted : colors[tone ?? 'neutral'].text;
}

// The web compiles a style sheet once, but an inline style at each render of each text.
const inkOf = memoize((color, textAlign) => StyleSheet.create({ ink: { color, textAlign } }).ink);

/** Half a figure reads as another, so text that holds one is never cut, and grows only while the figure fits a line. */
function keepingFiguresWhole(props, { width, scale }) {
  const { children, style, maxFontSizeMultiplier = scale } = props;
  const figures = typeof children === 'string' && children.match(FIGURE);
  if (!figures) return props;
  const longest = Math.max(...figures.map(({ length }) => length));
  const fontSize = Math.max(SMALLEST, Math.floor((width - MARGINS) / (longest * DIGIT_WIDTH)));
  const fits = StyleSheet.flatten(style).fontSize * Math.min(scale, maxFontSizeMultiplier) <= fontSize;
  const fitted = { allowFontScaling: false, style: [style, { fontSize, lineHeight: fontSize * 1.3 }] };
  return { ...props, ...(!fits && fitted), numberOfLines: undefined };
}

/** Without `align`, a name in Arabic or Hebrew would go to the far side of its row. */
export function Text({ variant = 'body', tone, align = 'left', style, ...rest }) {
  const styled = [styles.text, styles[variant], inkOf(useToneColor(tone), align), style];
  const limit = variant === 'display' && { maxFontSizeMultiplier: LARGEST_DISPLAY };
  const { children, ...props } = keepingFiguresWhole({ ...limit, ...rest, style: styled }, useRoom());
  // What can be selected is the person's own writing, which keeps its own direction.
  const shown = typeof children === 'string' && !props.selectable ? inWrittenOrder(children) : children;
  return (
    <NativeText {...props} {...useScaledText(props.style, props)}>
      {shown}
    </NativeText>
  );
}

const styles = StyleSheet.create({
  // A browser would let one long word widen centred text past its parent.
  text: { maxWidth: '100%' },
  ...typography,
});
