import { withDatabase } from '../data/database.js';
import { createDiskMediaStore } from '../data/mediaStore.js';
import { UserError } from '../errors.js';
import { exportRows } from '../importer/exportRows.js';

export default async function exportFile(config, path) {
  if (!/\.csv$/i.test(path)) throw new UserError('The export is CSV, so its name must end in .csv');
  const mediaStore = createDiskMediaStore(config.dataDir);
  const count = await withDatabase(config, (db) => exportRows({ db, mediaStore }, path));
  console.log(`${count} items written to ${path}`);
}
