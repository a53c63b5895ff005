/** Works out which rows are one item, and which stored item that is. */
import { randomUUID } from 'node:crypto';
import { metresBetween, toWords } from '@local-experiences/domain';

const SAME_PLACE_M = 100;
const CELLS_PER_DEGREE = 800;
const NEIGHBOURING = [-1, 0, 1];

const wordsOf = (text) => toWords(text ?? '').join(' ') || (text ?? '');
const cellOf = (degrees) => Math.floor(degrees * CELLS_PER_DEGREE);
const hasPoint = ({ lat, lng }) => lat != null && lng != null;
const addressKey = ({ title, town, address }) => [title, town, address].map(wordsOf).join('|');

/** Places by title and grid cell, so that a chain with a thousand branches costs no more than one. */
class PlaceIndex {
  cells = new Map();

  add(place) {
    if (!place.title) return;
    const key = hasPoint(place)
      ? `${cellOf(place.lat)} ${cellOf(place.lng)} ${wordsOf(place.title)}`
      : addressKey(place);
    if (!this.cells.has(key)) this.cells.set(key, []);
    this.cells.get(key).push(place);
  }

  /** The nearest place with this title within reach, of those that pass a test. One without a point goes by its address. */
  find(place, passes = () => true) {
    if (!place.title || this.cells.size === 0) return undefined;
    const unplaced = () => this.cells.get(addressKey(place))?.find(passes);
    if (!hasPoint(place)) return unplaced();
    const title = wordsOf(place.title);
    let nearest;
    for (const north of NEIGHBOURING) {
      for (const east of NEIGHBOURING) {
        const key = `${cellOf(place.lat) + north} ${cellOf(place.lng) + east} ${title}`;
        for (const other of this.cells.get(key) ?? []) {
          const reachM = nearest ? metresBetween(place, nearest) - 1 : SAME_PLACE_M;
          if (passes(other) && metresBetween(place, other) <= reachM) nearest = other;
        }
      }
    }
    return nearest ?? unplaced();
  }
}

function groupRows(rows, defaults) {
  const groups = [];
  const byId = new Map();
  const byPlace = new PlaceIndex();
  for (const row of rows) {
    const {
      id,
      title,
      town = defaults.town,
      address = defaults.address,
      lat = defaults.lat,
      lng = defaults.lng,
    } = row.values;
    const known = id ? byId.get(id) : byPlace.find({ title, town, address, lat, lng });
    if (known) {
      known.rows.push(row);
    } else {
      const group = { id, title, town, address, lat, lng, rows: [row] };
      groups.push(group);
      byPlace.add(group);
      if (id) byId.set(id, group);
    }
  }
  return groups;
}

/** `[{id, rows}]`, with the id of the stored item that the rows update, or a new one. */
export function matchRows(rows, storedPlaces, defaults) {
  const groups = groupRows(rows, defaults);
  const stored = new PlaceIndex();
  for (const place of storedPlaces) stored.add(place);
  const storedIds = new Set(storedPlaces.map(({ id }) => id));
  const claimed = new Set(groups.map(({ id }) => id));
  for (const group of groups) {
    if (storedIds.has(group.id)) continue;
    group.id = stored.find(group, ({ id }) => !claimed.has(id))?.id ?? group.id ?? randomUUID();
    claimed.add(group.id);
  }
  return groups;
}
