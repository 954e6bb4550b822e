import { isWithinAccess, noLaterThan, type Action } from '@/domain/actions';
import type { ApiError } from '@/domain/api/errors';
import { parseCursor } from '@/domain/api/sync';
import { idsIn } from '@/domain/ids';
import { limits } from '@/domain/limits';
import type { Reader, Transaction } from '../db/database';
import { readLocals, writeLocals } from '../db/locals';
import { listOf, query } from '../db/schema';
import type { Device } from '../device';
import { pull } from './pull';
import { itemOf, readOutbox, type OutboxItem } from './replay';
import { afterFailure, mayPass, onlyDelays, waitOf } from './retries';

const BATCH_CHARACTERS = 256 * 1024;

/** These reach every meeting of a client, the ones booked later included. */
const sweepsCalendar = (action: Action) =>
  action.type === 'client.erase' ||
  action.type === 'price.change' ||
  (action.type === 'client.update' && action.endMeetings !== undefined);

/** Clients and categories that the server has: naming one needs none of the changes to it. */
async function ownersOnServer(reader: Reader, outbox: OutboxItem[]) {
  const owners = await reader.all(
    query
      .selectFrom('records')
      .select('id')
      .where('id', 'in', listOf(outbox.flatMap(({ rowIds }) => rowIds)))
      .where('kind', 'in', ['client', 'category'])
      .where('revision', '>', 0),
  );
  return new Set(owners.map(({ id }) => id));
}

/** An item that can't go now holds back only those that touch its rows or need them. */
async function sendable(
  reader: Reader,
  outbox: OutboxItem[],
  isDue: (item: OutboxItem) => boolean,
) {
  const unsent = outbox.filter(({ state }) => state !== 'sent');
  if (unsent.every(isDue)) return unsent;
  const owners = await ownersOnServer(reader, unsent);
  const heldRows = new Set<string>();
  const neededRows = new Set<string>();
  return unsent.filter((item) => {
    // Erasing waits for nothing: whatever follows it for that client is ignored.
    const heldBack =
      item.action.type !== 'client.erase' &&
      (item.rowIds.some((id) => heldRows.has(id)) ||
        idsIn(item.action).some((id) => neededRows.has(id)));
    if (!heldBack && isDue(item)) return true;
    for (const id of item.rowIds) {
      heldRows.add(id);
      if (!owners.has(id) || sweepsCalendar(item.action)) neededRows.add(id);
    }
    return false;
  });
}

/** An item that has failed before goes alone, so that one bad item can't fail the others. */
function batchOf(items: OutboxItem[]) {
  const batch: OutboxItem[] = [];
  let characters = 0;
  for (const item of items.slice(0, limits.pushItems)) {
    characters += JSON.stringify(item.action).length;
    if (batch[0] && (batch[0].attempts || item.attempts || characters > BATCH_CHARACTERS)) break;
    // Nothing new joins a batch that got no answer, so that saves made offline go on merging.
    if (batch[0]?.everSent && !item.everSent) break;
    batch.push(item);
  }
  return batch;
}

async function plan(reader: Reader, now: number) {
  const outbox = await readOutbox(reader);
  const { cursor, user, requestNumber, clockOffset } = await readLocals(
    reader,
    'cursor',
    'user',
    'requestNumber',
    'clockOffset',
  );
  // The server reads a date in the future as now, so a clock that ran ahead strands nothing.
  const isDue = (item: OutboxItem) =>
    item.state !== 'failed' &&
    !waitOf(item, now) &&
    isWithinAccess(noLaterThan(item, now + clockOffset), user?.accessUntil ?? 0);

  const waits = outbox
    .filter(({ state }) => state === 'pending')
    .map((item) => waitOf(item, now) || Infinity);
  return {
    batch: cursor ? batchOf(await sendable(reader, outbox, isDue)) : [],
    epoch: cursor ? parseCursor(cursor).epoch : 0,
    request: requestNumber + 1,
    wait: Math.min(...waits),
  };
}

const update = (
  tx: Transaction,
  ids: string[],
  fields: Partial<Omit<OutboxItem, 'action' | 'rowIds'>>,
) => tx.run(query.updateTable('outbox').set(fields).where('id', 'in', listOf(ids)));

/** Sends one batch. Returns how long to wait before the next: Infinity if nothing is due. */
export async function pushBatch(device: Device): Promise<number> {
  const { db, api } = device;
  const due = await db.read((reader) => plan(reader, device.clock()));
  if (!due.batch.length) return due.wait;

  const { batch, epoch, request } = await db.write(async (tx) => {
    const planned = await plan(tx, device.clock());
    update(
      tx,
      planned.batch.map(({ id }) => id),
      { state: 'sending', everSent: 1 },
    );
    writeLocals(tx, { requestNumber: planned.request });
    return planned;
  });
  const ids = batch.map(({ id }) => id);

  try {
    const { applied, refused } = await api.push({ epoch, request, items: batch.map(itemOf) });
    await db.write(async (tx) => {
      update(tx, ids, { state: 'pending' });
      // A reply from before a restore speaks of effects that may be gone.
      if (parseCursor((await readLocals(tx, 'cursor')).cursor!).epoch !== epoch) return;
      update(tx, applied, { state: 'sent' });
      if (refused) update(tx, [refused.id], { state: 'failed', error: refused.reason });
    });
  } catch (caught) {
    const error = caught as ApiError;
    await db.write(async (tx) => {
      update(tx, ids, { state: 'pending' });
      for (const item of onlyDelays(error) ? [] : batch) {
        const { failed, ...retries } = afterFailure(
          device,
          item,
          error,
          batch.length > 1 || mayPass(error),
        );
        update(tx, [item.id], { ...retries, state: failed ? 'failed' : 'pending' });
      }
    });
    if (error.status === 409 || error.status === 402) await pull(device);
    if (onlyDelays(error)) throw error;
  }
  return 0;
}

/** Sends all that can go now. */
export async function pushDue(device: Device) {
  let wait;
  while ((wait = await pushBatch(device)) === 0);
  return wait;
}
