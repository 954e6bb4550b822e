import {
  actionSchema,
  applyItem,
  Refusal,
  type Action,
  type Change,
  type Item,
} from '@/domain/actions';
import { conflictedCopyId, textHash } from '@/domain/ids';
import type { Transaction } from '../db/database';
import { readLocals } from '../db/locals';
import { workspaceOf } from '../db/records';
import { listOf, query } from '../db/schema';
import { purgeDeletedWords } from '../db/write-rows';
import type { Device } from '../device';
import { changedIds, readOutbox, rebase, wholeOutbox, writeLocalChanges } from './replay';
import { freshRetries } from './retries';

/** Folds a save into the unsent save before it, when neither met a conflict. */
async function mergeSave(tx: Transaction, { at, action }: Item, changes: Change[]) {
  if (action.type !== 'entry.save' || changedIds(changes).join() !== action.id) return false;
  const lastOnEntry = wholeOutbox
    .clearOrderBy()
    .orderBy('seq', 'desc')
    .where('rowIds', 'like', `%${action.id}%`)
    .limit(1);
  const [earlier] = await readOutbox(tx, lastOnEntry);
  if (!earlier || earlier.everSent || earlier.action.type !== 'entry.save') return false;
  const continues =
    earlier.action.id === action.id && textHash(earlier.action.body) === action.baseHash;
  if (!continues || earlier.rowIds.includes(conflictedCopyId(earlier.id))) return false;
  const merged = { ...earlier.action, body: action.body, version: action.version };
  tx.run(
    query
      .updateTable('outbox')
      .set({ at, action: JSON.stringify(merged) })
      .where('seq', '=', earlier.seq),
  );
  return true;
}

/** Applies an action to the local store and queues it, within the caller's transaction. */
export async function enqueue(
  tx: Transaction,
  device: Device,
  action: Action,
  madeAt = device.clock(),
) {
  const checked = actionSchema.safeParse(action);
  if (!checked.success) throw new Refusal('invalid');
  // Applied as the server will read it, with no undefined field to blank a stored one.
  const json = JSON.stringify(checked.data);
  const { clockOffset } = await readLocals(tx, 'clockOffset');
  const item: Item = {
    id: device.newId(),
    at: Math.round(madeAt + clockOffset),
    action: JSON.parse(json),
  };

  const changes = await applyItem(workspaceOf(tx), item);
  if (!changes.length) return changes;
  await writeLocalChanges(tx, changes);
  if (action.type === 'client.erase') purgeDeletedWords(tx);
  if (!(await mergeSave(tx, item, changes))) {
    const rowIds = JSON.stringify(changedIds(changes));
    tx.run(
      query
        .insertInto('outbox')
        .values({ ...item, ...freshRetries, action: json, state: 'pending', everSent: 0, rowIds }),
    );
  }
  return changes;
}

export const dispatch = (device: Device, action: Action, madeAt?: number) =>
  device.db.write((tx) => enqueue(tx, device, action, madeAt));

export const retryItem = ({ db }: Device, id: string) =>
  db.write(async (tx) =>
    tx.run(
      query
        .updateTable('outbox')
        .set({ ...freshRetries, state: 'pending' })
        .where('id', '=', id)
        .where('state', 'in', ['pending', 'failed']),
    ),
  );

/** Returns the other items that go with it, because they need rows that it creates. */
async function discard(tx: Transaction, id: string) {
  const refusedAnyway = new Set((await rebase(tx, async () => {})).map((item) => item.id));
  const refused = await rebase(tx, async () =>
    tx.run(query.deleteFrom('outbox').where('id', '=', id).where('state', '=', 'failed')),
  );
  const dependants = refused.filter((item) => !refusedAnyway.has(item.id));
  tx.run(query.deleteFrom('outbox').where('id', 'in', listOf(dependants.map((item) => item.id))));
  return dependants;
}

export const dependantsOf = ({ db }: Device, id: string) => db.rehearse((tx) => discard(tx, id));
export const discardItem = ({ db }: Device, id: string) => db.write((tx) => discard(tx, id));
