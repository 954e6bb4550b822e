// A row's `seq` is its place in the file: by kind, then by day. A month then lies in a few pages,
// and the search index yields the newest matches first without sorting all of them.
import type { Kind } from '@/domain/records';
import { DAY } from '@/domain/time/days';
import type { Reader } from './database';

const shelves: Partial<Record<Kind, number>> = {
  client: 1,
  series: 2,
  meeting: 3,
  inquiry: 4,
  attachment: 5,
  draft: 6,
  entry: 7,
};

/** The search index stores the gaps between places, so a narrow day keeps it small. */
export const PLACES_A_DAY = 2 ** 8;
/** Each shelf begins with these, for rows that have no day or find theirs full. */
const SPARE_PLACES = 2 ** 27;
const PLACES_A_SHELF = 2 ** 28;

type Newcomer = { id: string; kind: Kind; at: number | null };

function stretchesFor({ kind, at }: Newcomer) {
  const spare = { first: (shelves[kind] ?? 0) * PLACES_A_SHELF, size: SPARE_PLACES };
  if (!at || at < 0) return [spare];
  const first = spare.first + spare.size + Math.floor(at / DAY) * PLACES_A_DAY;
  return [{ first, size: PLACES_A_DAY }, spare];
}

const PLACES_TAKEN = `
  select value ->> 0 as first, (
    select max(seq) + 1 from records where seq >= value ->> 0 and seq < value ->> 1
  ) as next from json_each(?)`;

/** Finds a free `seq` for each of these rows, by its id. */
export async function placesFor(reader: Reader, rows: Newcomer[]) {
  if (!rows.length) return new Map<string, number>();
  const choices = rows.map(stretchesFor);
  const ends = new Map(choices.flat().map(({ first, size }) => [first, first + size]));
  const taken = await reader.all<{ first: number; next: number | null }>({
    sql: PLACES_TAKEN,
    parameters: [JSON.stringify([...ends])],
  });
  const free = new Map(taken.map(({ first, next }) => [first, next ?? first]));
  return new Map(
    rows.map(({ id }, index) => {
      const { first } = choices[index]!.find(({ first }) => free.get(first)! < ends.get(first)!)!;
      const seq = free.get(first)!;
      free.set(first, seq + 1);
      return [id, seq];
    }),
  );
}
