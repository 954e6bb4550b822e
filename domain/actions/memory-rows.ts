import { linksOf, type Kind, type Records, type Row } from '../records';
import { applyItem, type Item } from '.';
import { Workspace, type RowSource } from './workspace';

/** A practice held in memory, for building one up from actions. */
export class MemoryRows implements RowSource {
  readonly rows = new Map<string, Row>();
  private readonly workspace = new Workspace(this);

  constructor(rows: Iterable<Row> = []) {
    for (const row of rows) this.rows.set(row.id, row);
  }

  async byIds(ids: string[]) {
    return ids.flatMap((id) => this.rows.get(id) ?? []);
  }

  async linkedTo(kind: Kind, ids: string[]) {
    return [...this.rows.values()].filter(
      (row) => row.kind === kind && linksOf(row).some((id) => ids.includes(id)),
    );
  }

  all<K extends Kind>(kind: K) {
    return [...this.rows.values()].flatMap((row) =>
      row.kind === kind && row.data ? [row.data as Records[K]] : [],
    );
  }

  async apply(item: Item) {
    const changes = await applyItem(this.workspace, item);
    for (const { after } of changes) this.rows.set(after.id, after);
    return changes;
  }
}
