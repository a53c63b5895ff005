/** The discovery calls' fields. */
import * as z from 'zod';
import { DISCOVERY_LIMITS as LIMITS, MEMBER_LIMITS } from '../limits.js';
import { BUDGETS, CATEGORIES, TAGS } from '../taxonomy.js';
import { parseDay } from '../time/sast.js';
import { calendarDay, latitude, longitude, oneOf, uuid } from './common.js';
import { between, commaList, flag, optional, toList, toNumber } from './query.js';

const CURSOR = /^(\d{1,8})_(\d{1,10})_([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})$/;

const choices = (name, values) => commaList(name, oneOf(name, values), 2 * values.length);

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
  hideId: commaList('hideId', uuid, LIMITS.hiddenItems),
};

export const pageSize = optional(
  between(z.int, 1, LIMITS.pageSize, `limit must be a whole number from 1 to ${LIMITS.pageSize}`),
  toNumber,
);
const paging = { limit: pageSize, cursor: optional(cursor) };

export const searchText = optional(
  z
    .string('q must be text')
    .max(LIMITS.queryLength, `A search can have at most ${LIMITS.queryLength} characters`),
);

const BAD_BOX = 'bbox must be west,south,east,north in degrees';
const degrees = z.preprocess(toNumber, z.number(BAD_BOX));
const viewport = {
  bbox: z.preprocess(
    toList,
    z
      .tuple([degrees, degrees, degrees, degrees], BAD_BOX)
      .refine(([west, south, east, north]) => west <= east && south <= north, BAD_BOX),
  ),
  zoom: z.preprocess(toNumber, between(z.number, 0, 24, 'zoom must be a number from 0 to 24')),
};

const filters = {
  q: searchText,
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
  .object({
    ...place,
    ...filters,
    ...hides,
    ...paging,
    dateCounts: flag('dateCounts'),
    similar: flag('similar'),
  })
  .check(checkDateRange);

export const browseQuerySchema = z.object({ ...place, ...hides });

export const detailQuerySchema = z.object(hides);

export const mapQuerySchema = z
  .object({ ...place, ...viewport, ...filters, ...hides })
  .check(checkDateRange);

export const cardsQuerySchema = z.object({ id: commaList('id', uuid, MEMBER_LIMITS.cardsInCall) });

export const meQuerySchema = z.object({ cards: flag('cards') });
