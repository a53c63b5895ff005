import { STATUS_LABELS, TAG_LABELS, parseDegrees, parseRand } from '@local-experiences/domain';
import { draftSchema, plainText, uuid } from '@local-experiences/domain/schemas';
import { LRUCache } from 'lru-cache';
import { UserError } from '../errors.js';
import { escapeFormula, partsOf, unescapeFormula } from './cellText.js';
import { formatDates, parseDates } from './datesColumn.js';
import { formatHours, parseHours } from './hoursColumn.js';
import { formatRepeats, parseRepeats } from './repeatsColumn.js';
import { choice, keyOf, toBudget, toFlag, toPhone } from './valueReaders.js';

const LONGEST_CELL = 30_000;
const NO_VALUE = /^(n\/a|#n\/a|null|-)$/i;

const toCategory = choice({
  family: ['families', 'kids', 'family outings'],
  market: [],
  event: ['festival', 'live events', 'events and festivals'],
  outdoor: ['outdoor activities', 'nature'],
  food: ['restaurant', 'cafe', 'food and drink', 'food & drink', 'eating out'],
  culture: ['cultural', 'museum', 'arts and culture', 'arts & culture'],
  nightlife: ['bar', 'club'],
});
const toProvince = choice({
  'Eastern Cape': ['EC', 'Oos-Kaap'],
  'Free State': ['FS', 'Vrystaat'],
  Gauteng: ['GP', 'GT'],
  'KwaZulu-Natal': ['KZN'],
  Limpopo: ['LP'],
  Mpumalanga: ['MP'],
  'North West': ['NW', 'Noordwes'],
  'Northern Cape': ['NC', 'Noord-Kaap'],
  'Western Cape': ['WC', 'Wes-Kaap'],
});
const toTag = choice(TAG_LABELS);
const creditSchema = plainText('A credit', 300);

const price = (field, also) => ({ field, also, read: parseRand, write: (cents) => cents / 100 });
const degrees = (also) => ({ also, read: parseDegrees, write: Number, isVital: true });
const flag = (field) => ({ field, read: toFlag, write: (isOn) => (isOn ? 'yes' : 'no') });
const list = (values) => values.join(';');

/** One line credits every photo. Otherwise each has its own line, with "-" for none. */
const credits = {
  field: 'photoCredits',
  read: (text) =>
    partsOf(text, '\n').map((line) => (line === '-' ? null : creditSchema.parse(line))),
  write: (lines) =>
    new Set(lines).size > 1 ? lines.map((line) => line ?? '-').join('\n') : (lines[0] ?? ''),
};

/**
 * Each column's field, other headings, reader and writer. A row is refused when a vital one is
 * unreadable. A reader may `warn` of a part that it leaves out.
 */
const COLUMNS = {
  id: { read: (text) => uuid.safeParse(text).data },
  title: { also: ['name'], isVital: true, isFreeText: true },
  description: { isFreeText: true },
  category: { read: toCategory, isVital: true },
  budget: { read: toBudget, isVital: true },
  price_min: price('priceMinCents', ['minprice', 'price']),
  price_max: price('priceMaxCents', ['maxprice']),
  lat: degrees(['latitude']),
  lng: degrees(['lon', 'long', 'longitude']),
  address: { also: ['address1', 'streetaddress'], isFreeText: true },
  town: { also: ['city'], isFreeText: true },
  province: { also: ['stateprovince'], read: toProvince },
  phone: { also: ['telephone', 'tel', 'phonenumber'], read: toPhone },
  website: { also: ['websiteurl'] },
  hours: { also: ['openinghours'], read: parseHours, write: formatHours },
  dates: { field: 'occurrences', also: ['date'], read: parseDates, write: formatDates },
  repeats: { read: parseRepeats, write: formatRepeats },
  tags: {
    read: (text, warn) =>
      partsOf(text, /[;,]/).flatMap((name) => {
        try {
          return toTag(name);
        } catch {
          warn(`"${name}" is not a known tag`);
          return [];
        }
      }),
    write: list,
  },
  hidden_gem: flag('isHiddenGem'),
  photos: { field: 'photoPaths', also: ['photo'], read: (text) => partsOf(text, ';'), write: list },
  photo_credit: credits,
  status: { read: choice(STATUS_LABELS), isVital: true },
  sample: flag('isSample'),
};

export const COLUMN_NAMES = Object.keys(COLUMNS);

/** The column that a heading names, leaving aside a harmless note in brackets: "Price min (R)". */
export function columnFor(heading) {
  const key = keyOf(
    heading.replace(/\((in )?(r|rands?|zar|optional|required|sast|degrees|yes\/no)\)\W*$/i, ''),
  );
  return COLUMN_NAMES.find((name) => keyOf(name) === key || COLUMNS[name].also?.includes(key));
}

/** "FIELD=VALUE" options as `{column: value}`. */
export const readPairs = (pairs = []) =>
  Object.fromEntries(
    pairs.map((pair) => {
      const [, name = '', value] = /^([^=]+)=(.*)$/.exec(pair) ?? [];
      if (!columnFor(name))
        throw new UserError(`"${pair}" must start with a column and "=", such as category=food`);
      return [columnFor(name), value];
    }),
  );

function describeProblem(column, error) {
  const mayBeMisplaced = error.issues && ['lat', 'lng'].includes(column);
  const hint = mayBeMisplaced
    ? ' (is a minus sign missing, or are latitude and longitude swapped?)'
    : '';
  return `${column}: ${error.issues?.[0].message ?? error.message}${hint}`;
}

/** A cell as `{value, refusals, warnings}`. An empty one has no value. */
function readCell(column, cell) {
  const { field = column, read = String, isVital, isFreeText } = COLUMNS[column];
  const result = { value: undefined, refusals: [], warnings: [] };
  const text = unescapeFormula(cell.trim());
  if (!text || (!isFreeText && NO_VALUE.test(text))) return result;
  try {
    if (text.length > LONGEST_CELL) throw new Error('the cell has over 30,000 characters');
    const value = read(text, (problem) => result.warnings.push(`${column}: ${problem}`));
    if (value !== undefined && value.length !== 0)
      result.value = draftSchema.shape[field]?.parse(value) ?? value;
  } catch (error) {
    result[isVital ? 'refusals' : 'warnings'].push(describeProblem(column, error));
  }
  return result;
}

// Rows repeat their hours and tags. Each is read once, and its value shared, to save time and memory.
const CELL_READERS = Object.fromEntries(
  COLUMN_NAMES.map((column) => [
    column,
    new LRUCache({ max: 1000, memoMethod: (cell) => readCell(column, cell) }),
  ]),
);

/** `[[column, text]]` as `{values, refusals, warnings}`. */
export function readCells(cells) {
  const result = { values: {}, refusals: [], warnings: [] };
  for (const [column, cell = ''] of cells) {
    const { value, refusals, warnings } = CELL_READERS[column].memo(cell);
    if (value !== undefined) result.values[COLUMNS[column].field ?? column] = value;
    result.refusals.push(...refusals);
    result.warnings.push(...warnings);
  }
  return result;
}

/** The reverse of `readCells`, as a cell for each column. */
export const writeCells = (values) =>
  Object.entries(COLUMNS).map(([column, { field = column, write = String }]) => {
    const cell = values[field] == null ? '' : write(values[field]);
    return typeof cell === 'string' ? escapeFormula(cell) : cell;
  });
