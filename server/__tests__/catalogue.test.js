/** The index against a brute-force scan that shares no matching code with it. */
import { BUDGETS, CATEGORIES, metresBetween } from '@local-experiences/domain';
import { feedQuerySchema } from '@local-experiences/domain/schemas';
import fc from 'fast-check';
import { Catalogue } from '../src/catalogue/Catalogue.js';
import { SYNTHETIC_NOW, syntheticCatalogue } from './support/syntheticCatalogue.js';

const HOUR = 3_600_000;
const MONDAY = Date.parse('2027-01-04T00:00+02:00');
const at = (hour) => new Date(MONDAY + hour * HOUR).toISOString();
const clock = (hour) => `${String(hour).padStart(2, '0')}:00`;
const between = (min, max) => fc.integer({ min, max });

// A coarse grid at several scales gives many ties, and points on both sides of every radius.
const point = fc
  .tuple(between(-4, 4), between(-4, 4), fc.constantFrom(0.001, 0.03, 0.3))
  .map(([north, east, step]) => ({ lat: -33 + north * step, lng: 19 + east * step }));
const listing = fc
  .record({
    number: between(0, 149),
    point,
    words: fc.array(fc.constantFrom('bo', 'kaap', 'bokaap', 'wine', 'walk'), {
      minLength: 1,
      maxLength: 3,
    }),
    category: fc.constantFrom(...CATEGORIES),
    budget: fc.constantFrom(...BUDGETS),
    tags: fc.subarray(['hike', 'wine', 'dogs']),
    isHiddenGem: fc.boolean(),
    thumbsCount: between(0, 2),
    status: fc.constantFrom('published', 'published', 'published', 'archived'),
    rows: fc.array(fc.tuple(between(0, 6), between(0, 23), between(0, 23)), { maxLength: 3 }),
    dates: fc.array(fc.tuple(between(0, 250), between(1, 60)), { maxLength: 2 }),
  })
  .map((item) => ({
    ...item,
    ...item.point,
    id: `00000000-0000-4000-8000-${String(item.number).padStart(12, '0')}`,
    title: item.words.join('-'),
    hours: item.rows.map(([weekday, opens, closes]) => ({
      weekday,
      opens: clock(opens),
      closes: clock(closes),
    })),
    occurrences: item.dates.map(([start, length]) => ({
      startsAt: at(start),
      endsAt: at(start + length),
    })),
    repeats: [],
    photos: [],
  }));
const listings = fc.array(listing, { maxLength: 150, size: 'max' });
const clockHours = fc.array(between(0, 167), { minLength: 1, maxLength: 3 });

const byDates = (item) =>
  item.category === 'event' || (item.dates.length > 0 && item.rows.length === 0);
const startsIn = (item, from, to) =>
  item.dates
    .filter(([start, length]) => start < to && start + length > from)
    .map(([start]) => start);
const opensIn = (item, from, to) =>
  !byDates(item) &&
  item.rows.some(([weekday, opens, closes]) =>
    [-7, 0].some((shift) => {
      const midnight = (((weekday + 6) % 7) + shift) * 24;
      return midnight + opens < to && midnight + closes + (closes <= opens ? 24 : 0) > from;
    }),
  );
const isOnIn = (item, from, to, hoursFrom = from) =>
  startsIn(item, from, to).length > 0 || opensIn(item, hoursFrom, to);
const weekendStart = (item, hour) => Math.min(...startsIn(item, Math.max(108, hour), 168), 1e6);
const isNamed = ({ words }, q) =>
  q.split(' ').every((typed) => words.some((word) => word.startsWith(typed))) ||
  words.some((_, from) => words.slice(from).join('').startsWith(q.replaceAll(' ', '')));

function scan(items, query, hour) {
  return [...new Map(items.map((item) => [item.id, item])).values()]
    .map((item) => ({ ...item, distanceM: metresBetween(query, item) }))
    .filter(
      (item) =>
        item.status === 'published' &&
        (!byDates(item) || startsIn(item, hour, Infinity).length > 0) &&
        item.distanceM <= (query.radiusKm ?? Infinity) * 1000 &&
        ['category', 'budget'].every(
          (field) => !query[field]?.length || query[field].includes(item[field]),
        ) &&
        (query.tag ?? []).every((tag) => item.tags.includes(tag)) &&
        (!query.hiddenGem || item.isHiddenGem) &&
        !query.hideCategory.includes(item.category) &&
        !query.hideId.includes(item.id) &&
        (!query.q || isNamed(item, query.q)) &&
        (!query.openNow || isOnIn(item, hour, hour + 0.5)) &&
        (query.date !== 'today' || isOnIn(item, hour, hour - (hour % 24) + 24)) &&
        (query.date !== 'weekend' || isOnIn(item, Math.max(108, hour), 168, Math.max(120, hour))),
    )
    .sort(
      (a, b) => a.distanceM - b.distanceM || b.thumbsCount - a.thumbsCount || a.number - b.number,
    );
}

const idsOf = (items) => items.map((item) => item.id);
const maybe = (...values) => fc.constantFrom(undefined, undefined, ...values);
const shared = {
  radiusKm: maybe(0.111, 10, 100),
  category: maybe(['food'], ['event', 'market']),
  hideCategory: fc.subarray(['family']),
  hideId: fc.array(
    listing.map((item) => item.id),
    { maxLength: 5 },
  ),
};

/** Checks a catalogue as loaded, and again after edits that its tree has not taken in. */
function forAnyCatalogue(filters, check) {
  const property = fc.property(
    listings,
    listings,
    point,
    fc.record(filters),
    clockHours,
    (loaded, edits, origin, chosen, hours) => {
      const catalogue = new Catalogue();
      const items = [];
      for (const round of [loaded, edits]) {
        round.forEach((item) => catalogue.apply(item));
        catalogue.table.settle();
        items.push(...round);
        for (const hour of hours)
          check({
            catalogue,
            items,
            query: { ...origin, ...chosen },
            hour,
            now: MONDAY + hour * HOUR,
          });
      }
    },
  );
  fc.assert(property, { seed: 2027, numRuns: 120 });
}

test('paging through the feed, and each rail, equals a scan', () => {
  forAnyCatalogue(
    { ...shared, limit: fc.constantFrom(7, 20) },
    ({ catalogue, items, query, hour, now }) => {
      const pages = [JSON.parse(catalogue.feed(query, now))];
      while (pages.at(-1).nextCursor) {
        const cursor = feedQuerySchema.shape.cursor.parse(pages.at(-1).nextCursor);
        pages.push(JSON.parse(catalogue.feed({ ...query, cursor }, now)));
      }
      expect(idsOf(pages.flatMap((page) => page.items))).toEqual(idsOf(scan(items, query, hour)));

      const rail = (filters) => scan(items, { ...query, ...filters }, hour);
      const expected = {
        thisWeekend: rail({ date: 'weekend', radiusKm: 50 }).sort(
          (a, b) => weekendStart(a, hour) - weekendStart(b, hour),
        ),
        nearYou: rail({ radiusKm: 10 }),
        hiddenGems: rail({ hiddenGem: true, radiusKm: 100 }),
      };
      for (const [name, cards] of Object.entries(expected))
        expect(idsOf(pages[0].rails[name])).toEqual(idsOf(cards.slice(0, 20)));
    },
  );
});

test('search results, totals and counts equal a scan', () => {
  const filters = {
    ...shared,
    q: maybe('w', 'bokaap', 'bo kaap', 'kaapwi', 'walk wine'),
    budget: maybe(['free', 'RR']),
    tag: maybe(['hike'], ['wine', 'dogs']),
    date: maybe('today', 'weekend'),
    openNow: maybe(true),
    hiddenGem: maybe(true),
  };
  forAnyCatalogue(filters, ({ catalogue, items, query, hour, now }) => {
    const reply = JSON.parse(catalogue.search(query, now));
    const matches = scan(items, query, hour);
    expect(idsOf(reply.items)).toEqual(idsOf(matches.slice(0, 20)));
    expect(reply.total).toBe(matches.length);
    for (const field of ['category', 'budget']) {
      const others = scan(items, { ...query, [field]: [] }, hour);
      for (const [value, count] of Object.entries(reply.counts[field]))
        expect(count).toBe(others.filter((item) => item[field] === value).length);
    }
    for (const tag of ['hike', 'wine', 'dogs'])
      expect(reply.counts.tag[tag] ?? 0).toBe(
        matches.filter((item) => item.tags.includes(tag)).length,
      );
  });
});

test('pins and clusters hold each match in the viewport once', () => {
  const filters = {
    ...shared,
    q: maybe('w', 'bo kaap'),
    tag: maybe(['hike']),
    date: maybe('today', 'weekend'),
    zoom: between(0, 20),
    corners: fc.tuple(point, point),
  };
  forAnyCatalogue(filters, ({ catalogue, items, query, hour, now }) => {
    const [[west, east], [south, north]] = ['lng', 'lat'].map((axis) =>
      query.corners.map((corner) => corner[axis]).sort((a, b) => a - b),
    );
    const { pins, clusters } = JSON.parse(
      catalogue.map({ ...query, bbox: [west, south, east, north] }, now),
    );
    const inside = scan(items, query, hour).filter(
      ({ lat, lng }) => lat >= south && lat <= north && lng >= west && lng <= east,
    );
    expect(clusters.reduce((sum, { count }) => sum + count, pins.length)).toBe(inside.length);
    expect(idsOf(inside)).toEqual(expect.arrayContaining(idsOf(pins)));
  });
});

test('the whole country at 100,000 items is a map reply of under 30 KB', () => {
  const { catalogue } = syntheticCatalogue(100_000);
  for (const zoom of [4, 5, 6, 9, 18]) {
    const reply = catalogue.map(
      { lat: -29, lng: 25, bbox: [16, -35, 33, -22], zoom },
      SYNTHETIC_NOW,
    );
    expect(Buffer.byteLength(reply)).toBeLessThan(30_000);
  }
});
