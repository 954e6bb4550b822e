import { sql } from 'kysely';
import { OFFER_ROWS, parseCursor, syncedRow } from '@/domain/api/sync';
import { kinds } from '@/domain/records';
import { readLocals, writeLocals } from '../db/locals';
import { parseRow } from '../db/records';
import { listOf, query } from '../db/schema';
import type { Device } from '../device';

const OFFER_CHARACTERS = 512 * 1024;

/** Rows as the server last sent them, beneath whatever the Outbox has done to them since. */
const serverRows = query
  .selectFrom('records')
  .leftJoin('shadows', 'shadows.id', 'records.id')
  .select(['records.id', 'records.kind', 'revision']);
const serverData = sql<string | null>`iif(shadows.id is null, records.data, shadows.data)`;

/** Gives a restored server what it lost, then steps into its new epoch. Nothing is deleted here. */
export async function offerLostRows({ db, api }: Device, since: string, cursor: string) {
  // Rows that were offered after an earlier restore, and not pulled back yet, lie above it too.
  const kept = parseCursor(cursor).revision;
  const lost = await db.read((reader) =>
    reader.all(
      serverRows
        .select(sql<number>`coalesce(length(${serverData}), 0)`.as('size'))
        .where('revision', '>', kept),
    ),
  );
  lost.sort((a, b) => kinds.indexOf(a.kind) - kinds.indexOf(b.kind));

  while (lost.length) {
    let characters = 0;
    const full = lost.findIndex(
      ({ size }, index) => index === OFFER_ROWS || (characters += size) > OFFER_CHARACTERS,
    );
    const ids = lost.splice(0, full < 0 ? lost.length : Math.max(1, full)).map(({ id }) => id);
    const stored = await db.read((reader) =>
      reader.all(serverRows.select(serverData.as('data')).where('records.id', 'in', listOf(ids))),
    );
    await api.offer({
      epoch: parseCursor(since).epoch,
      // A row that the server would not take stays on the device, and must not hold up the rest.
      rows: stored
        .map((row) => ({ ...parseRow(row), revision: row.revision }))
        .filter((row) => syncedRow.safeParse(row).success),
    });
  }

  await db.write(async (tx) => {
    const stored = await readLocals(tx, 'cursor', 'receipts');
    if (stored.cursor !== since) return;
    tx.run(query.updateTable('outbox').set({ state: 'pending' }).where('state', '=', 'sent'));
    writeLocals(tx, {
      cursor,
      // A first sync passes over a row that has moved on, and the restore may have moved it back.
      backfill: { upTo: kept, done: 0, left: null },
      receipts: stored.receipts.map((receipt) => ({ ...receipt, delivered: false })),
    });
  });
}
