import { mkdtemp } from 'node:fs/promises';
import { join } from 'node:path';
import request from 'supertest';
import { lockFolder } from '../src/data/folderLock.js';
import { startTestServer } from './support/testServer.js';

const HEADINGS = 'title,category,budget,lat,lng';
let server;
const get = (path) => request(server.url).get(`/api/v1${path}`);
const named = async (q) => (await get(`/experiences?lat=-29&lng=31&q=${q}`)).body.items;

beforeAll(async () => {
  server = await startTestServer(() => Date.parse('2027-01-06T10:00+02:00'));
});
afterAll(() => server.close());

test('45 stalls at one point come in pages of 20, 20 and 5', async () => {
  await server.importText(
    [HEADINGS, ...Array.from({ length: 45 }, (_, n) => `Stall ${n},market,R,-29.5,31.1`)].join(
      '\n',
    ),
  );
  const pages = [];
  for (let cursor = ''; cursor !== null;) {
    const { body } = await get(`/feed?lat=-29.5&lng=31.1&radiusKm=1&cursor=${cursor}`);
    pages.push(body.items);
    cursor = body.nextCursor;
  }
  expect(pages.map((page) => page.length)).toEqual([20, 20, 5]);
  expect(new Set(pages.flat().map((card) => card.id)).size).toBe(45);
});

test.each([
  ['lng=18', 'lat'],
  ['lat=-33&lng=east', 'lng'],
  ['lat=-33&lng=18&category=shops', 'category'],
  ['lat=-33&lng=18&cursor=12_x', 'cursor'],
])('/feed?%s gets a 422 naming %s', async (query, field) => {
  const { status, body } = await get(`/feed?${query}`);
  expect([status, Object.keys(body.error.fields)]).toEqual([422, [field]]);
});

test.each([
  [`q=${'a'.repeat(101)}`, 'q'],
  ['from=2027-03-02&to=2027-03-01', 'to'],
  ['from=2027-01-01&to=2028-06-01', 'to'],
])('a search past a limit gets a 422 (%#)', async (query, field) => {
  const { status, body } = await get(`/experiences?lat=-33&lng=18&${query}`);
  expect([status, Object.keys(body.error.fields)]).toEqual([422, [field]]);
});

test('a malformed body or path shows no internals', async () => {
  const posted = await request(server.url).post('/api/v1/feed').type('json').send('{"lat":');
  expect(posted.body.error.message).toBe('The body is not valid JSON');
  expect((await get('/experiences/%E0%A4')).body.error.message).toBe('Bad Request');
});

test('detail has its coming dates and neighbours, until it is archived', async () => {
  await server.importText(
    `${HEADINGS},repeats\nHill Fair,market,free,-26,28,last Saturday 09:00-14:00\nHill Cafe,food,R,-26.01,28,`,
  );
  const [{ id }] = await named('hill+fair');
  const { body } = await get(`/experiences/${id}`);
  expect(body.occurrences[0].startsAt).toBe('2027-01-30T07:00:00.000Z');
  expect(body.nearby).toMatchObject([{ title: 'Hill Cafe', distanceM: 1112 }]);

  await server.importText(`id,status\n${id},archived`);
  expect((await get(`/experiences/${id}`)).status).toBe(404);
  expect(await named('hill+fair')).toEqual([]);
});

test('a data folder has one holder at a time', async () => {
  const folder = await mkdtemp(join(server.dataDir, 'other-'));
  const unlock = await lockFolder(folder);
  expect(await lockFolder(folder)).toBeNull();
  await unlock();
});
