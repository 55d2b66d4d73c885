import { StyleSheet } from 'react-native';

// react-native-web sets every size in pixels, which a browser's font size setting leaves alone.
const SCALE = Math.min(2, Math.max(1, parseFloat(getComputedStyle(document.documentElement).fontSize) / 16));

export const useTextScale = () => SCALE;

/** `style` at the reader's size, heeding the same two props as a phone. */
export function enlarged(style, { allowFontScaling = true, maxFontSizeMultiplier = 2 } = {}) {
  if (SCALE === 1 || !allowFontScaling) return style;
  const scale = Math.min(SCALE, maxFontSizeMultiplier);
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  return [style, { fontSize: fontSize * scale, lineHeight: lineHeight && lineHeight * scale }];
}
