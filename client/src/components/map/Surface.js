import Constants from 'expo-constants';
import GoogleSurface from './GoogleSurface';
import PlainSurface from './PlainSurface';

/** Without a key, react-native-maps crashes on Android. */
export default function Surface(props) {
  return Constants.expoConfig?.extra?.hasMapsKey ? (
    <GoogleSurface {...props} />
  ) : (
    <PlainSurface {...props} />
  );
}
