import { usePreference } from '../../shared/config/preferences.js';

export const useThemePreference = () => usePreference('theme', 'system');
