import type { Compilable } from 'kysely';
import { Workspace, type RowSource } from '@/domain/actions';
import { byId, unique } from '@/domain/collections';
import type { Kind, Records, Row } from '@/domain/records';
import type { Reader } from './database';
import { labels } from './indexing';
import { listOf, query, type Tables } from './schema';

export type Stored = { id: string; kind: Kind; data: string | null };

export const parseRow = ({ id, kind, data }: Stored) =>
  ({ kind, id, data: data && JSON.parse(data) }) as Row;

export const ofKind = (kind: Kind) =>
  query.selectFrom('records').select('data').where('kind', '=', kind).where('at', 'is not', null);

export const withLabel = (label: string) =>
  query
    .selectFrom('labels')
    .innerJoin('records', 'records.seq', 'labels.seq')
    .select('data')
    .where('label', '=', label);

export const linkedTo = (kind: Kind, id: string) => withLabel(labels.link(kind, id));

/** Runs a query for the `data` of live records of one kind. */
export async function readRecords<K extends Kind>(
  reader: Reader,
  kind: K,
  select: Compilable<{ data: string | null }> = ofKind(kind),
) {
  return (await reader.all(select)).map(({ data }) => JSON.parse(data!) as Records[K]);
}

/** Spelled out, since nearly every read and save needs it, and building costs as much as running. */
export const storedByIds = async (reader: Reader, ids: string[]) =>
  ids.length
    ? reader.all<Tables['records']>({
        sql: 'select * from records where id in (select value from json_each(?))',
        parameters: [JSON.stringify(ids)],
      })
    : [];

export function rowSource(reader: Reader): RowSource {
  return {
    byIds: async (ids) => (await storedByIds(reader, ids)).map(parseRow),
    async linkedTo(kind, ids) {
      if (!ids.length) return [];
      const linked = query
        .selectFrom('labels')
        .select('seq')
        .where('label', 'in', listOf(ids.map((id) => labels.link(kind, id))));
      const select = query
        .selectFrom('records')
        .select(['id', 'kind', 'data'])
        .where('seq', 'in', linked);
      return (await reader.all(select)).map(parseRow);
    },
  };
}

export const workspaceOf = (reader: Reader) => new Workspace(rowSource(reader));

export const liveOfKind = <K extends Kind>(kind: K, rows: Row[]) =>
  rows.flatMap((row) => (row.kind === kind && row.data ? [row.data as Records[K]] : []));

export const recordsByIds = async <K extends Kind>(reader: Reader, kind: K, ids: string[]) =>
  byId<Records[K]>(liveOfKind(kind, await rowSource(reader).byIds(unique(ids))));

export const recordById = async <K extends Kind>(
  reader: Reader,
  kind: K,
  id: string | null | undefined,
) => (id && (await recordsByIds(reader, kind, [id])).get(id)) || null;

export const recordsLinkedTo = async <K extends Kind>(reader: Reader, kind: K, ids: string[]) =>
  liveOfKind(kind, await rowSource(reader).linkedTo(kind, ids));

/** The counters whose names begin with `prefix`, by the rest of the name. */
export async function readCounters(reader: Reader, prefix: string) {
  const rows = await reader.all(
    query
      .selectFrom('counters')
      .selectAll()
      .where('name', '>', prefix)
      .where('name', '<', `${prefix}~`),
  );
  return new Map(rows.map(({ name, value }) => [name.slice(prefix.length), value]));
}
