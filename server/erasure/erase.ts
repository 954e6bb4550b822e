import type { Storage } from '../db/database';
import type { Database } from '../db/schema';
import { removeAccountFiles } from '../media/media-folder';
import { announce } from '../sync/wakeups';

/** A device that shows one of these tokens is told to erase itself. */
export async function wipeTokens(db: Database, tokenDigests: string[]) {
  if (!tokenDigests.length) return;
  await db
    .insertInto('wipedTokens')
    .values(tokenDigests.map((tokenDigest) => ({ tokenDigest })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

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
