import { METRES_PER_DEGREE, metresBetween } from '../distance.js';

/** Returns `(point) => {town, distanceM}`. It looks outwards by latitude, and so reads few towns. */
export function closestAmong(towns) {
  const northwards = [...towns].sort((a, b) => a.lat - b.lat);
  return (point) => {
    let best = { distanceM: Infinity };
    const firstNorth = northwards.findIndex((town) => town.lat >= point.lat);
    const middle = firstNorth === -1 ? northwards.length : firstNorth;
    for (const step of [1, -1]) {
      for (let at = step === 1 ? middle : middle - 1; northwards[at]; at += step) {
        const town = northwards[at];
        if (Math.abs(town.lat - point.lat) * METRES_PER_DEGREE > best.distanceM) break;
        const distanceM = metresBetween(point, town);
        if (distanceM < best.distanceM) best = { town, distanceM };
      }
    }
    return best;
  };
}
