import { loadAsync } from 'expo-font';
import { FONTS } from './fonts';

loadAsync(FONTS).catch(() => {});

/** A browser redraws text when its font arrives, so nothing need wait. */
export default function useAreFontsReady() {
  return true;
}
