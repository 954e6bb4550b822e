import { monthsFrom } from '@/domain/access';
import { ApiError } from '@/domain/api/errors';
import type { Product } from '@/domain/api/services';
import { DAY } from '@/domain/time/days';
import { findAccount } from '../accounts/pg-accounts';
import type { Context } from '../context';
import { withEntitlements } from '../credits/ledger';
import type { Storage } from '../db/database';
import type { Database } from '../db/schema';
import type { Settings } from '../settings';
import { createAppStore } from './stores/app-store';
import { createGooglePlay, type GooglePlay } from './stores/google-play';

type PurchaseKey = { store: string; transactionId: string };

export type Stores = ReturnType<typeof storesFor>;

export function storesFor(settings: Settings) {
  const {
    APP_STORE_BUNDLE_ID: bundleId,
    GOOGLE_PLAY_PACKAGE: packageName,
    GOOGLE_PLAY_ACCOUNT: serviceAccount,
  } = settings;
  const acceptTests = settings.ACCEPT_STORE_TEST_PURCHASES;
  return {
    app_store: bundleId
      ? createAppStore({
          bundleId,
          appAppleId: settings.APP_STORE_APP_ID,
          acceptSandbox: acceptTests,
        })
      : undefined,
    google_play:
      packageName && serviceAccount
        ? createGooglePlay({ packageName, serviceAccount, acceptTestPurchases: acceptTests })
        : undefined,
  };
}

/** Returns the purchase's row, new or old, and holds its lock. */
const lockPurchase = (db: Database, key: PurchaseKey) =>
  db
    .insertInto('purchases')
    .values(key)
    .onConflict((conflict) => conflict.columns(['store', 'transactionId']).doUpdateSet(key))
    .returningAll()
    .executeTakeFirstOrThrow();

const updatePurchase = (db: Database, { store, transactionId }: PurchaseKey) =>
  db.updateTable('purchases').where('store', '=', store).where('transactionId', '=', transactionId);

export const grantPurchase = (
  context: Context,
  accountId: string,
  key: PurchaseKey,
  product: Product,
  quantity: number,
) =>
  withEntitlements(
    context,
    accountId,
    async ({ db, accessFrom, setAccessUntil, changeCredits }) => {
      const known = await lockPurchase(db, key);
      if (known.refunded) throw new ApiError('receipt_refunded');
      if (known.accountId)
        return known.accountId === accountId ? 'receipt_used' : 'receipt_foreign';
      const accessAdded = monthsFrom(accessFrom, product.months * quantity);
      const creditsAdded = product.credits * quantity;
      if (accessAdded) await setAccessUntil(accessFrom + accessAdded);
      await changeCredits('creditsPurchased', creditsAdded, `purchase in ${key.store}`);
      await updatePurchase(db, key).set({ accountId, accessAdded, creditsAdded }).execute();
      return 'granted';
    },
  );

/** Takes back, or gives again, what a purchase granted. An unredeemed one is only remembered. */
export async function markRefunded(
  context: Storage & Pick<Context, 'now'>,
  key: PurchaseKey,
  refunded: boolean,
): Promise<void> {
  const { accountId } = await lockPurchase(context.db, key);
  if (!accountId) {
    const marked = await updatePurchase(context.db, key)
      .set({ refunded })
      .where('accountId', 'is', null)
      .executeTakeFirst();
    const redeemedMeanwhile = !marked.numUpdatedRows;
    return redeemedMeanwhile ? markRefunded(context, key, refunded) : undefined;
  }
  if (!(await findAccount(context, 'id', accountId))) return;
  await withEntitlements(
    context,
    accountId,
    async ({ db, state, setAccessUntil, changeCredits }) => {
      const changed = await updatePurchase(db, key)
        .set({ refunded })
        .where('refunded', '!=', refunded)
        .returningAll()
        .executeTakeFirst();
      if (!changed) return;
      const sign = refunded ? -1 : 1;
      await setAccessUntil(state.accessUntil + sign * changed.accessAdded);
      await changeCredits(
        'creditsPurchased',
        sign * changed.creditsAdded,
        `refund in ${key.store}`,
      );
    },
  );
}

export async function collectGoogleRefunds(context: Context, googlePlay: GooglePlay) {
  for (const transactionId of await googlePlay.listRefunded(context.now() - 29 * DAY)) {
    await markRefunded(context, { store: 'google_play', transactionId }, true);
  }
}
