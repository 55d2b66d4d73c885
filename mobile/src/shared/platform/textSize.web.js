import { StyleSheet, useWindowDimensions } from 'react-native';

/** The browser's font size setting, read again whenever the window changes. */
export function useTextScale() {
  useWindowDimensions();
  return Math.min(2, Math.max(1, parseFloat(getComputedStyle(document.documentElement).fontSize) / 16));
}

/** react-native-web sets every size in pixels, which that setting leaves alone. */
export function enlarged(style, scale) {
  if (scale === 1) return style;
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  return [style, { fontSize: fontSize * scale, lineHeight: lineHeight && lineHeight * scale }];
}
