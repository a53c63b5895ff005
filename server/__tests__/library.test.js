import { randomUUID } from 'node:crypto';
import { MEMBER_LIMITS } from '@local-experiences/domain';
import { curate, photoForm } from './support/callers.js';
import { picture } from './support/pictures.js';
import { readTables } from './support/readTables.js';
import { startTestServer } from './support/testServer.js';

let server, curator, member, ids;
const me = async () => (await member.call('get', '/me')).body;

async function newCollection(name, experienceIds) {
  const path = `/me/collections/${randomUUID()}`;
  await member.call('put', path, { name });
  for (const id of experienceIds) await member.call('put', `${path}/items/${id}`);
  return path;
}

beforeAll(async () => {
  server = await startTestServer(undefined, { PUBLIC_URL: 'https://things.example' });
  curator = await server.signUpCurator();
  ids = [];
  for (const title of ['<img src=x> Mill', 'Kiln', 'Forge'])
    ids.push((await curate(curator, { title })).id);
});
beforeEach(async () => {
  member = await server.signUp('<b>Reader</b>');
});
afterAll(() => server.close());

test('fifty members tapping at once, with retries, leave the count equal to the rows', async () => {
  const { id } = await curate(curator);
  const members = await Promise.all(Array.from({ length: 50 }, () => server.signUp()));
  const twice = (call, method) => Promise.all([1, 2].map(() => call(method, `/me/thumbs/${id}`)));
  await Promise.all(
    members.map(async ({ call }, number) => {
      await twice(call, 'put');
      if (number % 5 === 0) await twice(call, 'delete');
    }),
  );
  const { thumbs } = await readTables(server.stores.db, ['thumbs']);
  expect(thumbs.filter((row) => row.includes(id))).toHaveLength(40);
  expect((await server.call('get', `/experiences/${id}`)).body.thumbsCount).toBe(40);
});

test('a thumbs-up whose reply is lost raises the count by one', async () => {
  const send = () =>
    member.call('put', `/me/thumbs/${ids[1]}`, undefined, { 'Change-Id': `${member.id}.1` });
  await send();
  expect((await send()).body).toEqual({ thumbsCount: 1 });
});

test('a retry does not bring back what another phone has removed since', async () => {
  const send = () =>
    member.call('put', `/me/saves/${ids[0]}`, undefined, { 'Change-Id': `${member.id}.1` });
  await send();
  await member.call('delete', `/me/saves/${ids[0]}`);
  expect([(await send()).status, (await me()).saves]).toEqual([204, []]);
});

test('a merge keeps its order, and ignores duplicates, unknown items and deleted collections', async () => {
  const deleted = await newCollection('Old', []);
  await member.call('delete', deleted);
  const kept = { id: randomUUID(), name: 'Trip', experienceIds: [ids[2], ids[0]] };
  const additions = {
    saves: [ids[1], ids[1], randomUUID(), ids[0]],
    hiddenCategories: ['food', 'food'],
    collections: [kept, { id: deleted.slice(-36), name: 'Old' }],
  };
  for (const round of [1, 2])
    expect([round, (await member.call('post', '/me/merge', additions)).status]).toEqual([
      round,
      204,
    ]);
  expect(await me()).toMatchObject({
    saves: [ids[1], ids[0]],
    hiddenCategories: ['food'],
    collections: [kept],
  });
  expect((await member.call('put', deleted, { name: 'Back' })).status).toBe(410);
});

test('a reorder ignores unknown ids and keeps unlisted items last', async () => {
  const path = await newCollection('Trip', ids);
  await member.call('put', `${path}/order`, { experienceIds: [randomUUID(), ids[2]] });
  expect((await me()).collections[0].experienceIds).toEqual([ids[2], ids[0], ids[1]]);
});

test('archived and ended items keep their cards, flagged', async () => {
  const occurrences = [{ startsAt: '2020-01-01T10:00:00Z', endsAt: '2020-01-01T12:00:00Z' }];
  const ended = await curate(curator, { category: 'event', occurrences });
  const archived = await curate(curator, {}, ['publish', 'archive']);
  await newCollection('Past', [ended.id, archived.id]);
  expect((await me()).cards).toMatchObject([
    { id: ended.id, hasEnded: true, isArchived: false },
    { id: archived.id, isArchived: true },
  ]);
});

test('one collection past the limit is refused, saying so', async () => {
  const collections = Array.from({ length: MEMBER_LIMITS.collections }, () => ({
    id: randomUUID(),
    name: 'Trip',
  }));
  await member.call('post', '/me/merge', { collections });
  const { status, body } = await member.call('put', `/me/collections/${randomUUID()}`, {
    name: 'One more',
  });
  expect([status, body.error.message]).toEqual([
    422,
    expect.stringContaining('at most 100 collections'),
  ]);
  expect((await me()).collections).toHaveLength(100);
});

test('a shared view has the order and a preview, no e-mail address, and markup as text, until revoked', async () => {
  await curator.call(
    'post',
    `/curator/experiences/${ids[2]}/photos`,
    photoForm(await picture().jpeg().toBuffer()),
  );
  const path = await newCollection('"><script>x</script>', [ids[2], ids[0]]);
  const { shareToken, url } = (await member.call('put', `${path}/share`)).body;
  expect(url).toBe(`https://things.example/s/${shareToken}`);
  const fetchPage = async () => (await fetch(`${server.url}/s/${shareToken}`)).text();

  const { body } = await server.call('get', `/shared/${shareToken}`);
  expect(body).toMatchObject({
    ownerName: '<b>Reader</b>',
    items: [{ id: ids[2] }, { id: ids[0] }],
  });
  const page = await fetchPage();
  expect(page).toMatch(
    /og:image"\s+content="https:\/\/things\.example\/media\/.*Open in app.*Forge.*&lt;img src=x&gt; Mill/s,
  );
  expect(page).not.toMatch(/<script|<b>|<img src=x/);
  expect(page + JSON.stringify(body)).not.toMatch(new RegExp(`${member.email}|${member.id}`));

  await member.call('delete', `${path}/share`);
  expect((await server.call('get', `/shared/${shareToken}`)).status).toBe(404);
  expect(await fetchPage()).toContain('No longer shared');
});
