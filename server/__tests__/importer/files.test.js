import { mkdtemp, rm, truncate, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import writeWorkbook from 'write-excel-file/node';
import { readRows } from '../../src/importer/readRows.js';

const CLEAN = `title,category,price_min,lat,lng,phone,dates,hidden_gem
Wêreld’s Kafee,food,1250.50,-29.858,31.029,0315550100,2027-09-24,yes`;
const SAVED_IN_SOUTH_AFRICA =
  'Our places; 2027\r\n\r\n NAME ;Category;Price min (R);Latitude;Lon;Tel;Dates;Hidden Gem\r\n;;;;;;;\r\nWêreld’s Kafee;Restaurants;R 1 250,50;-29,858;31,029;315550100;24/09/2027;Y\r\n';
let folder;

async function read(name, content) {
  await writeFile(join(folder, name), content);
  return (await readRows(join(folder, name))).rows;
}
const withoutLabels = (rows) => rows.map((row) => ({ ...row, label: '' }));

beforeAll(async () => {
  folder = await mkdtemp(join(tmpdir(), 'import-'));
});
afterAll(() => rm(folder, { recursive: true }));

test('a clean file gives its values', async () => {
  const [{ values }] = await read('clean.csv', CLEAN);
  expect(values).toMatchObject({
    title: 'Wêreld’s Kafee',
    priceMinCents: 125_050,
    lat: -29.858,
    isHiddenGem: true,
  });
});

test.each([
  ['semicolons.csv', () => `\ufeff${SAVED_IN_SOUTH_AFRICA}`],
  ['windows.csv', () => Buffer.from(SAVED_IN_SOUTH_AFRICA.replace('’', '\x92'), 'latin1')],
  ['unicode.txt', () => Buffer.from(`\ufeff${CLEAN.replaceAll(',', '\t')}`, 'utf16le')],
  ['quoted.csv', () => CLEAN.replace(/[^,\n]+/g, '"$&"').replaceAll(',', ', ')],
  [
    'book.xlsx',
    () =>
      writeWorkbook([
        ['Our places'],
        CLEAN.split('\n')[0].split(','),
        [
          'Wêreld’s Kafee',
          'Food',
          1250.5000000000002,
          -29.858,
          31.029,
          315550100,
          { value: new Date('2027-09-24'), format: 'dd/mm/yyyy' },
          true,
        ],
      ]).toBuffer(),
  ],
  [
    'points.geojson',
    () =>
      JSON.stringify({
        features: [
          {
            geometry: { type: 'Point', coordinates: [31.029, -29.858] },
            properties: {
              name: 'Wêreld’s Kafee',
              category: 'food',
              price_min: 1250.5,
              phone: '0315550100',
              dates: ['2027-09-24'],
              hidden_gem: true,
            },
          },
        ],
      }),
  ],
])('%s gives the same as the clean file', async (name, content) => {
  expect(withoutLabels(await read(name, await content()))).toEqual(
    withoutLabels(await read('clean.csv', CLEAN)),
  );
});

test('a refused row gives the line on which it starts', async () => {
  const rows = await read(
    'lines.csv',
    'Title line\ntitle,description,lat\n\nMill,"two\r\nlines",south\nKiln,,-29,5',
  );
  expect(rows.map(({ label, refusals }) => `${label} ${refusals}`)).toEqual([
    expect.stringMatching(/line 4 .*lat: "south" is not a number/),
    expect.stringMatching(/line 6 .*more cells than there are headings/),
  ]);
});

test('an unreadable optional value is reported and left out', async () => {
  const [row] = await read(
    'optional.csv',
    'title,price_min,phone,tags\nMill,"1,250",031 CALL NOW,hike;zorbing',
  );
  expect(row.values).toEqual({ title: 'Mill', tags: ['hike'] });
  expect(row.warnings.join()).toMatch(/ambiguous.*phone.*zorbing/);
});

test('two budgets or two prices in a cell are not run together', async () => {
  const [row] = await read('double.csv', 'title,budget,price_min\nMill,R-RR,"50\n100"');
  expect(row).toMatchObject({
    refusals: [expect.stringContaining('more than one budget')],
    warnings: [expect.stringContaining('not a number')],
  });
});

test.each([
  ['two.csv', 'title,lat,LAT\nMill,-29,-30', 'Two columns'],
  ['none.csv', 'venue,lat\nMill,-29', '--map title'],
  ['open.csv', 'title,lat\n"Mill,-29\nKiln,-30', 'quote is left open in the row after line 1'],
  ['old.xls', '', 'save it as .xlsx'],
  ['long.csv', `title\n${'Mill\n'.repeat(250_001)}`, '250,000 rows'],
])('%s is refused with its cause', async (name, content, cause) => {
  await expect(read(name, content)).rejects.toThrow(cause);
});

test('a file past the size limit is refused unread', async () => {
  await read('large.csv', CLEAN);
  await truncate(join(folder, 'large.csv'), 100_000_001);
  await expect(readRows(join(folder, 'large.csv'))).rejects.toThrow('over 100 MB');
});

test('a quote that is left open refuses its row, rather than swallowing the next', async () => {
  const [row] = await read(
    'quote.csv',
    'title,description,lat\nMill,"Opens,-29\nKiln,plain,-30\nOven,a 12" pizza,-31',
  );
  expect(row.refusals).toEqual([expect.stringContaining('quote is left open')]);
});

test('a file that writes one month first has its ambiguous days refused', async () => {
  const rows = await read(
    'american.csv',
    'title,dates\nFair,03/06/2027\nBall,09/24/2027\nRace,05/05/2027',
  );
  expect(rows.map(({ refusals }) => refusals)).toEqual([
    [expect.stringContaining('03/06/2027 is ambiguous in a file that also has 09/24/2027')],
    [],
    [],
  ]);
  expect(rows[1].warnings).toEqual([expect.stringContaining('write the day before the month')]);
});
