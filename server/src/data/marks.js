/** A member's hearts, thumbs and hides. `list` names one of them as the API does. */
import { sql } from 'kysely';
import { COUNT, releasedInOrder } from './fragments.js';

const valueColumn = (list) => (list === 'hiddenCategories' ? 'category' : 'experienceId');

export async function readMarks(db, userId, list) {
  const rows = await db
    .selectFrom(list)
    .select(`${valueColumn(list)} as value`)
    .where('userId', '=', userId)
    .$if(list !== 'hiddenCategories', (query) => query.orderBy('createdAt'))
    .orderBy('value')
    .execute();
  return rows.map((row) => row.value);
}

/** Skips what is there already, and experiences that were never public. Returns how many it added. */
export async function addMarks(db, userId, list, values) {
  const rows =
    list === 'hiddenCategories'
      ? sql`select ${userId}::uuid, json_array_elements_text(${JSON.stringify(values)}::text::json)`
      : sql`select ${userId}::uuid, id, now() - (${values.length} - place) * interval '1 millisecond' from ${releasedInOrder(values)}`;
  const added =
    await sql`insert into ${sql.table(list)} ${rows} on conflict do nothing returning 1`.execute(
      db,
    );
  return added.rows.length;
}

export const removeMark = (db, userId, list, value) =>
  db.deleteFrom(list).where('userId', '=', userId).where(valueColumn(list), '=', value).execute();

export const countMarks = async (db, userId, list) =>
  (await db.selectFrom(list).select(COUNT).where('userId', '=', userId).executeTakeFirst()).count;

/** Undefined unless the experience is published, or archived since. */
export async function readThumbsCount(db, id) {
  const query = db
    .selectFrom('experiences')
    .select('thumbsCount')
    .where('id', '=', id)
    .where('wasPublished', '=', true);
  return (await query.executeTakeFirst())?.thumbsCount;
}
