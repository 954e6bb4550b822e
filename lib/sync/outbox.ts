import { sql } from 'kysely';
import {
  actionSchema,
  applyItem,
  isWithinAccess,
  Refusal,
  type Action,
  type Change,
  type Item,
} from '@/domain/actions';
import { END_OF_TIME } from '@/domain/calendar/occurrences';
import { conflictedCopyId, idsIn, textHash } from '@/domain/ids';
import type { Entry } from '@/domain/records';
import type { Transaction } from '../db/database';
import { readLocals } from '../db/locals';
import { workspaceOf } from '../db/records';
import { listOf, query } from '../db/schema';
import { purgeDeletedWords } from '../db/search-index';
import type { Device } from '../device';
import {
  changedIds,
  readOutbox,
  rebase,
  wholeOutbox,
  writeLocalChanges,
  type OutboxItem,
} from './replay';
import { freshRetries } from './retries';

/** The last item that names a row. Earlier texts are not searched, as days offline leave many. */
const LAST_ON_ROW = `
  select * from outbox
  where seq >= (select seq from outbox where instr(rowIds, ?1) order by seq desc limit 1)
    and (instr(rowIds, ?1) or instr(action, ?1))
  order by seq desc limit 1`;

/** Folds a save into the unsent save before it, when one does exactly what the two would. */
async function mergeSave(tx: Transaction, item: Item, changes: Change[], accessUntil: number) {
  const { at, action } = item;
  if (action.type !== 'entry.save' || changedIds(changes).join() !== action.id) return false;
  const [earlier] = await readOutbox(tx, { sql: LAST_ON_ROW, parameters: [action.id] });
  if (!earlier || earlier.everSent || earlier.action.type !== 'entry.save') return false;
  const continues =
    earlier.action.id === action.id &&
    textHash(earlier.action.body) === action.baseHash &&
    earlier.at <= at &&
    isWithinAccess(earlier, accessUntil) === isWithinAccess(item, accessUntil);
  const metConflict = earlier.rowIds.includes(conflictedCopyId(earlier.id));
  // A save over blank text makes no copy, so blank is the other text that it may have replaced.
  const undoes = textHash(action.body) === earlier.action.baseHash || !action.body.trim();
  if (!continues || metConflict || undoes) return false;

  // Another device may have reached the same text, and then the earlier save's base is gone.
  const reachedElsewhere = await tx.first(
    query
      .selectFrom('shadows')
      .select('id')
      .where('id', '=', action.id)
      .where(sql`data ->> 'body'`, 'in', [earlier.action.body, action.body]),
  );
  if (reachedElsewhere) return false;

  const version = (changes[0]!.after.data as Entry).version - 1;
  const merged = { ...earlier.action, body: action.body, version };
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
  const rows = workspaceOf(tx);
  const [{ clockOffset, user }] = await Promise.all([
    readLocals(tx, 'clockOffset', 'user'),
    rows.preload('id' in action ? [action.id] : []),
  ]);
  const item: Item = {
    id: device.newId(),
    // The server would refuse for good a date outside the calendar.
    at: Math.min(Math.max(0, Math.round(madeAt + clockOffset)), END_OF_TIME),
    action: JSON.parse(json),
  };

  const changes = await applyItem(rows, item);
  if (!changes.length) return changes;
  const [merged] = await Promise.all([
    mergeSave(tx, item, changes, user?.accessUntil ?? 0),
    writeLocalChanges(tx, changes),
  ]);
  if (action.type === 'client.erase') purgeDeletedWords(tx);
  if (!merged) {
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

export const requeue = (tx: Transaction, id: string) =>
  tx.run(
    query
      .updateTable('outbox')
      .set({ ...freshRetries, state: 'pending' })
      .where('id', '=', id)
      .where('state', 'in', ['pending', 'failed']),
  );

export const retryItem = ({ db }: Device, id: string) => db.write(async (tx) => requeue(tx, id));

/** Returns the other items that go with it, because they need rows that it creates. */
async function discard(tx: Transaction, id: string) {
  const [failed] = await readOutbox(
    tx,
    wholeOutbox.where('id', '=', id).where('state', '=', 'failed'),
  );
  if (!failed) return [];
  const refusedAnyway = new Set((await rebase(tx, async () => {})).map((item) => item.id));
  const refused = await rebase(tx, async () =>
    tx.run(query.deleteFrom('outbox').where('id', '=', id)),
  );

  // The failed item may have stopped applying already, and its dependants along with it.
  const rows = workspaceOf(tx);
  const neverCreated = new Set<string>();
  const dependants: OutboxItem[] = [];
  for (const item of [failed, ...refused.filter(({ state }) => state !== 'sent')]) {
    if (item !== failed) {
      const needsThem = idsIn(item.action).some((named) => neverCreated.has(named));
      if (refusedAnyway.has(item.id) && !needsThem) continue;
      dependants.push(item);
    }
    for (const rowId of item.rowIds) if (!(await rows.row(rowId))) neverCreated.add(rowId);
  }
  tx.run(query.deleteFrom('outbox').where('id', 'in', listOf(dependants.map((item) => item.id))));
  return dependants;
}

export const dependantsOf = ({ db }: Device, id: string) => db.rehearse((tx) => discard(tx, id));
export const discardItem = ({ db }: Device, id: string) => db.write((tx) => discard(tx, id));
