import { metresBetween, toWords } from '@local-experiences/domain';

const SAME_PLACE_M = 100;
const CELLS_PER_DEGREE = 800;
const NEIGHBOURING = [-1, 0, 1];

export const wordsOf = (text) => toWords(text ?? '').join(' ') || (text ?? '');
const cellOf = (degrees) => Math.floor(degrees * CELLS_PER_DEGREE);
export const hasPoint = ({ lat, lng }) => lat != null && lng != null;
const addressKey = ({ title, town, address }) => [title, town, address].map(wordsOf).join('|');

/** Whether two places differ in title or point, as far as both give them. */
export const areApart = (a, b) =>
  Boolean(a.title && b.title && wordsOf(a.title) !== wordsOf(b.title)) ||
  (hasPoint(a) && hasPoint(b) && metresBetween(a, b) > SAME_PLACE_M);

function addTo(lists, key, place) {
  if (lists.has(key)) lists.get(key).push(place);
  else lists.set(key, [place]);
}

/** Places by title and grid cell, so that a chain with a thousand branches costs no more than one. */
export class PlaceIndex {
  cells = new Map();
  unplaced = new Map();
  placed = new Map();

  add(place) {
    if (!place.title) return;
    const address = addressKey(place);
    if (!hasPoint(place)) return addTo(this.unplaced, address, place);
    addTo(this.cells, `${cellOf(place.lat)} ${cellOf(place.lng)} ${wordsOf(place.title)}`, place);
    // An address that several branches share names none of them.
    this.placed.set(address, this.placed.has(address) ? null : place);
  }

  /** Gives a point to the one place at its address that had none. */
  givePoint(place, point) {
    this.unplaced.delete(addressKey(place));
    this.add(Object.assign(place, point));
  }

  /** The nearest place with this title within reach, of those that pass a test. Without a point, the address decides. */
  find(place, passes = () => true) {
    if (!place.title) return undefined;
    const unplaced = () => this.unplaced.get(addressKey(place))?.find(passes);
    if (hasPoint(place)) return this.findNearest(place, passes) ?? unplaced();
    return unplaced() ?? [this.placed.get(addressKey(place))].find((only) => only && passes(only));
  }

  findNearest(place, passes) {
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
    return nearest;
  }
}
