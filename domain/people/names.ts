import type { Client } from '../records';
import { fold, plainText } from '../search/letters';
import { phoneMatches } from './phones';

export type Named = { name: string; alias?: string | null };

/** Made at first use, since loading its tables would hold up every start. */
let russianOrder: Intl.Collator | undefined;
export const byName = (a: Named, b: Named) =>
  (russianOrder ??= new Intl.Collator('ru')).compare(a.name, b.name);

export const initialsOf = (name: string) =>
  plainText(name)
    .replace(/["«»“”„()]/g, '')
    .trim()
    .split(/\s+/)
    .slice(0, 2)
    .map(([first = '']) => first.toUpperCase());

/** What stands for a name while someone else can see the screen. */
export const discreetName = ({ name, alias }: Named) => alias || `${initialsOf(name).join('. ')}.`;

export function clientMatches(
  client: Pick<Client, 'name' | 'alias' | 'phones' | 'tags'>,
  query: string,
) {
  const known = fold([client.name, client.alias, ...client.tags].join(' '));
  return (
    fold(query)
      .split(/\s+/)
      .every((word) => known.includes(word)) ||
    client.phones.some((phone) => phoneMatches(phone, query))
  );
}
