import { randomBytes, randomUUID } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import { mkdir, open, readdir, rename, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline as pipe, type Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { ID_PATTERN } from '@/domain/ids';
import { DAY } from '@/domain/time/days';
import type { Account } from '../accounts/account';
import { cipherFor, decipherFor, IV_BYTES, TAG_BYTES } from '../crypto/seal';
import type { Storage } from '../db/database';

const INCOMING = 'incoming';

export const storageKeyOf = (accountId: string, id: string) => `${accountId}/${id}`;

async function folder(mediaDir: string, name: string) {
  const path = join(mediaDir, name);
  await mkdir(path, { recursive: true, mode: 0o700 });
  return path;
}

/** Encrypts as it goes. The file appears whole or not at all. */
export async function writeSealedFile(
  mediaDir: string,
  account: Account,
  id: string,
  content: AsyncIterable<Buffer>,
) {
  const iv = randomBytes(IV_BYTES);
  const cipher = cipherFor(account.key, iv, `file/${id}`);
  async function* sealed() {
    yield iv;
    for await (const chunk of content) yield cipher.update(chunk);
    yield Buffer.concat([cipher.final(), cipher.getAuthTag()]);
  }
  const partial = join(await folder(mediaDir, INCOMING), randomUUID());
  try {
    await pipeline(sealed, createWriteStream(partial, { flush: true, mode: 0o600 }));
    const home = await folder(mediaDir, account.id);
    await rename(partial, join(home, id));
    // Or a power cut could undo the rename of a file that the device was told we hold.
    const listing = await open(home);
    await listing.sync().finally(() => listing.close());
  } finally {
    await rm(partial, { force: true });
  }
}

/** The stream ends in an error if the file was altered. */
export async function readSealedFile(
  mediaDir: string,
  account: Account,
  id: string,
): Promise<Readable> {
  const path = join(mediaDir, storageKeyOf(account.id, id));
  const file = await open(path);
  try {
    const tagAt = (await file.stat()).size - TAG_BYTES;
    const { buffer: iv } = await file.read(Buffer.alloc(IV_BYTES), 0, IV_BYTES, 0);
    const { buffer: tag } = await file.read(Buffer.alloc(TAG_BYTES), 0, TAG_BYTES, tagAt);
    const content = createReadStream(path, { start: IV_BYTES, end: tagAt - 1 });
    return pipe(content, decipherFor(account.key, iv, tag, `file/${id}`), () => {});
  } finally {
    await file.close();
  }
}

export const storedFileIds = async (mediaDir: string, accountId: string) =>
  (await readdir(await folder(mediaDir, accountId))).filter((name) => ID_PATTERN.test(name));

export const removeAccountFiles = (mediaDir: string, accountId: string) =>
  rm(join(mediaDir, accountId), { recursive: true, force: true });

export async function removeDeletedFiles({ db, mediaDir }: Storage, onlyAccountId?: string) {
  const deleted = await db
    .selectFrom('files')
    .innerJoin('records', (on) =>
      on.onRef('records.accountId', '=', 'files.accountId').onRef('records.id', '=', 'files.id'),
    )
    .select(['files.accountId', 'files.id'])
    .where('content', 'is', null)
    .$if(Boolean(onlyAccountId), (query) => query.where('files.accountId', '=', onlyAccountId!))
    .execute();
  for (const { accountId, id } of deleted) {
    await rm(join(mediaDir, storageKeyOf(accountId, id)), { force: true });
    await db.deleteFrom('files').where('accountId', '=', accountId).where('id', '=', id).execute();
  }
}

/** Clears what a killed server left of its uploads. */
export async function removeAbandonedUploads(mediaDir: string) {
  const incoming = await folder(mediaDir, INCOMING);
  for (const name of await readdir(incoming)) {
    const stats = await stat(join(incoming, name)).catch(() => null);
    if (stats && Date.now() - stats.mtimeMs > DAY) await rm(join(incoming, name), { force: true });
  }
}
