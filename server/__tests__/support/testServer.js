import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { createApp } from '../../src/app.js';
import { followCatalogue } from '../../src/catalogue/follow.js';
import { readConfig } from '../../src/config.js';
import { createHttpServer } from '../../src/httpServer.js';
import { createLog } from '../../src/log.js';
import { openDatabase } from '../../src/data/database.js';
import { createDiskMediaStore } from '../../src/data/mediaStore.js';
import { importRows } from '../../src/importer/importRows.js';
import { readRows } from '../../src/importer/readRows.js';
import { setCurator } from '../../src/services/accounts.js';
import { callerAt, signUpAt } from './callers.js';

async function createDatabase(serverUrl) {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const admin = new pg.Pool({ connectionString: serverUrl });
  await admin.query(`create database ${name}`).finally(() => admin.end());
  return Object.assign(new URL(serverUrl), { pathname: name }).href;
}

/** Settings for a new data folder and database: embedded, or on the PostgreSQL at TEST_DATABASE_URL. */
export async function newStorage(serverUrl = process.env.TEST_DATABASE_URL) {
  return {
    DATA_DIR: await mkdtemp(join(tmpdir(), 'local-experiences-')),
    DATABASE_URL: serverUrl ? await createDatabase(serverUrl) : '',
  };
}

/** The real server, in this process, on new storage. */
export async function startTestServer(now, moreSettings) {
  const settings = { ...(await newStorage()), RATE_LIMIT: '0', ...moreSettings };
  const config = readConfig(settings);
  const { dataDir } = config;
  const db = await openDatabase({ ...config, role: 'server' });
  const stores = { db, mediaStore: createDiskMediaStore(dataDir) };
  const logLines = [];
  const log = createLog({ write: (line) => logLines.push(line) });
  const { catalogue, catchUp, stop } = await followCatalogue(db, log);
  const server = createHttpServer(
    createApp({ ...stores, config, log, catalogue, catchUp, now }),
  ).listen(0, '127.0.0.1');
  await once(server, 'listening');

  const url = `http://127.0.0.1:${server.address().port}`;
  return {
    url,
    call: callerAt(url),
    signUp: (displayName) => signUpAt(url, displayName),
    async signUpCurator() {
      const curator = await signUpAt(url);
      await setCurator(db, curator.email, true);
      return curator;
    },
    settings,
    logLines,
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
