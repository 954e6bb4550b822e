import { createHmac, randomBytes } from 'node:crypto';
import type { Database } from '../db/schema';
import { SetupError } from '../settings';
import { seal, unseal } from './seal';

const DIGEST_KEY = 'digest key';

export type Keyring = Awaited<ReturnType<typeof openKeyring>>;

/** Claims a new database for `environment`, and refuses one that another environment or key made. */
export async function openKeyring(db: Database, masterKey: Buffer, environment: string) {
  await db
    .insertInto('installation')
    .values({ environment, digestKey: seal(masterKey, DIGEST_KEY, randomBytes(32)) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const installation = await db.selectFrom('installation').selectAll().executeTakeFirstOrThrow();
  const digestKey = checkInstallation(installation, masterKey, environment);
  return {
    /** A keyed hash: a dump of the database is not enough to guess what was hashed. */
    digest: (text: string) => createHmac('sha256', digestKey).update(text).digest('hex'),
    wrap: (accountId: string, key: Buffer) => seal(masterKey, accountId, key),
    unwrap: (accountId: string, wrapped: Buffer) => unseal(masterKey, accountId, wrapped),
  };
}

export function checkInstallation(
  stored: { environment: string; digestKey: Buffer },
  masterKey: Buffer,
  environment: string,
) {
  if (stored.environment !== environment) {
    throw new SetupError(
      `This is a ${stored.environment} database, which the ${environment} server will not open. Set DATABASE_URL to another.`,
    );
  }
  try {
    return unseal(masterKey, DIGEST_KEY, stored.digestKey);
  } catch {
    throw new SetupError('MASTER_KEY is not the key of this database. Nothing was changed.');
  }
}

/** Content keeps its account keys; only their wrapping changes. Run it in one transaction. */
export async function rewrapKeys(db: Database, oldKey: Buffer, newKey: Buffer) {
  const rewrap = (context: string, sealed: Buffer) =>
    seal(newKey, context, unseal(oldKey, context, sealed));
  const { digestKey } = await db.selectFrom('installation').selectAll().executeTakeFirstOrThrow();
  await db
    .updateTable('installation')
    .set({ digestKey: rewrap(DIGEST_KEY, digestKey) })
    .execute();
  const accounts = await db.selectFrom('accounts').select(['id', 'wrappedKey']).execute();
  for (const { id, wrappedKey } of accounts) {
    await db
      .updateTable('accounts')
      .set({ wrappedKey: rewrap(id, wrappedKey) })
      .where('id', '=', id)
      .execute();
  }
  return accounts.length;
}
