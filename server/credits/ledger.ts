import { creditsAt, type CreditPool } from '@/domain/access';
import { ApiError } from '@/domain/api/errors';
import { limits } from '@/domain/limits';
import type { Database } from '../db/schema';
import { announce } from '../sync/wakeups';

export type Entitlements = Awaited<ReturnType<typeof lockEntitlements>>;

async function lockEntitlements(db: Database, accountId: string, now: number) {
  const account = await db
    .selectFrom('accounts')
    .select(['accessUntil', 'creditsMonthly', 'creditsMonthlyResetAt', 'creditsPurchased'])
    .where('id', '=', accountId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new ApiError('not_found'));
  const state = { ...account, ...creditsAt(account, now) };
  const save = async () => {
    await db.updateTable('accounts').set(state).where('id', '=', accountId).execute();
    await announce(db, accountId);
  };

  return {
    db,
    state,
    /** Where a new period of access would begin. */
    accessFrom: Math.max(now, state.accessUntil),

    async setAccessUntil(moment: number) {
      state.accessUntil = Math.min(moment, Date.parse(limits.lastDay));
      await save();
    },

    async changeCredits(pool: CreditPool, wanted: number, cause: string) {
      const change = Math.max(wanted, -state[pool]);
      if (change === 0) return;
      state[pool] += change;
      await db
        .insertInto('creditLedger')
        .values({ accountId, at: now, pool, change, cause })
        .execute();
      await save();
    },
  };
}

/** The one way to change credits or access: in a transaction that holds the account's lock. */
export const withEntitlements = <T>(
  { db, now }: { db: Database; now(): number },
  accountId: string,
  work: (entitlements: Entitlements) => Promise<T>,
) =>
  db
    .transaction()
    .execute(async (transaction) => work(await lockEntitlements(transaction, accountId, now())));
