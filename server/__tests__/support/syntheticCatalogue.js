import { readFileSync, readdirSync } from 'node:fs';
import {
  BIG_CITIES,
  BUDGETS,
  CATEGORIES,
  HOUR_MS,
  TAGS,
  toOccurrence,
  toWords,
} from '@local-experiences/domain';
import { Catalogue } from '../../src/catalogue/Catalogue.js';

export const SYNTHETIC_NOW = Date.parse('2027-01-06T10:00+02:00');

const LISTINGS = new URL('../../samples/listings/', import.meta.url);
const sampleText = readdirSync(LISTINGS)
  .sort()
  .map((name) => readFileSync(new URL(name, LISTINGS), 'utf8'));
const WORDS = toWords(sampleText.join(' ')).filter((word) => /^[a-z]{3,}$/.test(word));

/** A seeded catalogue clustered on the big cities, with titles in the samples' words, and ways to make queries for it. */
export function syntheticCatalogue(size) {
  let state = 2027;
  const random = () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
  const below = (limit) => Math.floor(random() * limit);
  const pick = (values) => values[below(values.length)];
  const word = () => pick(WORDS);
  const point = () => {
    if (random() < 0.2) return { lat: -34 + random() * 11, lng: 18 + random() * 14 };
    const { lat, lng } = BIG_CITIES[Math.floor(random() ** 2 * BIG_CITIES.length)];
    return { lat: lat + (random() - random()) * 0.3, lng: lng + (random() - random()) * 0.3 };
  };

  const catalogue = new Catalogue();
  for (let number = 0; number < size; number++) {
    const category = pick(CATEGORIES);
    const start = SYNTHETIC_NOW + below(2000) * HOUR_MS;
    const times = {
      opens: `0${6 + below(4)}:${pick(['00', '30'])}`,
      closes: `${14 + below(10)}:00`,
    };
    catalogue.apply({
      ...point(),
      id: `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`,
      title: `${word()} ${word()} ${word()}`,
      status: 'published',
      category,
      budget: pick(BUDGETS),
      tags: [pick(TAGS), pick(TAGS)],
      isHiddenGem: random() < 0.1,
      thumbsCount: below(50),
      hours:
        category === 'event'
          ? []
          : [0, 1, 2, 3, 4, 5, 6]
              .filter(() => random() < 0.85)
              .map((weekday) => ({ weekday, ...times })),
      occurrences:
        category === 'event'
          ? [toOccurrence({ start, end: start + (1 + below(8)) * HOUR_MS })]
          : [],
      repeats:
        category === 'market' ? [{ weekday: below(7), week: pick([null, 1, -1]), ...times }] : [],
      photos: [],
    });
  }
  catalogue.table.settle();
  return { catalogue, pick, point, word };
}
