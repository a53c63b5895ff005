import { sql } from 'kysely';

const PROFILE = ['id', 'email', 'displayName', 'isCurator', 'theme'];

/** The new profile, or undefined when the address is taken. */
export const addUser = (db, user) =>
  db
    .insertInto('users')
    .values(user)
    .onConflict((conflict) => conflict.doNothing())
    .returning(PROFILE)
    .executeTakeFirst();

export const findUserByEmail = (db, email) =>
  db
    .selectFrom('users')
    .select([...PROFILE, 'passwordHash'])
    .where(sql`lower(email)`, '=', email)
    .executeTakeFirst();

export const updateUser = (db, id, values) =>
  db.updateTable('users').set(values).where('id', '=', id).execute();

/** The profile, or undefined. One member's writes then take turns until the transaction ends. */
export const lockUser = (transaction, id) =>
  transaction
    .selectFrom('users')
    .select(PROFILE)
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirst();

/** Also deletes what they wrote and never published. Returns the storage paths that no photo has any more. */
export async function deleteUser(transaction, id) {
  // Taking the rows in one order keeps two recounts from deadlocking.
  await sql`select from experiences
    where created_by = ${id} or id in (select experience_id from thumbs where user_id = ${id})
    order by id for no key update`.execute(transaction);
  const unpublished = sql`select id from experiences where created_by = ${id} and not was_published`;
  const { rows } = await sql`select storage_path from photos where experience_id in (${unpublished})
    except select storage_path from photos where experience_id not in (${unpublished})`.execute(
    transaction,
  );
  await sql`delete from experiences where id in (${unpublished})`.execute(transaction);
  await transaction.deleteFrom('users').where('id', '=', id).execute();
  return rows.map((row) => row.storagePath);
}

export const addSession = (db, session) => db.insertInto('sessions').values(session).execute();

export const findSessionUser = (db, tokenHash) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'userId')
    .select(PROFILE)
    .where('tokenHash', '=', tokenHash)
    .executeTakeFirst();

/** Given `{tokenHash}` or `{userId}`. */
export const deleteSessions = (db, match) =>
  db
    .deleteFrom('sessions')
    .where((where) => where.and(match))
    .execute();

/** Records the latest change from one run of the app. False when it has sent this one, or a later one, before. */
export async function recordChange(transaction, userId, { sourceId, sequence }) {
  await sql`delete from applied_changes where user_id = ${userId} and created_at < now() - interval '1 year'`.execute(
    transaction,
  );
  const { rows } =
    await sql`insert into applied_changes values (${userId}, ${sourceId}, ${sequence})
    on conflict (user_id, source_id) do update set sequence = excluded.sequence
    where applied_changes.sequence < excluded.sequence returning 1`.execute(transaction);
  return rows.length > 0;
}
