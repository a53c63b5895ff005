import {
  CachedCatalogue,
  TAGS,
  comingDates,
  formatDistance,
  priceLine,
  sastInstant,
  searchTowns,
  statusLine,
  toTimetable,
} from '../src/index.js';
import { neighbourAt } from '../src/outline/index.js';

const HERE = { lat: -33.9, lng: 18.4 };
const search = (listings, query, now = sastInstant('2027-01-06')) =>
  new CachedCatalogue(
    listings.map((fields, id) => ({
      ...HERE,
      id: String(id),
      title: 'Place',
      category: 'food',
      budget: 'R',
      thumbsCount: 0,
      ...fields,
    })),
  ).search({ ...HERE, ...query }, now);

test.each([
  [999.4, '999 m'],
  [999.6, '1.0 km'],
  [12_449, '12.4 km'],
])('%d m reads %s', (metres, text) => {
  expect(formatDistance(metres)).toBe(text);
});

test.each([
  [12_000, 25_000, 'R120–R250'],
  [125_000, 125_000, 'R1 250'],
  [9950, null, 'From R99,50'],
  [null, 25_000, 'Up to R250'],
  [null, null, 'Price not listed'],
])('prices %s and %s read %s', (priceMinCents, priceMaxCents, text) => {
  expect(priceLine({ budget: 'R', priceMinCents, priceMaxCents })).toBe(text);
});

test('every tag fits the two words of tag bits', () => {
  expect(TAGS.length).toBeLessThanOrEqual(64);
});

describe('hours', () => {
  const fridayNight = { hours: [{ weekday: 5, opens: '20:00', closes: '02:00' }] };
  test.each([
    ['2027-01-09', '01:00', true],
    ['2027-01-08', '01:00', false],
    ['2027-01-09', '02:00', false],
  ])('Friday 20:00–02:00 on %s at %s', (day, time, isOpen) => {
    expect(statusLine(fridayNight, sastInstant(day, time)).isOpen).toBe(isOpen);
  });

  test('go by SAST for a phone in London', () => {
    const shop = { hours: [{ weekday: 3, opens: '09:00', closes: '17:00' }] };
    expect(statusLine(shop, Date.parse('2027-01-06T15:30Z'), { markZone: true }).text).toBe(
      'Closed · opens Wed 09:00 SAST',
    );
  });

  test('are neither open nor closed when unknown', () => {
    expect(statusLine({ hours: [] }, sastInstant('2027-01-06'))).toBeNull();
  });
});

describe('dates', () => {
  const event = (from, to) => ({
    category: 'event',
    occurrences: [{ startsAt: `${from}T00:00+02:00`, endsAt: `${to}T00:00+02:00` }],
  });

  test('a festival matches a day in its middle', () => {
    const festival = event('2027-06-24', '2027-07-05');
    expect(search([festival], { from: '2027-06-26', to: '2027-06-26' }).total).toBe(1);
    expect(statusLine(festival, sastInstant('2027-06-26')).text).toBe('On now, until 4 Jul');
  });

  test('an all-day event is not on the next day', () => {
    expect(
      search([event('2027-09-24', '2027-09-25')], { from: '2027-09-25', to: '2027-09-25' }).total,
    ).toBe(0);
  });

  test.each([
    [4, [], '2027-01-23'],
    [-1, [], '2027-01-30'],
    [-1, ['2027-01-30'], '2027-02-27'],
  ])('Saturday of week %d, except %j, is %s', (week, except, day) => {
    const timetable = toTimetable({
      repeats: [{ weekday: 6, week, opens: '09:00', closes: '14:00', except }],
    });
    expect(comingDates(timetable, sastInstant('2027-01-01'), 1)[0].start).toBe(
      sastInstant(day, '09:00'),
    );
  });
});

describe('search', () => {
  const places = [
    "Simon's Town Museum",
    'Wêreld Kafee',
    'Bo-Kaap Walk',
    'Harbour Market',
    'Corner Shisa Nyama',
    'Karoo Padstal',
  ].map((title) => ({ title }));
  test.each([
    ['simons town', 'items', 0],
    ['Simon’s Town', 'items', 0],
    ['wereld', 'items', 1],
    ['bokaap', 'items', 2],
    ['bo kaap', 'items', 2],
    ['marekt', 'similar', 3],
    ['braai', 'similar', 4],
    ['farm stall', 'similar', 5],
  ])('%s is found under %s', (q, list, index) => {
    expect(search(places, { q })[list].map((card) => card.title)).toEqual([places[index].title]);
  });

  test.each([
    ['100%', 0],
    ['(', 6],
    ['<b>', 1],
    ['🍷', 6],
  ])('%s is plain text', (q, total) => {
    expect(search(places, { q }).total).toBe(total);
  });

  test('with no match, offers the change that helps most', () => {
    expect(search([{ lat: -33.6 }], { radiusKm: 5 }).suggestion).toEqual({
      change: { radiusKm: 50 },
      total: 1,
    });
  });
});

describe('places', () => {
  test.each([
    ['Port Elizabeth', 'Gqeberha'],
    ['PE', 'Gqeberha'],
    ['Grahamstown', 'Makhanda'],
    ['Joburg', 'Johannesburg'],
    ['Kaapstad', 'Cape Town'],
    ['KuGompo', 'East London'],
    ['Robert Sobukwe', 'Graaff-Reinet'],
    ['Stelenbosch', 'Stellenbosch'],
  ])('%s finds %s', (text, name) => {
    expect(searchTowns(text)[0].name).toBe(name);
  });

  test('both Middelburgs are offered', () => {
    expect(searchTowns('Middelburg').map((town) => town.province)).toEqual([
      'Mpumalanga',
      'Eastern Cape',
    ]);
  });

  test('the middle of Lesotho is abroad, and Robben Island is not', () => {
    expect(neighbourAt({ lat: -29.5, lng: 28.2 })).toBe('Lesotho');
    expect(neighbourAt({ lat: -33.806, lng: 18.366 })).toBeNull();
  });
});
