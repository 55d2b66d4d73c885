import { createContext, useContext } from 'react';
import { StyleSheet, Text as NativeText } from 'react-native';
import { typography, useTheme } from '../theme/index.js';

/** True inside a coloured surface, where all text is white whatever its tone. */
export const OnFillContext = createContext(false);

export function useToneColor(tone) {
  const { colors } = useTheme();
  const onFill = useContext(OnFillContext);
  if (onFill || tone === 'onFill') return colors.onFill;
  return tone === 'muted' ? colors.muted : colors[tone ?? 'neutral'].text;
}

export function Text({ variant = 'body', tone, align, style, ...props }) {
  const color = useToneColor(tone);
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[styles[variant], { color, textAlign: align }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create(typography);
