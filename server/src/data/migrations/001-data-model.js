import { sql } from 'kysely';

const MEMBER = 'uuid not null references users on delete cascade';
const EXPERIENCE = 'uuid not null references experiences on delete cascade';
const STAMP = 'timestamptz(3) not null default now()';

const STATEMENTS = [
  `create table users (
    id uuid primary key, email text not null, password_hash text not null,
    display_name text not null, is_curator boolean not null default false,
    theme text not null default 'system', created_at ${STAMP})`,
  'create unique index on users (lower(email))',
  `create table experiences (
    id uuid primary key, title text not null, description text, category text, budget text,
    price_min_cents integer, price_max_cents integer, lat double precision, lng double precision,
    address text, town text, province text, phone text, website text,
    hours jsonb not null default '[]', repeats jsonb not null default '[]', tags jsonb not null default '[]',
    is_hidden_gem boolean not null default false, is_sample boolean not null default false,
    status text not null check (status in ('draft', 'published', 'archived')),
    thumbs_count integer not null default 0, created_by uuid references users on delete set null,
    created_at ${STAMP}, updated_at ${STAMP},
    change_xid xid8 not null default pg_current_xact_id())`,
  'create index on experiences (change_xid)',
  'create index on experiences (lower(title))',
  `create function mark_changed() returns trigger language plpgsql as
    $$ begin new.change_xid = pg_current_xact_id(); return new; end $$`,
  'create trigger mark_changed before update on experiences for each row execute function mark_changed()',
  `create table occurrences (
    id uuid primary key default gen_random_uuid(), experience_id ${EXPERIENCE},
    starts_at timestamptz(3) not null, ends_at timestamptz(3) not null check (ends_at > starts_at))`,
  'create index on occurrences (experience_id)',
  `create table photos (
    id uuid primary key default gen_random_uuid(), experience_id ${EXPERIENCE},
    storage_path text not null, width integer not null, height integer not null,
    position integer not null, thumbhash text not null, credit text)`,
  'create index on photos (experience_id)',
  ...['thumbs', 'saves', 'hidden_items'].map(
    (table) => `create table ${table} (
      user_id ${MEMBER}, experience_id ${EXPERIENCE}, created_at ${STAMP},
      primary key (user_id, experience_id))`,
  ),
  `create table hidden_categories (user_id ${MEMBER}, category text, primary key (user_id, category))`,
  `create table collections (
    id uuid primary key, owner_id ${MEMBER}, name text not null, share_token text unique,
    created_at ${STAMP}, updated_at ${STAMP})`,
  `create table collection_items (
    collection_id uuid references collections on delete cascade, experience_id ${EXPERIENCE},
    position integer not null, primary key (collection_id, experience_id))`,
];

export async function up(db) {
  for (const statement of STATEMENTS) await sql.raw(statement).execute(db);
}
