import { randomUUID } from 'node:crypto';
import { PASSWORD } from '../server/__tests__/support/callers.js';
import { eventually } from '../server/__tests__/support/eventually.js';
import { useAppInBrowser } from './support/app.js';
import { centreOf } from './support/controls.js';
import { SMALL_CATALOGUE, idsByTitle } from './support/smallCatalogue.js';

let ids;
const app = useAppInBrowser(async (server) => {
  await server.importText(SMALL_CATALOGUE);
  ids = await idsByTitle(server);
});

const libraryOf = async (member) => (await member.call('get', '/me')).body;
const countOf = async (title) =>
  (await app.server.call('get', `/experiences/${ids[title]}`)).body.thumbsCount;

async function signedInPhone(member) {
  const phone = await app.openFeed();
  await phone.signIn(member);
  await phone.tab('Feed');
  return phone;
}

test('acceptance 4: a thumbs-up takes 4 to 5, and a second tap back to 4', async () => {
  for (let others = 0; others < 4; others++)
    await (await app.server.signUp()).call('put', `/me/thumbs/${ids['Old Mill']}`);
  const { card, button } = await signedInPhone(await app.server.signUp());
  await card('Old Mill').click();
  await button('Thumbs up, 4').click();
  await eventually(() => countOf('Old Mill'), 5);
  await button('Remove thumbs up, 5').click();
  await eventually(() => countOf('Old Mill'), 4);
  await button('Thumbs up, 4').waitFor();
});

test("acceptance 5: a guest's thumbs-up asks them to sign in, and counts nothing", async () => {
  const { card, button, see } = await app.openFeed();
  await card('Corner Kafee').click();
  await button('Thumbs up, 0').click();
  await see('Sign in to give a thumbs-up');
  await button('Cancel').click();
  await button('Thumbs up, 0').waitFor();
  expect(await countOf('Corner Kafee')).toBe(0);
});

test('acceptance 7: hiding food takes it from Feed, Search and Map, until it is unhidden', async () => {
  const { page, card, cards, button, field, longPress, see, tab } = await app.openFeed();
  async function expectFood(isShown) {
    await tab('Feed');
    await eventually(
      async () => (await page.getByRole('link', { name: /Corner Kafee/ }).count()) > 0,
      isShown,
    );
    await tab('Search');
    await field('Search by name').fill('kafee');
    await see(isShown ? '1 found' : 'No matches');
    expect(await cards().count()).toBe(Number(isShown));
    await field('Search by name').fill('');
    await tab('Map');
    await button('Old Mill').waitFor();
    await eventually(() => page.getByTestId('pin-food').count(), isShown ? 2 : 0);
  }
  await expectFood(true);
  await tab('Feed');
  await longPress(card('Corner Kafee'));
  await button('Hide category').click();
  await expectFood(false);
  await tab('Profile');
  await button('Unhide Food').click();
  await expectFood(true);
});

test('a hidden item can be undone, keeps its heart, and is listed in Profile', async () => {
  const { card, button, longPress, see, tab } = await app.openFeed();
  await button('Save Old Mill').click();
  await longPress(card('Old Mill'));
  await button('Hide this').click();
  await card('Old Mill').waitFor({ state: 'detached' });
  await button('Undo').click();
  await card('Old Mill').click();
  await button('Hide from my lists').click();
  await button('Hide this').click();
  await button('Back').click();
  await tab('Saved');
  await see('1 heart left out');
  await tab('Profile');
  await button('Hidden items').click();
  await button('Unhide Old Mill').click();
  await button('Back').click();
  await tab('Saved');
  expect(await card('Old Mill').textContent()).toContain('Culture');
});

test("acceptance 8: a guest's three hearts and collection are on a second device after signing in", async () => {
  const titles = ['Old Mill', 'Corner Kafee', 'Fern Walk'];
  const member = { email: 'new.member@example.com' };
  const { card, button, field, see, tab } = await app.openFeed();
  for (const title of titles) await button(`Save ${title}`).click();
  await card('Fern Walk').click();
  await button('Add to collection').click();
  await button('New collection').click();
  await field('Collection name').fill('Sunday');
  await button('Create').click();
  await button('Done').click();
  await button('Back').click();

  await tab('Profile');
  await button('Sign in').click();
  await button('New here? Create an account').click();
  await field('Display name').fill('New Member');
  await field('E-mail').fill(member.email);
  await button('Create account').click();
  await see('A password needs at least 8 characters');
  await field('Password').fill(PASSWORD);
  await button('Create account').click();
  await see('Signed in as');

  const second = await signedInPhone(member);
  await second.tab('Saved');
  for (const title of titles) await second.card(title).waitFor();
  await second.pill('Collections').click();
  await second.page.getByRole('link', { name: /Sunday/ }).click();
  await second.button('Options for Fern Walk').waitFor();

  await button('Sign out').click();
  await tab('Saved');
  await see('Tap the heart to save');
  expect(await second.text('1 item').count()).toBeGreaterThan(0);
});

test('acceptance 9: a shared link shows the same order signed out, and nothing once revoked', async () => {
  const owner = await app.server.signUp('The Owner');
  const experienceIds = ['Old Mill', 'Corner Kafee', 'Fern Walk'].map((title) => ids[title]);
  await owner.call('post', '/me/merge', {
    collections: [{ id: randomUUID(), name: 'Day trip', experienceIds }],
  });
  const { page, button, drag, pill, see, tab } = await signedInPhone(owner);
  await tab('Saved');
  await pill('Collections').click();
  await page.getByRole('link', { name: /Day trip/ }).click();
  const handle = page.getByTestId('drag-handle').first();
  await handle.click({ trial: true });
  await page.waitForTimeout(500);
  await drag(await centreOf(handle), 0, 170);
  await eventually(
    async () => (await libraryOf(owner)).collections[0].experienceIds,
    [...experienceIds.slice(1), experienceIds[0]],
  );
  await button('Share').click();
  const link = await page.getByTestId('link').textContent();

  const recipient = await app.open({}, link);
  expect(await recipient.page.getByRole('heading', { level: 2 }).allTextContents()).toEqual([
    'Corner Kafee',
    'Fern Walk',
    'Old Mill',
  ]);
  await recipient.page.getByRole('link', { name: 'Open in browser' }).click();
  await recipient.see('Shared by The Owner');
  expect((await recipient.rows().allTextContents()).join()).toMatch(
    /Corner Kafee.*Fern Walk.*Old Mill/,
  );
  await recipient.button('Save a copy').click();
  await recipient.button('Sign in').click();
  const copier = await app.server.signUp();
  await recipient.fillSignIn(copier);
  await recipient.button('Save a copy').click();
  await eventually(
    async () => (await libraryOf(copier)).collections.map((each) => each.experienceIds.length),
    [3],
  );

  await button('Stop sharing').click();
  await see('The link no longer works');
  for (const url of [link, link.replace('/s/', '/shared/')]) {
    await recipient.page.goto(url);
    await recipient.see('No longer shared');
  }
});

test('acceptance 11: offline, the feed keeps its cards and a heart syncs on reconnecting', async () => {
  const member = await app.server.signUp();
  const { card, button, see, setOffline, tab } = await signedInPhone(member);
  await setOffline(true);
  await see('Offline');
  await button('Save Corner Kafee').click();
  await tab('Saved');
  await card('Corner Kafee').waitFor();
  await tab('Profile');
  await button('Sign out').click();
  await see('1 change on this phone will be lost');
  await button('Cancel').click();
  expect((await libraryOf(member)).saves).toEqual([]);
  await setOffline(false);
  await eventually(async () => (await libraryOf(member)).saves, [ids['Corner Kafee']]);
});

test('saved items open without the server, and an archived one is greyed', async () => {
  const member = await app.server.signUp();
  const id = randomUUID();
  await app.server.importText(
    `id,title,category,budget,lat,lng\n${id},Closed Kiln,culture,R,-30,25`,
  );
  await member.call('post', '/me/merge', { saves: [id, ids['Old Mill']] });
  await app.server.importText(`id,status\n${id},archived`);
  const { page, card, rows, see, tab } = await signedInPhone(member);
  await eventually(() => page.evaluate(`"card:${id}" in localStorage`), true);
  await page.route('**/api/**', (route) => route.abort());
  await page.reload();
  await tab('Saved');
  expect(await rows().textContent()).toMatch(/Closed Kiln.*No longer available/);
  await card('Old Mill').click();
  await see('Stone wheels and a water race');
});

test("two tabs keep each other's hearts, and deleting the account leaves a guest", async () => {
  const member = await app.server.signUp();
  const { page, button, see, tab } = await signedInPhone(member);
  const other = await page.context().newPage();
  await other.goto(app.server.url);
  await other.getByRole('button', { name: 'Save Old Mill' }).click();
  await button('Unsave Old Mill').waitFor();
  await tab('Profile');
  await button('Delete account').click();
  await button('Delete for good').click();
  await see('Guest');
  expect((await member.call('get', '/me')).status).toBe(401);
});
