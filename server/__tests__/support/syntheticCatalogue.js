import { createHash } from 'node:crypto';
import { readFileSync, readdirSync } from 'node:fs';
import {
  AUDIENCE_TAGS,
  BUDGETS,
  CATEGORY_TAGS,
  COUNTRY_BOX,
  HOUR_MS,
  TOWNS,
  toOccurrence,
  toWords,
} from '@local-experiences/domain';
import { parse } from 'csv-parse/sync';
import { Catalogue } from '../../src/catalogue/Catalogue.js';

export const SYNTHETIC_NOW = Date.parse('2027-01-06T10:00+02:00');

const LISTINGS = new URL('../../samples/listings/', import.meta.url);
const SAMPLES = readdirSync(LISTINGS)
  .sort()
  .flatMap((name) => parse(readFileSync(new URL(name, LISTINGS)), { columns: true }));
const TITLE_WORDS = SAMPLES.flatMap(({ title }) => toWords(title)).filter(
  (word) => word.length > 2,
);
const SYLLABLES =
  'ba be bos da dal e fon ga ha in ka klo la lu ma mo na ndi o pa ri sa si ta thu u va we ya zi'.split(
    ' ',
  );
const CATEGORY_MIX = 'food food food outdoor outdoor family culture nightlife market event'.split(
  ' ',
);
const HOURS_IN_90_DAYS = 2160;

/** Seeded choices. Places follow the towns' sizes by Zipf's law, and words the samples' titles or made-up names. */
export function seededChoices(seed) {
  let state = seed;
  const random = () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
  const below = (limit) => Math.floor(random() * limit);
  const pick = (values) => values[below(values.length)];
  const word = () =>
    random() < 0.7 ? pick(TITLE_WORDS) : pick(SYLLABLES) + pick(SYLLABLES) + pick(SYLLABLES);
  function place() {
    const rank = Math.floor((TOWNS.length + 2) ** random() * 2) % TOWNS.length;
    const town = TOWNS[Math.max(0, rank - 2)];
    const spread = random() < 0.1 ? 0.6 : 0.3 / (rank + 1) ** 0.35;
    const near = (degrees, min, max) =>
      Number(Math.min(max, Math.max(min, degrees + (random() - random()) * spread)).toFixed(5));
    return {
      town,
      lat: near(town.lat, COUNTRY_BOX.south, COUNTRY_BOX.north),
      lng: near(town.lng, COUNTRY_BOX.west, COUNTRY_BOX.east),
    };
  }
  function point() {
    const { lat, lng } = place();
    return { lat, lng };
  }
  return { random, below, pick, word, place, point };
}

/** Published experiences, the same on every call, with dates over the 90 days from `now`. */
export function* syntheticExperiences(size, now = SYNTHETIC_NOW) {
  const { random, below, pick, word, place } = seededChoices(2027);
  for (let number = 0; number < size; number++) {
    const hash = createHash('sha256').update(String(number)).digest('hex');
    const { town, lat, lng } = place();
    const category = pick(CATEGORY_MIX);
    const start = (Math.floor(now / HOUR_MS) + below(HOURS_IN_90_DAYS)) * HOUR_MS;
    const times = {
      opens: `0${6 + below(4)}:${pick(['00', '30'])}`,
      closes: `${14 + below(10)}:00`,
    };
    const weekdays = ['event', 'market'].includes(category)
      ? []
      : [1, 2, 3, 4, 5, 6, 0].filter(() => random() < 0.85);
    yield {
      id: hash.slice(0, 32).replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-'),
      title: Array.from({ length: 2 + below(3) }, word)
        .join(' ')
        .replace(/\b./g, (letter) => letter.toUpperCase()),
      description: pick(SAMPLES).description,
      address: `${1 + below(200)} ${word()} Road`,
      ...{ lat, lng, town: town.name, province: town.province, category },
      budget: pick(BUDGETS),
      tags: [pick(CATEGORY_TAGS[category]), pick(AUDIENCE_TAGS)],
      ...{ status: 'published', isSample: false, editedInApp: false },
      isHiddenGem: random() < 0.1,
      thumbsCount: 0,
      hours: weekdays.map((weekday) => ({ weekday, ...times })),
      occurrences:
        category === 'event'
          ? [toOccurrence({ start, end: start + (1 + below(8)) * HOUR_MS })]
          : [],
      repeats:
        category === 'market'
          ? [
              {
                weekday: pick([5, 6, 6, 0]),
                ...times,
                week: pick([null, null, 1, -1]),
                from: null,
                until: null,
                except: [],
              },
            ]
          : [],
      photos: [
        {
          storagePath: hash.slice(32, 56),
          width: 1280,
          height: 853,
          thumbhash: btoa(hash.slice(0, 23)),
          credit: null,
        },
      ],
    };
  }
}

export function syntheticCatalogue(size) {
  const catalogue = new Catalogue();
  const asLoaded = (a, b) => Math.floor(a.lat * 10) - Math.floor(b.lat * 10) || a.lng - b.lng;
  for (const experience of [...syntheticExperiences(size)].sort(asLoaded))
    catalogue.apply(experience);
  catalogue.table.settle();
  return { catalogue, ...seededChoices(size) };
}
