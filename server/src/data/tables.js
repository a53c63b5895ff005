/** Whole tables as JSON, for backups. */
import { sql } from 'kysely';
import { recordsFromJson } from './fragments.js';

const ROWS_AT_ONCE = 500;

/** What a backup holds, each table after those it refers to. Sign-in attempts are left behind. */
export const BACKED_UP_TABLES =
  `users sessions applied_changes experiences occurrences photos thumbs saves
  hidden_items hidden_categories collections collection_items deleted_collections`.split(/\s+/);

// A transaction id means nothing in another database, and the thumbs are counted as they are restored.
const DERIVED_COLUMNS = '{change_xid,thumbs_count}';

/** Yields a table's rows, as lists of JSON texts. */
export async function* readTable(transaction, table) {
  await sql`set local timezone = 'UTC'`.execute(transaction);
  await sql`declare table_rows no scroll cursor for
    select (to_jsonb(t) - ${sql.lit(DERIVED_COLUMNS)}::text[])::text as json from ${sql.table(table)} t`.execute(
    transaction,
  );
  for (;;) {
    const { rows } = await sql`fetch ${sql.lit(ROWS_AT_ONCE)} from table_rows`.execute(transaction);
    if (rows.length === 0) break;
    yield rows.map((row) => row.json);
  }
  await sql`close table_rows`.execute(transaction);
}

/** Adds rows given as JSON texts. A column that they lack takes its default. */
export async function writeTable(transaction, table, rows) {
  const columns = sql.join(Object.keys(JSON.parse(rows[0])).map((name) => sql.id(name)));
  await sql`insert into ${sql.table(table)} (${columns})
    select ${columns} from ${recordsFromJson(table, `[${rows}]`)}`.execute(transaction);
}

export async function holdsAnything(db) {
  const { rows } = await sql`select from users union all select from experiences limit 1`.execute(
    db,
  );
  return rows.length > 0;
}

export const readStoragePaths = async (db) =>
  (await db.selectFrom('photos').select('storagePath').distinct().execute()).map(
    (row) => row.storagePath,
  );
