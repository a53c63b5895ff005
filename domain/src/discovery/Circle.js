import { EARTH_RADIUS_M, metresBetween, toRadians } from '../distance.js';

/** A point on the unit sphere, as `[x, y, z]`. */
export function toUnitVector({ lat, lng }) {
  const flat = Math.cos(toRadians(lat));
  const turn = toRadians(lng);
  return [flat * Math.cos(turn), flat * Math.sin(turn), Math.sin(toRadians(lat))];
}

/**
 * A "gap" is the squared chord between two unit vectors. It orders points as distance does, with no
 * trigonometry, so the true distance is worked out only for what is shown or lies on an edge.
 */
export function gapFor(metres) {
  if (metres >= Math.PI * EARTH_RADIUS_M) return Infinity;
  return metres < 0 ? -1 : (2 * Math.sin(metres / (2 * EARTH_RADIUS_M))) ** 2;
}

/** The slots of a ListingTable within `reachM` of an origin, edge included. */
export class Circle {
  constructor(table, origin, reachM) {
    this.table = table;
    this.origin = origin;
    this.reachM = reachM;
    [this.x, this.y, this.z] = toUnitVector(origin);
    this.surelyInside = gapFor(reachM);
    this.surelyOutside = gapFor(reachM + 1);
  }

  gapTo(slot) {
    const { vectors } = this.table;
    const x = vectors[slot * 3] - this.x;
    const y = vectors[slot * 3 + 1] - this.y;
    const z = vectors[slot * 3 + 2] - this.z;
    return x * x + y * y + z * z;
  }

  metresTo(slot) {
    return metresBetween(this.origin, this.table.pointAt(slot));
  }

  holds(slot, gap) {
    return (
      gap <= this.surelyInside || (gap <= this.surelyOutside && this.metresTo(slot) <= this.reachM)
    );
  }
}
