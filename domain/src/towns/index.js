import { likelySpellings } from '../search/misspelling.js';
import { toWords } from '../search/words.js';
import { closestAmong } from './closest.js';
import { PLACES } from './places.generated.js';

const NAMING_REACH_M = 30_000;

const toPlace = ([name, province, lat, lng, aliases = []]) => ({
  name,
  province,
  lat,
  lng,
  aliases,
});

/** Largest first. */
export const TOWNS = PLACES.towns.map(toPlace);
const REGIONS = PLACES.regions.map(toPlace);

const named = (names) =>
  names.split(', ').map((name) => [...TOWNS, ...REGIONS].find((place) => place.name === name));
export const TRIP_REGIONS = named(
  'Garden Route, Cape Winelands, Drakensberg, Panorama Route, Kruger National Park, Wild Coast, West Coast',
);
export const BIG_CITIES = named(
  'Johannesburg, Cape Town, Durban, Pretoria, Gqeberha, Bloemfontein',
);

let spellings;
function allSpellings() {
  spellings ??= [...TOWNS, ...REGIONS].flatMap((place) =>
    [place.name, ...place.aliases].map((name) => {
      const words = toWords(name);
      return {
        place,
        matchedAlias: name === place.name ? null : name,
        words,
        joined: words.join(''),
      };
    }),
  );
  return spellings;
}

/** Places for typed text, by exactness and then size, each with the alias that matched. */
export function searchTowns(text, limit = 10) {
  const words = toWords(text);
  const typed = words.join('');
  if (!typed) return [];
  const all = allSpellings();
  let found = [
    ...all.filter(({ joined }) => joined === typed),
    ...all.filter(({ joined }) => joined.startsWith(typed)),
    ...all.filter((name) => words.every((word) => name.words.some((own) => own.startsWith(word)))),
  ];
  if (found.length === 0) {
    const guesses = likelySpellings(
      typed,
      all.map(({ joined }) => joined),
    );
    found = all.filter(({ joined }) => guesses.includes(joined));
  }
  const results = new Map();
  for (const { place, matchedAlias } of found) {
    if (results.size < limit && !results.has(place)) results.set(place, { ...place, matchedAlias });
  }
  return [...results.values()];
}

/** The closest town to a point, as `{town, distanceM}`. */
export const closestTown = closestAmong(TOWNS);

/** The place that has exactly this name or alias, if any. */
export function townNamed(text) {
  const typed = toWords(text).join('');
  return typed ? allSpellings().find(({ joined }) => joined === typed)?.place : undefined;
}

export function nameOfFix(point) {
  const { town, distanceM } = closestTown(point);
  return distanceM <= NAMING_REACH_M ? `Near ${town.name}` : 'Current location';
}
