import { sql } from 'kysely';
import { releasedInOrder, uuidArray } from './fragments.js';

const EXPERIENCE_IDS = sql`(select coalesce(json_agg(experience_id order by position), '[]')
  from collection_items where collection_id = collections.id)`.as('experienceIds');

const selectWhole = (db) =>
  db
    .selectFrom('collections')
    .select(['id', 'name', 'shareToken', 'createdAt', 'updatedAt', EXPERIENCE_IDS]);

export const readCollections = (db, ownerId) =>
  selectWhole(db).where('ownerId', '=', ownerId).orderBy('createdAt').orderBy('id').execute();

export const readCollection = (db, ownerId, id) =>
  selectWhole(db).where('ownerId', '=', ownerId).where('id', '=', id).executeTakeFirst();

export const readSharedCollection = (db, token) =>
  db
    .selectFrom('collections')
    .innerJoin('users', 'users.id', 'ownerId')
    .select(['name', 'displayName as ownerName', EXPERIENCE_IDS])
    .where('shareToken', '=', token)
    .executeTakeFirst();

export const wasDeleted = async (db, id) =>
  Boolean(
    await db.selectFrom('deletedCollections').select('id').where('id', '=', id).executeTakeFirst(),
  );

/** Does nothing, and returns false, when the id is in use or has been. */
export async function addCollection(db, ownerId, { id, name }) {
  const { rows } = await sql`insert into collections (id, owner_id, name, created_at)
    select ${id}::uuid, ${ownerId}::uuid, ${name},
      greatest(now(), (select max(created_at) + interval '1 millisecond' from collections where owner_id = ${ownerId}))
    where not exists (select from deleted_collections where id = ${id})
    on conflict do nothing returning 1`.execute(db);
  return rows.length > 0;
}

export const updateCollection = (db, id, values = {}) =>
  db
    .updateTable('collections')
    .set({ ...values, updatedAt: sql`now()` })
    .where('id', '=', id)
    .execute();

export async function deleteCollection(db, id) {
  await db.deleteFrom('collections').where('id', '=', id).execute();
  await db.insertInto('deletedCollections').values({ id }).execute();
}

/** Adds to the end. Skips what is there already, and experiences that were never public. */
export const addItems = (db, id, experienceIds) =>
  sql`insert into collection_items
    select ${id}::uuid, id, place + (select coalesce(max(position), 0) from collection_items where collection_id = ${id})
    from ${releasedInOrder(experienceIds)} order by place on conflict do nothing`.execute(db);

export const removeItem = (db, id, experienceId) =>
  db
    .deleteFrom('collectionItems')
    .where('collectionId', '=', id)
    .where('experienceId', '=', experienceId)
    .execute();

export const setOrder = (db, id, experienceIds) =>
  sql`update collection_items set position = array_position(${uuidArray(experienceIds)}, experience_id)
    where collection_id = ${id}`.execute(db);

/** `{collections, itemsInAllCollections}` */
export async function countCollections(db, ownerId) {
  const { rows } = await sql`select count(distinct id)::integer as collections,
      count(experience_id)::integer as items_in_all_collections
    from collections left join collection_items on collection_id = id where owner_id = ${ownerId}`.execute(
    db,
  );
  return rows[0];
}
