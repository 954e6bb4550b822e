import { sql, type RawBuilder } from 'kysely';
import { ApiError } from '@/domain/api/errors';
import { sumOf } from '@/domain/collections';
import { journalKinds } from '@/domain/records';
import type { Account } from '../accounts/account';
import type { Storage } from '../db/database';
import { inPipeline } from '../db/pipeline';
import type { Database } from '../db/schema';
import { removeDeletedFiles } from '../media/media-folder';
import { openRows, type SealedRow } from './pg-rows';
import { lockPractice } from './pg-transaction';
import type { PracticeStore } from './practice-store';

const PAGE_ROWS = 4000;
const PAGE_BYTES = 2 * 1024 * 1024;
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

export function createPgPractices(storage: Storage): PracticeStore {
  return {
    async transact(account, work) {
      let deletedFiles = false;
      const result = await inPipeline(storage.pool, async (run) => {
        const practice = await lockPractice(run, account, storage.mediaDir);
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

    // The lower bounds let PostgreSQL use the partial index of revisions.
    async journal(account, upTo) {
      const { rows, full } = await readPage(
        storage.db,
        account,
        sql`${isJournal} and revision between 1 and ${upTo} order by revision desc`,
      );
      if (!full) return { rows, left: 0 };
      const { left } = await storage.db
        .selectFrom('records')
        .select(({ fn }) => fn.countAll<number>().as('left'))
        .where('accountId', '=', account.id)
        .where('revision', '>', 0)
        .where('revision', '<', rows.at(-1)!.revision)
        .where(isJournal)
        .executeTakeFirstOrThrow();
      return { rows, left };
    },
  };
}
