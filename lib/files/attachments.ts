import { sql } from 'kysely';
import type { EntryOwner } from '@/domain/actions/entries';
import { ApiError } from '@/domain/api/errors';
import { checkFileSize, fileTypeOf } from '@/domain/attachments';
import { limits } from '@/domain/limits';
import type { Attachment } from '@/domain/records';
import { Unreachable } from '../api';
import type { Reader, Transaction } from '../db/database';
import { labels } from '../db/indexing';
import { withLabel } from '../db/records';
import { query } from '../db/schema';
import type { Device } from '../device';
import { enqueue } from '../sync/outbox';
import { pull } from '../sync/pull';
import { afterFailure, freshRetries, onlyDelays, waitOf } from '../sync/retries';

export type NamedFile = { name: string; bytes: Uint8Array };

const noteFile = (tx: Transaction, id: string) =>
  tx.run(query.replaceInto('files').values({ id, failed: 0, ...freshRetries }));

export async function attachFile(
  device: Device,
  entryId: string,
  owner: EntryOwner,
  { name, bytes }: NamedFile,
) {
  const { kind } = fileTypeOf(bytes);
  checkFileSize(bytes.length);
  const id = device.newId();
  const fields = {
    entryId,
    kind,
    name: name.normalize().trim().slice(-limits.fileName) || kind,
    sizeBytes: bytes.length,
  };
  await device.files.write(id, bytes);
  try {
    await device.db.write(async (tx) => {
      noteFile(tx, id);
      await enqueue(tx, device, { type: 'attachment.add', id, fields, owner });
    });
  } catch (error) {
    await device.files.remove(id);
    throw error;
  }
  return id;
}

/** Downloads the file the first time, and keeps it for when there is no network. */
export async function readAttachment(
  { db, api, files }: Device,
  { id, sizeBytes }: Pick<Attachment, 'id' | 'sizeBytes'>,
) {
  const kept = await files.read(id).catch(() => null);
  if (kept) return kept;
  const bytes = await api.download(id);
  if (bytes.length !== sizeBytes) throw new Unreachable();
  await db.write(async (tx) => noteFile(tx, id));
  await files.write(id, bytes);
  return bytes;
}

/** Files that are on this device and not yet on the server. */
export async function readUploads(reader: Reader) {
  const rows = await reader.all(
    withLabel(labels.notUploaded)
      .innerJoin('files', 'files.id', 'records.id')
      .selectAll('files')
      .select('revision'),
  );
  return rows.map(({ data, revision, ...upload }) => ({
    ...upload,
    attachment: JSON.parse(data!) as Attachment,
    announced: revision > 0,
  }));
}

export const retryUpload = ({ db }: Device, id: string) => db.write(async (tx) => noteFile(tx, id));

/** Uploads one file. Returns how long to wait before the next: Infinity if none is due. */
export async function uploadDue(
  device: Device,
  report: (progress: { id: string; share: number } | null) => void,
) {
  const waiting = (await device.db.read(readUploads)).filter(
    (upload) => upload.announced && !upload.failed,
  );
  const waits = waiting.map((upload) => waitOf(upload, device.clock()));
  const upload = waiting[waits.indexOf(0)];
  if (!upload) return Math.min(...waits);

  const { id } = upload;
  try {
    report({ id, share: 0 });
    const bytes = await device.files
      .read(id)
      .catch(() => Promise.reject(new ApiError('not_found')));
    await device.api.upload(id, bytes, (share) => report({ id, share }));
    await pull(device);
  } catch (error) {
    if (onlyDelays(error)) throw error;
    const { failed, ...retries } = afterFailure(device, upload, error as ApiError);
    await device.db.write(async (tx) =>
      tx.run(
        query
          .updateTable('files')
          .set({ ...retries, failed: Number(failed) })
          .where('id', '=', id),
      ),
    );
  } finally {
    report(null);
  }
  return 0;
}

/** Removes the bytes of attachments that were deleted, here or on another device. */
export async function removeOrphanFiles({ db, files }: Device) {
  const orphans = await db.read((reader) =>
    reader.all(
      query
        .selectFrom('files')
        .leftJoin('records', 'records.id', 'files.id')
        .select('files.id')
        .where('records.at', 'is', null)
        // A queued attachment can be out of sight for now, behind an item that was refused.
        .where(
          sql<boolean>`(records.id is not null or not exists (select 1 from outbox where instr(rowIds, files.id)))`,
        ),
    ),
  );
  for (const { id } of orphans) {
    await files.remove(id);
    await db.write(async (tx) => tx.run(query.deleteFrom('files').where('id', '=', id)));
  }
}
