import { act, fireEvent, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import MapView from 'react-native-maps';
import MapScreen from '../src/screens/MapScreen';
import { changeLibrary } from '../src/stores/libraryStore';
import { usePlaceStore } from '../src/stores/placeStore';
import { DARK_MAP_STYLE } from '../src/theme/darkMapStyle';
import { HERE, showScreen } from './support/showScreen';

const googleMap = () => screen.UNSAFE_getByType(MapView);

async function showMap(hasMapsKey) {
  Constants.expoConfig.extra.hasMapsKey = hasMapsKey;
  showScreen(MapScreen);
  fireEvent(screen.getByTestId('map-frame'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 640 } },
  });
  await screen.findByLabelText('Fern Walk');
}

test('without a key, the plain surface draws the pins and Google is never mounted', async () => {
  await showMap(false);
  expect(screen.UNSAFE_queryByType(MapView)).toBeNull();
});

test("with a key, Google's map opens on the location, goes dark, and previews a pin", async () => {
  await showMap(true);
  expect(googleMap().props).toMatchObject({
    provider: 'google',
    initialRegion: { latitude: HERE.lat, longitude: HERE.lng },
    customMapStyle: [],
  });
  act(() => void changeLibrary({ type: 'theme', theme: 'dark' }));
  expect(googleMap().props.customMapStyle).toBe(DARK_MAP_STYLE);
  fireEvent.press(screen.getByLabelText('Old Mill'));
  expect(await screen.findByText('1.1 km')).toBeTruthy();
});

test("Google's map fetches what is in view, and moves only when asked", async () => {
  usePlaceStore.getState().setFix({ name: 'Near Stellenbosch', ...HERE });
  await showMap(true);
  const { animateToRegion } = googleMap().instance;
  fireEvent(googleMap(), 'regionChangeComplete', {
    latitude: -33,
    longitude: 20,
    latitudeDelta: 12,
    longitudeDelta: 9,
  });
  await screen.findByLabelText('3 places');
  act(() => void usePlaceStore.getState().setFix({ name: 'Near Paarl', lat: -33.73, lng: 18.97 }));
  expect(animateToRegion).not.toHaveBeenCalled();

  await act(async () => fireEvent.press(screen.getByLabelText('Recentre')));
  expect(animateToRegion.mock.calls).toEqual([
    [expect.objectContaining({ latitude: -33.73, longitude: 18.97 })],
  ]);
});
