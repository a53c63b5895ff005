import {
  BUDGETS,
  CATEGORY_LABELS,
  PROVINCES,
  STATUSES,
  TAG_LABELS,
  toWords,
} from '@local-experiences/domain';
import { draftSchema, uuid } from '@local-experiences/domain/schemas';
import { UserError } from '../errors.js';
import { parseDates, parseHours, parseRepeats } from './schedules.js';

const keyOf = (text) => toWords(text).join('');
const toList = (text) =>
  text
    .split(';')
    .map((part) => part.trim())
    .filter(Boolean);

/** Reads a value from a list, or a `{value: label}` map, in any letter case or spacing. */
function choice(options) {
  const labelled = Array.isArray(options)
    ? options.map((value) => [value, value])
    : Object.entries(options);
  return (text) => {
    const found = labelled.find((names) => names.some((name) => keyOf(name) === keyOf(text)));
    if (!found)
      throw new Error(`"${text}" is not one of: ${labelled.map(([value]) => value).join(', ')}`);
    return found[0];
  };
}

function toDecimal(text) {
  const plain = text.replace(',', '.').replace('−', '-');
  if (!/^[+-]?\d+(\.\d+)?$/.test(plain)) throw new Error(`"${text}" is not a number`);
  return Number(plain);
}

function toCents(text) {
  // With both marks, as in 1,250.50, the first can only group thousands.
  const plain = text.replace(/^R|\s/gi, '').replace(/[.,](?=\d{3}[.,]\d\d$)/, '');
  if (/[.,]\d{3}/.test(plain)) throw new Error(`"${text}" is ambiguous; write it like 1250,50`);
  return Math.round(toDecimal(plain) * 100);
}

const flagWord = choice(['yes', 'true', '1', 'no', 'false', '0']);
const toFlag = (text) => ['yes', 'true', '1'].includes(flagWord(text));

/** Each column's field, reader and other headings. A row is refused when a vital one is unreadable. */
const COLUMNS = {
  id: { read: (text) => uuid.safeParse(text).data },
  title: { read: (text) => text.replace(/\s+/g, ' '), also: ['name'], isVital: true },
  description: {},
  category: { read: choice(CATEGORY_LABELS), isVital: true },
  budget: { read: choice(BUDGETS), isVital: true },
  price_min: { field: 'priceMinCents', read: toCents },
  price_max: { field: 'priceMaxCents', read: toCents },
  lat: { also: ['latitude'], read: toDecimal, isVital: true },
  lng: { also: ['lon', 'long', 'longitude'], read: toDecimal, isVital: true },
  address: { also: ['address1'] },
  town: { also: ['city'] },
  province: { also: ['stateprovince'], read: choice(PROVINCES) },
  phone: {},
  website: { also: ['websiteurl'] },
  hours: { read: parseHours },
  dates: { field: 'occurrences', read: parseDates },
  repeats: { read: parseRepeats },
  tags: { read: (text) => toList(text).map(choice(TAG_LABELS)) },
  hidden_gem: { field: 'isHiddenGem', read: toFlag },
  photos: { field: 'photoPaths', read: toList },
  photo_credit: { field: 'photoCredit' },
  status: { read: choice(STATUSES), isVital: true },
  sample: { field: 'isSample', read: toFlag },
};

export const columnFor = (heading) =>
  Object.keys(COLUMNS).find((name) =>
    [keyOf(name), ...(COLUMNS[name].also ?? [])].includes(keyOf(heading)),
  );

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

/** `{column: heading}` for a file's headings, given the ones mapped by hand. */
export function matchHeadings(headings, mapped) {
  const matched = {};
  for (const [column, wanted] of Object.entries(mapped)) {
    matched[column] = headings.find((heading) => keyOf(heading) === keyOf(wanted));
    if (!matched[column])
      throw new UserError(`The file has no column "${wanted}" to map to ${column}`);
  }
  const free = headings.filter(
    (heading) => columnFor(heading) && !Object.values(matched).includes(heading),
  );
  for (const heading of free) matched[columnFor(heading)] ??= heading;
  return matched;
}

/** `{column: text}` as `{values, refusals, warnings}`. Empty cells give no value. */
export function readCells(cells) {
  const result = { values: {}, refusals: [], warnings: [] };
  for (const [column, cell] of Object.entries(cells)) {
    const { field = column, read = String, isVital } = COLUMNS[column];
    const text = String(cell ?? '').trim();
    if (!text) continue;
    try {
      const value = read(text);
      result.values[field] = draftSchema.shape[field]?.parse(value) ?? value;
    } catch (error) {
      const hint =
        error.issues && ['lat', 'lng'].includes(column)
          ? ' (is a minus sign missing, or are latitude and longitude swapped?)'
          : '';
      result[isVital ? 'refusals' : 'warnings'].push(
        `${column}: ${error.issues?.[0].message ?? error.message}${hint}`,
      );
    }
  }
  return result;
}
