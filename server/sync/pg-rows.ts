import { CompiledQuery, sql, type Selectable } from 'kysely';
import { Workspace, type RowSource } from '@/domain/actions';
import { chunks } from '@/domain/collections';
import { linksOf, type Kind, type SyncedRow } from '@/domain/records';
import type { Account } from '../accounts/account';
import { sealJson, unsealJson } from '../crypto/seal';
import type { Database, Tables } from '../db/schema';
import type { StoredRow } from './practice-store';

export type SealedRow = Pick<Selectable<Tables['records']>, 'id' | 'kind' | 'revision' | 'content'>;

export const openRows = ({ key }: Account, rows: SealedRow[]) =>
  rows.map(
    ({ id, kind, revision, content }) =>
      ({
        kind,
        id,
        revision,
        data: content && unsealJson(key, `${kind}/${id}`, content),
      }) as SyncedRow,
  );

/** The kind is part of a link, so that looking for a client's packages never reads their meetings. */
const linkKey = (kind: Kind, target: string) => `${target}/${kind}`;

export const anyOf = (ids: readonly string[]) => sql<string>`any(${ids}::uuid[])`;

export function pgRows(db: Database, account: Account): RowSource {
  const select = () =>
    db
      .selectFrom('records')
      .select(['id', 'kind', 'revision', 'content'])
      .where('accountId', '=', account.id);
  return {
    byIds: async (ids) => openRows(account, await select().where('id', '=', anyOf(ids)).execute()),
    linkedTo: async (kind, ids) => {
      const links = sql<string[]>`${ids.map((id) => linkKey(kind, id))}::text[]`;
      return openRows(account, await select().where('links', '&&', links).execute());
    },
  };
}

export const readPractice = (db: Database, account: Account) => new Workspace(pgRows(db, account));

const ROWS_A_STATEMENT = 1000;

/** Each value is a parameter of its own: content then travels as bytes, where an array would spell it in hex. */
export async function saveRows(db: Database, account: Account, rows: StoredRow[]) {
  for (const chunk of chunks(rows, ROWS_A_STATEMENT)) {
    const values = chunk.map((row) => {
      const { kind, id, data, revision, writtenAt } = row;
      const links = linksOf(row).map((target) => linkKey(kind, target));
      return [
        account.id,
        id,
        kind,
        revision,
        writtenAt,
        links,
        data && sealJson(account.key, `${kind}/${id}`, data),
      ];
    });
    let parameter = 0;
    const statement = `
      insert into records (account_id, id, kind, revision, written_at, links, content)
      values ${values.map((row) => `(${row.map(() => `$${++parameter}`).join()})`).join()}
      on conflict (account_id, id) do update set
        revision = excluded.revision, written_at = excluded.written_at,
        links = excluded.links, content = excluded.content`;
    await db.executeQuery(CompiledQuery.raw(statement, values.flat()));
  }
}
