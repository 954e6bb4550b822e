import { ApiError } from '@/domain/api/errors';
import type { Account } from '../accounts/account';
import type { Run } from '../db/pipeline';
import { recordErasure } from '../erasure/erasure-list';
import { lookUp, pgRows, saveRows } from './pg-rows';
import type { Head, PracticeTransaction } from './practice-store';
import { WAKEUP_CHANNEL } from './wakeups';

const SLUG_LOCKS = 1;

// Held to the commit, so revisions become visible in the order in which they were given.
const LOCK = `
  select revision, epochs, access_until as "accessUntil" from accounts
  where id = $1 for no key update`;

const CLAIM_REQUEST = `
  update devices set last_request = $3
  where account_id = $1 and id = $2 and last_request < $3 returning id`;

const RECEIPTED = lookUp('receipts', 'item_id as id', 'item_id');
const WRITTEN_AT = lookUp('records', 'id, written_at as at');
const WITH_FILES = lookUp('files', 'id');

const FORGET_ANALYSES =
  'update analysis_jobs set lines = null where account_id = $1 and entry_ids && $2';

const ADVANCE = `
  with receipted as (
    insert into receipts (account_id, item_id, device_id, revision)
    select $1, * from unnest($3::uuid[], $4::uuid[], $5::bigint[])
  )
  update accounts set revision = $2 where id = $1
  returning pg_notify('${WAKEUP_CHANNEL}', id::text)`;

export async function lockPractice(
  run: Run,
  account: Account,
  mediaDir: string,
): Promise<PracticeTransaction> {
  const ask = <Row = { id: string }>(statement: string, ...values: unknown[]) =>
    run<Row>(statement, [account.id, ...values]);
  const among = async (statement: string, ids: string[]) =>
    (await ask(statement, ids)).map(({ id }) => id);

  const [head] = await ask<Head>(LOCK);
  if (!head) throw new ApiError('not_found');

  return {
    ...pgRows(run, account),
    head,

    claimRequest: async (deviceId, request) =>
      (await ask(CLAIM_REQUEST, deviceId, request)).length > 0,

    async claimSlug(slug) {
      // Two accounts that want one slug take turns, so that the second is refused by name.
      await run('select pg_advisory_xact_lock($1, hashtext($2))', [SLUG_LOCKS, slug]);
      const [holder] = await run<{ id: string }>('select id from accounts where slug = $1', [slug]);
      if (holder) return holder.id === account.id;
      await ask('update accounts set slug = $2 where id = $1', slug);
      return true;
    },

    receipted: (itemIds) => among(RECEIPTED, itemIds),

    async writtenAt(ids) {
      const found = await ask<{ id: string; at: number }>(WRITTEN_AT, ids);
      return new Map(found.map(({ id, at }) => [id, at]));
    },

    withFiles: (ids) => among(WITH_FILES, ids),

    noteErasure: (rows) => recordErasure(mediaDir, { what: 'rows', accountId: account.id, rows }),

    async save(rows, receipts, revision) {
      const deletedEntries = rows.flatMap(({ kind, id, data }) =>
        kind === 'entry' && !data ? [id] : [],
      );
      await Promise.all([
        ask(
          ADVANCE,
          revision,
          receipts.map((receipt) => receipt.itemId),
          receipts.map((receipt) => receipt.deviceId),
          receipts.map((receipt) => receipt.revision),
        ),
        deletedEntries.length > 0 && ask(FORGET_ANALYSES, deletedEntries),
        saveRows(run, account, rows),
      ]);
    },
  };
}
