import { sql, type Selectable } from 'kysely';
import { Workspace, type RowSource } from '@/domain/actions';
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

export async function saveRows(db: Database, account: Account, rows: StoredRow[]) {
  if (!rows.length) return;
  const column = <T>(value: (row: StoredRow) => T) => rows.map(value);
  await sql`
    insert into records (account_id, id, kind, revision, written_at, links, content)
    select ${account.id}, id, kind, revision, written_at, string_to_array(links, ' '), content
    from unnest(
      ${column((row) => row.id)}::uuid[],
      ${column((row) => row.kind)}::text[],
      ${column((row) => row.revision)}::bigint[],
      ${column((row) => row.writtenAt)}::bigint[],
      ${column((row) =>
        linksOf(row)
          .map((target) => linkKey(row.kind, target))
          .join(' '),
      )}::text[],
      ${column(({ kind, id, data }) => data && sealJson(account.key, `${kind}/${id}`, data))}::bytea[]
    ) as given (id, kind, revision, written_at, links, content)
    on conflict (account_id, id) do update set
      revision = excluded.revision, written_at = excluded.written_at,
      links = excluded.links, content = excluded.content
  `.execute(db);
}
