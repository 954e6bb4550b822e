import * as z from 'zod';
import { unique } from '../collections';
import { conflictedCopyId, summaryId, textHash } from '../ids';
import { limits } from '../limits';
import { entryText, type Entry } from '../records';
import * as field from '../records/fields';
import { defineAction, type Stamp } from './define';
import { allErased, meetingTarget, resolveMeeting, type MeetingTarget } from './meeting-target';
import type { Workspace } from './workspace';

/** Whose an entry is. Saves carry it, since any of them may be the one that creates the entry. */
export const entryOwner = z.strictObject({
  clientId: field.id.nullable(),
  meeting: meetingTarget.nullable(),
  createdAt: field.instant,
});
export type EntryOwner = z.infer<typeof entryOwner>;

const entrySave = z.object({
  id: field.id,
  owner: entryOwner,
  body: entryText,
  /** The version and the hash of the text that the editor started from. */
  version: z.int32().min(0),
  baseHash: field.hash,
});

/** Stores an occurrence that an entry points to, so that the link outlives any series edit. */
async function linkMeeting(rows: Workspace, target: MeetingTarget | null) {
  const meeting = target && (await resolveMeeting(rows, target));
  if (meeting) rows.put('meeting', { ...meeting, hidden: false });
  return meeting?.id ?? null;
}

/** An empty entry for an owner, or null when the owner is erased and nothing may be kept. */
export async function blankEntry(
  rows: Workspace,
  id: string,
  owner: EntryOwner,
): Promise<Entry | null> {
  const { clientId, meeting, createdAt } = owner;
  const people = clientId
    ? [clientId]
    : meeting && (await resolveMeeting(rows, meeting))?.clientIds;
  if (people === undefined || (people && (await allErased(rows, people)))) return null;
  return {
    id,
    clientId,
    meetingId: await linkMeeting(rows, meeting),
    isSummary: clientId !== null && id === summaryId(clientId),
    copyOf: null,
    body: '',
    tags: [],
    version: 0,
    createdAt,
    updatedAt: createdAt,
  };
}

export const conflictedCopy = (entry: Entry, causeId: string): Entry => ({
  ...entry,
  id: conflictedCopyId(causeId),
  copyOf: entry.id,
  isSummary: false,
});

/** An item that is sent again after a restore may find its copy there already, with other text. */
export async function keepCopy(rows: Workspace, entry: Entry, causeId: string): Promise<Entry> {
  const copy = conflictedCopy(entry, causeId);
  const taken = await rows.find('entry', copy.id);
  if (taken !== undefined && taken?.body !== copy.body) return keepCopy(rows, entry, copy.id);
  await rows.create('entry', copy);
  return copy;
}

async function saveEntry(rows: Workspace, save: z.infer<typeof entrySave>, stamp: Stamp) {
  const written = (entry: Entry): Entry => ({
    ...entry,
    body: save.body,
    version: Math.max(entry.version, save.version) + 1,
    updatedAt: stamp.at,
  });
  const keepAsCopy = async (loser: Entry) => {
    if (loser.body.trim()) await keepCopy(rows, loser, stamp.id);
  };

  const current = await rows.find('entry', save.id);
  if (current === undefined) {
    const blank = await blankEntry(rows, save.id, save.owner);
    return blank ? rows.put('entry', written(blank)) : rows.remove('entry', save.id);
  }
  if (current?.body === save.body) return;
  if (current && textHash(current.body) === save.baseHash)
    return rows.put('entry', written(current));

  const copies = await rows.linkedTo('entry', save.id);
  const continued = copies.find((copy) => textHash(copy.body) === save.baseHash);
  if (continued) return rows.put('entry', written(continued));

  if (current && stamp.at >= current.updatedAt) {
    rows.put('entry', written(current));
    return keepAsCopy(current);
  }
  const original = current ?? (await blankEntry(rows, save.id, save.owner));
  if (original) await keepAsCopy(written(original));
}

/** Attachments and drafts go to the heir, or with no heir are deleted along with the entry. */
export async function removeEntry(rows: Workspace, id: string, heirId?: string) {
  for (const kind of ['attachment', 'draft'] as const) {
    for (const record of await rows.linkedTo(kind, id)) {
      if (record.entryId !== id) continue;
      if (heirId) await rows.patch(kind, record.id, { entryId: heirId });
      else await rows.remove(kind, record.id);
    }
  }
  await rows.remove('entry', id);
}

export const entryActions = [
  defineAction('entry.save', entrySave.shape, saveEntry),

  defineAction(
    'entry.update',
    { id: field.id, tags: field.tags.optional(), meeting: meetingTarget.nullable().optional() },
    async (rows, { id, tags, meeting }) => {
      const entry = await rows.get('entry', id);
      if (!entry) return;
      const meetingId = meeting === undefined ? entry.meetingId : await linkMeeting(rows, meeting);
      rows.put('entry', { ...entry, tags: tags ?? entry.tags, meetingId });
    },
  ),

  defineAction(
    'entry.delete',
    {
      id: field.id,
      seenHash: field.hash,
      seenAttachmentIds: z.array(field.id).max(limits.bulkRows),
    },
    async (rows, { id, seenHash, seenAttachmentIds }, stamp) => {
      const entry = await rows.get('entry', id);
      if (!entry) return;
      let unseen = entry.body.trim() !== '' && textHash(entry.body) !== seenHash;
      for (const attachment of await rows.linkedTo('attachment', id)) {
        if (seenAttachmentIds.includes(attachment.id))
          await rows.remove('attachment', attachment.id);
        else unseen = true;
      }
      if (entry.isSummary) {
        // A client has one id for a summary, so a tombstone would end summaries for good.
        if (!entry.body || textHash(entry.body) !== seenHash) return;
        return rows.put('entry', {
          ...entry,
          body: '',
          version: entry.version + 1,
          updatedAt: stamp.at,
        });
      }
      const heir = unseen ? await keepCopy(rows, entry, stamp.id) : undefined;
      await removeEntry(rows, id, heir?.id);
    },
  ),

  defineAction(
    'entry.resolve',
    {
      copyId: field.id,
      keep: z.enum(['original', 'copy', 'both']),
      /** Of the text that she chose to drop. If it has changed since, both are kept. */
      droppedHash: field.hash.nullable(),
    },
    async (rows, { copyId, keep, droppedHash }, { at }) => {
      const copy = await rows.get('entry', copyId);
      if (!copy?.copyOf) return;
      const original = await rows.find('entry', copy.copyOf);
      const dropped = keep === 'copy' ? original : copy;
      if (keep === 'both' || !original || textHash(dropped!.body) !== droppedHash) {
        return rows.put('entry', { ...copy, copyOf: null });
      }
      if (keep === 'copy') {
        const tags = unique([...original.tags, ...copy.tags]).slice(0, limits.tags);
        rows.put('entry', {
          ...original,
          body: copy.body,
          tags,
          version: original.version + 1,
          updatedAt: at,
        });
      }
      await removeEntry(rows, copyId, original.id);
    },
  ),
];
