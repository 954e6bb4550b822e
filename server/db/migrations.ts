import { sql } from 'kysely';
import { Migrator } from 'kysely/migration';
import { SetupError } from '../settings';
import type { Database } from './schema';

/** A released step never changes; a new one goes at the end. */
const steps = {
  '001-first-release': `
    create table installation (
      single boolean primary key default true check (single),
      environment text not null,
      digest_key bytea not null
    );

    create table accounts (
      id uuid primary key,
      email_digest text not null unique,
      email bytea not null,
      wrapped_key bytea not null,
      slug text not null unique,
      access_until bigint not null,
      credits_monthly int not null check (credits_monthly >= 0),
      credits_monthly_reset_at bigint not null,
      credits_purchased int not null check (credits_purchased >= 0),
      revision bigint not null,
      epochs jsonb not null,
      created_at bigint not null
    );

    create table devices (
      account_id uuid not null references accounts on delete cascade,
      id uuid not null,
      token_digest text not null unique,
      platform text not null,
      state text not null,
      last_request bigint not null default 0,
      signed_in_at bigint not null,
      last_seen_at bigint not null,
      primary key (account_id, id)
    );
    create table wiped_tokens (token_digest text primary key);

    create table codes (key text primary key, digest text not null, tries int not null, sent_at bigint not null);
    create table rate_limits (key text primary key, hits int not null, reset_at bigint not null);

    -- These two have no foreign key, which would cost a look-up for every row written:
    -- each write already holds its account's row lock.
    create table records (
      account_id uuid not null,
      id uuid not null,
      kind text not null,
      revision bigint not null,
      written_at bigint not null,
      links text[] not null,
      content bytea,
      primary key (account_id, id)
    );
    -- Sealed content can't be compressed, and a note of a usual length is kept within its row.
    alter table records alter content set storage external, set (toast_tuple_target = 8160);
    -- Every row passes the condition. It is there so that no look-up by id can take this index.
    create index records_by_revision on records (account_id, revision) where revision > 0;
    create index records_by_link on records using gin (links) with (fastupdate = off);

    create table receipts (
      account_id uuid not null,
      item_id uuid not null,
      device_id uuid not null,
      revision bigint not null,
      primary key (account_id, item_id)
    );
    create index receipts_by_revision on receipts (device_id, revision);

    create table files (
      account_id uuid not null references accounts on delete cascade,
      id uuid not null,
      extract_at bigint,
      extract_tries int not null default 0,
      primary key (account_id, id)
    );
    create index files_to_extract on files (extract_at) where extract_at is not null;

    create table analysis_jobs (
      account_id uuid not null references accounts on delete cascade,
      id uuid not null,
      state text not null,
      pool text not null,
      period bigint not null,
      entry_ids uuid[] not null,
      lines bytea,
      deadline bigint not null,
      primary key (account_id, id)
    );
    create index analysis_jobs_open on analysis_jobs (deadline) where state = 'running' or lines is not null;

    create table credit_ledger (
      line bigint generated always as identity primary key,
      account_id uuid not null references accounts on delete cascade,
      at bigint not null,
      pool text not null,
      change int not null,
      cause text not null
    );
    create index credit_ledger_by_account on credit_ledger (account_id);

    -- Outlives its account, so that a receipt can't be used again by a new one.
    create table purchases (
      store text not null,
      transaction_id text not null,
      account_id uuid,
      access_added bigint not null default 0,
      credits_added int not null default 0,
      refunded boolean not null default false,
      primary key (store, transaction_id)
    );

    create table staff (name text primary key, secret_digest text not null, active boolean not null);
    create table staff_log (
      line int primary key,
      at bigint not null,
      staff text not null,
      action text not null,
      account_id uuid,
      details text not null,
      reason text not null,
      allowed boolean not null,
      digest text not null
    );
    create index staff_log_by_account on staff_log (account_id);
    create function refuse_change() returns trigger language plpgsql
      as $$ begin raise exception 'staff_log is append-only'; end $$;
    create trigger staff_log_append_only before update or delete or truncate on staff_log
      for each statement execute function refuse_change();
  `,
  '002-notice-restores': `
    alter table installation add known_oid oid not null default 'installation'::regclass;
  `,
};

/** Instances that start together take turns, and a failed step leaves nothing behind. */
export async function migrate(db: Database) {
  const migrations = Object.fromEntries(
    Object.entries(steps).map(([name, statements]) => [
      name,
      {
        up: async (transaction: Database) => void (await sql.raw(statements).execute(transaction)),
      },
    ]),
  );
  const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } });
  const { error } = await migrator.migrateToLatest();
  if (error instanceof Error && error.message.startsWith('corrupted migrations'))
    throw new SetupError('A newer release has upgraded this database. Run that release.');
  if (error) throw error;
}
