/** Checks that run over the table of calls, so that a new call cannot be left out. */
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { CALLS } from '../src/routes/calls.js';
import { describeApi } from '../src/routes/openApi.js';
import { MARKET, PASSWORD, curate, photoForm } from './support/callers.js';
import { picture } from './support/pictures.js';
import { readTables } from './support/readTables.js';
import { startTestServer } from './support/testServer.js';

const ENDS_THE_SESSION = ['delete /me', 'delete /sessions/current'];
const nameOf = ({ method, path }) => `${method} ${path}`;
const CASES = CALLS.map((call) => [nameOf(call), call]);
let server, photo;

/** A curator with a draft, a published item, and a collection and marks that hold the published one. */
async function newOwner() {
  const owner = await server.signUpCurator();
  const draft = await curate(owner, { title: 'Secret Draft' }, []);
  const published = await curate(owner);
  const { storagePath } = (
    await owner.call('post', `/curator/experiences/${draft.id}/photos`, photoForm(photo))
  ).body;
  const collection = { id: randomUUID(), name: 'Secret Collection', experienceIds: [published.id] };
  await owner.call('post', '/me/merge', {
    saves: [published.id],
    hiddenItems: [published.id],
    hiddenCategories: ['food'],
    collections: [collection],
  });
  await owner.call('put', `/me/thumbs/${published.id}`);
  return { ...owner, draft, published, collection, storagePath };
}

/** A well-formed request, aimed at the owner's collection and one of their items. */
function requestFor({ method, path, schema, takesPhoto }, { collection, storagePath }, item) {
  const params = {
    id: item.id,
    experienceId: item.id,
    collectionId: collection.id,
    category: 'food',
    storagePath,
    token: collection.id,
  };
  const fields = {
    ...MARKET,
    updatedAt: item.updatedAt,
    id: item.id,
    bbox: '16,-35,33,-22',
    zoom: 5,
    name: 'Renamed',
    theme: 'dark',
    email: `${randomUUID()}@example.com`,
    password: PASSWORD,
    displayName: 'Someone',
    experienceIds: [item.id],
    storagePaths: [storagePath],
    saves: [item.id],
    collections: [{ ...collection, name: 'Taken', experienceIds: [item.id] }],
  };
  const body = takesPhoto ? photoForm(photo) : schema && method !== 'get' ? fields : undefined;
  return { params, fields, body, url: toUrl(path, params, method === 'get' && fields) };
}

const toUrl = (path, params, query) =>
  path.replace(/:(\w+)/g, (_, name) => encodeURIComponent(params[name])) +
  (query ? `?${new URLSearchParams(query)}` : '');

beforeAll(async () => {
  server = await startTestServer();
  photo = await picture().resize(30).jpeg().toBuffer();
});
afterAll(() => server.close());

test.each(CASES)('%s lets nobody read or change what is not theirs', async (name, call) => {
  const owner = await newOwner();
  const ownersRows = async () =>
    Object.values(await readTables(server.stores.db))
      .flat()
      .filter((row) =>
        [owner.id, owner.collection.id, owner.draft.id].some((id) => row.includes(id)),
      );
  const before = await ownersRows();

  const isPrivate = ['member', 'curator'].includes(call.access);
  const isCollectionCall = call.path.includes(':collectionId');
  const strangers = [
    [server, isPrivate && 401],
    [await server.signUp(), call.access === 'curator' ? 403 : isCollectionCall && 404],
    [
      await server.signUpCurator(),
      (isCollectionCall || call.path.startsWith('/curator/experiences/')) && 404,
    ],
  ];
  for (const [stranger, refusal] of strangers) {
    const { url, body } = requestFor(call, owner, owner.draft);
    const reply = await stranger.call(call.method, url, body);
    const afterwards = await stranger.call('get', '/me');
    expect(reply.status).toBe(refusal || Math.min(reply.status, 499));
    expect(JSON.stringify([reply.body, afterwards.body])).not.toMatch(
      new RegExp(`Secret|${owner.email}|${owner.id}`),
    );
  }
  expect(await ownersRows()).toEqual(before);

  const { url, body } = requestFor(call, owner, owner.published);
  const expected = { 'post /sessions': /401/, 'get /shared/:token': /404/ }[name] ?? /20[04]/;
  expect(String((await owner.call(call.method, url, body)).status)).toMatch(expected);
});

test('a draft that is archived unpublished stays invisible', async () => {
  const { id } = await curate(await server.signUpCurator(), {}, ['archive']);
  expect((await server.call('get', `/cards?id=${id}`)).body).toEqual({ cards: [] });
});

test.each(CASES.filter(([name]) => !ENDS_THE_SESSION.includes(name)))(
  '%s survives malformed and oversized input',
  async (name, call) => {
    const owner = await newOwner();
    const { params, fields } = requestFor(call, owner, owner.published);
    const oddValue = fc.oneof(
      fc.jsonValue({ maxDepth: 2 }),
      fc.constantFrom(
        '\0',
        '\ud800',
        "'; --",
        '%',
        '__proto__',
        '1e999',
        -1,
        2 ** 53,
        'x'.repeat(5000),
        Array(6000).fill(0),
        [null],
        [{}],
      ),
    );
    const fieldName = fc.constantFrom('title', ...Object.keys(call.schema?.shape ?? {}));
    const rawBody = fc.constantFrom(
      '{',
      'null',
      '[]',
      '['.repeat(100_000),
      `{"a":"${'x'.repeat(1_100_000)}"}`,
    );
    const header = fc.constantFrom(
      {},
      { 'Change-Id': 'x' },
      { 'Content-Type': 'multipart/form-data; boundary=x' },
      { 'Content-Type': 'application/json; charset=x' },
      { 'Content-Encoding': 'gzip' },
    );
    const sometimes = (arbitrary) =>
      fc.oneof({ weight: 4, arbitrary: fc.constant(undefined) }, { weight: 1, arbitrary });
    const property = fc.asyncProperty(
      fieldName,
      oddValue,
      sometimes(oddValue),
      sometimes(rawBody),
      sometimes(header),
      async (field, value, param, raw, headers) => {
        const asText = (given) =>
          (typeof given === 'string' ? given.toWellFormed() : JSON.stringify(given)).slice(0, 5000);
        const oddParams =
          param === undefined ? params : new Proxy({}, { get: () => `-${asText(param)}` });
        const url = toUrl(
          call.path,
          oddParams,
          call.method === 'get' && { ...fields, [field]: asText(value) },
        );
        const body = call.method === 'get' ? undefined : (raw ?? { ...fields, [field]: value });
        expect((await owner.call(call.method, url, body, headers)).status).toBeLessThan(500);
      },
    );
    await fc.assert(property, { seed: 2027, numRuns: call.schema ? 80 : 15 });
  },
);

test('the OpenAPI file is current (node scripts/writeOpenApi.js)', () => {
  expect(
    JSON.parse(readFileSync(new URL('../../docs/openapi.json', import.meta.url), 'utf8')),
  ).toEqual(describeApi());
});
