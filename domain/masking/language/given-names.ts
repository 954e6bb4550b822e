import { MENS_NAMES } from '../tables/mens-names';
import { OTHER_NAMES } from '../tables/other-names';
import { WOMENS_NAMES } from '../tables/womens-names';
import { append, lazy, type Reading } from './lexicon';
import { NameLexicon } from './name-lexicon';
import { soundsOf } from './transliteration';
import { fold, isLatin, wordList } from './words';

/** `spelling` is a nominative («Аня») and `fullName` is the name it stands for («Анна»). */
export type GivenName = { spelling: string; fullName: string };

const everyName = lazy((): GivenName[] => {
  const rows = [WOMENS_NAMES, MENS_NAMES].flatMap((table) => table.trim().split('\n'));
  return [...rows, ...wordList(OTHER_NAMES)].flatMap((row) =>
    wordList(row).map((spelling, _, [fullName = spelling]) => ({ spelling, fullName })),
  );
});

const byForm = lazy(() => {
  const names = new NameLexicon<GivenName>();
  for (const name of everyName()) names.addGivenName(fold(name.spelling), name);
  return names;
});

const bySound = lazy(() => {
  const names = new Map<string, Reading<GivenName>[]>();
  for (const value of everyName()) {
    for (const sound of soundsOf(fold(value.spelling)))
      append(names, sound, { value, kind: 'case' });
  }
  return names;
});

/** The names in the tables that a folded word, in either alphabet, may be a form of. */
export function findGivenNames(key: string): Reading<GivenName>[] {
  if (!isLatin(key)) return byForm().find(key);
  return key.length < 3 ? [] : soundsOf(key).flatMap((sound) => bySound().get(sound) ?? []);
}

/** The same, for a word that is known to be a nominative. */
export function findNominatives(key: string): GivenName[] {
  return findGivenNames(key)
    .map(({ value }) => value)
    .filter(({ spelling }) => isLatin(key) || fold(spelling) === key);
}
