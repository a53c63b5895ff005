import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import Photo from '../src/components/Photo';
import DetailScreen from '../src/screens/DetailScreen';
import FeedScreen from '../src/screens/FeedScreen';
import LocationPickerScreen from '../src/screens/LocationPickerScreen';
import { useHeartStore } from '../src/stores/heartStore';
import { usePlaceStore } from '../src/stores/placeStore';

const Stack = createNativeStackNavigator();
const HERE = { lat: -33.93, lng: 18.86 };
const MILL = {
  id: 'mill',
  title: 'Old Mill',
  category: 'culture',
  budget: 'R',
  lat: -33.94,
  lng: 18.86,
  distanceM: 1112,
  thumbsCount: 4,
  photo: null,
  occurrences: [],
  repeats: [],
  hours: [{ weekday: 3, opens: '09:00', closes: '17:00' }],
};
const navigation = {};

/** Shows a screen over stored replies, as after a restart. The browser tests cover the network. */
async function show(element, ...stored) {
  const client = new QueryClient({ defaultOptions: { queries: { staleTime: Infinity } } });
  for (const [key, reply] of stored) client.setQueryData(key, reply);
  render(
    <QueryClientProvider client={client}>
      <NavigationContainer>
        <Stack.Navigator>
          <Stack.Screen name="Shown">{() => element}</Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>
    </QueryClientProvider>,
  );
  await act(() => jest.advanceTimersByTimeAsync(100));
}

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse('2027-01-06T10:00+02:00') });
  usePlaceStore.getState().chooseTown({ name: 'Stellenbosch', ...HERE });
});

test('the picker finds a town by its former name', async () => {
  await show(<LocationPickerScreen navigation={navigation} route={{}} />);
  fireEvent.changeText(screen.getByLabelText('Search for a town'), 'Grahamstown');
  fireEvent.press(screen.getByText('Eastern Cape · also Grahamstown'));
  expect(usePlaceStore.getState().location).toMatchObject({ mode: 'manual', name: 'Makhanda' });
});

test('the feed shows a card with its distance and status, and keeps a heart', async () => {
  const page = {
    rails: { thisWeekend: [], nearYou: [MILL], hiddenGems: [] },
    items: [MILL],
    nextCursor: null,
  };
  await show(<FeedScreen navigation={navigation} />, [
    ['/feed', { ...HERE, radiusKm: 100, category: null }],
    { pages: [page], pageParams: [null] },
  ]);
  expect(screen.getByText('1.1 km')).toBeTruthy();
  expect(screen.getByText(/^Open until 17:00/)).toBeTruthy();
  expect(screen.queryByText('Hidden gems')).toBeNull();
  fireEvent.press(screen.getByLabelText('Save Old Mill'));
  expect(useHeartStore.getState().hearts).toHaveProperty('mill');
});

test('detail shows the price, hours and contacts', async () => {
  const detail = {
    ...MILL,
    priceMinCents: 12_000,
    priceMaxCents: 25_000,
    phone: '021 000 0000',
    photos: [],
    nearby: [],
  };
  await show(<DetailScreen route={{ params: { id: 'mill' } }} />, [['detail', 'mill'], detail]);
  for (const text of [/R120–R250/, /^09:00–17:00/, 'Phone', 'Directions'])
    expect(screen.getByText(text)).toBeTruthy();
  expect(screen.queryByText('Website')).toBeNull();
});

test("a recycled card starts from its own placeholder, never the last place's photo", () => {
  const photoOf = (name) => (
    <Photo photo={{ cardUrl: `/${name}.webp`, thumbhash: name }} size="cardUrl" ratio={1} />
  );
  render(photoOf('first'));
  const firstImage = screen.UNSAFE_getByType(Image).instance;
  screen.rerender(photoOf('second'));
  const image = screen.UNSAFE_getByType(Image);
  expect(image.instance === firstImage).toBe(false);
  expect(image.props.placeholder).toEqual({ thumbhash: 'second' });
});
