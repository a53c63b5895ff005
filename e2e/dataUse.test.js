/** Prepaid data is dear: the app fetches a photo or a screen's code only for someone who is looking at it. */
import { randomUUID } from 'node:crypto';
import { MARKET, photoForm } from '../server/__tests__/support/callers.js';
import { eventually } from '../server/__tests__/support/eventually.js';
import { picture } from '../server/__tests__/support/pictures.js';
import { STELLENBOSCH, useAppInBrowser } from './support/app.js';

const TITLES = ['Gallery', 'Barn', 'Beach', 'Cave', 'Dam', 'Falls', 'Mill', 'Park', 'Bridge'];

const app = useAppInBrowser(async (server) => {
  const { call } = await server.signUpCurator();
  for (const [at, title] of TITLES.entries()) {
    const path = `/curator/experiences/${randomUUID()}`;
    const spot = { lat: STELLENBOSCH.lat + at / 1000, lng: STELLENBOSCH.lng };
    await call('put', path, { ...MARKET, ...spot, title, category: 'outdoor' });
    for (const green of title === 'Gallery' ? [0, 120, 240] : [0]) {
      const bytes = await picture({ r: at * 30, g: green, b: 0 })
        .png()
        .toBuffer();
      await call('post', `${path}/photos`, photoForm(bytes));
    }
    await call('post', `${path}/publish`);
  }
});

/** How many different photos of a size the page has fetched. */
const fetched = (page, size) => async () => {
  const urls = (await page.requests()).map((request) => request.url());
  return new Set(urls.filter((url) => url.endsWith(`-${size}.webp`))).size;
};

test('a rail fetches its photos as they are scrolled to', async () => {
  const { page } = await app.openFeed();
  await eventually(fetched(page, 'thumb'), 3);
  const links = page.getByRole('region', { name: 'Near you' }).getByRole('link');
  await links.first().hover();
  await page.mouse.wheel(300, 0);
  await eventually(() => links.count(), TITLES.length);
  await eventually(fetched(page, 'thumb'), 5);
});

test('Detail fetches a further photo when it is swiped to', async () => {
  const { page, card, see } = await app.openFeed();
  await card('Gallery').click();
  await see('Nearby');
  await eventually(fetched(page, 'full'), 1);
  await page.getByLabel('Photo 1 of 3').press('ArrowRight');
  await page.getByLabel('Photo 2 of 3').waitFor();
  await eventually(fetched(page, 'full'), 2);
});

test('Search fetches photos once typing pauses', async () => {
  const { page, card, field, tab } = await app.openFeed();
  await tab('Search');
  await page.clock.pauseAt((await page.evaluate('Date.now()')) + 30_000);
  await Promise.all([page.waitForResponse(/q=bridge/), field('Search by name').fill('bridge')]);
  await eventually(() => page.clock.runFor(5).then(() => card('Bridge').count()), 1);
  await page.clock.runFor(100);
  expect(await card('Bridge').locator('img').count()).toBe(0);
  await page.clock.resume();
  await card('Bridge').locator('img').waitFor();
});

test("the map's code comes when it is opened, and Try again recovers from a release that is gone", async () => {
  const { page, button, tab } = await app.openFeed();
  await page.route('**/MapScreen-*', (route) => route.fulfill({ status: 404 }), { times: 2 });
  await tab('Map');
  await Promise.all([page.waitForEvent('load'), button('Try again').click()]);
  await page.getByTestId('map').waitFor();
  expect(page.url()).toMatch(/\/map$/);
});
