import { curate } from '../server/__tests__/support/callers.js';
import { eventually } from '../server/__tests__/support/eventually.js';
import { picture } from '../server/__tests__/support/pictures.js';
import { useAppInBrowser } from './support/app.js';

const app = useAppInBrowser();

async function openConsole() {
  const curator = await app.server.signUpCurator();
  const phone = await app.open();
  await phone.button('Choose a town instead').click();
  await phone.chooseTown('Stell', 'Stellenbosch');
  await phone.signIn(curator);
  await phone.button('Curator console').click();
  return {
    ...phone,
    curator,
    stored: async () => (await curator.call('get', '/curator/experiences')).body.items,
    async addPhoto(buffer) {
      const chooser = phone.page.waitForEvent('filechooser');
      await phone.button('Add photos').click();
      await (await chooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
      await phone.see('Sent when you save');
    },
    async fillMarket(title) {
      await phone.button('New experience').click();
      await phone.field('Title').fill(title);
      await phone.pill('Markets').click();
      await phone.pill('Free').click();
      await phone.button('Place the pin on the map').click();
      await phone.button('Place the pin here').click();
    },
  };
}

test("acceptance 2: from an empty catalogue, a curator's market with a photo reaches a guest's feed", async () => {
  expect((await app.server.call('get', '/experiences?lat=-33&lng=19')).body.total).toBe(0);
  const { addPhoto, button, field, fillMarket, pill, see, stored } = await openConsole();
  await fillMarket('Oak Lane Market');
  await addPhoto(await picture().jpeg().toBuffer());
  await button('Add a repeat').click();
  await pill('Last').click();
  await field('repeat 1 opens').fill('830');
  await field('Lowest price (R)').fill('20,50');
  await button('Publish').click();
  await see('A free experience cannot have a price');
  await field('Lowest price (R)').fill('');
  await button('Publish').click();
  await see(/^Published · Markets/);
  expect(await stored()).toMatchObject([
    { town: 'Stellenbosch', province: 'Western Cape', repeats: [{ week: -1, opens: '08:30' }] },
  ]);

  const guest = await app.openFeed();
  const near = guest.page.getByRole('region', { name: 'Near you' });
  expect(await near.textContent()).toContain('Oak Lane Market');
  await near.locator('img[src^="/media/"]').waitFor();
});

test('a half-filled form survives a restart, and a failed upload keeps a draft until its retry', async () => {
  const { page, addPhoto, button, field, fillMarket, see, stored } = await openConsole();
  await fillMarket('Night Market');
  await addPhoto(await picture('navy').jpeg().toBuffer());
  await page.reload();
  expect(await field('Title').inputValue()).toBe('Night Market');

  await page.route('**/photos', (route) => route.abort());
  await button('Publish').click();
  await see('Kept on this phone');
  const progress = async () =>
    (await stored()).map(({ status, photos }) => [status, photos.length]);
  expect(await progress()).toEqual([['draft', 0]]);
  await page.unroute('**/photos');
  await eventually(progress, [['published', 1]]);
});

test('a photo that is cut short is refused under its field, and the item stays a draft', async () => {
  const { addPhoto, button, fillMarket, see, stored } = await openConsole();
  await fillMarket('Broken Market');
  const whole = await picture().jpeg().toBuffer();
  await addPhoto(whole.subarray(0, whole.length - 300));
  await button('Publish').click();
  await see('A photo must be a whole JPEG');
  expect(await stored()).toMatchObject([{ status: 'draft' }]);
  await button('Remove photo 1').click();
  await button('Publish').click();
  await see(/^Published · Markets/);
});

test("edits made offline collapse into one, and a stale one keeps the form's text", async () => {
  const { page, button, curator, field, see, setOffline, stored } = await openConsole();
  await curate(curator, { title: 'First name' });
  await page.reload();
  const rename = async (from, to) => {
    await page.getByRole('link', { name: new RegExp(from) }).click();
    await field('Title').fill(to);
    await button('Save').click();
  };
  await rename('First name', 'Second name');
  await see('Saved');
  await setOffline(true);
  for (const [from, to] of [
    ['Second', 'Third'],
    ['Third', 'Fourth'],
    ['Fourth', 'Fifth'],
  ])
    await rename(from, `${to} name`);
  await see('Waiting to be sent');
  await setOffline(false);
  await eventually(async () => (await stored())[0].title, 'Fifth name');

  await page.getByRole('link', { name: /Fifth name.*Published/ }).click();
  await field('Title').fill('My name');
  const [item] = await stored();
  await curator.call('put', `/curator/experiences/${item.id}`, { ...item, title: 'Their name' });
  await button('Save').click();
  await see('Someone else has changed');
  expect(await field('Title').inputValue()).toBe('My name');
  await button('Keep my version over theirs').click();
  await button('Keep my version over theirs').waitFor({ state: 'detached' });
  await button('Save').click();
  await eventually(async () => (await stored())[0].title, 'My name');
});

test('typed coordinates take the town and province with them', async () => {
  const { button, field, fillMarket, see, stored } = await openConsole();
  await fillMarket('Moved Market');
  await field('Latitude').fill('-29,858');
  await field('Longitude').fill('31,029');
  await button('Publish').click();
  await see(/^Published · Markets/);
  expect(await stored()).toMatchObject([{ town: 'Durban', province: 'KwaZulu-Natal' }]);
});
