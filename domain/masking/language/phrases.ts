import type { Range } from '../types';
import { formsFromAnyCase } from './declension';
import { Lexicon } from './lexicon';
import { splitWords, type Word } from './words';

export type PhraseMatch = Range & { phrase: string };

type Part = { phrase: string; position: number; isLast: boolean };

const hasDigits = (phrase: string) => /\d/.test(phrase);

/** «1С», «К-12» and «57» don't decline. */
function findAsWritten(text: string, phrase: string): PhraseMatch[] {
  const literal = phrase.trim().replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
  return [...text.matchAll(new RegExp(`(?<!\\d)${literal}(?!\\d)`, 'gi'))].map(
    ({ 0: match, index: start }) => ({ phrase, start, end: start + match.length }),
  );
}

function findInAnyForm(words: readonly Word[], phrases: readonly string[]): PhraseMatch[] {
  const parts = new Lexicon<Part>();
  for (const phrase of phrases) {
    splitWords(phrase).forEach(({ key }, position, { length }) =>
      parts.add(formsFromAnyCase(key), { phrase, position, isLast: position === length - 1 }),
    );
  }
  const partsOf = (word: Word) => parts.find(word.key).map(({ value }) => value);

  function lastWordOf(part: Part, word: Word): Word | undefined {
    if (part.isLast) return word;
    if (!word.next) return undefined;
    const following = partsOf(word.next).find(
      ({ phrase, position }) => phrase === part.phrase && position === part.position + 1,
    );
    return following && lastWordOf(following, word.next);
  }

  return words.flatMap((word) =>
    partsOf(word).flatMap((part) => {
      const last = part.position === 0 && lastWordOf(part, word);
      return last ? [{ phrase: part.phrase, start: word.start, end: last.end }] : [];
    }),
  );
}

/** Finds phrases of one or more words, each word in any case: «в Нижнем Новгороде». */
export function findPhrases(
  text: string,
  words: readonly Word[],
  phrases: readonly string[],
): PhraseMatch[] {
  return [
    ...findInAnyForm(
      words,
      phrases.filter((phrase) => !hasDigits(phrase)),
    ),
    ...phrases.filter(hasDigits).flatMap((phrase) => findAsWritten(text, phrase)),
  ];
}
