/** Signal that fails or stalls while the phone still reports a connection. */
import { eventually } from '../server/__tests__/support/eventually.js';
import { importSamples } from '../server/src/importer/samples.js';
import { useAppInBrowser } from './support/app.js';

const app = useAppInBrowser(async (server) => {
  await importSamples(server.stores);
  await server.catchUp();
});

test('a next page that failed is said to have, and comes by itself when the signal does', async () => {
  const { page, cards, text } = await app.openFeed();
  await page.route('**/api/**', (route) => route.abort());
  await cards().first().hover();
  await eventually(async () => {
    await page.mouse.wheel(0, 1000);
    return text("We couldn't load more").count();
  }, 1);

  const nextPage = page.waitForResponse(/cursor=/, { timeout: 60_000 });
  await page.unroute('**/api/**');
  await page.clock.fastForward(15_000);
  expect((await nextPage).status()).toBe(200);
});

test('a photo that failed is fetched again', async () => {
  const { page, see } = await app.openFeed();
  await page.route('**/media/**', (route) => route.abort());
  await Promise.all([page.waitForEvent('requestfailed'), page.reload()]);
  await see('Nearest first');
  const photosShown = () =>
    page.locator('img').evaluateAll((images) => images.some((image) => image.naturalWidth > 0));
  expect(await photosShown()).toBe(false);
  await page.unroute('**/media/**');
  await eventually(photosShown, true);
});

test("a stalled search is answered from the phone, not with the last search's results", async () => {
  const { page, cards, field, see, tab } = await app.openFeed();
  await tab('Search');
  await field('Search by name').fill('market');
  await see('found');
  await page.route('**/api/**', () => {});
  await field('Search by name').fill('museum');
  await see('Slow signal');
  expect(await cards().first().textContent()).toMatch(/museum/i);
});

test('a town that is not on the phone is not said to be empty', async () => {
  const { page, button, cards, chooseTown, see } = await app.openFeed();
  await page.route('**/api/**', (route) => route.abort());
  await button('Change location: Stellenbosch').click();
  await chooseTown('Durban', 'Durban');
  await see("We couldn't load this");
  await page.unroute('**/api/**');
  await page.clock.fastForward(15_000);
  expect(await cards().first().textContent({ timeout: 60_000 })).toMatch(/\d k?m/);
});
