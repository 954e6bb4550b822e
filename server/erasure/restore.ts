import { sql } from 'kysely';
import { epochOf, firstRevisionOf, type Account } from '../accounts/account';
import { accountFrom, findAccount } from '../accounts/pg-accounts';
import type { Storage } from '../db/database';
import { markRestoreSettled } from '../db/restore-mark';
import { storageKeyOf, storedFileIds } from '../media/media-folder';
import { markRefunded } from '../purchases/purchases';
import { createPgPractices } from '../sync/pg-practices';
import { eraseAgain, repairPractice } from '../sync/practice-writer';
import { deleteAccount, dismissStaff, wipeTokens } from './erase';
import { readErasures, type Erasure } from './erasure-list';

async function repeatErasure(storage: Storage, erasure: Erasure, now: number) {
  if (erasure.what === 'device') return wipeTokens(storage.db, erasure.tokenDigests);
  if (erasure.what === 'account') return deleteAccount(storage, erasure);
  if (erasure.what === 'staff') return dismissStaff(storage.db, erasure.name);
  if (erasure.what === 'refund') {
    const { store, transactionId, refunded } = erasure;
    return markRefunded({ ...storage, now: () => now }, { store, transactionId }, refunded);
  }
  const account = await findAccount(storage, 'id', erasure.accountId);
  if (account)
    await eraseAgain({ practices: createPgPractices(storage) }, account, erasure.rows, now);
}

const anyOf = (ids: string[]) => sql<string>`any(${ids}::uuid[])`;

/** The database and the media folder may come from different moments. */
async function reconcileFiles(storage: Storage, account: Account, now: number) {
  const { db, mediaDir } = storage;
  const onDisk = await storedFileIds(mediaDir, account.id);
  for (const id of onDisk) {
    await db
      .insertInto('files')
      .values({ accountId: account.id, id, extractAt: now })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
  const gone = db
    .selectFrom('files')
    .select('id')
    .where('accountId', '=', account.id)
    .where(({ not, eb }) => not(eb('id', '=', anyOf(onDisk))));
  const goneIds = (await gone.execute()).map(({ id }) => id);
  await repairPractice({ practices: createPgPractices(storage) }, account, async (rows) => {
    const mark = async (id: string, storageKey: string | null) => {
      if (await rows.find('attachment', id)) await rows.patch('attachment', id, { storageKey });
    };
    await rows.preload([...onDisk, ...goneIds]);
    for (const id of onDisk) await mark(id, storageKeyOf(account.id, id));
    for (const id of goneIds) await mark(id, null);
  });
  await db
    .deleteFrom('files')
    .where('accountId', '=', account.id)
    .where('id', '=', anyOf(goneIds))
    .execute();
}

/** Makes a database that was restored from a backup safe to serve. Running it twice does no harm. */
export async function settleRestore(storage: Storage, now: number) {
  const { db, keyring, mediaDir } = storage;
  await db
    .updateTable('devices')
    .set({ state: 'signed_out' })
    .where('state', '=', 'active')
    .execute();
  await db.deleteFrom('codes').execute();

  const accounts = await db.selectFrom('accounts').selectAll().execute();
  for (const account of accounts) {
    const epoch = Math.max(now, epochOf(account) + 1, Math.ceil(account.revision / 1000));
    await db
      .updateTable('accounts')
      .set({
        epochs: JSON.stringify([...account.epochs, { epoch, kept: account.revision }]),
        revision: firstRevisionOf(epoch),
      })
      .where('id', '=', account.id)
      .execute();
    await reconcileFiles(storage, accountFrom(keyring, account), now);
  }

  let erasures = 0;
  for await (const erasure of readErasures(mediaDir)) {
    await repeatErasure(storage, erasure, now);
    erasures += 1;
  }
  await markRestoreSettled(db);
  return { accounts: accounts.length, erasures };
}
