import { createReadStream } from 'node:fs';
import { mkdir, readFile, readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { inSnapshot, inTransaction } from '../data/database.js';
import { refreshStatistics } from '../data/experiences.js';
import { createDiskMediaStore } from '../data/mediaStore.js';
import {
  BACKED_UP_TABLES,
  holdsAnything,
  readStoragePaths,
  readTable,
  writeTable,
} from '../data/tables.js';
import { UserError } from '../errors.js';
import { PHOTO_SIZES, isWholeWebp, photoFileName } from './photos.js';

const FORMAT_VERSION = 1;
const ROWS_AT_ONCE = 500;

const manifestFile = (folder) => join(folder, 'backup.json');
const tableFile = (folder, table) => join(folder, `${table}.jsonl`);

/** Returns the names of the files that are missing or cut short. */
async function copyPhotos(storagePaths, from, to) {
  const lost = [];
  for (const storagePath of storagePaths) {
    for (const name of PHOTO_SIZES.map((size) => photoFileName(storagePath, size))) {
      const bytes = from.has(name) && (await from.get(name));
      if (bytes && isWholeWebp(bytes)) await to.put(name, bytes);
      else lost.push(name);
    }
  }
  return lost;
}

/** Writes the database as it is at one instant, and its photos, to a new folder: `{rowCounts, lostPhotos}`. */
export async function writeBackup({ db, mediaStore }, folder) {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  if ((await readdir(folder)).length > 0)
    throw new UserError(`${folder} is not empty. Give a new folder.`);

  const rowCounts = {};
  async function* linesOf(transaction, table) {
    rowCounts[table] = 0;
    for await (const rows of readTable(transaction, table)) {
      rowCounts[table] += rows.length;
      // Some versions of Node's readline also end a line at these two.
      yield `${rows.join('\n').replace(/[\u2028\u2029]/g, (mark) => `\\u${mark.charCodeAt(0).toString(16)}`)}\n`;
    }
  }
  const storagePaths = await inSnapshot(db, async (transaction) => {
    for (const table of BACKED_UP_TABLES)
      await writeFile(tableFile(folder, table), linesOf(transaction, table), {
        mode: 0o600,
        flush: true,
      });
    return readStoragePaths(transaction);
  });
  const lostPhotos = await copyPhotos(storagePaths, mediaStore, createDiskMediaStore(folder));
  // Written last, so that only a finished backup has one.
  await writeFile(
    manifestFile(folder),
    `${JSON.stringify({ format: FORMAT_VERSION, rowCounts, lostPhotos }, null, 2)}\n`,
    { flush: true },
  );
  return { rowCounts, lostPhotos };
}

async function readManifest(folder) {
  const manifest = await readFile(manifestFile(folder), 'utf8')
    .then(JSON.parse)
    .catch(() => null);
  if (manifest?.format > FORMAT_VERSION)
    throw new UserError('This backup was written by a newer release. Upgrade to restore it.');
  if (!manifest?.rowCounts)
    throw new UserError(`${folder} is not a finished backup: it has no readable backup.json`);
  return manifest;
}

async function restoreTable(transaction, file, table) {
  let count = 0;
  const rows = [];
  const flush = () => rows.length > 0 && writeTable(transaction, table, rows.splice(0));
  for await (const line of createInterface(createReadStream(file))) {
    count++;
    if (rows.push(line) === ROWS_AT_ONCE) await flush();
  }
  await flush();
  return count;
}

/** Fills an empty database from a backup, wholly or not at all. Returns rows by table. */
export async function restoreBackup({ db, mediaStore }, folder) {
  const { rowCounts, lostPhotos } = await readManifest(folder);
  await inTransaction(db, async (transaction) => {
    if (await holdsAnything(transaction))
      throw new UserError(
        'This database is not empty. Restore into a new DATA_DIR or DATABASE_URL.',
      );
    for (const table of BACKED_UP_TABLES) {
      const file = tableFile(folder, table);
      const count = await restoreTable(transaction, file, table).catch((error) => {
        if (error instanceof SyntaxError || /^2[23]/.test(error.code)) return NaN;
        throw error;
      });
      if (count !== rowCounts[table])
        throw new UserError(`${file} is damaged or cut short. Nothing was restored.`);
    }
    const backedUp = createDiskMediaStore(folder);
    const lostBefore = new Set(lostPhotos);
    const lost = await copyPhotos(await readStoragePaths(transaction), backedUp, mediaStore);
    const damaged = lost.find((name) => !lostBefore.has(name));
    if (damaged)
      throw new UserError(
        `${join(backedUp.folder, damaged)} is missing or cut short. Nothing was restored.`,
      );
  });
  await refreshStatistics(db);
  return rowCounts;
}
