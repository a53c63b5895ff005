import { CamelCasePlugin, Kysely, Migrator, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import { UserError, isOutage } from '../errors.js';
import * as dataModel from './migrations/001-data-model.js';
import * as accounts from './migrations/002-accounts.js';

const MIGRATIONS = { '001-data-model': dataModel, '002-accounts': accounts };
const SERVER_NAME = 'local-experiences server';

function openServerPool({ databaseUrl, role }) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    application_name: role === 'server' ? SERVER_NAME : 'local-experiences command',
    connectionTimeoutMillis: 5000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  });
  // A dropped connection fails its query and is replaced; unheard, these events would end the process.
  const ignore = () => {};
  return pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
}

async function migrate(db) {
  const provider = { getMigrations: async () => MIGRATIONS };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (/^corrupted migrations/.test(error?.message))
    throw new UserError('This database was written by a newer release. Upgrade to open it.');
  if (error && (isOutage(error) || /^(28|3D)/.test(error.code)))
    throw new UserError(
      `The database at DATABASE_URL cannot be opened: ${error.message || error.code}`,
    );
  if (error) throw error;
}

async function refuseWhileServed(db) {
  const { rows } = await sql`select 1 from pg_stat_activity
    where datname = current_database() and application_name = ${SERVER_NAME}`.execute(db);
  if (rows.length > 0) throw new UserError('This database is in use. Stop its servers first.');
}

/**
 * The migrated database: a PostgreSQL server when there is a URL, else the embedded one.
 * `role` is 'server', 'alone' for work that no server may run beside, or 'command'.
 */
export async function openDatabase({ databaseUrl, dataDir, role = 'command' }) {
  const pool = databaseUrl
    ? openServerPool({ databaseUrl, role })
    : await (await import('./embeddedPool.js')).openEmbeddedPool(dataDir, role);
  const db = new Kysely({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  try {
    await migrate(db);
    if (role === 'alone') await refuseWhileServed(db);
    return db;
  } catch (error) {
    await db.destroy();
    throw error;
  }
}

/** Opens the database for one piece of work. */
export async function withDatabase(config, work) {
  const db = await openDatabase(config);
  return work(db).finally(() => db.destroy());
}

export const inTransaction = (db, work) => db.transaction().execute(work);

/** Runs reads that all see the database at one instant. */
export const inSnapshot = (db, work) =>
  db.transaction().setIsolationLevel('repeatable read').execute(work);
