import { sql } from 'kysely';

const MEMBER = 'uuid not null references users on delete cascade';

const STATEMENTS = [
  `create table sessions (
    token_hash text primary key, user_id ${MEMBER}, created_at timestamptz(3) not null default now())`,
  'create table attempts (key text primary key, count integer not null, expires_at timestamptz not null)',
  `create table applied_changes (
    user_id ${MEMBER}, source_id uuid, sequence integer not null,
    created_at timestamptz(3) not null default now(), primary key (user_id, source_id))`,
  'create table deleted_collections (id uuid primary key)',
  'create index on sessions (user_id)',
  'create index on attempts (expires_at)',
  'create index on collections (owner_id)',
  'create index on experiences (created_by)',
  ...['thumbs', 'saves', 'hidden_items', 'collection_items'].map(
    (table) => `create index on ${table} (experience_id)`,
  ),
  'drop index experiences_lower_idx',

  `alter table experiences
    add edited_in_app boolean not null default false,
    add was_published boolean not null default false`,
  `update experiences set was_published = true where status != 'draft' and category is not null`,
  `create or replace function mark_changed() returns trigger language plpgsql as $$ begin
    new.change_xid = pg_current_xact_id();
    new.was_published = new.status = 'published' or (new.was_published and new.status = 'archived');
    return new; end $$`,
  'create trigger mark_added before insert on experiences for each row execute function mark_changed()',

  `create function count_thumb() returns trigger language plpgsql as $$ begin
    update experiences set thumbs_count = thumbs_count + case tg_op when 'INSERT' then 1 else -1 end
      where id = coalesce(new.experience_id, old.experience_id);
    return null; end $$`,
  'create trigger count_thumb after insert or delete on thumbs for each row execute function count_thumb()',
];

export async function up(db) {
  for (const statement of STATEMENTS) await sql.raw(statement).execute(db);
}
