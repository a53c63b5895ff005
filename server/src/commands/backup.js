import { withDatabase } from '../data/database.js';
import { hasEmbeddedDatabase } from '../data/embeddedPool.js';
import { createDiskMediaStore } from '../data/mediaStore.js';
import { UserError } from '../errors.js';
import { writeBackup } from '../services/backups.js';

export default async function backUp(config, folder) {
  if (!config.databaseUrl && !hasEmbeddedDatabase(config.dataDir))
    throw new UserError(`${config.dataDir} has no database to back up. Check DATA_DIR.`);
  const mediaStore = createDiskMediaStore(config.dataDir);
  const { rowCounts, lostPhotos } = await withDatabase(config, (db) =>
    writeBackup({ db, mediaStore }, folder),
  );
  for (const name of lostPhotos)
    console.error(`Left out ${name}, which is missing or cut short in ${mediaStore.folder}`);
  console.log(
    `${rowCounts.experiences} items and ${rowCounts.users} accounts backed up to ${folder}`,
  );
  process.exitCode = lostPhotos.length > 0 ? 1 : 0;
}
