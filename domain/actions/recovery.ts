import { present, unique } from '../collections';
import { derivedId, textHash } from '../ids';
import { linksOf, type Entry, type Inquiry, type Meeting, type Row } from '../records';
import { eraseClient } from './clients';
import { conflictedCopy, removeEntry } from './entries';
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

async function keepLostConversion(rows: Workspace, { id, status, clientId }: Inquiry) {
  const current = await rows.find('inquiry', id);
  if (clientId && current && !current.clientId)
    rows.put('inquiry', { ...current, status, clientId });
}

/** Files and drafts of a deleted entry go to a copy of it, or with no copy go too. */
async function rehouseOrphans(rows: Workspace, offered: Row[]) {
  for (const { id } of offered) {
    const row = (await rows.row(id))!;
    const entryId =
      row.kind === 'entry' ? id : row.data && 'entryId' in row.data && row.data.entryId;
    if (!entryId || (await rows.find('entry', entryId)) !== null) continue;
    const [heir] = await rows.linkedTo('entry', entryId);
    await removeEntry(rows, entryId, heir?.id);
  }
}

async function repeatErasures(rows: Workspace, offered: Row[], at: number) {
  const named = offered.flatMap((row) => [row.id, ...linksOf(row)]);
  await rows.preload(named);
  const related = present(await Promise.all(unique(named).map((id) => rows.row(id))));
  for (const id of unique([...named, ...related.flatMap(linksOf)])) {
    const row = await rows.row(id);
    if (row?.kind === 'client' && !row.data) await eraseClient(rows, id, at);
  }
}

/** An offered row, and how it stands to the stored one. */
type Version = {
  row: Row;
  isLater: boolean;
  /** A restore came between the two, so whoever wrote the later never saw the earlier. */
  isParted: boolean;
};

async function recoverRow(rows: Workspace, { row, isLater, isParted }: Version) {
  const stored = (await rows.row(row.id)) ?? row;
  // An inquiry converted again may have a series where its first meeting was a single one.
  if (stored.kind !== row.kind) return;
  const [earlier, later] = isLater ? [stored, row] : [row, stored];
  if (earlier.data && later.data) rows.put(later.kind, later.data);
  else await rows.remove(row.kind, row.id);
  if (!isParted) return;

  const { kind, data } = earlier.data ? earlier : later;
  if (!data) return;
  if (kind === 'entry') await keepLostText(rows, data);
  if (kind === 'meeting') await keepLostMarks(rows, data);
  if (kind === 'inquiry') await keepLostConversion(rows, data);
}

/** Takes back the rows that a restore lost. The later version wins, and nothing deleted returns. */
export async function recoverRows(rows: Workspace, versions: Version[], at: number) {
  const offered = versions.map(({ row }) => row);
  await rows.preload(offered.map(({ id }) => id));
  for (const version of versions) await recoverRow(rows, version);
  await rehouseOrphans(rows, offered);
  await repeatErasures(rows, offered, at);
  await settlePackages(rows);
}
