import type { Insertable } from 'kysely';
import { byId, chunks } from '@/domain/collections';
import type { Row } from '@/domain/records';
import type { Transaction } from './database';
import { indexOf } from './indexing';
import { placesFor } from './placing';
import { parseRow, storedByIds } from './records';
import { query, type SearchKind, type Tables } from './schema';
import { addWords, removeWords } from './search-index';

/** A row with no revision is a local change. An `absent` one is taken away with no tombstone. */
export type RowWrite = Row & { revision?: number; absent?: boolean };

const ROWS_A_STATEMENT = 100;

/** Spelled out by hand: building thousands of rows through the query builder slows an import. */
function insertAll<Table extends keyof Tables>(
  tx: Transaction,
  table: Table,
  rows: Insertable<Tables[Table]>[],
  onConflict = '',
) {
  const columns = Object.keys(rows[0] ?? {});
  const placeholders = `(${columns.map(() => '?').join()})`;
  for (const chunk of chunks(rows, ROWS_A_STATEMENT)) {
    tx.run({
      sql: `insert into ${table} (${columns.join()}) values ${chunk.map(() => placeholders).join()} ${onConflict}`,
      parameters: chunk.flatMap(Object.values),
    });
  }
}

/** Each write that is news, with its place and with what was and is now derived from the row. */
async function plan(tx: Transaction, writes: readonly RowWrite[]) {
  const latest = byId(writes);
  const stored = byId(await storedByIds(tx, [...latest.keys()]));
  const steps = [...latest.values()].flatMap((row) => {
    const old = stored.get(row.id);
    if (old && row.revision !== undefined && row.revision <= old.revision) return [];
    return [{ row, old, was: indexOf(old && parseRow(old)), now: indexOf(row) }];
  });
  const places = await placesFor(
    tx,
    steps.flatMap(({ row: { id, kind }, old, now: { at } }) => (old ? [] : [{ id, kind, at }])),
  );
  return steps
    .map((step) => ({ ...step, seq: step.old?.seq ?? places.get(step.row.id)! }))
    .sort((a, b) => a.seq - b.seq);
}
type Step = Awaited<ReturnType<typeof plan>>[number];

function writeRecords(tx: Transaction, steps: Step[]) {
  const records: Tables['records'][] = [];
  for (const { row, old, now, seq } of steps) {
    if (row.absent) tx.run(query.deleteFrom('records').where('seq', '=', seq));
    else {
      const revision = row.revision ?? old?.revision ?? 0;
      const data = row.data && JSON.stringify(row.data);
      records.push({
        seq,
        id: row.id,
        kind: row.kind,
        revision,
        at: now.at,
        until: now.until,
        data,
      });
    }
  }
  insertAll(
    tx,
    'records',
    records,
    'on conflict (seq) do update set kind = excluded.kind, revision = excluded.revision, at = excluded.at, until = excluded.until, data = excluded.data',
  );
}

function writeLabels(tx: Transaction, steps: Step[]) {
  const labels: Tables['labels'][] = [];
  for (const { was, now, seq } of steps) {
    const kept = was.at === now.at ? was.labels.filter((label) => now.labels.includes(label)) : [];
    for (const label of was.labels) {
      if (kept.includes(label)) continue;
      tx.run(
        query
          .deleteFrom('labels')
          .where('label', '=', label)
          .where('at', '=', was.at!)
          .where('seq', '=', seq),
      );
    }
    for (const label of now.labels)
      if (!kept.includes(label)) labels.push({ label, at: now.at!, seq });
  }
  // In order, each page of a large index is visited once, where the cache can't hold them all.
  insertAll(
    tx,
    'labels',
    labels.sort((a, b) => (a.label < b.label ? -1 : Number(a.label > b.label))),
  );
}

function writeCounters(tx: Transaction, steps: Step[]) {
  const counts = new Map<string, number>();
  const count = (name: string, by: number) => counts.set(name, (counts.get(name) ?? 0) + by);
  for (const { was, now } of steps) {
    for (const name of was.counted) count(name, -1);
    for (const name of now.counted) count(name, 1);
  }
  insertAll(
    tx,
    'counters',
    [...counts].flatMap(([name, value]) => (value ? [{ name, value }] : [])),
    'on conflict (name) do update set value = value + excluded.value',
  );
}

/** SQLite stores each portion while the next is being prepared. */
async function inPortions(tx: Transaction, steps: Step[], write: (portion: Step[]) => void) {
  for (const portion of chunks(steps, ROWS_A_STATEMENT)) {
    write(portion);
    if (portion.length < steps.length) await tx.sendAhead();
  }
}

/** The only way rows change. It keeps labels, counters and the search index in step with them. */
export async function writeRows(tx: Transaction, writes: readonly RowWrite[]) {
  if (!writes.length) return;
  const steps = await plan(tx, writes);
  await inPortions(tx, steps, (portion) => writeRecords(tx, portion));
  writeLabels(tx, steps);
  writeCounters(tx, steps);

  // FTS5 writes a new segment whenever a rowid falls, and after every statement of several rows.
  const reworded = steps.filter(({ was, now }) => was.text !== now.text);
  for (const { old, was, seq } of reworded)
    if (was.text) removeWords(tx, old!.kind as SearchKind, seq);
  await inPortions(tx, reworded, (portion) => {
    for (const { row, now, seq } of portion)
      if (now.text) addWords(tx, row.kind as SearchKind, seq, now.text);
  });
  tx.changedRecords = true;
}
