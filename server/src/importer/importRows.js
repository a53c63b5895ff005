import { isDeepStrictEqual } from 'node:util';
import { inBatches } from '../batches.js';
import { inTransaction } from '../data/database.js';
import {
  lockExperiences,
  readPlaces,
  refreshStatistics,
  saveExperiences,
} from '../data/experiences.js';
import { UserError } from '../errors.js';
import { photoImporter } from './importPhotos.js';
import { matchRows } from './matchRows.js';
import { mergeValues, poolValues } from './mergeRows.js';

const FIRST_STATISTICS_AT = 2000;

/** Counts or lists an item's outcome in the report, and returns the item if it is to be saved. */
function judge({ id, rows, values }, stored, options, report) {
  try {
    const experience = mergeValues(stored, values, options);
    if (stored && isDeepStrictEqual(stored, experience)) {
      report.unchanged++;
    } else if (stored?.editedInApp && !options.overwrite) {
      report.skipped.push(rows[0].label);
    } else {
      report[stored ? 'updated' : 'added']++;
      return { ...experience, id, editedInApp: false };
    }
  } catch (error) {
    if (!(error instanceof UserError)) throw error;
    for (const { label } of rows) report.refused.push(`${label}: ${error.message}`);
  }
  return null;
}

/**
 * Saves the good rows a batch at a time, so an interrupted import keeps whole items and can be run
 * again. Returns `{added, updated, unchanged, pooled}` as counts and `{skipped, refused, warnings}` as lines.
 */
export async function importRows(
  { db, mediaStore },
  rows,
  { defaults = {}, onProgress, loadPhoto, ...choices },
) {
  const options = { ...choices, defaults };
  const report = {
    added: 0,
    updated: 0,
    unchanged: 0,
    pooled: 0,
    skipped: [],
    refused: [],
    warnings: [],
  };
  const readable = rows.filter(({ label, refusals, warnings }) => {
    if (refusals.length > 0) report.refused.push(`${label}: ${refusals.join('; ')}`);
    else for (const text of warnings) report.warnings.push(`${label}: ${text}`);
    return refusals.length === 0;
  });
  const items = matchRows(readable, await readPlaces(db), defaults);
  report.pooled = readable.length - items.length;

  const importPhotos = photoImporter(mediaStore, loadPhoto);
  let done = 0;
  async function prepare(item) {
    const values = poolValues(item.rows);
    const warn = (text) => report.warnings.push(`${item.rows[0].label}: ${text}`);
    if (values.photoPaths) values.photos = await importPhotos(values.photoPaths, warn);
    onProgress?.(++done / items.length);
    return { ...item, values };
  }

  let statisticsDueAt = FIRST_STATISTICS_AT;
  for (const batch of inBatches(items)) {
    const prepared = await Promise.all(batch.map(prepare));
    await inTransaction(db, async (transaction) => {
      const locked = await lockExperiences(
        transaction,
        batch.map(({ id }) => id),
      );
      const stored = new Map(locked.map((experience) => [experience.id, experience]));
      const changed = prepared.map((item) => judge(item, stored.get(item.id), options, report));
      if (!options.dryRun) await saveExperiences(transaction, changed.filter(Boolean));
    });
    if (report.added >= statisticsDueAt && !options.dryRun) {
      await refreshStatistics(db);
      statisticsDueAt *= 8;
    }
  }
  return report;
}
