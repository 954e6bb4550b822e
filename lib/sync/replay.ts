import type { Selectable } from 'kysely';
import { applyItem, type Change, type Item, type Workspace } from '@/domain/actions';
import { byId, unique } from '@/domain/collections';
import type { Query, Reader, Transaction } from '../db/database';
import { parseRow, workspaceOf } from '../db/records';
import { query, type Tables } from '../db/schema';
import { writeRows } from '../db/write-rows';

export const wholeOutbox = query.selectFrom('outbox').selectAll().orderBy('seq');

export type OutboxItem = Awaited<ReturnType<typeof readOutbox>>[number];

export async function readOutbox(
  reader: Reader,
  select: Query<Selectable<Tables['outbox']>> = wholeOutbox,
) {
  return (await reader.all(select)).map((row) => ({
    ...row,
    action: JSON.parse(row.action) as Item['action'],
    /** Every row that the item has changed on this device. */
    rowIds: JSON.parse(row.rowIds) as string[],
  }));
}

export const itemOf = ({ id, at, action }: Item): Item => ({ id, at, action });
export const changedIds = (changes: Change[]) => changes.map(({ after }) => after.id);

/** Writes local changes, setting aside the server's copy of each row that is first changed now. */
export async function writeLocalChanges(tx: Transaction, changes: Change[]) {
  const shadows = changes.map(({ before, after: { id, kind } }) => ({
    id,
    kind,
    existed: Number(before !== undefined),
    data: before?.data ? JSON.stringify(before.data) : null,
  }));
  for (const shadow of byId(shadows.reverse()).values())
    tx.run(query.insertInto('shadows').orIgnore().values(shadow));
  await writeRows(
    tx,
    changes.map(({ after }) => after),
  );
}

/** One item that throws must not stop every pull. A fault of the store still fails the commit. */
const tryItem = (rows: Workspace, item: Item) => applyItem(rows, itemOf(item)).catch(() => null);

/**
 * Takes the Outbox off the server's rows, lets `change` alter either, and replays what is left.
 * Returns the items that no longer apply; they stay queued, since the server has the last word.
 */
export async function rebase(tx: Transaction, change: () => Promise<void>) {
  const shadows = await tx.all(query.deleteFrom('shadows').returningAll());
  await writeRows(
    tx,
    shadows.map((shadow) => ({ ...parseRow(shadow), absent: !shadow.existed })),
  );
  await change();

  const rows = workspaceOf(tx);
  const changes: Change[] = [];
  const refused: OutboxItem[] = [];
  for (const item of await readOutbox(tx)) {
    const made = await tryItem(rows, item);
    if (!made) refused.push(item);
    changes.push(...(made ?? []));
    const rowIds = unique([...item.rowIds, ...changedIds(made ?? [])]);
    if (rowIds.length > item.rowIds.length) {
      tx.run(
        query
          .updateTable('outbox')
          .set({ rowIds: JSON.stringify(rowIds) })
          .where('seq', '=', item.seq),
      );
    }
  }
  await writeLocalChanges(tx, changes);
  return refused;
}
