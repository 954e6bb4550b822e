import { findPhrases } from '../language/phrases';
import type { Finding, Note } from '../types';

// An alias such as «А.» would match every conjunction; it is found as an initial instead.
const LONE_LETTER = /^\s*\S\.?\s*$/;

/**
 * Aliases as whole phrases. They tend to be ordinary words («Пианистка», «мама близнецов»), so
 * the one-word alias of another client counts only with a capital.
 */
export function findAliases({ text, words, people, ownCount }: Note): Finding[] {
  const owners = new Map<string, number>();
  people.forEach(({ alias }, person) => {
    if (alias && !LONE_LETTER.test(alias) && !owners.has(alias)) owners.set(alias, person);
  });
  return findPhrases(text, words, [...owners.keys()]).flatMap(
    ({ phrase, start, end }): Finding[] => {
      const person = owners.get(phrase) ?? 0;
      if (person >= ownCount && /^[а-яё]+$/.test(text.slice(start, end))) return [];
      return [{ start, end, kind: 'listed', identity: String(person) }];
    },
  );
}
