import { readFile, stat } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { EXPERIENCE_LIMITS as LIMITS, PHOTO_TOO_LARGE } from '@local-experiences/domain';
import pLimit from 'p-limit';
import { UserError } from '../errors.js';
import { storePhoto } from '../services/photos.js';

async function readPhotoFile(path) {
  const stats = await stat(path).catch(() => null);
  if (!stats?.isFile()) throw new UserError('there is no such file');
  if (stats.size > LIMITS.photoBytes) throw new UserError(PHOTO_TOO_LARGE);
  return readFile(path);
}

/** Returns `(paths, warn) => photos`, which stores each file once. One that it cannot use is reported, and null. */
export function photoImporter(mediaStore, loadPhoto = readPhotoFile) {
  const limit = pLimit(Math.min(4, availableParallelism()));
  const byPath = new Map();
  function storeOnce(path) {
    if (!byPath.has(path))
      byPath.set(
        path,
        limit(async () => storePhoto(mediaStore, await loadPhoto(path))),
      );
    return byPath.get(path);
  }

  return async (paths, warn) => {
    if (paths.length > LIMITS.photos) warn(`photos: only the first ${LIMITS.photos} are kept`);
    const photos = paths.slice(0, LIMITS.photos).map((path, position) =>
      storeOnce(path).then(
        (photo) => ({ ...photo, position }),
        (error) => {
          if (!(error instanceof UserError)) throw error;
          warn(`photos: ${path}: ${error.message}`);
          return null;
        },
      ),
    );
    return Promise.all(photos);
  };
}
