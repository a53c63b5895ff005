/** Counts of sign-in attempts, kept in the database so that every server agrees. */
import { sql } from 'kysely';

/** Adds one to a key's count for its current period, and returns the count. */
export async function countAttempt(db, key, periodSeconds) {
  const { rows } =
    await sql`insert into attempts values (${key}, 1, now() + make_interval(secs => ${periodSeconds}))
    on conflict (key) do update set count = attempts.count + 1 returning count`.execute(db);
  return rows[0].count;
}

export const forgetExpiredAttempts = (db) =>
  sql`delete from attempts where key in (select key from attempts where expires_at < now() for update skip locked)`.execute(
    db,
  );

export const uncountAttempt = (db, key) =>
  sql`update attempts set count = count - 1 where key = ${key}`.execute(db);

export const forgetAttempts = (db, keyStart) =>
  sql`delete from attempts where starts_with(key, ${keyStart})`.execute(db);
