import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Icon from '../components/ui/Icon';
import FeedScreen from '../screens/FeedScreen';
import ProfileScreen from '../screens/ProfileScreen';
import SavedScreen from '../screens/SavedScreen';
import SearchScreen from '../screens/SearchScreen';
import usePalette from '../theme/usePalette';
import lazyScreen from './lazyScreen';

const Tab = createBottomTabNavigator();

const TAB_BAR_HEIGHT = 56;
const TABS = {
  Feed: { icon: 'compass', screen: FeedScreen },
  Search: { icon: 'search', screen: SearchScreen },
  Map: { icon: 'map', screen: lazyScreen(() => import('../screens/MapScreen')) },
  Saved: { icon: 'heart', screen: SavedScreen },
  Profile: { icon: 'person', screen: ProfileScreen },
};

export default function Tabs() {
  const { bottom } = useSafeAreaInsets();
  const palette = usePalette();
  const screenOptions = ({ route }) => ({
    headerShown: false,
    tabBarInactiveTintColor: palette.muted,
    tabBarLabelPosition: 'below-icon',
    tabBarLabelStyle: { fontFamily: 'InterSemiBold', fontSize: 11, lineHeight: 14 },
    tabBarStyle: { height: TAB_BAR_HEIGHT + bottom },
    tabBarAccessibilityLabel: route.name,
    tabBarIcon: ({ focused }) => (
      <Icon
        name={`${TABS[route.name].icon}${focused ? '' : '-outline'}`}
        size={22}
        tone={focused ? 'accent' : 'muted'}
      />
    ),
  });
  return (
    <Tab.Navigator screenOptions={screenOptions}>
      {Object.entries(TABS).map(([name, { screen }]) => (
        <Tab.Screen key={name} name={name} component={screen} />
      ))}
    </Tab.Navigator>
  );
}
