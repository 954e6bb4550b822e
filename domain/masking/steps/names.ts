import { givenNameForms, surnameForms } from '../language/declension';
import { Lexicon } from '../language/lexicon';
import { splitWords, type Word } from '../language/words';
import type { Finding, Person } from '../types';

export function findNames(
  words: readonly Word[],
  people: readonly Person[],
  ownCount: number,
): Finding[] {
  const names = new Lexicon<number>();
  people.forEach(({ name, alias }, person) => {
    for (const { key } of splitWords(`${name} ${alias ?? ''}`)) {
      if (key.length > 1) names.add([...givenNameForms(key), ...surnameForms(key)], person);
    }
  });
  return words.flatMap(({ start, end, key, letterCase }): Finding[] => {
    const person = names.find(key)[0]?.value;
    if (person === undefined || (letterCase === 'lower' && person >= ownCount)) return [];
    return [{ start, end, kind: 'listed', identity: String(person) }];
  });
}
