import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { createContext, useContext, useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { setAppearance } from '../platform/appearance';
import { darkColors, lightColors } from './palettes.js';

// The header's title, in the same face as the rest of the app.
const TITLE_FONT = { fontFamily: 'System', fontWeight: '700' };

const themeOf = (colors, navigationBase) => ({
  colors,
  dark: navigationBase.dark,
  navigationTheme: {
    ...navigationBase,
    fonts: { ...navigationBase.fonts, medium: TITLE_FONT, bold: TITLE_FONT },
    colors: {
      primary: colors.primary.text,
      background: colors.page,
      card: colors.page,
      text: colors.text,
      border: colors.border,
      notification: colors.negative.fill,
    },
  },
});

const LIGHT = themeOf(lightColors, DefaultTheme);
const DARK = themeOf(darkColors, DarkTheme);

const ThemeContext = createContext(LIGHT);

/** `preference` is "system", "light" or "dark". */
export function ThemeProvider({ preference = 'system', children }) {
  const systemScheme = useColorScheme();
  const theme = (preference === 'system' ? systemScheme : preference) === 'dark' ? DARK : LIGHT;

  useEffect(() => setAppearance(preference, theme.colors.page), [preference, theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.dark ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}

export const useTheme = () => useContext(ThemeContext);
