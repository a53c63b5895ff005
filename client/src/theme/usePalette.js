import { useColorScheme } from 'react-native';
import colours from './colours.json';

const PALETTES = {
  light: { ...colours.fixed, ...colours.light },
  dark: { ...colours.fixed, ...colours.dark },
};

/** The current colours, for what cannot take a class. */
export default function usePalette() {
  return PALETTES[useColorScheme()] ?? PALETTES.light;
}
