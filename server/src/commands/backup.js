import { withDatabase } from '../data/database.js';
import { createDiskMediaStore } from '../data/mediaStore.js';
import { writeBackup } from '../services/backups.js';

export default async function backUp(config, folder) {
  const mediaStore = createDiskMediaStore(config.dataDir);
  const { experiences, users } = await withDatabase(config, (db) =>
    writeBackup({ db, mediaStore }, folder),
  );
  console.log(`${experiences} items and ${users} accounts backed up to ${folder}`);
}
