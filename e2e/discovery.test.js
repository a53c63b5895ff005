/** The feed, search and Detail, against the real server with the samples, on a Wednesday. */
import { HOUR_MS, formatDistance, metresBetween } from '@local-experiences/domain';
import { eventually } from '../server/__tests__/support/eventually.js';
import { importSamples } from '../server/src/importer/samples.js';
import { STELLENBOSCH, WEDNESDAY, useAppInBrowser } from './support/app.js';

const app = useAppInBrowser(async (server) => {
  await importSamples(server.stores);
  await server.importText(
    'title,category,budget,lat,lng,dates\nSaturday Lantern Walk,event,free,-33.936,18.86,2027-01-09 05:00/2027-01-09 07:00',
  );
});

const fetchItems = async (path) =>
  (await app.server.call('get', `${path}&lat=${STELLENBOSCH.lat}&lng=${STELLENBOSCH.lng}`)).body
    .items;

const atPosition = (latitude, longitude) => ({
  permissions: ['geolocation'],
  geolocation: { latitude, longitude, accuracy: 3000 },
});

test('acceptance 1: with location denied, Stellenbosch gives distances from it', async () => {
  const { button, cards, chooseTown } = await app.open({ permissions: [] });
  await button('Use my location').click();
  await chooseTown('Stell', 'Stellenbosch');
  const [nearest] = await fetchItems('/feed?');
  const text = await cards().filter({ hasText: nearest.title }).textContent();
  expect(text).toContain(formatDistance(metresBetween(STELLENBOSCH, nearest)));
});

test("acceptance 3: on Wednesday, Saturday's event is in This weekend", async () => {
  const { page } = await app.openFeed();
  expect(await page.getByRole('region', { name: 'This weekend' }).textContent()).toContain(
    'Saturday Lantern Walk',
  );
});

test('acceptance 6: "wine", free and within 20 km', async () => {
  const { page, button, cards, see, tab } = await app.openFeed();
  await tab('Search');
  await page.getByLabel('Search by name').fill('wine');
  await button('Filters').click();
  await page.getByLabel(/^Free \(/).click();
  await page.getByRole('slider', { name: 'Distance' }).fill('7');
  await see('20 km');
  const expected = await fetchItems('/experiences?q=wine&budget=free&radiusKm=20');
  await page.getByRole('button', { name: `Show ${expected.length} result` }).click();
  await see(`${expected.length} found`);
  await cards().first().waitFor();
  for (const text of await cards().allTextContents())
    expect(expected.some(({ title }) => text.includes(title))).toBe(true);
});

test('a custom date range finds its event, and Clear filters leaves no dead end', async () => {
  const { page, button, cards, see, tab } = await app.openFeed();
  await tab('Search');
  await page.getByLabel('Search by name').fill('saturday lantern walk');
  await button('Filters').click();
  await page.getByLabel('Pick dates').click();
  await page.getByLabel('First day').fill('2027-01-09');
  await button('Show 1 result').waitFor();
  await page.getByLabel('First day').fill('2027-01-10');
  await button('Show 0 results').click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await see('No matches');
  await see('1 without the dates');
  await button('Clear filters').click();
  expect(await cards().first().textContent()).toContain('Saturday Lantern Walk');
});

test('a category tile leads to its tags, and a town name to that town', async () => {
  const { page, button, cards, see, tab } = await app.openFeed();
  await tab('Search');
  await page.getByRole('button', { name: /^Outdoor \d/ }).click();
  await page.getByLabel('Beach', { exact: true }).click();
  const beaches = await fetchItems('/experiences?category=outdoor&tag=beach&radiusKm=100');
  await see(`${beaches.length} found`);
  expect(await cards().first().textContent()).toContain(beaches[0].title);
  await page.getByLabel('Search by name').fill('eThekwini');
  await button('Go to Durban, KwaZulu-Natal').click();
  await tab('Feed');
  await button('Change location: Durban').waitFor();
});

test('an approximate fix in Soweto loads the feed', async () => {
  const { button, cards, see } = await app.open(atPosition(-26.2678, 27.8585));
  await button('Use my location').click();
  await see('Nearest first');
  expect(await cards().first().textContent()).toMatch(/\d k?m/);
});

test('a fix in London opens the picker, saying why', async () => {
  const { page, button } = await app.open(atPosition(51.5, -0.12));
  await button('Use my location').click();
  expect(await page.getByRole('alert').textContent()).toContain('outside South Africa');
});

test('a fix that never comes opens the picker', async () => {
  const { page, button } = await app.open(atPosition(-26, 28));
  await page.evaluate('navigator.geolocation.getCurrentPosition = () => {}');
  await button('Use my location').click();
  expect(await page.getByRole('alert').textContent()).toContain("couldn't find your position");
});

test('an empty feed offers a distance that reaches something', async () => {
  const { page, button, cards, see, chooseTown } = await app.openFeed();
  await button('Change location: Stellenbosch').click();
  await chooseTown('Kenhardt', 'Kenhardt');
  await button('Within 100 km').click();
  await page.getByLabel('10 km', { exact: true }).click();
  await see('Nothing here yet — try a wider distance');
  await page.getByRole('button', { name: /^Show within/ }).click();
  expect(await cards().first().textContent()).toContain(' km');
});

test('Back keeps the scroll position, and a restart without the server keeps cards and hearts', async () => {
  const { page, button, cards, see, tab } = await app.openFeed();
  const [{ title }] = await fetchItems('/feed?');
  await button(`Save ${title}`).click();
  const card = cards().filter({ hasText: title });
  await card.click({ trial: true });
  const before = await card.boundingBox();
  await card.click();
  await see('Nearby');
  expect(page.url()).toMatch(/\/experiences\/[\da-f-]{36}$/);
  await button('Back').click();
  await see('Nearest first');
  expect(await card.boundingBox()).toEqual(before);

  await eventually(
    () => page.evaluate('localStorage["query-cache"]?.includes("detail") ?? false'),
    true,
  );
  await page.route('**/api/**', (route) => route.abort());
  await page.clock.setSystemTime(WEDNESDAY + HOUR_MS);
  await page.reload();
  await see('Offline');
  await button(`Unsave ${title}`).waitFor();
  await card.click();
  await see('Nearby');
  await button('Back').click();

  await tab('Search');
  await page.getByLabel('Search by name').fill(title);
  await see('1 found');
});

test('feed pills narrow the rails and the list to a category, a tag or an occasion', async () => {
  const { page, cards, see, tab, button } = await app.openFeed();
  const choose = (name) => page.getByRole('checkbox', { name, exact: true }).click();
  for (const [name, query] of [
    ['Outdoor', 'category=outdoor'],
    ['Hike', 'category=outdoor&tag=hike'],
    ['All', ''],
    ['Rainy day', 'tag=rainy-day'],
  ]) {
    await choose(name);
    const { rails, items } = (
      await app.server.call('get', `/feed?lat=${STELLENBOSCH.lat}&lng=${STELLENBOSCH.lng}&${query}`)
    ).body;
    await cards().first().filter({ hasText: items[0].title }).waitFor();
    expect(
      await page
        .getByRole('region', { name: 'This weekend' })
        .getByRole('link')
        .first()
        .textContent(),
    ).toContain(rails.thisWeekend[0].title);
  }
  await tab('Search');
  await button('Ideas: With kids').click();
  await see(
    `${(await app.server.call('get', '/experiences?lat=-33&lng=19&tag=kids')).body.total} found`,
  );
});

test('a return visit shows its cards with no connection at all', async () => {
  const { page, cards, see, setOffline } = await app.openFeed();
  await eventually(() => page.evaluate('localStorage["query-cache"]?.includes("rails")'), true);
  await page.goto('about:blank');
  await setOffline(true);
  await page.goto(app.server.url);
  await see('Offline');
  expect(await cards().first().textContent()).toMatch(/\d k?m/);
});

test('coming back to the app hours later reads the GPS again', async () => {
  const { page, button, see } = await app.open(atPosition(-33.925, 18.424));
  const setVisibility = (state) =>
    page.evaluate(`Object.defineProperty(document, 'visibilityState', { value: '${state}', configurable: true });
      document.dispatchEvent(new Event('visibilitychange', { bubbles: true }))`);
  await button('Use my location').click();
  await see('Near Cape Town');
  await setVisibility('hidden');
  await page.context().setGeolocation({ latitude: -34.036, longitude: 23.047 });
  await page.clock.setSystemTime(WEDNESDAY + 6 * HOUR_MS);
  await setVisibility('visible');
  await eventually(() => button('Change location: Near Knysna').count(), 1);
});

test('"Open now" is asked again as time passes', async () => {
  const { page, pill, see, tab } = await app.openFeed();
  const asked = async () =>
    (await page.requests()).filter((request) => request.url().includes('openNow')).length;
  await tab('Search');
  await pill('Open now').click();
  await see('found');
  await page.clock.fastForward(HOUR_MS);
  await eventually(asked, 2);
});

test('a chip that is tapped far along the row stays in view', async () => {
  const { page, pill, tab } = await app.openFeed();
  await tab('Search');
  await pill('Dogs welcome').click();
  await eventually(async () => {
    const { x } = await pill('Dogs welcome').boundingBox();
    return x > 0 && x < page.viewportSize().width;
  }, true);
});
