import * as z from 'zod';
import { EXPERIENCE_LIMITS as LIMITS } from '../limits.js';
import { neighbourAt } from '../outline/index.js';
import { budgetForPrice, formatRand } from '../price.js';
import { BUDGETS, CATEGORIES, PROVINCES, TAGS } from '../taxonomy.js';
import { toTimetable } from '../time/timetable.js';
import { closestTown } from '../towns/index.js';
import {
  YEAR_OUT_OF_RANGE,
  boundedList,
  calendarDay,
  latitude,
  longitude,
  oneOf,
  plainLine,
  plainText,
} from './common.js';

/** A field that may be absent, null or blank, all of which give null. */
const unsetOr = (schema) =>
  z
    .preprocess(
      (value) => (typeof value === 'string' && value.trim() === '' ? null : value),
      schema.nullable(),
    )
    .default(null);

const listOf = (label, schema, maxLength) =>
  boundedList(label, schema, maxLength).default(() => []);

/** One order for a list, so that an unchanged item compares equal. */
const sortedBy = (keyOf) => (list) =>
  [...list].sort((a, b) => (keyOf(a) < keyOf(b) ? -1 : Number(keyOf(a) > keyOf(b))));

const BAD_WEEKDAY = 'A weekday is a number from 0 (Sunday) to 6';
const BAD_CLOCK = 'A time must be written HH:mm, from 00:00 to 23:59';
const clock = z.string(BAD_CLOCK).regex(/^([01]\d|2[0-3]):[0-5]\d$/, BAD_CLOCK);

export const hoursRowSchema = z.object({
  weekday: z.int(BAD_WEEKDAY).min(0, BAD_WEEKDAY).max(6, BAD_WEEKDAY),
  opens: clock,
  closes: clock,
});

const instant = z.iso
  .datetime({
    offset: true,
    error: 'A date needs a real day and time, as in 2027-03-06T09:00:00+02:00',
  })
  .startsWith('20', YEAR_OUT_OF_RANGE)
  .transform((text) => new Date(text).toISOString())
  .pipe(z.iso.datetime());

export const occurrenceSchema = z
  .object({ startsAt: instant, endsAt: instant })
  .refine(({ startsAt, endsAt }) => endsAt > startsAt, 'A date must end after it starts');

export const repeatSchema = hoursRowSchema
  .extend({
    week: unsetOr(z.literal([1, 2, 3, 4, -1], 'A week is 1 to 4, -1 for the last, or null')),
    from: unsetOr(calendarDay),
    until: unsetOr(calendarDay),
    except: listOf('Skipped days', calendarDay, LIMITS.skippedDays),
  })
  .refine(
    ({ from, until }) => !from || !until || from <= until,
    'A repeat cannot end before it starts',
  );

const price = z
  .int('A price must be a whole number of cents')
  .min(0, 'A price cannot be negative')
  .max(LIMITS.priceCents, `A price can be at most ${formatRand(LIMITS.priceCents)}`);

export const phoneSchema = plainText('The phone number', LIMITS.phone).regex(
  /^[(+]*(\d[ ()./-]*){7,15}$/,
  'A phone number needs 7 to 15 digits and no letters',
);

export const websiteSchema = plainText('The website', LIMITS.website)
  .refine((text) => !/^([a-z]+:\/\/)?[^/]*@/i.test(text), 'A website cannot be an e-mail address')
  .overwrite((text) => (/^[a-z]+:/i.test(text) ? text : `https://${text}`))
  .pipe(
    z.url({
      protocol: /^https?$/,
      hostname: z.regexes.domain,
      error: 'A website must be a web address, such as https://example.co.za',
    }),
  );

/** What a curator writes. A draft needs only a title, but what it has must be well formed. */
export const draftSchema = z.object(
  {
    title: plainLine('The title', LIMITS.titleMax).min(
      LIMITS.titleMin,
      `The title needs at least ${LIMITS.titleMin} characters`,
    ),
    description: unsetOr(plainText('The description', LIMITS.description)),
    category: unsetOr(oneOf('The category', CATEGORIES)),
    budget: unsetOr(oneOf('The budget', BUDGETS)),
    priceMinCents: unsetOr(price),
    priceMaxCents: unsetOr(price),
    lat: unsetOr(latitude),
    lng: unsetOr(longitude),
    address: unsetOr(plainLine('The address', LIMITS.address)),
    town: unsetOr(plainLine('The town', LIMITS.town)),
    province: unsetOr(oneOf('The province', PROVINCES)),
    phone: unsetOr(phoneSchema),
    website: unsetOr(websiteSchema),
    tags: listOf('Tags', oneOf('A tag', TAGS), TAGS.length).overwrite((tags) => [...new Set(tags)]),
    isHiddenGem: z.boolean('Hidden gem must be true or false').default(false),
    hours: listOf('Hours', hoursRowSchema, LIMITS.hoursRows).overwrite(
      sortedBy(({ weekday, opens, closes }) => `${(weekday + 6) % 7}${opens}${closes}`),
    ),
    occurrences: listOf('Dates', occurrenceSchema, LIMITS.occurrences).overwrite(
      sortedBy(({ startsAt, endsAt }) => startsAt + endsAt),
    ),
    repeats: listOf('Repeats', repeatSchema, LIMITS.repeats),
  },
  'An experience must be an object',
);

/** A draft with its budget taken from the price, and its town and province from the pin, where unset. */
export function withDefaults(draft) {
  const needsPlace = draft.lat !== null && draft.lng !== null && !(draft.town && draft.province);
  const closest = needsPlace ? closestTown(draft).town : null;
  return {
    ...draft,
    budget: draft.budget ?? budgetForPrice(draft),
    town: draft.town ?? closest?.name ?? null,
    province: draft.province ?? closest?.province ?? null,
  };
}

/** What keeps a well-formed draft from being published, as `{field: message}`. */
export function publishingProblems(draft) {
  const { category, budget, priceMinCents: min, priceMaxCents: max, lat, lng } = draft;
  const problems = {};
  if (!category) problems.category = 'Choose a category';
  if (!budget) problems.budget = 'Choose a budget';

  if (budget === 'free' && (min || max)) {
    problems[min ? 'priceMinCents' : 'priceMaxCents'] = 'A free experience cannot have a price';
  } else if (min != null && max != null && min > max) {
    problems.priceMaxCents = 'The highest price cannot be below the lowest';
  }

  if (lat == null || lng == null) {
    problems[lat == null ? 'lat' : 'lng'] = 'A latitude and longitude are needed';
  } else {
    const country = neighbourAt({ lat, lng });
    if (country) problems.lat = `This point is in ${country}, not South Africa`;
  }

  if (category === 'event' && toTimetable(draft).listedUntil === -Infinity) {
    problems.occurrences = 'An event needs at least one date';
  }
  return problems;
}
