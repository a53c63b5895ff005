import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { createURL } from 'expo-linking';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Icon from '../components/Icon';
import useAreStoresReady from '../hooks/useAreStoresReady';
import DetailScreen from '../screens/DetailScreen';
import FeedScreen from '../screens/FeedScreen';
import LocationPickerScreen from '../screens/LocationPickerScreen';
import OnboardingScreen from '../screens/OnboardingScreen';
import SearchScreen from '../screens/SearchScreen';
import { usePlaceStore } from '../stores/placeStore';
import usePalette from '../theme/usePalette';

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();

const TAB_BAR_HEIGHT = 56;
const TAB_ICONS = { Feed: 'compass', Search: 'search' };
const SCREEN_PATHS = {
  Onboarding: 'welcome',
  LocationPicker: 'location',
  Detail: 'experiences/:id',
  Tabs: { screens: { Feed: '', Search: 'search' } },
};
const DOCUMENT_TITLE = { formatter: () => 'Local Experiences' };

function Tabs() {
  const { bottom } = useSafeAreaInsets();
  const palette = usePalette();
  const screenOptions = ({ route }) => ({
    headerShown: false,
    tabBarInactiveTintColor: palette.muted,
    tabBarLabelStyle: { fontFamily: 'InterSemiBold', fontSize: 11, lineHeight: 14 },
    tabBarStyle: { height: TAB_BAR_HEIGHT + bottom },
    tabBarAccessibilityLabel: route.name,
    tabBarIcon: ({ focused }) => (
      <Icon
        name={`${TAB_ICONS[route.name]}${focused ? '' : '-outline'}`}
        size={22}
        tone={focused ? 'accent' : 'muted'}
      />
    ),
  });
  return (
    <Tab.Navigator screenOptions={screenOptions}>
      <Tab.Screen name="Feed" component={FeedScreen} />
      <Tab.Screen name="Search" component={SearchScreen} />
    </Tab.Navigator>
  );
}

export default function AppNavigator() {
  const palette = usePalette();
  const hasLocation = usePlaceStore((state) => state.location !== null);
  if (!useAreStoresReady()) return null;

  const colors = {
    ...DefaultTheme.colors,
    primary: palette.accent,
    background: palette.page,
    card: palette.card,
    border: palette.line,
  };
  return (
    <NavigationContainer
      theme={{ ...DefaultTheme, colors }}
      linking={{ prefixes: [createURL('/')], config: { screens: SCREEN_PATHS } }}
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
        <Stack.Screen name="Detail" component={DetailScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
