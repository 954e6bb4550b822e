import {
  BELONGINGS,
  FUNCTION_WORDS,
  HUMAN_VERBS,
  NAMING_WORDS,
  NOT_PEOPLE,
  PLACE_NOUNS,
  ROLES,
} from '../tables/context-words';
import {
  EVERYDAY_ADJECTIVES,
  EVERYDAY_FORMS,
  EVERYDAY_NOUNS,
  HOMONYM_FORMS,
  HOMONYM_NOUNS,
} from '../tables/ordinary-words';
import { adjectiveForms, nounForms, pluralForms, unchanged } from './declension';
import { formsOfTable } from './lexicon';
import { wordAfter, wordBefore, wordList, type Word } from './words';

export const isRole = formsOfTable(ROLES, nounForms);
export const isFunctionWord = formsOfTable(FUNCTION_WORDS, unchanged);
const isHomonymNoun = formsOfTable(HOMONYM_NOUNS, nounForms);
const isHomonymForm = formsOfTable(HOMONYM_FORMS, unchanged);
const isNamingWord = formsOfTable(NAMING_WORDS, unchanged);
const isBelonging = formsOfTable(BELONGINGS, unchanged);
const isPlaceNoun = formsOfTable(PLACE_NOUNS, nounForms);
const isKnownThing = formsOfTable(NOT_PEOPLE, nounForms);
const isEverydayNoun = formsOfTable(EVERYDAY_NOUNS, (noun) => [
  ...nounForms(noun),
  ...pluralForms(noun),
]);
const isEverydayAdjective = formsOfTable(EVERYDAY_ADJECTIVES, adjectiveForms);
export const isEverydayForm = formsOfTable(EVERYDAY_FORMS, unchanged);

const HUMAN_VERB = new RegExp(`^(?:${wordList(HUMAN_VERBS).join('|')})(?:а|ет|ла?)?(?:ся|сь)?$`);
const ADVERB =
  /^(?:не|уже|еще|опять|снова|тоже|также|вчера|сегодня|впервые|часто|долго|очень|мне|ей|ему)$/;
const VERB_OR_ADVERB = /(?:[аяиы]л[аио]?|шел|шла|[аеяую]ет|жет|ит|ют|[аяие]ть|ся|сь|[нклш]о)$/;
// «Нервов не хватает» has no subject.
const SINGULAR_VERB =
  /^(?!хват|быва|существу|станов|оста).*(?:[аяеиыу]л|[аяеиыуш]ла|[аеяую]ет|ит)(?:ся|сь)?$/;
const PREPOSITION = /^(?:во?|на|из|под|по|о|об|от|до|за|для|ко?|со?|у|при|про|без)$/;
const BEFORE_PERSON = /^(?:со?|у|для|словам|мнению)$/;
const SET_PHRASE = /^(?:вер\S+ во?|надежд\S+ на|любов\S+ ко?|роман\S* (?:с|со|о|об)|слава богу)$/;
const MONTH = /^(?:март[аеу]|ма[яюе])$/;
const BEFORE_MONTH = /^(?:в|до|начал.|конц.|конец|середин.|\S+ого)$/;

export const isHomonym = (key: string): boolean => isHomonymNoun(key) || isHomonymForm(key);

export const isEverydayWord = (key: string): boolean =>
  isEverydayNoun(key) || isEverydayAdjective(key) || isEverydayForm(key) || isFunctionWord(key);

export const isHumanVerb = (word: Word | undefined): boolean => !!word && HUMAN_VERB.test(word.key);

/** «муж Слава», «её зовут Вера». */
export function isIntroduced(word: Word): boolean {
  const before = wordBefore(word)?.key;
  return isRole(before) || isNamingWord(before);
}

function verbPlaceAfter(word: Word): Word | undefined {
  const after = wordAfter(word);
  return after && ADVERB.test(after.key) ? wordAfter(after) : after;
}

/** «Слава позвонил», «Вера опять плачет». */
export const actsAsPerson = (word: Word): boolean =>
  isHumanVerb(verbPlaceAfter(word)) && !PREPOSITION.test(wordBefore(word)?.key ?? '');

/** A verb in the singular follows, and no preposition comes before. */
export const isSubject = (word: Word): boolean =>
  SINGULAR_VERB.test(verbPlaceAfter(word)?.key ?? '') &&
  !PREPOSITION.test(wordBefore(word)?.key ?? '');

/** «с Перлзом», «по словам Франкла». Places take «в», «на» and «из» instead. */
export const followsPersonalPreposition = (word: Word): boolean =>
  BEFORE_PERSON.test(wordBefore(word)?.key ?? '');

/** «Машина мама» and «Машины слёзы», but not «машина мужа». */
export function ownsSomething(word: Word): boolean {
  const after = wordAfter(word)?.key ?? '';
  if (!isRole(after)) return isBelonging(after);
  const declinesLikeMama = isRole(`${after.slice(0, -1)}ой`);
  return !/[ауеы]$/.test(word.key) || (declinesLikeMama && word.key.slice(-1) === after.slice(-1));
}

/** An adjective would have its noun next, and a surname wouldn't. */
export function mayHaveNounAfter(word: Word): boolean {
  const after = wordAfter(word)?.key;
  if (!after) return false;
  return (
    after === 'и' ||
    after === 'или' ||
    !(isFunctionWord(after) || ADVERB.test(after) || VERB_OR_ADVERB.test(after))
  );
}

/** «Славе он не доверяет». */
export const precedesPronoun = (word: Word): boolean =>
  /[еую]$/.test(word.key) && /^она?$/.test(wordAfter(word)?.key ?? '');

/** «вера в себя», «слава богу». */
export const opensSetPhrase = (word: Word): boolean =>
  SET_PHRASE.test(`${word.key} ${wordAfter(word)?.key}`);

/** «6 марта» and «в мае» stay even in a note on a Марта or a Майя. */
export const isMonth = (word: Word): boolean =>
  MONTH.test(word.key) &&
  (/\d\s?$/.test(word.gapBefore) ||
    (word.letterCase === 'lower' && BEFORE_MONTH.test(word.previous?.key ?? '')));

/** «в Ростове», «на Невском проспекте», «улица Гагарина». */
export const namesThing = (word: Word): boolean =>
  isKnownThing(word.key) ||
  isPlaceNoun(word.key) ||
  isPlaceNoun(wordBefore(word)?.key) ||
  isPlaceNoun(wordAfter(word)?.key);
