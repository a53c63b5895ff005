import progress from 'cli-progress';
import { withDatabase } from '../data/database.js';
import { createDiskMediaStore } from '../data/mediaStore.js';
import { UserError } from '../errors.js';
import { readCells, readPairs } from '../importer/columns.js';
import { importRows } from '../importer/importRows.js';
import { readRows } from '../importer/readRows.js';

const NOWHERE = { has: () => true };

/** A file's text must not be able to steer the terminal. */
const printable = (text) => text.replace(/\p{Cc}/gu, ' ');

function printReport({ added, updated, unchanged, pooled, skipped, refused, warnings, doubts }) {
  for (const warning of warnings) console.error(printable(`Left out a value in ${warning}`));
  for (const doubt of doubts) console.error(printable(`Check ${doubt}`));
  for (const label of skipped)
    console.error(
      printable(`Skipped ${label}: a curator edited it in the app; --overwrite replaces it`),
    );
  for (const refusal of refused) console.error(printable(`Refused ${refusal}`));
  if (pooled > 0)
    console.log(
      `${pooled} rows name an earlier row's item, and add only its dates and empty fields`,
    );
  const skips = skipped.length > 0 ? `, ${skipped.length} skipped` : '';
  console.log(
    `${added} added, ${updated} updated, ${unchanged} unchanged${skips}, ${refused.length} refused`,
  );
}

function readDefaults(pairs) {
  const { values, refusals, warnings } = readCells(Object.entries(readPairs(pairs)));
  const [problem] = [...refusals, ...warnings];
  if (problem) throw new UserError(`--set ${problem}`);
  if (['id', 'title', 'photoPaths'].some((field) => field in values))
    throw new UserError('--set cannot give an id, a title or photos: each row needs its own');
  return values;
}

async function readFiles(paths, mapped) {
  const files = [];
  for (const path of paths) files.push(await readRows(path, mapped));
  const unused = new Set(files.flatMap((file) => file.unused));
  if (unused.size > 0) console.log(printable(`Unused columns: ${[...unused].join(', ')}`));
  return files.flatMap((file) => file.rows);
}

function withProgressBar(work) {
  const bar = new progress.SingleBar({
    format: 'Importing {bar} {percentage}%',
    clearOnComplete: true,
    linewrap: true,
  });
  bar.start(1, 0);
  return work((share) => bar.update(share)).finally(() => bar.stop());
}

export default async function importFiles(config, paths, { set, map, ...choices }) {
  const defaults = readDefaults(set);
  const mapped = readPairs(map);
  const mediaStore = choices.dryRun ? NOWHERE : createDiskMediaStore(config.dataDir);
  // The files are read second, so that their memory does not add to that of making a new database.
  const report = await withDatabase(config, async (db) => {
    const rows = await readFiles(paths, mapped);
    return withProgressBar((onProgress) =>
      importRows({ db, mediaStore }, rows, { ...choices, defaults, onProgress }),
    );
  });

  printReport(report);
  if (choices.dryRun) console.log('This was a dry run: nothing was saved');
  process.exitCode = report.refused.length > 0 ? 1 : 0;
}
