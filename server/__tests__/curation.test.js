import { randomUUID } from 'node:crypto';
import { MARKET, curate, photoForm } from './support/callers.js';
import { picture } from './support/pictures.js';
import { startTestServer } from './support/testServer.js';

let server, curator;
const pathOf = ({ id }) => `/curator/experiences/${id}`;
const upload = (item, bytes) => curator.call('post', `${pathOf(item)}/photos`, photoForm(bytes));
const refusal = ({ status, body }) => [status, ...Object.keys(body.error.fields)];

beforeAll(async () => {
  server = await startTestServer();
  curator = await server.signUpCurator();
});
afterAll(() => server.close());

test('a draft needs only a title, and publishing names what is missing', async () => {
  const path = pathOf({ id: randomUUID() });
  expect(
    (await curator.call('put', path, { title: 'An idea', status: 'published' })).body.status,
  ).toBe('draft');
  expect(refusal(await curator.call('post', `${path}/publish`))).toEqual([
    422,
    'category',
    'budget',
    'lat',
  ]);
});

test('publishing shows at once, the pin gives the town, and an edit is checked as for publishing', async () => {
  const item = await curate(curator);
  expect((await server.call('get', `/experiences/${item.id}`)).body).toMatchObject({
    town: 'Stellenbosch',
    province: 'Western Cape',
  });
  expect(refusal(await curator.call('put', pathOf(item), { ...item, priceMinCents: 500 }))).toEqual(
    [422, 'priceMinCents'],
  );
  await curator.call('post', `${pathOf(item)}/archive`);
  expect((await server.call('get', `/experiences/${item.id}`)).status).toBe(404);
});

test('a stale edit gets 409, but a repeat, a thumb or an upload does not make one', async () => {
  const item = await curate(curator);
  await curator.call('put', `/me/thumbs/${item.id}`);
  await upload(item, await picture().png().toBuffer());
  const statuses = [];
  for (const title of ['Second name', 'Second name', 'Third name'])
    statuses.push((await curator.call('put', pathOf(item), { ...item, title })).status);
  expect(statuses).toEqual([200, 200, 409]);
});

test('up to eight photos are kept once each, and can be reordered and removed', async () => {
  const item = await curate(curator);
  const replies = [];
  for (const red of [0, 0, 1, 2, 3, 4, 5, 6, 7, 8])
    replies.push(
      await upload(
        item,
        await picture({ r: red * 30, g: 0, b: 0 })
          .jpeg()
          .toBuffer(),
      ),
    );
  expect(replies[0].body).toMatchObject({ width: 600, height: 400 });
  expect(refusal(replies.pop())).toEqual([422, 'photo']);

  const [first, , second, third] = replies.map(({ body }) => body.storagePath);
  await curator.call('put', `${pathOf(item)}/photos/order`, { storagePaths: [third] });
  const { photos } = (await curator.call('delete', `${pathOf(item)}/photos/${first}`)).body;
  expect([photos.length, photos[0].storagePath, photos[1].storagePath]).toEqual([7, third, second]);
  const cover = await fetch(
    server.url + (await server.call('get', `/experiences/${item.id}`)).body.photo.cardUrl,
  );
  expect([cover.url, cover.headers.get('cache-control')]).toEqual([
    expect.stringContaining(third),
    expect.stringContaining('immutable'),
  ]);
});

test('an unusable file is refused with the reason, and the item stays published', async () => {
  const item = await curate(curator);
  const huge = await picture().jpeg().toBuffer();
  // Only the header claims 12,000 by 12,000.
  huge.fill(
    Buffer.from([0x2e, 0xe0]),
    huge.indexOf('\xff\xc0', 0, 'latin1') + 5,
    huge.indexOf('\xff\xc0', 0, 'latin1') + 9,
  );
  for (const [bytes, reason] of [
    [Buffer.from('not a picture'), 'JPEG, PNG or WebP'],
    [Buffer.alloc(0), 'JPEG, PNG or WebP'],
    [huge, 'pixel limit'],
    [Buffer.alloc(21_000_000), '20 MB'],
  ])
    expect((await upload(item, bytes)).body.error.fields.photo).toContain(reason);
  expect((await server.call('get', `/experiences/${item.id}`)).status).toBe(200);
});

test('the list goes by status and name, in pages', async () => {
  for (const number of [1, 2, 3])
    await curate(curator, { title: `Wêreld's Kafee ${number}` }, number < 3 ? [] : ['publish']);
  const list = async (cursor) =>
    (
      await curator.call(
        'get',
        `/curator/experiences?status=draft&q=werelds&limit=1&cursor=${cursor}`,
      )
    ).body;
  const first = await list('');
  expect([first, await list(first.nextCursor)]).toMatchObject([
    { items: [{ title: "Wêreld's Kafee 2" }] },
    { items: [{ title: "Wêreld's Kafee 1" }], nextCursor: null },
  ]);
});

test('an import skips an item that a curator has edited, unless told to overwrite', async () => {
  const id = randomUUID();
  const text = `id,title,category,budget,lat,lng\n${id},Imported Mill,culture,R,-30,25`;
  await server.importText(text);
  const { updatedAt } = (await curator.call('get', pathOf({ id }))).body;
  await curator.call('put', pathOf({ id }), { ...MARKET, updatedAt });
  expect(await server.importText(text)).toMatchObject({
    updated: 0,
    skipped: [expect.stringContaining('line 2')],
  });
  expect(await server.importText(text, undefined, { overwrite: true })).toMatchObject({
    updated: 1,
    skipped: [],
  });
});
