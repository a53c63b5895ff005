import { withDatabase } from '../data/database.js';
import { createDiskMediaStore } from '../data/mediaStore.js';
import { UserError } from '../errors.js';
import { readCells, readPairs } from '../importer/columns.js';
import { importRows, readRows } from '../importer/importRows.js';

const NOWHERE = { put: async () => {} };

export default async function importFiles(config, paths, { publish, dryRun, set, map }) {
  const defaults = readCells(readPairs(set));
  const [problem] = [...defaults.refusals, ...defaults.warnings];
  if (problem) throw new UserError(`--set ${problem}`);

  const files = await Promise.all(paths.map((path) => readRows(path, readPairs(map))));
  const unused = new Set(files.flatMap((file) => file.unusedHeadings));
  if (unused.size > 0) console.log(`Unused columns: ${[...unused].join(', ')}`);

  const { added, updated, unchanged, refused, warnings } = await withDatabase(config, (db) =>
    importRows(
      { db, mediaStore: dryRun ? NOWHERE : createDiskMediaStore(config.dataDir) },
      files.flatMap((file) => file.rows),
      { publish, dryRun, defaults: defaults.values },
    ),
  );

  for (const warning of warnings) console.error(`Left out a value in ${warning}`);
  for (const refusal of refused) console.error(`Refused ${refusal}`);
  console.log(
    `${added} added, ${updated} updated, ${unchanged} unchanged, ${refused.length} refused`,
  );
  if (dryRun) console.log('This was a dry run: nothing was saved');
  process.exitCode = refused.length > 0 ? 1 : 0;
}
