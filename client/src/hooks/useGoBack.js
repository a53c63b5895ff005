import { useNavigation } from '@react-navigation/native';

/** Goes back, or to the first screen when this one was opened by a link. */
export default function useGoBack() {
  const navigation = useNavigation();
  return () =>
    navigation.canGoBack()
      ? navigation.goBack()
      : navigation.replace(navigation.getState().routeNames[0]);
}
