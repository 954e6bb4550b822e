import { isEverydayForm, isEverydayWord, isHomonym } from '../language/context';
import { findGivenNames } from '../language/given-names';
import { endsLikePatronymic, isPatronymic, isSurname } from '../language/name-shapes';
import type { Word } from '../language/words';
import type { CardMatch, Cards } from './cards';

export type NamePart = 'given' | 'patronymic' | 'surname' | 'initial';

/** What the cards and the tables say about a spelling, wherever it stands. */
export type WordFacts = {
  /** The text's own clients come first. */
  matches: CardMatch[];
  ownMatch: CardMatch | undefined;
  /** A case of a name in the tables, a form derived from one by rule, or neither. */
  knownAs: 'name' | 'derived' | undefined;
  mayBePossessive: boolean;
  /** «вера» is as likely a name as not; «тема» and «машина» seldom are. */
  ordinary: 'homonym' | 'everyday' | undefined;
  part: NamePart;
  /** The same for all cases of a name. */
  lemma: string;
};

export type FactsOf = (word: Word) => WordFacts;

function describe(key: string, cards: Cards, ownCount: number): WordFacts {
  const matches = cards.find(key);
  const ownMatches = matches.filter(({ person }) => person < ownCount);
  const readings = findGivenNames(key);
  const caseForm = readings.find(({ kind }) => kind === 'case');
  const patronymic = !caseForm && isPatronymic(key);
  const mayBePossessive = readings.some(({ kind }) => kind === 'possessive');
  const surname = !caseForm && isSurname(key);
  const belongsToSomeone = mayBePossessive && /ин.{0,3}$/.test(key);
  const givenName =
    caseForm ?? (patronymic || (surname && !belongsToSomeone) ? undefined : readings[0]);

  let part: NamePart = 'surname';
  if (key.length === 1) part = 'initial';
  else if (givenName && !surname) part = 'given';
  else if (patronymic || endsLikePatronymic(key)) part = 'patronymic';

  let knownAs: WordFacts['knownAs'];
  if (caseForm || patronymic || surname) knownAs = 'name';
  else if (givenName) knownAs = 'derived';

  let ordinary: WordFacts['ordinary'];
  if (isHomonym(key)) ordinary = 'homonym';
  else if (isEverydayWord(key))
    ordinary = caseForm && !isEverydayForm(key) ? 'homonym' : 'everyday';

  return {
    matches: [...ownMatches, ...matches.filter(({ person }) => person >= ownCount)],
    ownMatch: ownMatches[0],
    knownAs,
    mayBePossessive,
    ordinary,
    part,
    lemma: givenName?.value.fullName ?? key.replace(/(...)(?:ого|ому|[аоуыие][йяюмх]?)$/, '$1'),
  };
}

/** Describes each distinct spelling once. */
export function wordFacts(cards: Cards, ownCount: number): FactsOf {
  const described = new Map<string, WordFacts>();
  return ({ key }) => {
    const facts = described.get(key) ?? describe(key, cards, ownCount);
    described.set(key, facts);
    return facts;
  };
}
