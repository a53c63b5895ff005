import { mkdir, rename, writeFile } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import { stringify } from 'csv-stringify/sync';
import { inBatches } from '../batches.js';
import { readExperiences, readPlaces } from '../data/experiences.js';
import { photoFileName } from '../services/photos.js';
import { COLUMN_NAMES, writeCells } from './columns.js';

/** Writes every item to a CSV file that imports unchanged, with the photos beside it. Returns how many. */
export async function exportRows({ db, mediaStore }, path) {
  // A semicolon separates the paths in a cell.
  const photoFolder = `${basename(path)
    .replace(/\.csv$/i, '')
    .replaceAll(';', '')}-photos`;
  const copied = new Set();
  async function copyPhoto({ storagePath }) {
    const name = photoFileName(storagePath, 'full');
    if (copied.size === 0) await mkdir(join(dirname(path), photoFolder), { recursive: true });
    if (!copied.has(name))
      await writeFile(join(dirname(path), photoFolder, name), await mediaStore.get(name));
    copied.add(name);
    return `${photoFolder}/${name}`;
  }

  const ids = (await readPlaces(db)).map(({ id }) => id);
  async function* lines() {
    // Without the byte order mark, Excel misreads accents.
    yield stringify([COLUMN_NAMES], { bom: true });
    for (const batch of inBatches(ids)) {
      const experiences = await readExperiences(db, batch);
      const rows = [];
      for (const experience of experiences.sort(
        (a, b) => batch.indexOf(a.id) - batch.indexOf(b.id),
      )) {
        const photoPaths = [];
        for (const photo of experience.photos) photoPaths.push(await copyPhoto(photo));
        const photoCredits = experience.photos.map(({ credit }) => credit);
        rows.push(writeCells({ ...experience, photoPaths, photoCredits }));
      }
      // Quoted, as a spreadsheet set up for South Africa splits cells at semicolons.
      yield stringify(rows, { quoted_string: true });
    }
  }
  await mkdir(dirname(path), { recursive: true });
  await writeFile(`${path}.partial`, lines());
  await rename(`${path}.partial`, path);
  return ids.length;
}
