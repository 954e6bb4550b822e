import { stemmer as stemEnglish } from '@orama/stemmers/english';
import { unique } from '../collections';
import { fold } from './letters';
import { russianKin } from './russian';

export { fold };

const LETTER = '0-9a-zß-öø-ɏͰ-ԯա-ևא-תؠ-يა-ჿぁ-ヿ一-鿿가-힣';
export const WORD = new RegExp(`[${LETTER}]+(?:-[${LETTER}]+)*`, 'g');

const wordsOf = (text: string): string[] => fold(text).match(WORD) ?? [];

/** A hyphenated word is found whole and by its parts. */
export function indexedWords(text: string) {
  const words = unique(wordsOf(text));
  const parts = words.filter((word) => word.includes('-')).flatMap((word) => word.split('-'));
  return words.concat(parts).join(' ');
}

// A shorter stem would begin too many unrelated words, so it is tried with each ending instead.
const SHORTEST_PREFIX_STEM = 4;
export const SHORTEST_INFLECTED = 3;
const MOST_WORDS = 12;

/** The words of a text that one typed word stands for. */
export type Term = { prefixes: string[]; forms: string[] };

function kinOf(word: string) {
  if (word.length < SHORTEST_INFLECTED) return { stems: [], forms: [] };
  if (/[а-я]/.test(word)) return russianKin(word);
  const stems = [stemEnglish(word)];
  return { stems, forms: stems };
}

function termOf(typed: string): Term {
  // Only the last part of a hyphenated word changes its form: онлайн-сессия, онлайн-сессию.
  const head = typed.slice(0, typed.lastIndexOf('-') + 1);
  const word = typed.slice(head.length);
  const { stems, forms } = kinOf(word);
  const starts = unique([word, ...stems.filter((stem) => stem.length >= SHORTEST_PREFIX_STEM)]);
  const prefixes = starts.filter(
    (start) => !starts.some((other) => other !== start && start.startsWith(other)),
  );
  const isNew = (form: string) =>
    form.length >= SHORTEST_INFLECTED && !prefixes.some((prefix) => form.startsWith(prefix));
  const whole = (tail: string) => head + tail;
  return { prefixes: prefixes.map(whole), forms: unique(forms).filter(isNew).map(whole) };
}

/** Quotes, stars and other punctuation in a query are never operators. */
export const termsOf = (query: string) => unique(wordsOf(query)).slice(0, MOST_WORDS).map(termOf);
