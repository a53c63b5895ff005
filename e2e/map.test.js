import { eventually } from '../server/__tests__/support/eventually.js';
import { useAppInBrowser } from './support/app.js';
import { centreOf } from './support/controls.js';
import { SMALL_CATALOGUE } from './support/smallCatalogue.js';

const app = useAppInBrowser((server) => server.importText(SMALL_CATALOGUE));

async function openMap() {
  const phone = await app.openFeed();
  await phone.tab('Map');
  await phone.button('Fern Walk').waitFor();
  return phone;
}

test('acceptance 10: after panning away, recentre returns to the active location', async () => {
  const { page, button, drag } = await openMap();
  const centre = await centreOf(page.getByTestId('map'));
  const dot = () => centreOf(page.getByTestId('active-location'));
  await drag({ x: 40, y: 250 }, 200, 300);
  expect((await dot()).y).toBeGreaterThan(centre.y + 200);
  await button('Recentre').click();
  await eventually(dot, centre);
});

test('a pin previews its place and leads to Detail, and the map stays where it was', async () => {
  const { button, card, see } = await openMap();
  const before = await centreOf(button('Fern Walk'));
  await button('Fern Walk').click();
  await card('Fern Walk').click();
  await see('Directions');
  await button('Back').click();
  expect(await centreOf(button('Fern Walk'))).toEqual(before);
});

test('three items at one coordinate are listed by a tap', async () => {
  const { button, rows } = await openMap();
  await button('3 places').click();
  await eventually(
    async () => (await rows().allTextContents()).map((text) => /\w+ Stall/.exec(text)[0]).sort(),
    ['Bead Stall', 'Book Stall', 'Bread Stall'],
  );
});

test('zooming out clusters the pins, and tapping the cluster parts them', async () => {
  const { button } = await openMap();
  for (let step = 0; step < 5; step++) await button('Zoom out').click();
  await button('7 places').click();
  expect(await button('Fern Walk').getAttribute('data-testid')).toBe('pin-outdoor');
});

test("the map follows Search's text, and offline shows the pins of cached cards", async () => {
  const { page, button, field, pill, see, setOffline } = await openMap();
  await button('Show as list').click();
  await field('Search by name').fill('braai');
  await button('Show on map').click();
  await eventually(() => page.getByTestId(/^pin-|^cluster/).count(), 1);
  await setOffline(true);
  await pill('“braai”').click();
  await button('Zoom out').click();
  await see('Offline');
  await button('3 places').waitFor();
});

test('a map with nothing in view says so, and goes to the nearest when asked', async () => {
  const { page, button, chooseTown, see, text } = await openMap();
  await button('Change location: Stellenbosch').click();
  await chooseTown('Calvinia', 'Calvinia');
  await see('Nothing in view');
  await page.getByRole('button', { name: /^Go to the nearest, \d/ }).click();
  await button('Yard Braai').waitFor();
  expect(await text('Nothing in view').count()).toBe(0);
});
