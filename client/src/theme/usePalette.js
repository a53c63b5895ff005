import { useColorScheme } from 'react-native';
import { useLibrary } from '../stores/libraryStore';
import colours from './colours.json';

const PALETTES = {
  light: { ...colours.fixed, ...colours.light, scheme: 'light' },
  dark: { ...colours.fixed, ...colours.dark, scheme: 'dark' },
};

/** The current colours and their `scheme`, for what cannot take a class. */
export default function usePalette() {
  const theme = useLibrary((library) => library.theme);
  const system = useColorScheme();
  return PALETTES[theme] ?? PALETTES[system] ?? PALETTES.light;
}
