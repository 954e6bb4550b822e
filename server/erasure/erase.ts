import type { Storage } from '../db/database';
import type { Database } from '../db/schema';
import { removeAccountFiles } from '../media/media-folder';
import { announce } from '../sync/wakeups';
import { readErasures } from './erasure-list';

/** A device that shows one of these tokens is told to erase itself. */
export async function wipeTokens(db: Database, tokenDigests: string[]) {
  if (!tokenDigests.length) return;
  await db
    .insertInto('wipedTokens')
    .values(tokenDigests.map((tokenDigest) => ({ tokenDigest })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await db
    .updateTable('devices')
    .set({ state: 'lost' })
    .where('tokenDigest', 'in', tokenDigests)
    .execute();
}

export const dismissStaff = (db: Database, name: string) =>
  db.updateTable('staff').set({ active: false }).where('name', '=', name).execute();

export async function deleteAccount(
  { db, mediaDir }: Storage,
  { accountId, tokenDigests }: { accountId: string; tokenDigests: string[] },
) {
  await db.transaction().execute(async (transaction) => {
    await announce(transaction, accountId);
    await wipeTokens(transaction, tokenDigests);
    await transaction.deleteFrom('records').where('accountId', '=', accountId).execute();
    await transaction.deleteFrom('receipts').where('accountId', '=', accountId).execute();
    await transaction.deleteFrom('accounts').where('id', '=', accountId).execute();
  });
  await removeAccountFiles(mediaDir, accountId);
}

/** A deletion is listed first, so one that a crash cut short is completed from the list. */
export async function finishAccountDeletions(storage: Storage) {
  for await (const erasure of readErasures(storage.mediaDir)) {
    if (erasure.what === 'account') await deleteAccount(storage, erasure);
  }
}
