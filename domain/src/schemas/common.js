import * as z from 'zod';
import { COUNTRY_BOX } from '../distance.js';

/** A zod error as `{field: message}`, with the first message for each top-level field. */
export function fieldErrors(error) {
  const fields = {};
  for (const { path, message } of error.issues) fields[path[0] ?? 'body'] ??= message;
  return fields;
}

const UNSTORABLE = /[\0\p{Cs}]/u;

/** Trimmed text that PostgreSQL can store. */
export const plainText = (label, maxLength) =>
  z
    .string({ error: ({ input }) => `${label} ${input == null ? 'is missing' : 'must be text'}` })
    .trim()
    .max(maxLength, `${label} can have at most ${maxLength} characters`)
    .refine((text) => !UNSTORABLE.test(text), `${label} contains a character that cannot be stored`)
    .overwrite((text) => text.replace(/\r\n?/g, '\n').normalize());

/** The same, on one line with single spaces. */
export const plainLine = (label, maxLength) =>
  plainText(label, maxLength).overwrite((text) => text.replace(/\s+/g, ' '));

export const oneOf = (label, values) =>
  z.enum(values, `${label} must be one of: ${values.join(', ')}`);

/** The length is checked first, so that an oversized list is refused without reading it. */
export const boundedList = (label, item, maxLength) =>
  z
    .array(z.unknown(), `${label} must be a list`)
    .max(maxLength, `${label} can have at most ${maxLength} entries`)
    .pipe(z.array(item));

export const uuid = z.guid('Must be a UUID').toLowerCase();

const coordinate = (label, min, max) => {
  const outside = `${label} must be between ${min} and ${max}, in South Africa`;
  return z.number(`${label} must be a number`).min(min, outside).max(max, outside);
};
export const latitude = coordinate('Latitude', COUNTRY_BOX.south, COUNTRY_BOX.north);
export const longitude = coordinate('Longitude', COUNTRY_BOX.west, COUNTRY_BOX.east);

export const YEAR_OUT_OF_RANGE = 'The year must be between 2000 and 2099';

export const calendarDay = z.iso
  .date('A day must be a real date, written YYYY-MM-DD')
  .startsWith('20', YEAR_OUT_OF_RANGE);
