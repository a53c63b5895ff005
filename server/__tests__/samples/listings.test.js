import { DAY_MS, sastInstant, townNamed } from '@local-experiences/domain';
import {
  archiveSamples,
  countByProvinceAndCategory,
  countPublishedSamples,
} from '../../src/data/experiences.js';
import { importSamples } from '../../src/importer/samples.js';
import { startTestServer } from '../support/testServer.js';

const CITIES =
  'Johannesburg,Cape Town,Durban,Gqeberha,Bloemfontein,Polokwane,Mbombela,Rustenburg,Kimberley'.split(
    ',',
  );
let server, report;

beforeAll(async () => {
  server = await startTestServer();
  report = await importSamples(server.stores);
  await server.catchUp();
}, 120_000);
afterAll(() => server.close());

test('every sample loads cleanly, with three of each category in each province', async () => {
  expect(report).toMatchObject({ updated: 0, refused: [], warnings: [] });
  const cells = await countByProvinceAndCategory(server.stores.db);
  expect(cells.filter(({ count }) => count >= 3)).toHaveLength(9 * 7);
});

test.each(CITIES)('%s has all three rails on every morning of a year', (city) => {
  const { lat, lng } = townNamed(city);
  const mornings = Array.from(
    { length: 366 },
    (_, day) => sastInstant('2029-01-01', '08:00') + day * DAY_MS,
  );
  const hasEmptyRail = (now) =>
    Object.values(JSON.parse(server.catalogue.feed({ lat, lng }, now)).rails).some(
      (rail) => rail.length === 0,
    );
  expect(mornings.filter(hasEmptyRail)).toEqual([]);
});

test('a real listing replaces its sample, and outlasts loading and removing the samples', async () => {
  const museum = async () =>
    (await server.call('get', '/experiences?lat=-26&lng=28&similar=false&q=apartheid museum')).body
      .items;
  await server.importText('title,lat,lng,phone\nApartheid Museum,-26.2378,28.009,011 555 0100');
  const [sample] = await museum();
  expect(sample).toMatchObject({ isSample: true, category: 'culture' });

  await server.importText(
    'title,category,budget,lat,lng\nApartheid Museum,culture,R,-26.2378,28.009',
  );
  expect(await importSamples(server.stores)).toMatchObject({ added: 0, updated: 0 });
  expect(await archiveSamples(server.stores.db)).toBe(report.added - 1);
  await server.catchUp();
  expect(await museum()).toMatchObject([
    { id: sample.id, isSample: false, budget: 'R', hours: [] },
  ]);
});

test('removed samples stay removed when loaded again', async () => {
  await archiveSamples(server.stores.db);
  await importSamples(server.stores);
  expect(await countPublishedSamples(server.stores.db)).toBe(0);
}, 120_000);
