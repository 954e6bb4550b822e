import { sql, type Insertable } from 'kysely';
import { byId, chunks } from '@/domain/collections';
import type { Row } from '@/domain/records';
import { indexedWords } from '@/domain/search/words';
import type { Transaction } from './database';
import { counters, indexOf, seqFor } from './indexing';
import { parseRow } from './records';
import { listOf, query, searchKinds, searchTableOf, type SearchKind, type Tables } from './schema';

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

async function readStored(tx: Transaction, ids: string[]) {
  const stored = byId(
    await tx.all(query.selectFrom('records').selectAll().where('id', 'in', listOf(ids))),
  );
  const serial =
    stored.size < ids.length &&
    (await tx.first(
      query.selectFrom('counters').select('value').where('name', '=', counters.rows),
    ));
  return { stored, lastSerial: serial ? serial.value : 0 };
}

/** The only way rows change. It keeps labels, counters and the search index in step with them. */
export async function writeRows(tx: Transaction, writes: readonly RowWrite[]) {
  if (!writes.length) return;
  const latest = byId(writes);
  const { stored, lastSerial } = await readStored(tx, [...latest.keys()]);
  const records: Tables['records'][] = [];
  const labels: Tables['labels'][] = [];
  const texts: { kind: SearchKind; seq: number; text: string }[] = [];
  const counts = new Map<string, number>();
  const count = (name: string, step: number) =>
    counts.set(name, (counts.get(name) ?? 0) + step).get(name)!;

  for (const row of latest.values()) {
    const old = stored.get(row.id);
    if (old && row.revision !== undefined && row.revision <= old.revision) continue;
    const [was, now] = [indexOf(old && parseRow(old)), indexOf(row)];
    const seq = old?.seq ?? seqFor(row.kind, now.at, lastSerial + count(counters.rows, 1));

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

    for (const name of was.counted) count(name, -1);
    for (const name of now.counted) count(name, 1);

    if (was.text === now.text) continue;
    if (was.text) {
      const table = searchTableOf(old!.kind as SearchKind);
      tx.run(query.deleteFrom(table).where('rowid', '=', asInteger(seq)));
    }
    if (now.text) texts.push({ kind: row.kind as SearchKind, seq, text: now.text });
  }

  insertAll(
    tx,
    'records',
    records.sort((a, b) => a.seq - b.seq),
    'on conflict (seq) do update set kind = excluded.kind, revision = excluded.revision, at = excluded.at, until = excluded.until, data = excluded.data',
  );
  insertAll(tx, 'labels', labels);
  const steps = [...counts].flatMap(([name, value]) => (value ? [{ name, value }] : []));
  insertAll(
    tx,
    'counters',
    steps,
    'on conflict (name) do update set value = value + excluded.value',
  );
  // FTS5 writes a new segment whenever a rowid falls, and after every statement of several rows.
  for (const { kind, seq, text } of texts.sort((a, b) => a.seq - b.seq))
    insertAll(tx, searchTableOf(kind), [{ rowid: seq, words: indexedWords(text) }]);
  tx.changedRecords = true;
}

/** Drivers bind large numbers as floats, which FTS5 does not take for rowids. */
const asInteger = (value: number) => sql<number>`cast(${value} as integer)`;

/** A deleted row's words stay in the index, unseen, until its segments are merged. */
export function purgeDeletedWords(tx: Transaction) {
  for (const table of searchKinds.map(searchTableOf))
    tx.run({ sql: `insert into ${table} (${table}) values ('optimize')` });
}
