import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { UserError } from '../errors.js';
import { doubtsAbout } from './doubts.js';
import { mergeValues } from './mergeRows.js';

const LIST_NAMES = { occurrences: 'dates', repeats: 'repeats', photos: 'photos' };

/** A list that was only partly read must not cost the item the rest of it. A replaced sample keeps nothing. */
function keepStoredLists(experience, stored, partLists, doubt) {
  if (!stored || stored.isSample !== experience.isSample) return;
  for (const field of partLists) {
    if (stored[field].length === 0 || isDeepStrictEqual(stored[field], experience[field])) continue;
    experience[field] = stored[field];
    doubt(`its ${LIST_NAMES[field]} stay as they were until all of them can be read`);
  }
}

/** Counts or lists an item's outcome in the report, and returns the item if it is to be saved. */
export function judgeItem(
  { id, rows, values, partLists, isSeveralPlaces },
  stored,
  options,
  report,
) {
  const doubt = (text) => report.doubts.push(`${rows[0].label}: ${text}`);
  try {
    if (isSeveralPlaces)
      throw new UserError(
        'a row with another title or point has the same id; empty the id of the new one',
      );
    const experience = mergeValues(stored, values, options);
    keepStoredLists(experience, stored, partLists, doubt);
    for (const text of doubtsAbout(experience, stored, values, options)) doubt(text);

    if (stored && isDeepStrictEqual(stored, experience)) {
      report.unchanged++;
    } else if (stored?.editedInApp && !options.overwrite) {
      report.skipped.push(rows[0].label);
    } else {
      report[stored ? 'updated' : 'added']++;
      return { ...experience, id: id ?? randomUUID(), editedInApp: false };
    }
  } catch (error) {
    if (!(error instanceof UserError)) throw error;
    for (const { label } of rows) report.refused.push(`${label}: ${error.message}`);
  }
  return null;
}
