import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, open, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

async function syncFolder(folder) {
  if (process.platform === 'win32') return;
  const handle = await open(folder, 'r');
  await handle.sync().finally(() => handle.close());
}

/** The photo files in a folder's `media`. */
export function createDiskMediaStore(dataDir) {
  const folder = join(dataDir, 'media');
  return {
    folder,
    has: (name) => existsSync(join(folder, name)),
    get: (name) => readFile(join(folder, name)),
    remove: (name) => rm(join(folder, name), { force: true }),
    async put(name, bytes) {
      await mkdir(folder, { recursive: true });
      // A photo's URL is cached for ever, so it must never name a half-written file.
      const partial = join(folder, `.${randomUUID()}`);
      try {
        await writeFile(partial, bytes, { flush: true });
        await rename(partial, join(folder, name));
      } finally {
        await rm(partial, { force: true });
      }
      await syncFolder(folder);
    },
  };
}
