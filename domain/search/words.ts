import { stemmer as stemEnglish } from '@orama/stemmers/english';
import { stemmer as stemRussian } from '@orama/stemmers/russian';
import { unique } from '../collections';

const LETTER = '0-9a-zß-öø-ɏͰ-ԯա-ևא-תؠ-يა-ჿぁ-ヿ一-鿿가-힣';
export const WORD = new RegExp(`[${LETTER}]+(?:-[${LETTER}]+)*`, 'g');

/** Lower case with ё as е; й stays apart from и. */
export const fold = (text: string) => text.toLowerCase().replaceAll('ё', 'е');

/** Each word of a text once. A hyphenated word is found whole and by its parts. */
export function indexedWords(text: string) {
  const words = unique(fold(text.normalize()).match(WORD) ?? []);
  return [...words, ...words.flatMap((word) => (word.includes('-') ? word.split('-') : []))].join(
    ' ',
  );
}

const ENDINGS = 'а я у ю е и ы о ь й ом ем ой ей ью ов ев ам ям ах ях ами ями'
  .split(' ')
  .concat('');
const ADJECTIVE_ENDINGS = 'ый ий ая яя ое ее ые ие ого его ому ему ую юю ым им ых их ыми ими'.split(
  ' ',
);
const CONSONANT = '[бвгджзклмнпрстфхцчшщ]';
const BEFORE_FLEETING_VOWEL = new RegExp(`^(.*${CONSONANT})[ое]([бвклмнртц])$`);
const AFTER_FLEETING_VOWEL = new RegExp(`^(.*${CONSONANT})ь?([бвклмнртц])$`);
// A shorter stem would begin too many unrelated words, so it is tried with each ending instead.
const SHORTEST_PREFIX_STEM = 4;
const MOST_WORDS = 12;

/** The words of a text that one typed word stands for. */
export type Term = { prefixes: string[]; forms: string[] };

const declined = (stem: string, endings = ENDINGS) => endings.map((ending) => stem + ending);

/** ребенок ↔ ребенка, сон ↔ сна, палец ↔ пальца, день ↔ дня. */
function fleetingVowelForms(stem: string) {
  const full = BEFORE_FLEETING_VOWEL.exec(stem);
  if (full) return declined(`${full[1]}${/ле.$/.test(stem) ? 'ь' : ''}${full[2]}`);
  const short = AFTER_FLEETING_VOWEL.exec(stem);
  return short
    ? ['о', 'е'].flatMap((vowel) => declined(short[1] + vowel + short[2], ['', 'ь']))
    : [];
}

function termOf(word: string): Term {
  if (word.length < 3 || word.includes('-')) return { prefixes: [word], forms: [] };
  const russian = /[а-я]/.test(word);
  // The stemmer takes some nouns for verbs (Анна → ан), so the plain stem is tried beside its own.
  const stems = russian
    ? unique([stemRussian(word), word.replace(/[аеиоуыьюяй]$/, '')])
    : [stemEnglish(word)];
  const starts = unique([word, ...stems.filter((stem) => stem.length >= SHORTEST_PREFIX_STEM)]);
  const prefixes = starts.filter(
    (start) => !starts.some((other) => other !== start && start.startsWith(other)),
  );
  const forms = russian
    ? stems.flatMap((stem) => [
        ...declined(stem, [...ENDINGS, ...ADJECTIVE_ENDINGS]),
        ...fleetingVowelForms(stem),
      ])
    : stems;
  const isNew = (form: string) =>
    form.length > 2 && !prefixes.some((prefix) => form.startsWith(prefix));
  return { prefixes, forms: unique(forms).filter(isNew) };
}

/** Quotes, stars and other punctuation in a query are never operators. */
export const termsOf = (query: string) =>
  unique(fold(query.normalize()).match(WORD) ?? [])
    .slice(0, MOST_WORDS)
    .map(termOf);
