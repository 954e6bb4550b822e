import { eraseClient } from '@/domain/actions/clients';
import { epochOf, firstRevisionOf, type Account } from '../accounts/account';
import { accountFrom, findAccount } from '../accounts/pg-accounts';
import type { Storage } from '../db/database';
import { storedFileIds } from '../media/media-folder';
import { createPgPractices } from '../sync/pg-practices';
import { anyOf } from '../sync/pg-rows';
import { changePractice, writePractice } from '../sync/practice-writer';
import { deleteAccount, wipeTokens } from './erase';
import { readErasures, type Erasure } from './erasure-list';

async function repeatErasure(storage: Storage, erasure: Erasure, now: number) {
  if (erasure.what === 'device') return wipeTokens(storage.db, erasure.tokenDigests);
  if (erasure.what === 'account') return deleteAccount(storage, erasure);
  const account = await findAccount(storage, 'id', erasure.accountId);
  if (!account) return;
  await writePractice({ practices: createPgPractices(storage) }, account, async (writer) => {
    const { rows } = writer;
    const changes = await rows.step(async () => {
      await rows.preload(erasure.rows.map(({ id }) => id));
      for (const { kind, id } of erasure.rows) {
        if (kind === 'client') await eraseClient(rows, id, now);
        else await rows.remove(kind, id);
      }
    });
    await writer.addAsOld(changes);
  });
}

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
  await changePractice({ practices: createPgPractices(storage) }, account, async (rows) => {
    for (const id of goneIds) {
      if (await rows.find('attachment', id))
        await rows.patch('attachment', id, { storageKey: null });
    }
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
  return { accounts: accounts.length, erasures };
}
