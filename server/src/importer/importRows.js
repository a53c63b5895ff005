import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import {
  EXPERIENCE_LIMITS,
  budgetForPrice,
  closestTown,
  metresBetween,
} from '@local-experiences/domain';
import { draftSchema, fieldErrors, publishingProblems } from '@local-experiences/domain/schemas';
import { readExperiences, readExperiencesTitled, saveExperience } from '../data/experiences.js';
import { UserError } from '../errors.js';
import { storePhoto } from '../services/photos.js';
import { columnFor, matchHeadings, readCells } from './columns.js';
import { readRecords } from './readRecords.js';

const SAME_PLACE_M = 100;

/** A file as `{rows, unusedHeadings}`; each row is `{label, values, refusals, warnings}`. */
export async function readRows(path, mapped = {}) {
  const isHeading = (text) => columnFor(text) || Object.values(mapped).includes(text);
  const records = await readRecords(path, isHeading);
  const headings = [...new Set(records.flatMap(({ cells }) => Object.keys(cells)))];
  const matched = matchHeadings(headings, mapped);
  if (!matched.title && !matched.id)
    throw new UserError(
      `${path} has no rows under a "title" heading. To use another column, add --map title=COLUMN.`,
    );
  const rows = records.map(({ where, cells, hasExtraCells }) => {
    const row = readCells(
      Object.fromEntries(
        Object.entries(matched).map(([column, heading]) => [column, cells[heading]]),
      ),
    );
    if (hasExtraCells) row.refusals.push('it has more cells than there are headings');
    row.values.photoPaths &&= row.values.photoPaths.map((photo) => resolve(dirname(path), photo));
    return { ...row, label: `${path}, ${where} (${cells[matched.title] ?? 'no title'})` };
  });
  return {
    rows,
    unusedHeadings: headings.filter((heading) => !Object.values(matched).includes(heading)),
  };
}

async function findStored(db, values) {
  const [byId] = values.id ? await readExperiences(db, [values.id]) : [];
  if (byId || !values.title) return byId;
  const isSamePlace = (other) =>
    (other.lat == null && values.lat == null) || metresBetween(values, other) <= SAME_PLACE_M;
  return (await readExperiencesTitled(db, values.title)).find(isSamePlace);
}

/** The row's cells outrank what is stored, which outranks the defaults. */
function merge(stored, values, { defaults = {}, publish }) {
  const kept = Object.entries(stored ?? {}).filter(
    ([, value]) => value !== null && value.length !== 0,
  );
  const fields = { ...defaults, ...Object.fromEntries(kept), ...values };
  const { data: draft, error } = draftSchema.safeParse(fields);
  if (error) throw new UserError(Object.values(fieldErrors(error)).join('; '));

  draft.budget ??= budgetForPrice(draft);
  if (draft.lat !== null && draft.lng !== null) {
    const { town } = closestTown(draft);
    draft.town ??= town.name;
    draft.province ??= town.province;
  }
  const carried = fields.status ?? 'draft';
  const status = values.status ?? (publish && carried === 'draft' ? 'published' : carried);
  const problems = status === 'published' ? Object.values(publishingProblems(draft)) : [];
  if (problems.length > 0) throw new UserError(problems.join('; '));
  return {
    ...stored,
    ...draft,
    status,
    id: stored?.id ?? values.id ?? randomUUID(),
    isSample: fields.isSample ?? false,
    photos: stored?.photos ?? [],
  };
}

const pool = (lists) => [
  ...new Map(lists.flat().map((date) => [JSON.stringify(date), date])).values(),
];
const byStart = (a, b) => (a.startsAt + a.endsAt).localeCompare(b.startsAt + b.endsAt);

/** Saves each good row, and returns `{added, updated, unchanged, refused, warnings}`. */
export async function importRows({ db, mediaStore }, rows, options) {
  const report = { added: 0, updated: 0, unchanged: 0, refused: [], warnings: [] };
  const { loadPhoto = readFile } = options;
  const photosByPath = new Map();
  const datesSeen = new Map();

  async function storePhotos(paths, credit, warn) {
    const photos = [];
    if (paths.length > EXPERIENCE_LIMITS.photos)
      warn(`photos: only the first ${EXPERIENCE_LIMITS.photos} are kept`);
    for (const path of paths.slice(0, EXPERIENCE_LIMITS.photos)) {
      try {
        if (!photosByPath.has(path))
          photosByPath.set(path, await storePhoto(mediaStore, await loadPhoto(path)));
        photos.push({ ...photosByPath.get(path), credit });
      } catch (error) {
        warn(`photos: ${path}: ${error.message}`);
      }
    }
    return photos;
  }

  for (const { label, values, refusals, warnings } of rows) {
    const warn = (text) => report.warnings.push(`${label}: ${text}`);
    try {
      if (refusals.length > 0) throw new UserError(refusals.join('; '));
      const stored = await findStored(db, values);
      const experience = merge(stored, values, options);
      warnings.forEach(warn);

      // Rows that are one item pool their dates.
      const seen = datesSeen.get(experience.id) ?? {};
      for (const field of ['occurrences', 'repeats']) {
        if (values[field])
          experience[field] = seen[field] = pool([seen[field] ?? [], values[field]]);
      }
      datesSeen.set(experience.id, seen);
      experience.occurrences.sort(byStart);

      const credit =
        values.photoCredit ?? experience.photos[0]?.credit ?? options.defaults?.photoCredit ?? null;
      const photos = await storePhotos(values.photoPaths ?? [], credit, warn);
      if (photos.length > 0) experience.photos = photos;

      const outcome = stored
        ? isDeepStrictEqual(stored, experience)
          ? 'unchanged'
          : 'updated'
        : 'added';
      if (outcome !== 'unchanged' && !options.dryRun) await saveExperience(db, experience);
      report[outcome]++;
    } catch (error) {
      if (!(error instanceof UserError)) throw error;
      report.refused.push(`${label}: ${error.message}`);
    }
  }
  return report;
}
