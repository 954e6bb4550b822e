import { sql, type RawBuilder } from 'kysely';
import { ApiError } from '@/domain/api/errors';
import { sumOf } from '@/domain/collections';
import { journalKinds } from '@/domain/records';
import type { Account } from '../accounts/account';
import type { Storage } from '../db/database';
import type { Database } from '../db/schema';
import { recordErasure } from '../erasure/erasure-list';
import { removeDeletedFiles } from '../media/media-folder';
import { anyOf, openRows, pgRows, saveRows, type SealedRow } from './pg-rows';
import type { Head, PracticeStore, PracticeTransaction } from './practice-store';
import { WAKEUP_CHANNEL } from './wakeups';

const PAGE_ROWS = 4000;
const PAGE_BYTES = 2 * 1024 * 1024;
const SLUG_LOCKS = 1;
const isJournal = sql<boolean>`kind = any(${journalKinds}::text[])`;

async function readPage(db: Database, account: Account, filterAndOrder: RawBuilder<unknown>) {
  const { rows } = await sql<SealedRow>`
    select id, kind, revision, content from (
      select *, sum(octet_length(content)) over (rows between unbounded preceding and 1 preceding) as bytes_before
      from (select * from records where account_id = ${account.id} and ${filterAndOrder} limit ${PAGE_ROWS}) as page
    ) as measured
    where coalesce(bytes_before, 0) < ${PAGE_BYTES}
  `.execute(db);
  const full =
    rows.length === PAGE_ROWS || sumOf(rows, (row) => row.content?.length ?? 0) >= PAGE_BYTES;
  return { rows: openRows(account, rows), full };
}

function lockedPractice(
  { db, mediaDir }: Storage,
  account: Account,
  head: Head,
): PracticeTransaction {
  const accountId = account.id;
  return {
    ...pgRows(db, account),
    head,

    async claimRequest(deviceId, request) {
      const claimed = await db
        .updateTable('devices')
        .set({ lastRequest: request })
        .where('accountId', '=', accountId)
        .where('id', '=', deviceId)
        .where('lastRequest', '<', request)
        .executeTakeFirst();
      return Boolean(claimed.numUpdatedRows);
    },

    async claimSlug(slug) {
      // Two accounts that want one slug take turns, so that the second is refused by name.
      await sql`select pg_advisory_xact_lock(${SLUG_LOCKS}, hashtext(${slug}))`.execute(db);
      const holder = await db
        .selectFrom('accounts')
        .select('id')
        .where('slug', '=', slug)
        .executeTakeFirst();
      if (holder) return holder.id === accountId;
      await db.updateTable('accounts').set({ slug }).where('id', '=', accountId).execute();
      return true;
    },

    async receipted(itemIds) {
      const found = await db
        .selectFrom('receipts')
        .select('itemId')
        .where('accountId', '=', accountId)
        .where('itemId', '=', anyOf(itemIds))
        .execute();
      return found.map(({ itemId }) => itemId);
    },

    async writtenAt(ids) {
      const found = await db
        .selectFrom('records')
        .select(['id', 'writtenAt'])
        .where('accountId', '=', accountId)
        .where('id', '=', anyOf(ids))
        .execute();
      return new Map(found.map(({ id, writtenAt }) => [id, writtenAt]));
    },

    async withFiles(ids) {
      const found = await db
        .selectFrom('files')
        .select('id')
        .where('accountId', '=', accountId)
        .where('id', '=', anyOf(ids))
        .execute();
      return found.map(({ id }) => id);
    },

    noteErasure: (rows) => recordErasure(mediaDir, { what: 'rows', accountId, rows }),

    async save(rows, receipts, revision) {
      await saveRows(db, account, rows);
      const deletedEntries = rows.flatMap(({ kind, id, data }) =>
        kind === 'entry' && !data ? [id] : [],
      );
      if (deletedEntries.length) {
        await db
          .updateTable('analysisJobs')
          .set({ lines: null })
          .where('accountId', '=', accountId)
          .where('entryIds', '&&', sql<string[]>`${deletedEntries}::uuid[]`)
          .execute();
      }
      await sql`
        with receipted as (
          insert into receipts (account_id, item_id, device_id, revision)
          select ${accountId}, * from unnest(
            ${receipts.map((receipt) => receipt.itemId)}::uuid[],
            ${receipts.map((receipt) => receipt.deviceId)}::uuid[],
            ${receipts.map((receipt) => receipt.revision)}::bigint[]
          )
        )
        update accounts set revision = ${revision} where id = ${accountId}
        returning pg_notify(${WAKEUP_CHANNEL}, id::text)
      `.execute(db);
    },
  };
}

export function createPgPractices(storage: Storage): PracticeStore {
  return {
    async transact(account, work) {
      let deletedFiles = false;
      const result = await storage.db.transaction().execute(async (db) => {
        // Held to the commit, so revisions become visible in the order in which they were given.
        const head = await db
          .selectFrom('accounts')
          .select(['revision', 'epochs', 'accessUntil'])
          .where('id', '=', account.id)
          .forNoKeyUpdate()
          .executeTakeFirstOrThrow(() => new ApiError('not_found'));
        const practice = lockedPractice({ ...storage, db }, account, head);
        return work({
          ...practice,
          save(rows, ...rest) {
            deletedFiles = rows.some(({ kind, data }) => kind === 'attachment' && !data);
            return practice.save(rows, ...rest);
          },
        });
      });
      if (deletedFiles) await removeDeletedFiles(storage, account.id);
      return result;
    },

    changes: (account, { since, deviceId, skipJournal }) =>
      storage.db
        .transaction()
        .setIsolationLevel('repeatable read')
        .execute(async (db) => {
          const head = await db
            .selectFrom('accounts')
            .select('revision')
            .where('id', '=', account.id)
            .executeTakeFirstOrThrow(() => new ApiError('not_found'));
          const wanted = skipJournal ? sql`not ${isJournal}` : sql`true`;
          const { rows, full } = await readPage(
            db,
            account,
            sql`${wanted} and revision > ${since} order by revision`,
          );
          const revision = full ? rows.at(-1)!.revision : head.revision;
          const receipts = await db
            .selectFrom('receipts')
            .select('itemId')
            .where('accountId', '=', account.id)
            .where('deviceId', '=', deviceId)
            .where('revision', '>', since)
            .where('revision', '<=', revision)
            .execute();
          return { rows, receipts: receipts.map(({ itemId }) => itemId), revision, more: full };
        }),

    async journal(account, upTo) {
      const { rows, full } = await readPage(
        storage.db,
        account,
        sql`${isJournal} and revision <= ${upTo} order by revision desc`,
      );
      if (!full) return { rows, left: 0 };
      const { left } = await storage.db
        .selectFrom('records')
        .select(({ fn }) => fn.countAll<number>().as('left'))
        .where('accountId', '=', account.id)
        .where('revision', '<', rows.at(-1)!.revision)
        .where(isJournal)
        .executeTakeFirstOrThrow();
      return { rows, left };
    },
  };
}
