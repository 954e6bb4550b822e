import {
  actsAsPerson,
  isFunctionWord,
  isIntroduced,
  isMonth,
  isRole,
  isSubject,
  namesThing,
  opensSetPhrase,
  ownsSomething,
  precedesPronoun,
} from '../language/context';
import { hasTellingCapital, wordAfter, type Word } from '../language/words';
import type { WordFacts } from './word-facts';

const TOLD_BY_YO = /^(?:тём(?:[аыеу]|ой)?|лёнь|лёвой)$/i;
const LONGEST_ABBREVIATION = 3;
const SHORTEST_TELLING_SOUND = 5;

function behavesAsName(word: Word, facts: WordFacts): boolean {
  if (facts.mayBePossessive && ownsSomething(word)) return true;
  if (facts.ordinary === 'everyday') {
    const isListedName =
      facts.knownAs === 'name' && facts.part === 'given' && facts.matches.length > 0;
    return isListedName && actsAsPerson(word);
  }
  if (word.opensSentence && !isRole(word.key) && precedesPronoun(word)) return true;
  const after = wordAfter(word);
  const hasSurnameAfter =
    word.letterCase === 'title' && after?.letterCase === 'title' && !namesThing(after);
  return actsAsPerson(word) || hasSurnameAfter || (isIntroduced(word) && !opensSetPhrase(word));
}

/** «Вера» or «вера», «Тёма» or «тема», where the letter case doesn't tell. */
function ordinaryWordIsName(word: Word, facts: WordFacts): boolean {
  if (facts.ownMatch?.closeness === 'literal' || behavesAsName(word, facts)) return true;
  const isOnCard = facts.matches.some(({ closeness }) => closeness === 'literal');
  if (facts.ordinary === 'everyday' && !isOnCard) return TOLD_BY_YO.test(word.text);
  if (opensSetPhrase(word)) return false;
  if (word.letterCase !== 'lower') return facts.matches.length > 0;
  return word.inUncasedSentence && (!!facts.ownMatch || (isOnCard && isSubject(word)));
}

/** Rules and rough sounds also fit ordinary words that no table lists. */
function isSafeInLowerCase(word: Word, facts: WordFacts): boolean {
  if (facts.matches.some(({ closeness }) => closeness !== 'sound')) return true;
  if (facts.matches.length > 0 && (facts.ownMatch || word.key.length >= SHORTEST_TELLING_SOUND))
    return true;
  if (word.isLatin)
    return facts.knownAs === 'name' && !word.previous?.isLatin && !word.next?.isLatin;
  return facts.knownAs === 'name' || (facts.knownAs === 'derived' && word.inUncasedSentence);
}

/** Whether a word that is on a card or in the tables names a person in this place. */
export function isKnownName(word: Word, facts: WordFacts): boolean {
  const isListed = facts.matches.length > 0;
  if (word.key.length < 2 || !(isListed || facts.knownAs) || isMonth(word)) return false;
  if (!isListed) {
    if (isFunctionWord(word.key)) return false;
    if (word.letterCase === 'upper' && word.key.length <= LONGEST_ABBREVIATION) return false;
    if (facts.part !== 'given' && namesThing(word)) return false;
  }
  if (hasTellingCapital(word)) {
    const isFarFetched = facts.knownAs === 'derived' && !facts.mayBePossessive;
    return isListed || !(isFarFetched && facts.ordinary === 'everyday');
  }
  if (facts.ordinary) return ordinaryWordIsName(word, facts);
  return word.letterCase !== 'lower' || isSafeInLowerCase(word, facts);
}
