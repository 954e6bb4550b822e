import { findGivenNames, type GivenName } from './given-names';
import { fold, splitWords, type Word } from './words';

/** Only the endings that have one nominative: «Иванову» may be a man or a woman. */
const TO_NOMINATIVE: readonly (readonly [RegExp, string])[] = [
  [/([оеё]в|[иы]н)ой$/, '$1а'],
  [/([оеё]в|[иы]н)ым$/, '$1'],
  [/([сц]к)(?:ой|ую)$/, '$1ая'],
  [/([сц]к)(?:ого|ому|им|ом)$/, '$1ий'],
  [/(вн|чн|чк|шк|тк)(?:[ыиеу]|ой)$/, '$1а'],
  [/(ич|[ую]к|ян)(?:[ауе]|[ое]м)$/, '$1'],
];

// «Ивановой» is far more often a surname than something of Иван's.
const SURNAME_SUFFIX = /[ое]в.{0,3}$/;

const capitalise = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);

function namesBehind({ key, isLatin }: Word): GivenName[] {
  const readings = isLatin ? [] : findGivenNames(key);
  const cases = readings.filter(({ kind }) => kind === 'case');
  return (cases.length > 0 || SURNAME_SUFFIX.test(key) ? cases : readings).map(
    ({ value }) => value,
  );
}

/** The given name, where the mentions leave no doubt: «Александру» alone may be of either sex. */
function givenNameIn(mentions: readonly string[]): string | undefined {
  const named = mentions
    .flatMap((mention) =>
      splitWords(mention).map((word) => ({ mention, word, names: namesBehind(word) })),
    )
    .filter(({ names }) => names.length > 0);
  const fitsAll = ({ fullName }: GivenName) =>
    named.every(({ names }) => names.some((name) => name.fullName === fullName));
  const options = named.map(({ names, ...rest }) => ({
    ...rest,
    spellings: [
      ...new Set(
        (names.some(fitsAll) ? names.filter(fitsAll) : names).map((name) => name.spelling),
      ),
    ],
  }));
  return (
    options.find(({ word, spellings }) => spellings.map(fold).includes(word.key))?.mention ??
    options.find(({ spellings }) => spellings.length === 1)?.spellings[0]
  );
}

function withNominativeEndings(mention: string): string {
  return mention.replace(/[а-яё]+/gi, (word) => {
    const rule = TO_NOMINATIVE.find(([ending]) => ending.test(word));
    return rule ? word.replace(...rule) : word;
  });
}

/** What to call a person who was mentioned in these forms: «Анной», «Ивановой» → «Анна». */
export function nominativeOf(mentions: readonly string[]): string | undefined {
  const spelledOut = mentions.find((mention) => /[^\s.]{3}/.test(mention)) ?? mentions[0];
  return spelledOut && capitalise(givenNameIn(mentions) ?? withNominativeEndings(spelledOut));
}
