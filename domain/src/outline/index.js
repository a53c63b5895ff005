import inside from 'point-in-polygon-hao';
import { COUNTRY_BOX, isInBox, toRadians } from '../distance.js';
import { NEIGHBOURS } from './neighbours.generated.js';

const BORDER_SLACK_DEGREES = 2 / 111.2;
const BEARINGS = Array.from({ length: 16 }, (_, step) => toRadians(step * 22.5));

const countryAt = (lng, lat) => NEIGHBOURS.find(({ ring }) => inside([lng, lat], [ring]))?.name;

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
