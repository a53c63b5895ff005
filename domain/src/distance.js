export const EARTH_RADIUS_M = 6_371_008.8;

export const toRadians = (degrees) => (degrees * Math.PI) / 180;

/** Along a meridian. */
export const METRES_PER_DEGREE = toRadians(EARTH_RADIUS_M);

/** Haversine distance between two `{lat, lng}` points, in whole metres. */
export function metresBetween(from, to) {
  const northing = Math.sin(toRadians(to.lat - from.lat) / 2);
  const easting = Math.sin(toRadians(to.lng - from.lng) / 2);
  const haversine =
    northing * northing +
    Math.cos(toRadians(from.lat)) * Math.cos(toRadians(to.lat)) * easting * easting;
  return Math.round(2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine))));
}

/** The last whole metre inside a radius; without a radius there is no limit. */
export const reachInMetres = (radiusKm) =>
  // The nudge keeps 1.001 km from flooring to 1000 m.
  radiusKm == null ? Infinity : Math.floor(radiusKm * 1000 + 1e-6);

/** "850 m" below a kilometre, "12.4 km" from there on. */
export function formatDistance(metres) {
  const whole = Math.round(metres);
  return whole < 1000 ? `${whole} m` : `${(Math.round(whole / 100) / 10).toFixed(1)} km`;
}

/** The order of every list: distance, then thumbs descending, then id. */
export function nearestFirst(a, b) {
  return (
    a.distanceM - b.distanceM ||
    b.thumbsCount - a.thumbsCount ||
    (a.id < b.id ? -1 : Number(a.id > b.id))
  );
}

export const COUNTRY_BOX = { west: 16, south: -35, east: 33, north: -22 };

export const isInBox = ({ lat, lng }, { west, south, east, north }) =>
  lat >= south && lat <= north && lng >= west && lng <= east;
