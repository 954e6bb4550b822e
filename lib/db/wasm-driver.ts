import { Factory, SQLITE_ROW } from '@journeyapps/wa-sqlite';
import type { Driver, Statement } from './driver';

const PREPARED_KEPT = 120;

/** SQLite in WebAssembly, as the browser's worker runs it. */
export async function openWasmDriver(
  module: unknown,
  fileName: string,
  vfsName?: string,
): Promise<Driver> {
  const sqlite = Factory(module);
  const db = await sqlite.open_v2(fileName, undefined, vfsName);
  const prepared = new Map<string, number>();

  async function prepare(sql: string) {
    let statement = prepared.get(sql);
    prepared.delete(sql);
    if (statement === undefined) {
      for await (statement of sqlite.statements(db, sql, { unscoped: true })) break;
    }
    prepared.set(sql, statement!);
    if (prepared.size > PREPARED_KEPT) {
      const [oldestSql, oldest] = prepared.entries().next().value!;
      prepared.delete(oldestSql);
      await sqlite.finalize(oldest);
    }
    return statement!;
  }

  async function execute({ sql, parameters = [] }: Statement) {
    const statement = await prepare(sql);
    const rows = [];
    try {
      sqlite.bind_collection(statement, parameters as SQLiteCompatibleType[]);
      let columns: string[] | undefined;
      while ((await sqlite.step(statement)) === SQLITE_ROW) {
        columns ??= sqlite.column_names(statement);
        const values = sqlite.row(statement);
        const row: Record<string, unknown> = {};
        columns.forEach((name, index) => (row[name] = values[index]));
        rows.push(row);
      }
      return rows;
    } finally {
      // Resetting a failed statement reports its failure a second time.
      await sqlite.reset(statement).catch(() => {});
      sqlite.clear_bindings(statement);
    }
  }

  return {
    async run(batch) {
      const results = [];
      for (const statement of batch) results.push(await execute(statement));
      return results;
    },
    async close() {
      for (const statement of prepared.values()) await sqlite.finalize(statement);
      await sqlite.close(db);
    },
  };
}
