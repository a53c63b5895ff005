import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

/** Makes what the system draws, such as keyboards and date pickers, match the theme. */
export function matchSystemChrome(theme, palette) {
  Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
  setBackgroundColorAsync(palette.page);
}
