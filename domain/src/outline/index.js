import inside from 'point-in-polygon-hao';
import { COUNTRY_BOX, isInBox, toRadians } from '../distance.js';
import { NEIGHBOURS } from './neighbours.generated.js';

const BORDER_SLACK_DEGREES = 2 / 111.2;
const BEARINGS = Array.from({ length: 16 }, (_, step) => toRadians(step * 22.5));

function boxAround(ring) {
  const [lngs, lats] = [0, 1].map((axis) => ring.map((point) => point[axis]));
  return {
    west: Math.min(...lngs),
    south: Math.min(...lats),
    east: Math.max(...lngs),
    north: Math.max(...lats),
  };
}
const COUNTRIES = NEIGHBOURS.map((country) => ({ ...country, box: boxAround(country.ring) }));

const countryAt = (lng, lat) =>
  COUNTRIES.find(({ ring, box }) => isInBox({ lat, lng }, box) && inside([lng, lat], [ring]))?.name;

/** The neighbouring country that a point lies more than 2 km inside, or null. */
export function neighbourAt({ lat, lng }) {
  const country = countryAt(lng, lat);
  const isAbroadTowards = (bearing) =>
    countryAt(
      lng + (BORDER_SLACK_DEGREES * Math.sin(bearing)) / Math.cos(toRadians(lat)),
      lat + BORDER_SLACK_DEGREES * Math.cos(bearing),
    );
  return country && BEARINGS.every(isAbroadTowards) ? country : null;
}

export const isInSouthAfrica = (point) => isInBox(point, COUNTRY_BOX) && !neighbourAt(point);
