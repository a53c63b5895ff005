import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { createApp } from '../../src/app.js';
import { followCatalogue } from '../../src/catalogue/follow.js';
import { openDatabase } from '../../src/data/database.js';
import { createDiskMediaStore } from '../../src/data/mediaStore.js';
import { importRows } from '../../src/importer/importRows.js';
import { readRows } from '../../src/importer/readRows.js';

async function createDatabase(serverUrl) {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const admin = new pg.Pool({ connectionString: serverUrl });
  await admin.query(`create database ${name}`).finally(() => admin.end());
  return Object.assign(new URL(serverUrl), { pathname: name }).href;
}

/** The real server on a new database: embedded, or on the PostgreSQL at TEST_DATABASE_URL. */
export async function startTestServer(now) {
  const dataDir = await mkdtemp(join(tmpdir(), 'local-experiences-'));
  const { TEST_DATABASE_URL } = process.env;
  const db = await openDatabase({
    dataDir,
    databaseUrl: TEST_DATABASE_URL && (await createDatabase(TEST_DATABASE_URL)),
  });
  const stores = { db, mediaStore: createDiskMediaStore(dataDir) };
  const { catalogue, catchUp, stop } = await followCatalogue(db);
  const server = createApp({ ...stores, catalogue, now }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    dataDir,
    stores,
    catalogue,
    catchUp,
    async importText(text, name = 'places.csv', options = {}) {
      await writeFile(join(dataDir, name), text);
      const report = await importRows(stores, (await readRows(join(dataDir, name))).rows, {
        publish: true,
        ...options,
      });
      await catchUp();
      return report;
    },
    async close() {
      server.close();
      server.closeAllConnections();
      await stop();
      await db.destroy();
      await rm(dataDir, { recursive: true });
    },
  };
}
