import { byId, present } from '@/domain/collections';
import { idsIn } from '@/domain/ids';
import { linksOf } from '@/domain/records';
import type { Reader } from '../db/database';
import { readLocals } from '../db/locals';
import { recordsByIds, rowSource } from '../db/records';
import { query } from '../db/schema';
import { readUploads } from '../files/attachments';
import { readOutbox } from '../sync/replay';

/** A file counts as its Outbox item until that is sent, and as an upload after. */
const readWaitingFiles = async (reader: Reader) => ({
  uploads: (await readUploads(reader)).filter(({ announced }) => announced),
  recordings: (await readLocals(reader, 'recordings')).recordings,
});

export async function readUnsentCount(reader: Reader) {
  const items = await reader.all(
    query.selectFrom('outbox').select('state').where('state', '!=', 'sent'),
  );
  const { uploads, recordings } = await readWaitingFiles(reader);
  return {
    count: items.length + uploads.length + recordings.length,
    failed: items.some(({ state }) => state === 'failed') || uploads.some(({ failed }) => failed),
  };
}

export type Unsent = Awaited<ReturnType<typeof readUnsent>>;

/** Everything not sent, with the rows that it takes to say it in words. */
export async function readUnsent(reader: Reader) {
  const items = (await readOutbox(reader)).filter(({ state }) => state !== 'sent');
  const named = items.flatMap(({ action }) => idsIn(action));
  const rows = await rowSource(reader).byIds(named);
  const related = [...named, ...rows.flatMap(linksOf)];
  const meetings = await recordsByIds(reader, 'meeting', related);
  const people = await recordsByIds(
    reader,
    'client',
    present([...related, ...[...meetings.values()].flatMap(({ clientIds }) => clientIds)]),
  );
  return { items, ...(await readWaitingFiles(reader)), rows: byId(rows), meetings, people };
}
