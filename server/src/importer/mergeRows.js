import {
  draftSchema,
  fieldErrors,
  publishingProblems,
  withDefaults,
} from '@local-experiences/domain/schemas';
import { UserError } from '../errors.js';

const withoutRepeats = (list) => [
  ...new Map(list.map((entry) => [JSON.stringify(entry), entry])).values(),
];

/** The values of rows that are one item: their dates pooled, and otherwise the first given. */
export function poolValues(rows) {
  const values = {};
  for (const row of rows.toReversed()) Object.assign(values, row.values);
  for (const field of ['occurrences', 'repeats']) {
    if (values[field])
      values[field] = withoutRepeats(rows.flatMap((row) => row.values[field] ?? []));
  }
  return values;
}

function mergePhotos(stored, { photos, photoCredits }, defaults) {
  const storedPhotos = stored?.photos ?? [];
  const creditAt = (credits, at) => credits?.[credits.length === 1 ? 0 : at];
  if (!photos?.length && !photoCredits) return storedPhotos;
  return (photos?.length ? photos : storedPhotos).map(({ position, ...photo }, at) => ({
    ...photo,
    credit:
      creditAt(photoCredits, position ?? at) ??
      storedPhotos.find(({ storagePath }) => storagePath === photo.storagePath)?.credit ??
      creditAt(defaults.photoCredits, at) ??
      null,
  }));
}

const DERIVED_FROM = {
  budget: ['priceMinCents', 'priceMaxCents'],
  town: ['lat', 'lng'],
  province: ['lat', 'lng'],
};

/** The stored fields that only followed from others that the cells now change. */
export const outdatedFields = (stored, values) =>
  Object.keys(DERIVED_FROM).filter(
    (field) =>
      stored[field] &&
      DERIVED_FROM[field].some((source) => source in values && values[source] !== stored[source]) &&
      followsDefault(stored, field),
  );

export const followsDefault = (item, field) =>
  withDefaults({ ...item, [field]: null })[field] === item[field];

function keptFields(stored, values) {
  const kept = Object.entries(stored).filter(([, value]) => value !== null && value.length !== 0);
  const derivedAgain = outdatedFields(stored, values).map((field) => [field, null]);
  return Object.fromEntries([...kept, ...derivedAgain]);
}

function toDraft(fields) {
  const { data, error } = draftSchema.safeParse(fields);
  if (error) throw new UserError(Object.values(fieldErrors(error)).join('; '));
  return withDefaults(data);
}

/** A real listing takes the place of its sample, so that nothing unverified passes as the curator's. */
const replacesSample = (stored, given) =>
  stored.isSample &&
  !given.isSample &&
  given.id !== stored.id &&
  Object.keys(publishingProblems(toDraft(given))).length === 0;

/** The item as it should be. The cells outrank what is stored, which outranks the defaults. */
export function mergeValues(stored, values, { defaults, publish }) {
  const startsAfresh = !stored || replacesSample(stored, { ...defaults, ...values });
  const fields = { ...defaults, ...(!startsAfresh && keptFields(stored, values)), ...values };
  const draft = toDraft(fields);
  const carried = fields.status ?? 'draft';
  const status = values.status ?? (publish && carried === 'draft' ? 'published' : carried);
  const problems = status === 'published' ? Object.values(publishingProblems(draft)) : [];
  if (problems.length > 0) throw new UserError(problems.join('; '));
  return {
    ...stored,
    ...draft,
    status,
    isSample: fields.isSample ?? false,
    photos: mergePhotos(stored, values, defaults),
  };
}
