/** The discovery calls' fields. Each comes as query-string text, or as its JSON type in a POST. */
import * as z from 'zod';
import { DISCOVERY_LIMITS as LIMITS } from '../limits.js';
import { BUDGETS, CATEGORIES, TAGS } from '../taxonomy.js';
import { parseDay } from '../time/sast.js';
import { calendarDay, latitude, longitude, oneOf, uuid } from './common.js';

const DECIMAL = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;
const CURSOR = /^(\d{1,8})_(\d{1,10})_([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})$/;
const FLAGS = new Map([
  ['true', true],
  ['false', false],
]);

const toNumber = (value) =>
  typeof value === 'string' && DECIMAL.test(value) ? Number(value) : value;
const toList = (value) => (typeof value === 'string' ? value.split(',') : value);
const toFlag = (value) => FLAGS.get(value) ?? value;

/** An empty or null field counts as absent. */
const optional = (schema, convert = (value) => value) =>
  z
    .preprocess(
      (value) => (value === '' || value === null ? undefined : convert(value)),
      schema.optional(),
    )
    .optional();

// The length is checked first, so that an oversized list is refused without reading it.
const listOf = (label, item, maxLength) =>
  optional(
    z
      .array(z.unknown(), `${label} must be a comma-separated list`)
      .max(maxLength, `${label} can have at most ${maxLength} entries`)
      .pipe(z.array(item)),
    toList,
  );

const choices = (name, values) => listOf(name, oneOf(name, values), 2 * values.length);
const flag = (name) => optional(z.boolean(`${name} must be true or false`), toFlag);

const between = (schema, min, max, message) => schema(message).min(min, message).max(max, message);

/** The cursor for the page after a hit. */
export const toCursor = ({ distanceM, thumbsCount, id }) => `${distanceM}_${thumbsCount}_${id}`;

const DAMAGED_CURSOR = 'The cursor is damaged: use the nextCursor of the page before';
const cursor = z
  .string(DAMAGED_CURSOR)
  .regex(CURSOR, DAMAGED_CURSOR)
  .transform((text) => {
    const [distanceM, thumbsCount, id] = text.split('_');
    return { distanceM: Number(distanceM), thumbsCount: Number(thumbsCount), id };
  });

const place = {
  lat: z.preprocess(toNumber, latitude),
  lng: z.preprocess(toNumber, longitude),
  radiusKm: optional(
    between(z.number, 0.001, 20_000, 'radiusKm must be a number from 0.001 to 20000'),
    toNumber,
  ),
};

const hides = {
  hideCategory: choices('hideCategory', CATEGORIES),
  hideId: listOf('hideId', uuid, LIMITS.hiddenItems),
};

const paging = {
  limit: optional(
    between(z.int, 1, LIMITS.pageSize, `limit must be a whole number from 1 to ${LIMITS.pageSize}`),
    toNumber,
  ),
  cursor: optional(cursor),
};

const filters = {
  q: optional(
    z
      .string('q must be text')
      .max(LIMITS.queryLength, `A search can have at most ${LIMITS.queryLength} characters`),
  ),
  category: choices('category', CATEGORIES),
  budget: choices('budget', BUDGETS),
  tag: choices('tag', TAGS),
  date: optional(oneOf('date', ['today', 'weekend'])),
  from: optional(calendarDay),
  to: optional(calendarDay),
  openNow: flag('openNow'),
  hiddenGem: flag('hiddenGem'),
};

function checkDateRange({ value: { date, from, to }, issues }) {
  const refuse = (field, message) => issues.push({ code: 'custom', path: [field], message });
  if (!from && !to) return;
  const days = parseDay(to) - parseDay(from) + 1;
  if (date) refuse('date', 'Give either date, or from and to');
  else if (!from || !to) refuse(from ? 'to' : 'from', 'A date range needs both from and to');
  else if (days < 1) refuse('to', 'A date range cannot end before it starts');
  else if (days > LIMITS.rangeDays) refuse('to', 'A date range can be at most a year long');
}

export const feedQuerySchema = z.object({
  ...place,
  category: filters.category,
  tag: filters.tag,
  ...hides,
  ...paging,
});

export const searchQuerySchema = z
  .object({ ...place, ...filters, ...hides, ...paging, dateCounts: flag('dateCounts') })
  .check(checkDateRange);

export const browseQuerySchema = z.object({ ...place, ...hides });

export const detailQuerySchema = z.object(hides);
