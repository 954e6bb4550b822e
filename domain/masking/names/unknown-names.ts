import {
  actsAsPerson,
  followsPersonalPreposition,
  isFunctionWord,
  isHumanVerb,
  isIntroduced,
  isRole,
  isSubject,
  mayHaveNounAfter,
  namesThing,
} from '../language/context';
import {
  endsLikePatronymic,
  endsLikeRussianSurname,
  endsLikeSurname,
  isSurnameOrAdjective,
} from '../language/name-shapes';
import { hasTellingCapital, wordAfter, wordBefore, type Word } from '../language/words';
import type { WordFacts } from './word-facts';

const ADJECTIVE =
  /(?:[иыо]й|[ая]я|[ое]е|ую|[ое]го|[ое]му|[иы](?:[мхе]|ми)|(?:ск|[чнь]н|ов)ом|[жьх]нем)$/;
const ABSTRACT_NOUN = /(?:и[яиюе]|ией|ств[оауе]|ост[ьи])$/;
const SURNAME_AS_SUBJECT = /(?:...[ое]в|..[кхшж]ина?|..[сц]к(?:ий|ая)|...(?:ман|берг|сон))$/;
const POLITE_YOU = /^(?:вы|вас|вами?|ваш.{0,3})$/;
const ENGLISH_TITLE = /^(?:Mrs?|Ms|Miss|Dr|Prof)$/;
const TURKIC_PATRONYMIC = /^(?:оглы|кызы|улы)$/;

function mayBeForeignName(word: Word | undefined): boolean {
  if (!word || !hasTellingCapital(word) || word.isLatin) return false;
  return !ADJECTIVE.test(word.key) && !ABSTRACT_NOUN.test(word.key) && !namesThing(word);
}

function capitalisedWordIsName(word: Word): boolean {
  if (endsLikePatronymic(word.key) || actsAsPerson(word)) return true;
  if (isIntroduced(word) || isHumanVerb(wordBefore(word))) return true;
  const mayBeAdjective = ADJECTIVE.test(word.key) && mayHaveNounAfter(word);
  if (endsLikeSurname(word.key))
    return !(mayBeAdjective && /(?:[сц]к.{2,3}|[иы]х)$/.test(word.key));
  if (!mayBeForeignName(word)) return false;
  return (
    isSubject(word) ||
    followsPersonalPreposition(word) ||
    (word.gapAfter === ' ' && mayBeForeignName(wordAfter(word)))
  );
}

/** The first word of a sentence, or any word of dictation. */
function uncapitalisedWordIsName(word: Word): boolean {
  if (!(word.opensSentence || word.inUncasedSentence) || !wordAfter(word)) return false;
  if (isSurnameOrAdjective(word.key)) return !mayHaveNounAfter(word);
  if (!word.opensSentence) return false;
  return SURNAME_AS_SUBJECT.test(word.key)
    ? isSubject(word)
    : endsLikeSurname(word.key) && actsAsPerson(word);
}

/** Whether a word that no card or table has names a person, by its ending and its neighbours. */
export function isUnknownName(word: Word, facts: WordFacts): boolean {
  if (word.letterCase === 'title' && ENGLISH_TITLE.test(word.previous?.text ?? '')) return true;
  if (word.key.length < 3 || facts.ordinary === 'everyday') return false;
  const looksLikeName = hasTellingCapital(word)
    ? capitalisedWordIsName(word)
    : !facts.ordinary && uncapitalisedWordIsName(word);
  return looksLikeName && !isRole(word.key) && !namesThing(word);
}

/** Whether a word beside a name is another part of it: «Джон Боулби», «вера петровна». */
export function continuesName(
  word: Word,
  facts: WordFacts,
  name: Word,
  nameFacts: WordFacts,
): boolean {
  if (word.key.length < 2 || isFunctionWord(word.key) || word.isLatin !== name.isLatin)
    return false;
  if (TURKIC_PATRONYMIC.test(word.key)) return true;
  const owners = new Set(nameFacts.matches.map(({ person }) => person));
  const isOnSameCard = facts.matches.some(({ person }) => owners.has(person));
  if (hasTellingCapital(word))
    return isOnSameCard || !(isRole(word.key) || POLITE_YOU.test(word.key));
  if (word.letterCase === 'lower' && hasTellingCapital(name) && nameFacts.part !== 'patronymic')
    return false;

  if (isOnSameCard) return true;

  const isHyphenated = (word.start < name.start ? word.gapAfter : word.gapBefore).trim() !== '';
  if (facts.part === nameFacts.part && !isHyphenated) return false;
  if (facts.ordinary === 'everyday') return false;
  const isWrittenAlike = word.letterCase === name.letterCase;
  if (facts.knownAs) return isWrittenAlike || nameFacts.part === 'patronymic';
  return (
    isWrittenAlike &&
    (endsLikeRussianSurname(word.key) || endsLikePatronymic(word.key)) &&
    !isRole(word.key)
  );
}
