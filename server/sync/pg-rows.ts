import type { Selectable } from 'kysely';
import { Workspace, type RowSource } from '@/domain/actions';
import { chunks } from '@/domain/collections';
import { linksOf, type Kind, type SyncedRow } from '@/domain/records';
import type { Account } from '../accounts/account';
import { sealJson, unsealJson } from '../crypto/seal';
import { runOn, type Run } from '../db/pipeline';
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

/**
 * The kind is part of a link, so that looking for a client's packages never reads their meetings.
 * So is the start of the account's id, since built-in categories have the same ids everywhere.
 */
const linkKey = (account: Account, kind: Kind, target: string) =>
  `${account.id.slice(0, 8)}/${target}/${kind}`;

/**
 * Looks up each of the ids in $2 by itself. Given `= any(…)`, PostgreSQL reads a whole account
 * whenever its statistics take that account for a small one, as they do any that is new.
 */
export const lookUp = (table: string, columns: string, idColumn = 'id') => `
  select found.* from unnest($2::uuid[]) as wanted, lateral (
    select ${columns} from ${table} where account_id = $1 and ${idColumn} = wanted limit 1
  ) as found`;

const SEALED = 'id, kind, revision, content';
const BY_IDS = lookUp('records', SEALED);
// `offset 0` keeps the account out of the search for each link, which leaves only their index.
const LINKED = `
  select distinct on (id) ${SEALED} from unnest($2::text[]) as wanted, lateral (
    select * from records where links @> array[wanted] offset 0
  ) as found where account_id = $1`;

export function pgRows(run: Run, account: Account): RowSource {
  const read = async (statement: string, keys: string[]) =>
    openRows(account, await run<SealedRow>(statement, [account.id, keys]));
  return {
    byIds: (ids) => read(BY_IDS, ids),
    linkedTo: (kind, ids) =>
      read(
        LINKED,
        ids.map((id) => linkKey(account, kind, id)),
      ),
  };
}

export const readPractice = (db: Database, account: Account) =>
  new Workspace(pgRows(runOn(db), account));

/** Few, so that PostgreSQL is storing some rows while the next are sealed. */
const ROWS_A_STATEMENT = 10;

/** Each value is a parameter of its own: content then travels as bytes, where an array would spell it in hex. */
async function saveSome(run: Run, account: Account, rows: StoredRow[]) {
  const values = rows.map((row) => {
    const { kind, id, data, revision, writtenAt } = row;
    const links = linksOf(row).map((target) => linkKey(account, kind, target));
    return [
      id,
      kind,
      revision,
      writtenAt,
      links,
      data && sealJson(account.key, `${kind}/${id}`, data),
    ];
  });
  let parameter = 1;
  await run(
    `insert into records (account_id, id, kind, revision, written_at, links, content)
     values ${values.map((row) => `($1,${row.map(() => `$${++parameter}`).join()})`).join()}
     on conflict (account_id, id) do update set
       revision = excluded.revision, written_at = excluded.written_at,
       links = excluded.links, content = excluded.content`,
    [account.id, ...values.flat()],
  );
}

export const saveRows = (run: Run, account: Account, rows: StoredRow[]) =>
  Promise.all(chunks(rows, ROWS_A_STATEMENT).map((some) => saveSome(run, account, some)));
