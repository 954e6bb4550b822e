import { sql, type Selectable } from 'kysely';
import { byId } from '@/domain/collections';
import type { Row } from '@/domain/records';
import type { Keyring } from '../crypto/keyring';
import { sealJson, unsealJson } from '../crypto/seal';
import type { Storage } from '../db/database';
import { runOn } from '../db/pipeline';
import type { Tables } from '../db/schema';
import { readErasures } from '../erasure/erasure-list';
import { removeAccountFiles } from '../media/media-folder';
import { saveRows } from '../sync/pg-rows';
import type { Account, AccountStore } from './account';

export function accountFrom(keyring: Keyring, row: Selectable<Tables['accounts']>): Account {
  const { wrappedKey, emailDigest: _, ...plain } = row;
  const key = keyring.unwrap(row.id, wrappedKey);
  return { ...plain, key, email: unsealJson(key, 'email', row.email) };
}

export async function findAccount(
  { db, keyring }: Storage,
  by: 'id' | 'slug' | 'emailDigest',
  value: string,
) {
  const row = await db.selectFrom('accounts').selectAll().where(by, '=', value).executeTakeFirst();
  return row && accountFrom(keyring, row);
}

export function createPgAccounts(storage: Storage): AccountStore {
  const { db, keyring, mediaDir } = storage;
  return {
    async hit(key, windowMs, now) {
      const { hits } = await db
        .insertInto('rateLimits')
        .values({ key, hits: 1, resetAt: now + windowMs })
        .onConflict((conflict) =>
          conflict.column('key').doUpdateSet({
            hits: sql`case when rate_limits.reset_at > ${now} then rate_limits.hits + 1 else 1 end`,
            resetAt: sql`case when rate_limits.reset_at > ${now} then rate_limits.reset_at else excluded.reset_at end`,
          }),
        )
        .returning('hits')
        .executeTakeFirstOrThrow();
      return hits;
    },

    async forgetHits(key) {
      await db.deleteFrom('rateLimits').where('key', '=', key).execute();
    },

    async saveCode(code, unlessSentAfter) {
      const saved = await db
        .insertInto('codes')
        .values(code)
        .onConflict((conflict) =>
          conflict.column('key').doUpdateSet(code).where('codes.sentAt', '<=', unlessSentAfter),
        )
        .executeTakeFirst();
      return Boolean(saved.numInsertedOrUpdatedRows);
    },

    tryCode: (key) =>
      db
        .updateTable('codes')
        .set({ tries: sql`tries + 1` })
        .where('key', '=', key)
        .returningAll()
        .executeTakeFirst(),

    async deleteCode(key, digest) {
      const deleted = await db
        .deleteFrom('codes')
        .where('key', '=', key)
        .where('digest', '=', digest)
        .executeTakeFirst();
      return Boolean(deleted.numDeletedRows);
    },

    findByEmail: (email) => findAccount(storage, 'emailDigest', keyring.digest(email)),

    async create(account, openingRows) {
      // An account that a restore forgot comes back with its erasures.
      const erased: Row[] = [];
      for await (const erasure of readErasures(mediaDir)) {
        if (!('accountId' in erasure) || erasure.accountId !== account.id) continue;
        if (erasure.what === 'account') return false;
        erased.push(...erasure.rows.map((row) => ({ ...row, data: null })));
      }
      const { key, ...plain } = account;
      // Written "at zero", so that any copy of them which a device offers back is newer.
      const rows = [...byId([...openingRows, ...erased]).values()].map((row, index) => ({
        ...row,
        revision: account.revision + index + 1,
        writtenAt: 0,
      }));
      return db.transaction().execute(async (transaction) => {
        const created = await transaction
          .insertInto('accounts')
          .values({
            ...plain,
            email: sealJson(key, 'email', account.email),
            emailDigest: keyring.digest(account.email),
            wrappedKey: keyring.wrap(account.id, key),
            revision: account.revision + rows.length,
            epochs: JSON.stringify(account.epochs),
          })
          .onConflict((conflict) => conflict.doNothing())
          .executeTakeFirst();
        if (!created.numInsertedOrUpdatedRows) return false;
        await saveRows(runOn(transaction), account, rows);
        // Files of a forgotten account were sealed with a key that was forgotten with it.
        await removeAccountFiles(mediaDir, account.id);
        return true;
      });
    },

    async signIn(device, now) {
      const row = { ...device, state: 'active' as const, signedInAt: now, lastSeenAt: now };
      await db
        .insertInto('devices')
        .values(row)
        .onConflict((conflict) => conflict.columns(['accountId', 'id']).doUpdateSet(row))
        .execute();
    },

    async findSession(tokenDigest) {
      const row = await db
        .selectFrom('devices')
        .innerJoin('accounts', 'accounts.id', 'devices.accountId')
        .selectAll('accounts')
        .select(['devices.id as deviceId', 'lastSeenAt'])
        .where('tokenDigest', '=', tokenDigest)
        .where('state', '=', 'active')
        .executeTakeFirst();
      if (row) {
        const { deviceId, lastSeenAt, ...account } = row;
        return { account: accountFrom(keyring, account), deviceId, lastSeenAt };
      }
      const wiped = await db
        .selectFrom('wipedTokens')
        .selectAll()
        .where('tokenDigest', '=', tokenDigest)
        .executeTakeFirst();
      return wiped && 'wiped';
    },

    async updateDevice({ account, deviceId }, fields) {
      await db
        .updateTable('devices')
        .set(fields)
        .where('accountId', '=', account.id)
        .where('id', '=', deviceId)
        .execute();
    },
  };
}
