import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { selectionAsync } from 'expo-haptics';
import { Image } from 'expo-image';
import { getItemAsync } from 'expo-secure-store';
import { Share } from 'react-native';
import Photo from '../src/components/cards/Photo';
import ShareSheet from '../src/components/member/ShareSheet';
import DetailScreen from '../src/screens/DetailScreen';
import EditorScreen from '../src/screens/EditorScreen';
import FeedScreen from '../src/screens/FeedScreen';
import LocationPickerScreen from '../src/screens/LocationPickerScreen';
import SavedScreen from '../src/screens/SavedScreen';
import SignInScreen from '../src/screens/SignInScreen';
import { signIn } from '../src/services/account';
import { sendQueue } from '../src/services/sync';
import { changeLibrary, currentLibrary, setMark } from '../src/stores/libraryStore';
import { usePlaceStore } from '../src/stores/placeStore';
import { MILL, newMember } from './support/server';
import { showScreen } from './support/showScreen';

jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn(async () => {}) }));

test('the picker finds a town by its former name', () => {
  showScreen(LocationPickerScreen);
  fireEvent.changeText(screen.getByLabelText('Search for a town'), 'Grahamstown');
  fireEvent.press(screen.getByText('Eastern Cape · also Grahamstown'));
  expect(usePlaceStore.getState().location).toMatchObject({ mode: 'manual', name: 'Makhanda' });
});

test('the feed shows distance and status, keeps a heart, and hides on a long press', async () => {
  showScreen(FeedScreen);
  expect(await screen.findByText('1.1 km')).toBeTruthy();
  expect(screen.getByText('Open 24 hours')).toBeTruthy();
  expect(screen.queryByText('Hidden gems')).toBeNull();
  fireEvent.press(screen.getByLabelText('Save Old Mill'));
  expect(currentLibrary().saves).toEqual([MILL]);
  expect(selectionAsync).toHaveBeenCalled();

  fireEvent(screen.getByText('1.1 km'), 'longPress');
  fireEvent.press(screen.getByText('Hide this'));
  expect(screen.queryByText('Old Mill')).toBeNull();
});

test('detail shows the price, hours and contacts', async () => {
  showScreen(DetailScreen, { id: MILL });
  for (const text of [/R120–R250/, 'Monday', 'Phone', 'Directions'])
    expect(await screen.findByText(text)).toBeTruthy();
  expect(screen.queryByText('Website')).toBeNull();
});

test('Saved fetches the card of a heart', async () => {
  setMark('saves', MILL, true);
  showScreen(SavedScreen);
  expect(await screen.findByText('Old Mill')).toBeTruthy();
});

test('signing in shows a wrong password, then keeps the token in the secure store', async () => {
  const { credentials } = await newMember();
  showScreen(SignInScreen);
  fireEvent.changeText(screen.getByLabelText('E-mail'), credentials.email);
  for (const password of ['wrong', credentials.password]) {
    fireEvent.changeText(screen.getByLabelText('Password'), password);
    fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
    if (password === 'wrong') await screen.findByText('The e-mail address or password is wrong');
  }
  await waitFor(async () => expect(await getItemAsync('session')).toMatch(/^[\w-]{43}$/));
  await act(sendQueue);
});

test("a link goes out in the message of the phone's share sheet", async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  const collection = { id: global.crypto.randomUUID(), name: 'Trip' };
  await signIn((await newMember()).credentials);
  changeLibrary({ type: 'nameCollection', ...collection });
  showScreen(() => <ShareSheet collection={collection} onClose={() => {}} />);
  const button = await screen.findByText('Send link');
  await act(async () => fireEvent.press(button));
  expect(share).toHaveBeenCalledWith({
    message: expect.stringMatching(/^Trip\nhttp.*\/s\/[\w-]{22}$/),
  });
});

test("the editor refuses by the server's rules, under the field", async () => {
  showScreen(EditorScreen, { id: 'new', isNew: true });
  fireEvent.changeText(screen.getByLabelText('Title'), 'Night Market');
  fireEvent.changeText(screen.getByLabelText('Lowest price (R)'), '1,250');
  fireEvent.press(screen.getByText('Add a date'));
  await act(async () => fireEvent.press(screen.getByText('Save draft')));
  expect(screen.getAllByText(/"1,250" is ambiguous/)).toHaveLength(2);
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
