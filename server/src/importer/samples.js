import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { chooseScenes } from '../../samples/artwork/chooseScenes.js';
import { importRows } from './importRows.js';
import { readRows } from './readRows.js';

const LISTINGS = fileURLToPath(new URL('../../samples/listings', import.meta.url));

/** Publishes the sample listings that the catalogue lacks, each with an illustration as its photo. */
export async function importSamples(stores) {
  const files = await Promise.all(
    (await readdir(LISTINGS)).sort().map((name) => readRows(join(LISTINGS, name))),
  );
  const rows = files.flatMap((file) => file.rows);
  chooseScenes(rows.map((row) => row.values)).forEach((scene, index) => {
    Object.assign(rows[index].values, { photoPaths: [scene], photoCredits: ['Illustration'] });
  });
  const loadPhoto = (scene) => sharp(scene).png({ compressionLevel: 0 }).toBuffer();
  return importRows(stores, rows, { publish: true, onlyAdds: true, loadPhoto });
}
