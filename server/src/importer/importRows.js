import { inBatches } from '../batches.js';
import { inTransaction } from '../data/database.js';
import {
  lockExperiences,
  readPlaces,
  refreshStatistics,
  saveExperiences,
} from '../data/experiences.js';
import { photoImporter } from './importPhotos.js';
import { judgeItem } from './judgeItem.js';
import { matchRows } from './matchRows.js';
import { poolValues } from './mergeRows.js';
import { wordsOf } from './PlaceIndex.js';

const FIRST_STATISTICS_AT = 2000;

const namesOf = ({ values: { id, title } }) => [id, wordsOf(title)].filter(Boolean);

/**
 * Saves the good rows a batch at a time, so an interrupted import keeps whole items and can be run
 * again. Returns `{added, updated, unchanged, pooled}` as counts and
 * `{skipped, refused, warnings, doubts}` as lines.
 */
export async function importRows(
  { db, mediaStore },
  rows,
  { defaults = {}, now = Date.now(), onlyAdds, onProgress, loadPhoto, ...choices },
) {
  const options = { ...choices, defaults, now };
  const report = {
    added: 0,
    updated: 0,
    unchanged: 0,
    pooled: 0,
    skipped: [],
    refused: [],
    warnings: [],
    doubts: [],
  };
  const readable = rows.filter(({ label, refusals, warnings }) => {
    if (refusals.length > 0) report.refused.push(`${label}: ${refusals.join('; ')}`);
    else for (const text of warnings) report.warnings.push(`${label}: ${text}`);
    return refusals.length === 0;
  });
  const matched = matchRows(readable, await readPlaces(db), defaults);
  report.pooled = readable.length - matched.length;
  const items = onlyAdds ? matched.filter(({ isNew }) => isNew) : matched;
  // By id or title alone, since a refused row may have no point that can be read.
  const losingDates = new Set(rows.filter((row) => row.losesDates).flatMap(namesOf));

  const importPhotos = photoImporter(mediaStore, loadPhoto);
  let done = 0;
  async function prepare(item) {
    const values = poolValues(item.rows);
    const warn = (text) => report.warnings.push(`${item.rows[0].label}: ${text}`);
    const photos = values.photoPaths ? await importPhotos(values.photoPaths, warn) : [];
    values.photos = photos.filter(Boolean);
    const partLists = photos.includes(null) ? ['photos'] : [];
    if (namesOf({ values }).some((name) => losingDates.has(name)))
      partLists.push('occurrences', 'repeats');
    onProgress?.(++done / items.length);
    return { ...item, values, partLists };
  }

  let statisticsDueAt = FIRST_STATISTICS_AT;
  for (const batch of inBatches(items)) {
    const prepared = await Promise.all(batch.map(prepare));
    await inTransaction(db, async (transaction) => {
      const locked = await lockExperiences(
        transaction,
        batch.flatMap(({ id }) => id ?? []),
      );
      const stored = new Map(locked.map((experience) => [experience.id, experience]));
      const changed = prepared.map((item) => judgeItem(item, stored.get(item.id), options, report));
      if (!options.dryRun) await saveExperiences(transaction, changed.filter(Boolean));
    });
    if (report.added >= statisticsDueAt && !options.dryRun) {
      await refreshStatistics(db);
      statisticsDueAt *= 8;
    }
  }
  return report;
}
