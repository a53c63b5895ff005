import { readForm } from '../src/utils/editorForm';
import STORED from './fixtures/phone-storage.json';
import { newPhone } from './support/phone';
import { KAFEE, MILL, WALK } from './support/server';

beforeAll(() => jest.useFakeTimers());

test('what the first release stored opens whole', async () => {
  const { app, library } = await newPhone(STORED.first);
  expect(library().saves).toEqual([MILL, KAFEE]);
  expect(app.usePlaceStore.getState()).toMatchObject(STORED.first.place.state);
  expect(app.useSearchStore.getState().recentSearches).toEqual(['wine']);
});

test('a stored library, queue, card and half-filled form open whole', async () => {
  const { app, library } = await newPhone(STORED.second);
  await app.loadKeptCards();
  expect(library()).toMatchObject({
    saves: [MILL, KAFEE],
    theme: 'dark',
    collections: [{ name: 'Trip' }],
  });
  expect([
    app.useKeptCardStore.getState()[MILL].title,
    app.useSettingsStore.getState().isSavingData,
  ]).toEqual(['Old Mill', true]);
  const [{ form }] = Object.values(app.editsOf(app.useLibraryStore.getState().ownerId));
  expect(readForm(form).fields).toMatchObject({
    priceMinCents: 9950,
    occurrences: [{ startsAt: '2027-03-06T07:00:00.000Z' }],
  });
});

test('a newer format is refused, and left as it is', async () => {
  const newer = { version: 99, state: { anything: true } };
  const { app, storage } = await newPhone({ hearts: newer });
  expect([app.useStorageStatus.getState().problem, JSON.parse(storage.get('hearts'))]).toEqual([
    'newer',
    newer,
  ]);
});

test('after 5 MB of feed, three guest hearts and a restart, the hearts are there', async () => {
  const phone = await newPhone();
  const { queryClient, persistOptions, setMark } = phone.app;
  for (let town = 0; town < 50; town++)
    queryClient.setQueryData(['/feed', { town }], {
      pages: [{ items: [{ title: 'x'.repeat(100_000) }] }],
      pageParams: [null],
    });
  await jest
    .requireActual('@tanstack/react-query-persist-client')
    .persistQueryClientSave({ queryClient, ...persistOptions });
  for (const id of [MILL, KAFEE, WALK]) setMark('saves', id, true);
  await phone.restart();
  expect(phone.library().saves).toEqual([MILL, KAFEE, WALK]);
  expect(JSON.parse(phone.storage.get('query-cache')).clientState.queries.length).toBeGreaterThan(
    0,
  );
});
