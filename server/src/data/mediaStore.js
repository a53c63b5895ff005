import { randomUUID } from 'node:crypto';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

export function createDiskMediaStore(dataDir) {
  const folder = join(dataDir, 'media');
  return {
    folder,
    async put(name, bytes) {
      await mkdir(folder, { recursive: true });
      // A photo's URL is cached for ever, so it must never name a half-written file.
      const partial = join(folder, `.${randomUUID()}`);
      await writeFile(partial, bytes, { flush: true });
      await rename(partial, join(folder, name));
    },
  };
}

/** The stand-in for tests. */
export function createMemoryMediaStore() {
  const files = new Map();
  return { files, put: async (name, bytes) => void files.set(name, bytes) };
}
