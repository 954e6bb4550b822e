import { parseCursor, type PullReply } from '@/domain/api/sync';
import { sameJson } from '@/domain/collections';
import { idsIn } from '@/domain/ids';
import type { SyncedRow } from '@/domain/records';
import type { Transaction } from '../db/database';
import { longLog } from '../db/driver';
import { readLocals, writeLocals } from '../db/locals';
import { listOf, query } from '../db/schema';
import { purgeDeletedWords } from '../db/search-index';
import { writeRows } from '../db/write-rows';
import type { Device } from '../device';
import { requeue } from './outbox';
import { readOutbox, rebase, wholeOutbox } from './replay';
import { offerLostRows } from './restored-server';

/** A reply spends a while on the way, so a smaller difference between clocks means nothing. */
const CLOCK_TOLERANCE = 2000;

export const clockOffsetOf = (serverTime: number, deviceTime: number, known = 0) =>
  Math.abs(serverTime - deviceTime - known) > CLOCK_TOLERANCE ? serverTime - deviceTime : known;

const erasesClient = (rows: SyncedRow[]) =>
  rows.some(({ kind, data }) => kind === 'client' && !data);

/** Failed items would keep an erased client's words. Sent again, they are ignored and leave. */
async function releaseItemsOn(tx: Transaction, rows: SyncedRow[]) {
  const deleted = new Set(rows.flatMap(({ id, data }) => (data ? [] : [id])));
  for (const item of await readOutbox(tx, wholeOutbox.where('state', '=', 'failed'))) {
    if ([...item.rowIds, ...idsIn(item.action)].some((id) => deleted.has(id))) requeue(tx, item.id);
  }
}

async function takeIn(tx: Transaction, rows: SyncedRow[], receipts: string[] = []) {
  if (!rows.length && !receipts.length) return;
  await rebase(tx, async () => {
    await writeRows(tx, rows);
    tx.run(query.deleteFrom('outbox').where('id', 'in', listOf(receipts)));
  });
  if (!erasesClient(rows)) return;
  purgeDeletedWords(tx);
  await releaseItemsOn(tx, rows);
}

/** Fetches every page of changes and applies them in one transaction, so no half of an action shows. */
export async function pull(
  device: Device,
  { wait = 0, signal }: { wait?: number; signal?: AbortSignal } = {},
): Promise<void> {
  const { db, api } = device;
  const known = await db.read((reader) => readLocals(reader, 'cursor', 'user', 'clockOffset'));
  const since = known.cursor ?? undefined;
  const journal = since ? 'include' : 'skip';

  let last = await api.pull({ since, journal, wait }, signal);
  const pages: PullReply[] = [last];
  while (last.more) pages.push((last = await api.pull({ since: last.cursor, journal })));
  const { cursor, user, lostAfter } = last;
  const clockOffset = clockOffsetOf(last.serverTime, device.clock(), known.clockOffset);

  if (lostAfter !== undefined) {
    if (since && pages.length === 1) await offerLostRows(device, since, cursor);
    return pull(device);
  }
  if (cursor === since && clockOffset === known.clockOffset && sameJson(user, known.user)) return;

  const rows = pages.flatMap((page) => page.rows);
  const overtaken = await db.write(async (tx) => {
    const stored = (await readLocals(tx, 'cursor')).cursor;
    if (stored !== known.cursor) return stored !== cursor;
    await takeIn(
      tx,
      rows,
      pages.flatMap((page) => page.receipts),
    );
    writeLocals(tx, { cursor, user, clockOffset });
    if (!since)
      writeLocals(tx, { backfill: { upTo: parseCursor(cursor).revision, done: 0, left: null } });
    return false;
  });
  if (overtaken) return pull(device);
  if (erasesClient(rows)) await db.checkpoint();
}

/** Each commit rewrites much of the indexes of ids, so their number must not grow with the journal. */
const BACKFILL_COMMITS = 20;

async function fetchPortion(api: Device['api'], { upTo, done }: { upTo: number; done: number }) {
  let page = await api.pullJournal(upTo);
  const rows = [...page.rows];
  const enough = (done + rows.length + page.left) / BACKFILL_COMMITS;
  while (page.left && rows.length < enough) {
    page = await api.pullJournal(rows.at(-1)!.revision - 1);
    rows.push(...page.rows);
  }
  return { rows, left: page.left };
}

/** Fetches some of the journal that the first pull left out. False when there is no more. */
export async function backfillPortion({ db, api }: Device) {
  const { backfill, cursor } = await db.read((reader) => readLocals(reader, 'backfill', 'cursor'));
  if (!backfill) return false;
  const { rows, left } = await fetchPortion(api, backfill);
  const finished = await db.write(async (tx) => {
    const restored =
      parseCursor((await readLocals(tx, 'cursor')).cursor!).epoch !== parseCursor(cursor!).epoch;
    if (restored) return false;
    tx.run(longLog);
    await takeIn(tx, rows);
    const oldest = rows.at(-1);
    writeLocals(tx, {
      backfill:
        oldest && left
          ? { upTo: oldest.revision - 1, done: backfill.done + rows.length, left }
          : null,
    });
    return left === 0;
  });
  if (finished) await db.checkpoint();
  return !finished;
}
