import { sql } from 'kysely';
import { COUNT, asRecords, isAmong } from './fragments.js';

const WRITABLE = `title description category budget priceMinCents priceMaxCents lat lng address town
  province phone website hours repeats tags isHiddenGem isSample status editedInApp`.split(/\s+/);

// Two edits within a millisecond must still differ, as this is what tells a stale copy.
const NEXT_UPDATED_AT = sql`greatest(now(), experiences.updated_at + interval '1 millisecond')`;

const isoTime = (column) =>
  sql`to_char(${sql.ref(column)} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

/** A JSON object of these columns, times and other expressions, each under its own name. */
function jsonOf(columns, times = [], others = {}) {
  const members = [
    ...columns.map((name) => [name, sql.ref(name)]),
    ...times.map((name) => [name, isoTime(name)]),
    ...Object.entries(others),
  ];
  return sql`json_build_object(${sql.join(members.flatMap(([name, value]) => [sql.lit(name), value]))})`;
}

const childrenIn = (table, json, order) =>
  sql`(select coalesce(json_agg(${json} order by ${order}), '[]') from ${sql.table(table)} where experience_id = e.id)`;

const PHOTO_FIELDS = ['storagePath', 'width', 'height', 'thumbhash', 'credit'];

// As one value, a row is parsed in less than half the time that its columns would take.
const WHOLE = jsonOf(['id', ...WRITABLE, 'thumbsCount', 'createdBy'], ['createdAt', 'updatedAt'], {
  occurrences: childrenIn(
    'occurrences',
    jsonOf([], ['startsAt', 'endsAt']),
    sql`starts_at, ends_at`,
  ),
  photos: childrenIn('photos', jsonOf(PHOTO_FIELDS), sql`position`),
}).as('whole');

const selectWhole = (db) => db.selectFrom('experiences as e').select(WHOLE);
const readWhole = async (query) => (await query.execute()).map((row) => row.whole);

export const readExperiences = (db, ids) => readWhole(selectWhole(db).where(isAmong('id', ids)));

/** Those that the public may know of: published, or archived since. */
export const readReleasedExperiences = (db, ids) =>
  readWhole(selectWhole(db).where(isAmong('id', ids)).where('wasPublished', '=', true));

/** Reads them for changing: no other transaction can until this one ends. */
export async function lockExperiences(transaction, ids) {
  await sql`select from experiences where ${isAmong('id', ids)} order by id for no key update`.execute(
    transaction,
  );
  return readExperiences(transaction, ids);
}

/** `{id, title, town, address, lat, lng}` of every item, by title. */
export const readPlaces = (db) =>
  db
    .selectFrom('experiences')
    .select(['id', 'title', 'town', 'address', 'lat', 'lng'])
    .orderBy('title')
    .orderBy('id')
    .execute();

/** What a curator may edit, latest first, with every one of `words` in the title. */
export function readCuratorPage(db, curatorId, { status, words, limit, offset }) {
  const ids = db
    .selectFrom('experiences')
    .select('id')
    .where(sql`(created_by = ${curatorId} or created_by is null)`)
    .$if(Boolean(status), (query) => query.where('status', '=', status))
    .where((where) =>
      where.and(
        words.map(
          (word) =>
            sql`strpos(regexp_replace(lower(normalize(title, nfkd)), '[\u0300-\u036f''‘’]', '', 'g'), ${word}) > 0`,
        ),
      ),
    );
  const latestFirst = (query) => query.orderBy('updatedAt', 'desc').orderBy('id');
  return readWhole(
    latestFirst(selectWhole(db).where('id', 'in', latestFirst(ids).limit(limit).offset(offset))),
  );
}

export const hasExperiences = async (db) =>
  Boolean(await db.selectFrom('experiences').select('id').limit(1).executeTakeFirst());

const published = (db) => db.selectFrom('experiences').where('status', '=', 'published');

export const countPublishedSamples = async (db) =>
  (await published(db).where('isSample', '=', true).select(COUNT).executeTakeFirst()).count;

/** `[{province, category, count}]` of what is published. */
export const countByProvinceAndCategory = (db) =>
  published(db).select(['province', 'category', COUNT]).groupBy(['province', 'category']).execute();

/** Returns how many it archived. */
export async function archiveSamples(db) {
  const rows = await db
    .updateTable('experiences')
    .set({ status: 'archived', updatedAt: NEXT_UPDATED_AT })
    .where('isSample', '=', true)
    .where('status', '!=', 'archived')
    .returning('id')
    .execute();
  return rows.length;
}

function insertAll(transaction, table, columns, rows) {
  return transaction
    .insertInto(table)
    .columns(columns)
    .expression((query) => query.selectFrom(asRecords(table, columns, rows)).select(columns));
}

const CHILD_COLUMNS = {
  occurrences: ['startsAt', 'endsAt'],
  photos: [...PHOTO_FIELDS, 'position'],
};

/** Adds or replaces experiences, with their occurrences and photos. */
export async function saveExperiences(transaction, experiences, { keepUpdatedAt } = {}) {
  if (experiences.length === 0) return;
  const replacements = Object.fromEntries(
    WRITABLE.map((name) => [name, sql.ref(`excluded.${name}`)]),
  );
  if (!keepUpdatedAt) replacements.updatedAt = NEXT_UPDATED_AT;
  await insertAll(transaction, 'experiences', ['id', 'createdBy', ...WRITABLE], experiences)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(replacements))
    .execute();

  const ids = experiences.map(({ id }) => id);
  for (const [table, columns] of Object.entries(CHILD_COLUMNS)) {
    const rows = experiences.flatMap((experience) =>
      experience[table].map((row, position) => ({ ...row, position, experienceId: experience.id })),
    );
    await transaction.deleteFrom(table).where(isAmong('experienceId', ids)).execute();
    if (rows.length > 0)
      await insertAll(transaction, table, ['experienceId', ...columns], rows).execute();
  }
}

/** The embedded database has no autovacuum, and plans badly on a table that it takes to be small. */
export const refreshStatistics = (db) => sql`analyze experiences, occurrences, photos`.execute(db);

/**
 * `{ids, snapshot}`: what changed since an earlier call's snapshot, or everything without one.
 * Neighbours come together, and so lie together in memory, where they are read together.
 * Comparing snapshots, unlike a sequence number, cannot miss a transaction that commits late.
 */
export async function readChanges(db, since) {
  const changed = since
    ? sql`change_xid >= pg_snapshot_xmin(${since}::pg_snapshot)
        and not pg_visible_in_snapshot(change_xid, ${since}::pg_snapshot)
        and change_xid < pg_snapshot_xmax(pg_current_snapshot())`
    : sql`status = 'published'`;
  const { rows } = await sql`select pg_current_snapshot()::text as snapshot,
    (select coalesce(json_agg(id order by floor(lat * 10), lng), '[]') from experiences where ${changed}) as ids`.execute(
    db,
  );
  return rows[0];
}
