import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import Constants from 'expo-constants';
import { createURL } from 'expo-linking';
import PropTypes from 'prop-types';
import CardMenu from '../components/cards/CardMenu';
import EmptyState from '../components/ui/EmptyState';
import Notice from '../components/ui/Notice';
import useStartUp from '../hooks/useStartUp';
import CollectionScreen from '../screens/CollectionScreen';
import DetailScreen from '../screens/DetailScreen';
import HiddenItemsScreen from '../screens/HiddenItemsScreen';
import LocationPickerScreen from '../screens/LocationPickerScreen';
import OnboardingScreen from '../screens/OnboardingScreen';
import SharedCollectionScreen from '../screens/SharedCollectionScreen';
import SignInScreen from '../screens/SignInScreen';
import { usePlaceStore } from '../stores/placeStore';
import usePalette from '../theme/usePalette';
import Tabs from './Tabs';
import lazyScreen from './lazyScreen';

const Stack = createNativeStackNavigator();

const SCREENS = {
  Detail: DetailScreen,
  Collection: CollectionScreen,
  SharedCollection: SharedCollectionScreen,
  SignIn: SignInScreen,
  HiddenItems: HiddenItemsScreen,
  Curator: lazyScreen(() => import('../screens/CuratorScreen')),
  Editor: lazyScreen(() => import('../screens/EditorScreen')),
};
const SCREEN_PATHS = {
  Onboarding: 'welcome',
  LocationPicker: 'location',
  Detail: 'experiences/:id',
  Collection: 'collections/:id',
  SharedCollection: { path: 'shared/:token', alias: ['s/:token'] },
  SignIn: 'sign-in',
  HiddenItems: 'hidden',
  Curator: 'curator',
  Editor: 'curator/:id',
  Tabs: { screens: { Feed: '', Search: 'search', Map: 'map', Saved: 'saved', Profile: 'profile' } },
};
const DOCUMENT_TITLE = { formatter: () => 'Local Experiences' };
const STORAGE_PROBLEMS = {
  newer: {
    title: 'Update the app',
    hint: 'Your saves were written by a newer version, and are untouched.',
  },
  unreadable: {
    title: "We couldn't open your saves",
    hint: "Restart the app. If that fails, clear the app's storage.",
  },
};

/** With `followsLinks` off, it starts at the feed whatever link opened the app. */
export default function AppNavigator({ followsLinks = true }) {
  const palette = usePalette();
  const hasLocation = usePlaceStore((state) => state.location !== null);
  const { isReady, problem } = useStartUp();
  if (problem) return <EmptyState icon="alert-circle-outline" {...STORAGE_PROBLEMS[problem]} />;
  if (!isReady) return null;

  const colors = {
    ...DefaultTheme.colors,
    primary: palette.accent,
    background: palette.page,
    card: palette.card,
    border: palette.line,
  };
  const prefixes = [createURL('/'), Constants.expoConfig?.extra?.publicUrl].filter(Boolean);
  return (
    <NavigationContainer
      theme={{ ...DefaultTheme, colors }}
      linking={{ prefixes, config: { screens: SCREEN_PATHS } }}
      initialState={
        followsLinks ? undefined : { routes: [{ name: hasLocation ? 'Tabs' : 'Onboarding' }] }
      }
      documentTitle={DOCUMENT_TITLE}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {hasLocation ? (
          <Stack.Screen name="Tabs" component={Tabs} />
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
        <Stack.Screen
          name="LocationPicker"
          navigationKey={String(hasLocation)}
          component={LocationPickerScreen}
        />
        {Object.entries(SCREENS).map(([name, screen]) => (
          <Stack.Screen key={name} name={name} component={screen} />
        ))}
      </Stack.Navigator>
      <CardMenu />
      <Notice />
    </NavigationContainer>
  );
}

AppNavigator.propTypes = { followsLinks: PropTypes.bool };
