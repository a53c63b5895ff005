/** Rough tests of where a listing is, good enough to keep a landscape in its own part of the country. */
import { isInBox, metresBetween } from '@local-experiences/domain';

const within = (km, lat, lng) => (place) => metresBetween(place, { lat, lng }) <= km * 1000;
const inside = (box) => (place) => isInBox(place, box);
const anyOf =
  (...regions) =>
  (place) =>
    regions.some((contains) => contains(place));

// From the Orange River mouth to Kosi Bay, about 130 km apart.
// prettier-ignore
const SHORE = [
  [-28.6, 16.5], [-29.7, 17.1], [-30.8, 17.6], [-31.8, 18.2], [-32.8, 17.9], [-33.9, 18.4],
  [-34.6, 19.3], [-34.5, 20.5], [-34.2, 22.1], [-34.1, 23.4], [-34.2, 24.8], [-33.9, 25.6],
  [-33.6, 26.9], [-33.0, 27.9], [-32.0, 29.1], [-31.1, 30.2], [-29.9, 31.0], [-28.8, 32.1],
  [-27.8, 32.6], [-26.9, 32.9],
];

export const coast = anyOf(...SHORE.map(([lat, lng]) => within(80, lat, lng)));
export const warmCoast = (place) => coast(place) && place.lng > 24;
export const capeCoast = (place) => coast(place) && place.lng < 26;
export const cape = ({ province }) => province === 'Western Cape';
export const fynbos = inside({ west: 18, south: -35, east: 25.7, north: -32.4 });
export const tableBay = within(16, -33.92, 18.42);
export const drakensberg = anyOf(within(70, -28.7, 28.9), within(70, -29.5, 29.3));
export const escarpment = within(70, -24.7, 30.8);
export const karoo = inside({ west: 17.5, south: -33.4, east: 26, north: -26 });
export const bushveld = ({ lat, lng }) => lat > -29.5 || (lng > 24.5 && lng < 28);
export const northEast = inside({ west: 26.5, south: -27, east: 32, north: -22 });
export const forestBelt = (place) => !karoo(place) && (coast(place) || place.lng > 29.5);
export const bigCity = anyOf(within(50, -26, 28.1), within(20, -29.85, 31), tableBay);
