import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

/** Makes what the system draws (keyboard, pickers, the window behind the app) follow the theme. */
export function setAppearance(preference, pageColour) {
  Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
  setBackgroundColorAsync(pageColour);
}
