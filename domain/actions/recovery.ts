import { present, unique } from '../collections';
import { derivedId, textHash } from '../ids';
import { linksOf, type Entry, type Meeting, type Row, type SyncedRow } from '../records';
import { eraseClient } from './clients';
import { conflictedCopy } from './entries';
import { settlePackages } from './packages';
import type { Workspace } from './workspace';

/** Text written since the restore never saw the lost text, so the lost text becomes a copy. */
async function keepLostText(rows: Workspace, lost: Entry) {
  const current = await rows.find('entry', lost.id);
  if (!lost.body.trim() || current?.body.includes(lost.body)) return;
  await rows.create('entry', conflictedCopy(lost, derivedId(lost.id, textHash(lost.body))));
}

async function keepLostMarks(rows: Workspace, lost: Meeting) {
  const current = await rows.find('meeting', lost.id);
  if (!current) return;
  const samePayers = Boolean(current.shares) === Boolean(lost.shares);
  rows.put('meeting', {
    ...current,
    ...(lost.status === 'held' && { status: 'held', hidden: false, noShow: false, fee: 0 }),
    payments: { ...(samePayers && lost.payments), ...current.payments },
  });
}

async function repeatErasures(rows: Workspace, offered: Row[], at: number) {
  const named = offered.flatMap((row) => [row.id, ...linksOf(row)]);
  await rows.preload(named);
  const related = present(await Promise.all(unique(named).map((id) => rows.row(id))));
  for (const id of unique([...named, ...related.flatMap(linksOf)])) {
    const row = await rows.row(id);
    if (row?.kind === 'client' && !row.data) await eraseClient(rows, id, at);
  }
  for (const { id } of offered) {
    const row = await rows.row(id);
    if (row?.kind !== 'attachment' && row?.kind !== 'draft') continue;
    if (row.data && (await rows.find('entry', row.data.entryId)) === null)
      await rows.remove(row.kind, id);
  }
}

type Recovery = {
  offered: SyncedRow[];
  /** The revision at which the content of each stored row was written. */
  writtenAt: Map<string, number>;
  /** Revisions from this one on were written after the restore. */
  firstNewRevision: number;
  at: number;
};

/** Takes back the rows that a restore lost. The later version wins, and nothing deleted returns. */
export async function recoverRows(
  rows: Workspace,
  { offered, writtenAt, firstNewRevision, at }: Recovery,
) {
  await rows.preload(offered.map(({ id }) => id));
  for (const row of offered) {
    const stored = writtenAt.get(row.id) ?? 0;
    if (stored >= firstNewRevision && row.kind === 'entry') {
      if (row.data) await keepLostText(rows, row.data);
      else {
        const current = await rows.find('entry', row.id);
        await rows.remove('entry', row.id);
        if (current) await keepLostText(rows, current);
      }
    } else if (!row.data) await rows.remove(row.kind, row.id);
    else if (stored >= firstNewRevision && row.kind === 'meeting')
      await keepLostMarks(rows, row.data);
    else if (row.revision > stored && (await rows.find(row.kind, row.id)) !== null)
      rows.put(row.kind, row.data);
  }
  await repeatErasures(rows, offered, at);
  await settlePackages(rows);
}
