import { CamelCasePlugin, Kysely, Migrator, PostgresDialect, sql } from 'kysely';
import { UserError, isOutage } from '../errors.js';
import * as dataModel from './migrations/001-data-model.js';
import * as accounts from './migrations/002-accounts.js';
import { dropStalledConnections, openServerPool } from './serverPool.js';

const MIGRATIONS = { '001-data-model': dataModel, '002-accounts': accounts };
const SERVER_NAME = 'local-experiences server';

async function migrate(db) {
  const provider = { getMigrations: async () => MIGRATIONS };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (/^corrupted migrations/.test(error?.message))
    throw new UserError('This database was written by a newer release. Upgrade to open it.');
  if (error && (isOutage(error) || /^(28|3D)/.test(error.code)))
    throw new UserError(
      `The database at DATABASE_URL cannot be opened: ${error.message || error.code}`,
    );
  if (error?.code === 'ERR_INVALID_URL')
    throw new UserError('DATABASE_URL is not a URL. In a password, write # as %23 and / as %2F.');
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
    ? openServerPool(databaseUrl, role === 'server' ? SERVER_NAME : 'local-experiences command')
    : await (await import('./embeddedPool.js')).openEmbeddedPool(dataDir, role);
  const db = new Kysely({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  try {
    await migrate(db);
    if (role === 'alone') await refuseWhileServed(db);
    // Only now, since a migration may take long.
    if (databaseUrl && role === 'server') dropStalledConnections(pool);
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
