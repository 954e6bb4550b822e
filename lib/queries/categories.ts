import type { Reader } from '../db/database';
import { linkedTo } from '../db/records';
import { readCategories } from './money';

/** A category that is removed while unused is out of sight, yet another device's expense can still land in it. */
export async function readManagedCategories(reader: Reader) {
  const all = await readCategories(reader);
  const used = await Promise.all(
    all.map(({ id }) => reader.first(linkedTo('expense', id).limit(1))),
  );
  return all
    .map((category, index) => ({ ...category, inUse: Boolean(used[index]) }))
    .filter(({ archived, inUse }) => inUse || !archived);
}
