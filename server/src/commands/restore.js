import { withDatabase } from '../data/database.js';
import { createDiskMediaStore } from '../data/mediaStore.js';
import { restoreBackup } from '../services/backups.js';

export default async function restore(config, folder) {
  const mediaStore = createDiskMediaStore(config.dataDir);
  const { experiences, users } = await withDatabase({ ...config, role: 'alone' }, (db) =>
    restoreBackup({ db, mediaStore }, folder),
  );
  console.log(`${experiences} items and ${users} accounts restored`);
}
