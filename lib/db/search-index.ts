import { indexedWords } from '@/domain/search/words';
import type { Transaction } from './database';
import { searchKinds, searchTableOf, type SearchKind } from './schema';

export const addWords = (tx: Transaction, kind: SearchKind, seq: number, text: string) =>
  tx.run({
    sql: `insert into ${searchTableOf(kind)} (rowid, words) values (?, ?)`,
    parameters: [seq, indexedWords(text)],
  });

// A phone's driver binds numbers as floats, which FTS5 does not take for rowids.
export const removeWords = (tx: Transaction, kind: SearchKind, seq: number) =>
  tx.run({
    sql: `delete from ${searchTableOf(kind)} where rowid = cast(? as integer)`,
    parameters: [seq],
  });

/** A deleted row's words stay in the index, unseen, until its segments are merged. */
export function purgeDeletedWords(tx: Transaction) {
  for (const table of searchKinds.map(searchTableOf))
    tx.run({ sql: `insert into ${table} (${table}) values ('optimize')` });
}
