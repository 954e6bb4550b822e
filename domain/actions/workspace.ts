import { sameJson, unique } from '../collections';
import { linksOf, rowOf, type Kind, type Records, type Row } from '../records';
import { Refusal } from './refusal';

/** One account's stored rows: SQLite on a device, PostgreSQL on the server. */
export type RowSource = {
  /** Tombstones included. */
  byIds(ids: string[]): Promise<Row[]>;
  linkedTo(kind: Kind, ids: string[]): Promise<Row[]>;
};

export type Change = { before: Row | undefined; after: Row };

/** Reads rows through a cache and collects writes, so that an action lands whole or not at all. */
export class Workspace {
  private readonly known = new Map<string, Row | undefined>();
  /** Ids that link, or once linked, to `kind/id`. */
  private readonly linking = new Map<string, Set<string>>();
  private readonly fetchedLinks = new Set<string>();
  private readonly written = new Map<string, Row>();

  constructor(private readonly source: RowSource) {}

  async preload(ids: string[]) {
    const missing = unique(ids).filter((id) => !this.known.has(id));
    if (!missing.length) return;
    this.remember(await this.source.byIds(missing));
    for (const id of missing) if (!this.known.has(id)) this.known.set(id, undefined);
  }

  async preloadLinked(kind: Kind, ids: string[]) {
    const missing = unique(ids).filter((id) => !this.fetchedLinks.has(`${kind}/${id}`));
    if (!missing.length) return;
    this.remember(await this.source.linkedTo(kind, missing));
    for (const id of missing) this.fetchedLinks.add(`${kind}/${id}`);
  }

  async row(id: string) {
    if (!this.known.has(id)) await this.preload([id]);
    return this.written.get(id) ?? this.known.get(id);
  }

  /** Null for a deleted record, undefined for one that never existed. */
  async find<K extends Kind>(kind: K, id: string) {
    const row = await this.row(id);
    if (row && row.kind !== kind) throw new Refusal('invalid');
    return row?.data as Records[K] | null | undefined;
  }

  /** Null for a deleted record. An id that this account never had is refused. */
  async get<K extends Kind>(kind: K, id: string) {
    const record = await this.find(kind, id);
    if (record === undefined) throw new Refusal('missing');
    return record;
  }

  /** In order of id, so that every side walks them alike. */
  async linkedTo<K extends Kind>(kind: K, id: string) {
    await this.preloadLinked(kind, [id]);
    return [...(this.linking.get(`${kind}/${id}`) ?? [])]
      .sort()
      .map((candidate) => this.written.get(candidate) ?? this.known.get(candidate))
      .filter((row) => row?.kind === kind && linksOf(row).includes(id))
      .map((row) => row!.data as Records[K]);
  }

  put<K extends Kind>(kind: K, record: Records[K]) {
    const row = rowOf(kind, record);
    this.written.set(row.id, row);
    this.indexLinks(row);
  }

  /** Does nothing if the id is taken, which keeps deleted ids deleted. */
  async create<K extends Kind>(kind: K, record: Records[K]) {
    if ((await this.find(kind, record.id)) === undefined) this.put(kind, record);
  }

  /** Does nothing to a deleted record. */
  async patch<K extends Kind>(kind: K, id: string, fields: Partial<Records[K]>) {
    const record = await this.get(kind, id);
    if (record) this.put(kind, { ...record, ...fields });
  }

  async remove(kind: Kind, id: string) {
    if ((await this.find(kind, id)) !== null) this.written.set(id, { kind, id, data: null });
  }

  /** What the running step has changed so far. */
  async changes(): Promise<Change[]> {
    await this.preload([...this.written.keys()]);
    return [...this.written.values()].map((after) => ({ before: this.known.get(after.id), after }));
  }

  /** Runs one step. Later steps see its writes, unless it throws. */
  async step(work: () => Promise<void>): Promise<Change[]> {
    try {
      await work();
      const changes = (await this.changes()).filter(
        ({ before, after }) => !before || !sameJson(before.data, after.data),
      );
      for (const { after } of changes) this.known.set(after.id, after);
      return changes;
    } finally {
      this.written.clear();
    }
  }

  private remember(rows: Row[]) {
    for (const row of rows) {
      if (this.known.has(row.id)) continue;
      this.known.set(row.id, row);
      this.indexLinks(row);
    }
  }

  private indexLinks(row: Row) {
    for (const target of linksOf(row)) {
      const key = `${row.kind}/${target}`;
      this.linking.set(key, (this.linking.get(key) ?? new Set<string>()).add(row.id));
    }
  }
}
