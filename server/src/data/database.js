import { CamelCasePlugin, Kysely, Migrator, PostgresDialect } from 'kysely';
import pg from 'pg';
import { openEmbeddedPool } from './embeddedPool.js';
import * as dataModel from './migrations/001-data-model.js';

const MIGRATIONS = { '001-data-model': dataModel };

function openServerPool(connectionString) {
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: 5000 });
  // The pool replaces an idle connection that drops; unheard, the event would end the process.
  return pool.on('error', () => {});
}

/** The migrated database: a PostgreSQL server when there is a URL, else the embedded one. */
export async function openDatabase({ databaseUrl, dataDir }) {
  const pool = databaseUrl ? openServerPool(databaseUrl) : await openEmbeddedPool(dataDir);
  const db = new Kysely({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin()],
  });
  const provider = { getMigrations: async () => MIGRATIONS };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (!error) return db;
  await db.destroy();
  throw error;
}

/** Opens the database for one piece of work. */
export async function withDatabase(config, work) {
  const db = await openDatabase(config);
  return work(db).finally(() => db.destroy());
}
