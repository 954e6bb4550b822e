import type { ActionOf } from '@/domain/actions';
import { textHash } from '@/domain/ids';
import type { Reader } from '../db/database';
import { readLocals } from '../db/locals';
import { recordById, recordsLinkedTo } from '../db/records';
import type { Device } from '../device';
import { enqueue } from '../sync/outbox';

/** Names what she saw, so that text or files which she didn't see survive the delete. */
export async function deletionOf(
  reader: Reader,
  id: string,
  seenText: string,
): Promise<ActionOf<'entry.delete'>> {
  const attachments = await recordsLinkedTo(reader, 'attachment', [id]);
  return {
    type: 'entry.delete',
    id,
    seenHash: textHash(seenText),
    seenAttachmentIds: attachments.map((attachment) => attachment.id),
  };
}

export const dropIfEmpty = (device: Device, id: string) =>
  device.db.write(async (tx) => {
    const entry = await recordById(tx, 'entry', id);
    if (!entry || entry.isSummary || entry.body.trim() || entry.tags.length) return;
    const deletion = await deletionOf(tx, id, entry.body);
    const awaitsDictation = (await readLocals(tx, 'recordings')).recordings.some(
      ({ entryId }) => entryId === id,
    );
    const hasDrafts = (await recordsLinkedTo(tx, 'draft', [id])).length > 0;
    if (!deletion.seenAttachmentIds.length && !awaitsDictation && !hasDrafts)
      await enqueue(tx, device, deletion);
  });
