import { byId } from '@/domain/collections';
import { contactsIn } from '@/domain/people/contacts';
import { looksLikePhone, phoneMatches } from '@/domain/people/phones';
import type { Records, Row } from '@/domain/records';
import { snippetOf, type Snippet } from '@/domain/search/snippet';
import { termsOf, type Term } from '@/domain/search/words';
import type { Reader } from '../db/database';
import { searchTextOf } from '../db/indexing';
import { liveOfKind, parseRow, readRecords, recordsByIds, type Stored } from '../db/records';
import { searchKinds, searchTableOf, type SearchKind } from '../db/schema';
import { contextOfEntries } from './entries';

export { searchKinds, type SearchKind };

export type Hit<K extends SearchKind = SearchKind> = {
  [Each in K]: { kind: Each; id: string; record: Records[Each]; snippet: Snippet };
}[K];

export const SHORTEST_QUERY = 2;

/** A term holds only letters, digits and hyphens, so quoting it is enough to keep it text. */
const matchOf = (terms: Term[]) =>
  terms
    .map(
      ({ prefixes, forms }) =>
        `(${[...prefixes.map((prefix) => `"${prefix}"*`), ...forms.map((form) => `"${form}"`)].join(' OR ')})`,
    )
    .join(' AND ');

// SQLite allows a limit on one part of a union only inside a subquery.
const newestIn = (table: string) =>
  `select * from (select rowid from ${table} where ${table} match ?1 order by rowid desc limit ?2)`;

const NEWEST_MATCHES = `
  select id, kind, data from records
  where seq in (${searchKinds.map(searchTableOf).map(newestIn).join(' union all ')})
  order by seq desc`;

async function byWords(reader: Reader, terms: Term[], count: number) {
  if (!terms.length) return [];
  const rows = await reader.all<Stored>({
    sql: NEWEST_MATCHES,
    parameters: [matchOf(terms), count],
  });
  return rows.map(parseRow);
}

const hitOf = (row: Row, terms: Term[]) =>
  ({
    kind: row.kind,
    id: row.id,
    record: row.data,
    snippet: snippetOf(searchTextOf(row), terms),
  }) as Hit;

async function byPhone<K extends 'client' | 'inquiry'>(
  reader: Reader,
  kind: K,
  typed: string,
  phonesOf: (record: Records[K]) => string[],
) {
  if (!looksLikePhone(typed)) return [];
  return (await readRecords(reader, kind)).flatMap((record) => {
    const phone = phonesOf(record).find((each) => phoneMatches(each, typed));
    return phone
      ? [{ kind, id: record.id, record, snippet: [{ text: phone, marked: true }] } as Hit<K>]
      : [];
  });
}

export type SearchResults = Awaited<ReturnType<typeof search>>;

/** The newest `count` hits of each kind. */
export async function search(reader: Reader, typed: string, count: number) {
  const text = typed.trim().length < SHORTEST_QUERY ? '' : typed.trim();
  const terms = termsOf(text);
  const [clientPhones, inquiryPhones, rows] = await Promise.all([
    byPhone(reader, 'client', text, ({ phones }) => phones),
    byPhone(reader, 'inquiry', text, ({ contact }) => contactsIn(contact).phones),
    byWords(reader, terms, count),
  ]);
  const holders = await recordsByIds(
    reader,
    'entry',
    liveOfKind('attachment', rows).map(({ entryId }) => entryId),
  );
  const [context, found] = await Promise.all([
    contextOfEntries(reader, [...liveOfKind('entry', rows), ...holders.values()]),
    reader.sendAhead().then(() => rows.map((row) => hitOf(row, terms))),
  ]);
  const hitsOf = (wanted: SearchKind, byNumber: Hit[] = []) =>
    [...byId([...found.filter(({ kind }) => kind === wanted), ...byNumber]).values()].slice(
      0,
      count,
    );
  const hits: Record<SearchKind, Hit[]> = {
    client: hitsOf('client', clientPhones),
    inquiry: hitsOf('inquiry', inquiryPhones),
    entry: hitsOf('entry'),
    attachment: hitsOf('attachment'),
  };
  return { text, hits, holders, ...context };
}
