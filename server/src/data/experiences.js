import { toOccurrence, toSpan } from '@local-experiences/domain';
import { sql } from 'kysely';

const SCALARS = `title description category budget priceMinCents priceMaxCents lat lng address town
  province phone website isHiddenGem isSample status`.split(/\s+/);

const selectWhole = (db) =>
  db
    .selectFrom('experiences as e')
    .select(['id', ...SCALARS, 'hours', 'repeats', 'tags', 'thumbsCount'])
    .select([
      sql`(select coalesce(json_agg(json_build_object('startsAt', starts_at, 'endsAt', ends_at)
        order by starts_at, ends_at), '[]') from occurrences where experience_id = e.id)`.as(
        'occurrences',
      ),
      sql`(select coalesce(json_agg(json_build_object('storagePath', storage_path, 'width', width,
        'height', height, 'thumbhash', thumbhash, 'credit', credit) order by position), '[]')
        from photos where experience_id = e.id)`.as('photos'),
    ]);

const withUtcDates = (row) => ({
  ...row,
  occurrences: row.occurrences.map(toSpan).map(toOccurrence),
});

export const readExperiences = async (db, ids) =>
  (await selectWhole(db).where('id', 'in', ids).execute()).map(withUtcDates);

export const readExperiencesTitled = async (db, title) =>
  (
    await selectWhole(db)
      .where(sql`lower(title)`, '=', sql`lower(${title})`)
      .execute()
  ).map(withUtcDates);

export const hasExperiences = async (db) =>
  Boolean(await db.selectFrom('experiences').select('id').limit(1).executeTakeFirst());

const COUNT = sql`count(*)::integer`.as('count');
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
    .set({ status: 'archived', updatedAt: sql`now()` })
    .where('isSample', '=', true)
    .where('status', '!=', 'archived')
    .returning('id')
    .execute();
  return rows.length;
}

/** Adds or replaces an experience, with its occurrences and photos. */
export function saveExperience(db, experience) {
  const { id, occurrences, photos } = experience;
  const columns = Object.fromEntries([
    ...SCALARS.map((name) => [name, experience[name]]),
    ...['hours', 'repeats', 'tags'].map((name) => [
      name,
      sql`${JSON.stringify(experience[name])}::text::jsonb`,
    ]),
  ]);
  const children = {
    occurrences,
    photos: photos.map((photo, position) => ({ ...photo, position })),
  };

  return db.transaction().execute(async (transaction) => {
    await transaction
      .insertInto('experiences')
      .values({ id, ...columns })
      .onConflict((conflict) =>
        conflict.column('id').doUpdateSet({ ...columns, updatedAt: sql`now()` }),
      )
      .execute();
    for (const [table, rows] of Object.entries(children)) {
      await transaction.deleteFrom(table).where('experienceId', '=', id).execute();
      if (rows.length === 0) continue;
      await transaction
        .insertInto(table)
        .values(rows.map((row) => ({ ...row, experienceId: id })))
        .execute();
    }
  });
}

/**
 * `{ids, snapshot}`: what changed since an earlier call's snapshot, or everything without one.
 * Comparing snapshots, unlike a sequence number, cannot miss a transaction that commits late.
 */
export async function readChanges(db, since) {
  const changed = since
    ? sql`change_xid >= pg_snapshot_xmin(${since}::pg_snapshot)
        and not pg_visible_in_snapshot(change_xid, ${since}::pg_snapshot)
        and change_xid < pg_snapshot_xmax(pg_current_snapshot())`
    : sql`status = 'published'`;
  const { rows } = await sql`select pg_current_snapshot()::text as snapshot,
    (select coalesce(json_agg(id), '[]') from experiences where ${changed}) as ids`.execute(db);
  return rows[0];
}
