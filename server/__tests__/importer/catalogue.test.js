import { randomUUID } from 'node:crypto';
import { readFile, readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { readExperiences, readPlaces } from '../../src/data/experiences.js';
import { exportRows } from '../../src/importer/exportRows.js';
import { importRows } from '../../src/importer/importRows.js';
import { readRows } from '../../src/importer/readRows.js';
import { picture } from '../support/pictures.js';
import { startTestServer } from '../support/testServer.js';

const HEADINGS = 'title,category,budget,lat,lng';
let server;

async function readAll({ stores: { db } }) {
  const items = await readExperiences(
    db,
    (await readPlaces(db)).map(({ id }) => id),
  );
  return items
    .map((item) => ({ ...item, createdAt: 0, updatedAt: 0 }))
    .sort((a, b) => a.id.localeCompare(b.id));
}
const titled = async (title) => (await readAll(server)).filter((item) => item.title === title);

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

test('decimal commas are read, a bad phone number only warns, and a second import changes nothing', async () => {
  const text =
    'Name;Latitude;Lon;Category;Budget;Phone\nMark;-29,858;31,029;Markets;Free;031 CALL NOW';
  expect(await server.importText(text)).toMatchObject({
    added: 1,
    warnings: [expect.stringContaining('phone')],
  });
  expect(await titled('Mark')).toMatchObject([
    { lat: -29.858, lng: 31.029, province: 'KwaZulu-Natal' },
  ]);
  expect(await server.importText(text)).toMatchObject({ added: 0, updated: 0, unchanged: 1 });
});

test.each([
  ['33.93,18.86', 'minus sign'],
  ['18.86,-33.93', 'swapped'],
  ['-29.5,28.2', 'Lesotho'],
])('a place at %s is refused', async (point, cause) => {
  const { refused } = await server.importText(`${HEADINGS}\nLost,food,R,${point}`);
  expect(refused).toEqual([expect.stringMatching(`line 2 .Lost.*${cause}`)]);
});

test('rows within 100 m pool their dates, and do so alike the second time', async () => {
  const rows = [0, 0.0008, 0.0014].map(
    (north, at) => `Gig,event,R,${-27 + north},27,2027-05-0${at + 1}`,
  );
  const text = [`${HEADINGS},dates`, ...rows].join('\n');
  expect(await server.importText(text)).toMatchObject({ added: 2, pooled: 1 });
  expect((await titled('Gig')).map((item) => item.occurrences.length).sort()).toEqual([1, 2]);
  expect(await server.importText(text)).toMatchObject({ added: 0, updated: 0, unchanged: 2 });
});

test('empty cells, defaults and a dry run replace nothing, and only a status cell unpublishes', async () => {
  await server.importText(`${HEADINGS},description\nKiln,culture,R,-28,25,Old bricks`);
  const again = (cells, options) =>
    server.importText(`${HEADINGS},description,status\nKILN,,,-28,25,${cells}`, undefined, options);
  await again(',', { publish: false, defaults: { category: 'food', phone: '053 555 0100' } });
  expect(await again('New bricks,', { dryRun: true })).toMatchObject({ updated: 1 });
  expect(await titled('KILN')).toMatchObject([
    { category: 'culture', description: 'Old bricks', phone: '053 555 0100', status: 'published' },
  ]);
  await again(',draft');
  expect(await titled('KILN')).toMatchObject([{ status: 'draft' }]);
});

test('an export imports into an empty database as the same catalogue, photos included', async () => {
  await picture().jpeg().toFile(join(server.dataDir, 'a.jpg'));
  await picture('gold').png().toFile(join(server.dataDir, 'b.png'));
  const report = await server.importText(
    `id,${HEADINGS},description,price_min,phone,hours,dates,repeats,tags,photos,photo_credit,status
    ,=SUM(A1),market,,-26.1,28.1,"''@home; ""two""\nlines",99.50,+27 11 555 0100,Fr 20:00-02:00,24/09/2027,last Saturday 9am-2pm except 27/03/2027,crafts;kids,a.jpg;b.png,"-\nA. Maker",
    ${randomUUID()},Twin,food,R,-26,28,,,,,,,,a.jpg,,archived
    ${randomUUID()},Twin,food,R,-26,28,,,,,,,,,,
    ,Just a title,,,,,,,,,,,,,,draft`,
  );
  expect(report).toMatchObject({ added: 4, refused: [], warnings: [] });
  const path = join(server.dataDir, 'out', 'all.csv');
  await exportRows(server.stores, path);
  expect(await readFile(path, 'utf8')).toMatch(/"'=SUM\(A1\)","''@home.*,-26\.1,.*"'\+27/s);

  const other = await startTestServer();
  try {
    const { rows } = await readRows(path);
    expect(await importRows(other.stores, rows, {})).toMatchObject({ refused: [], warnings: [] });
    expect(await readAll(other)).toEqual(await readAll(server));
    const names = await readdir(server.stores.mediaStore.folder);
    expect(names).toHaveLength(6);
    for (const name of names)
      expect(await other.stores.mediaStore.get(name)).toEqual(
        await server.stores.mediaStore.get(name),
      );
    expect(await importRows(server.stores, rows, {})).toMatchObject({ added: 0, updated: 0 });
  } finally {
    await other.close();
  }
});

test('branches without coordinates stay apart by address, and take their points later', async () => {
  const drafts = await server.importText('title,town\nGrill,Durban\nGrill,Paarl', undefined, {
    publish: false,
  });
  expect(drafts).toMatchObject({ added: 2, pooled: 0 });
  expect(
    await server.importText(`${HEADINGS},town\nGrill,food,R,-33.73,18.97,Paarl`),
  ).toMatchObject({ added: 0, updated: 1 });
});

test('a budget and town that followed from the price and point follow them when they change', async () => {
  const id = randomUUID();
  for (const cells of ['100,-33.92,18.42', '900,-29.86,31.02'])
    await server.importText(`id,title,category,price_min,lat,lng\n${id},Mover,food,${cells}`);
  expect(await titled('Mover')).toMatchObject([
    { budget: 'RRR', town: 'Durban', province: 'KwaZulu-Natal' },
  ]);
});

test('--set does not replace a budget that followed from the price', async () => {
  const row = (price) => `title,category,price_min,lat,lng\nSetter,food,${price},-33.92,18.42`;
  await server.importText(row(500));
  await server.importText(row(520), undefined, { defaults: { budget: 'R' } });
  expect(await titled('Setter')).toMatchObject([{ budget: 'RRR' }]);
});

test('a row without coordinates updates the one place at its address', async () => {
  await server.importText(`${HEADINGS},town,address\nPadstal,food,R,-32.35,22.58,Karoo,1 Main St`);
  await server.importText('title,town,address,phone\nPadstal,Karoo,1 Main St,023 555 0100');
  expect(await titled('Padstal')).toMatchObject([{ phone: '023 555 0100', lat: -32.35 }]);
});

test('a row without coordinates does not join two branches into one', async () => {
  const text = `${HEADINGS}\nChain,food,R,,\nChain,food,R,-26,28\nChain,food,R,-29.8,31`;
  expect(await server.importText(text)).toMatchObject({ added: 2, pooled: 1 });
  expect(await server.importText(text)).toMatchObject({ added: 0, updated: 0, unchanged: 2 });
});

test('a copied row that kept its id is refused, and the original stays', async () => {
  const id = randomUUID();
  const original = `${id},Zip Line,outdoor,RR,-34,19`;
  await server.importText(`id,${HEADINGS}\n${original}`);
  const { refused } = await server.importText(
    `id,${HEADINGS}\n${id},Abseil,outdoor,RR,-26.2,28\n${original}`,
  );
  expect(refused).toEqual([2, 3].map((line) => expect.stringMatching(`line ${line} .*same id`)));
  expect(await titled('Zip Line')).toMatchObject([{ id }]);
});

test.each([
  ['a refused row', 'evnt,R,-26,28,2027-03-13,'],
  ['an unreadable date', 'event,R,-26,28,13 Maart,'],
  ['a missing photo', 'event,R,-26,28,2027-03-13,gone.jpg;late.png'],
])('%s costs a stored item none of its dates or photos', async (_, cells) => {
  await picture('teal').jpeg().toFile(join(server.dataDir, 'early.jpg'));
  await picture('plum').png().toFile(join(server.dataDir, 'late.png'));
  const withSecondRow = (second) =>
    server.importText(
      `${HEADINGS},dates,photos\nJazz,event,R,-26,28,2027-03-06,\nJazz,${second}`,
      undefined,
      { now: 0 },
    );
  await withSecondRow('event,R,-26,28,2027-03-13,early.jpg;late.png');
  expect(await withSecondRow(cells)).toMatchObject({
    unchanged: 1,
    doubts: [expect.stringContaining('stay as they were')],
  });
});

test('an item that loads, but perhaps not as it was meant, is listed with why', async () => {
  const id = randomUUID();
  const headings = `id,${HEADINGS},price_min,dates,status`;
  await server.importText(
    `${headings}\n${id},Dearer,food,,-26,28,100,,\n,Shut,food,R,-26,28,,,archived`,
  );
  const { doubts } = await server.importText(`${headings}
    ${id},Dearer,food,R,-26,28,900,,
    ,Shut,food,R,-26,28,,,
    ,Over,outdoor,R,-26,28,,2020-11-03,
    ,Adrift,food,R,-34.9,32.5,,,`);
  expect(doubts).toEqual(
    [
      'Dearer.*budget cell still says R',
      'Shut.*stays archived',
      'Over.*have all passed',
      'Adrift.*km from any town',
    ].map(expect.stringMatching),
  );
});

test('garbled text is named, and real accents and line breaks are not', async () => {
  const { doubts } = await server.importText(`${HEADINGS},description
    WÃªreld,food,R,-26,28,
    Lost,food,R,-26,28,A caf\ufffd with a view
    Pasted,food,R,-26,28,\x1b[31mRed
    Quoted,food,R,-26,28,Oumaâ€™s rusks
    SÃO TOMÉ,food,R,-26,28,"Wêreld’s café\nin Tshivenḓa and Kgoši"`);
  expect(doubts).toEqual(
    [
      'title has garbled characters.*Ãª',
      'Lost.*description has garbled',
      'Pasted.*description has garbled',
      'Quoted.*description has garbled',
    ].map(expect.stringMatching),
  );
});
