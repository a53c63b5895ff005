import { closestTown, hasEnded } from '@local-experiences/domain';
import { followsDefault, outdatedFields } from './mergeRows.js';

const FAR_FROM_TOWN_M = 100_000;
const TEXT_FIELDS = ['title', 'description', 'address', 'town'];
// What accents and quotes become when text passes between programs, and control codes.
const GARBLED = /[ÂÃÅ]\P{ASCII}|â€|á[¸¹]|\ufffd|(?!\s)\p{Cc}/u;

/** What a curator may not have meant by an item's rows, although they are valid. */
export function* doubtsAbout(experience, stored, values, { publish, now }) {
  for (const field of TEXT_FIELDS) {
    const [garbled] = values[field]?.match(GARBLED) ?? [];
    if (garbled)
      yield `its ${field} has garbled characters, such as ${JSON.stringify(garbled)}; was the file saved in two encodings?`;
  }
  if (experience.status === 'archived' && publish && !values.status)
    yield 'it stays archived until a status cell says otherwise';
  if (experience.status !== 'published') return;

  if (hasEnded(experience, now)) yield 'its dates have all passed, so it is not listed';
  const { distanceM } = closestTown(experience);
  if (distanceM > FAR_FROM_TOWN_M)
    yield `its point is ${Math.round(distanceM / 1000)} km from any town`;
  for (const field of stored ? outdatedFields(stored, values) : []) {
    if (experience[field] === stored[field] && !followsDefault(experience, field))
      yield `its ${field} cell still says ${stored[field]}; empty it to follow the new price or point`;
  }
}
