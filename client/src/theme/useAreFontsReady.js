import { useFonts } from 'expo-font';
import { FONTS } from './fonts';

export default function useAreFontsReady() {
  const [areLoaded, error] = useFonts(FONTS);
  return areLoaded || Boolean(error);
}
