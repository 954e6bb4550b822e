export type Word = {
  start: number;
  end: number;
  text: string;
  /** The spelling that words are compared by: see `fold`. */
  key: string;
  letterCase: 'lower' | 'title' | 'upper';
  isLatin: boolean;
  /** A capital here says nothing: any word would have one. */
  opensSentence: boolean;
  /** The sentence starts in lower case, as dictation does, so its names may too. */
  inUncasedSentence: boolean;
  gapBefore: string;
  gapAfter: string;
  previous?: Word;
  next?: Word;
};

const LETTERS = 'A-Za-zÀ-ÖØ-öø-ɏЀ-ӿ';
const MARKS = '\\u0300-\\u036f\\u00ad\\u200b-\\u200d\\u2060';
const WORD = new RegExp(`[${LETTERS}][${MARKS}${LETTERS}]*`, 'g');
const MARK = new RegExp(`[${MARKS}]`, 'g');
const CYRILLIC = /[Ѐ-ӿ]/;
const SENTENCE_BREAK = /[.!?…:\n•*]|[«"“„]$|--|\d\)|[\ud800-\udbff]/;
// No name is longer, and the limit bounds the cost of every pattern that reads a key.
const LONGEST_KEY = 48;
const FULL_STOP = /[.!?]\s|\n/;
const NAME_GAP = /^(?:[ \t\u00a0\u2009\u202f]{1,3}|[-‐‑–'’])$/;

const pairs = (from: string, to: string) => new Map([...from].map((c, i) => [c, to.charAt(i)]));
const LOOKALIKES = pairs('abcehkmoptxyіїєґәөүұқғңһҗ', 'авсенкмортхуииегаоуукгнхж');

/** Drops letter case, ё, stress marks, and Latin lookalikes typed inside a Cyrillic word. */
export function fold(text: string): string {
  const lower = text.toLowerCase();
  if (/^(?:[а-я]*|[a-z]*)$/.test(lower)) return lower;
  const bare = lower
    .normalize('NFD')
    .replace(/и\u0306/g, 'й')
    .replace(MARK, '');
  return CYRILLIC.test(bare) ? bare.replace(/[^а-я]/g, (c) => LOOKALIKES.get(c) ?? c) : bare;
}

export const isLatin = (text: string): boolean => !CYRILLIC.test(text);

function letterCaseOf(text: string): Word['letterCase'] {
  if (text.charAt(0) === text.charAt(0).toLowerCase()) return 'lower';
  return text.length > 1 && text === text.toUpperCase() ? 'upper' : 'title';
}

export function splitWords(text: string): Word[] {
  const words: Word[] = [];
  let previous: Word | undefined;
  for (const { 0: spelling, index: start } of text.matchAll(WORD)) {
    const gapBefore = text.slice(previous?.end ?? 0, start);
    const letterCase = letterCaseOf(spelling);
    const word: Word = {
      start,
      end: start + spelling.length,
      text: spelling,
      key: fold(spelling.slice(0, LONGEST_KEY)),
      letterCase,
      isLatin: isLatin(spelling),
      opensSentence: !previous || SENTENCE_BREAK.test(gapBefore),
      inUncasedSentence:
        previous && !FULL_STOP.test(gapBefore)
          ? previous.inUncasedSentence
          : letterCase === 'lower',
      gapBefore,
      gapAfter: '',
      previous,
      next: undefined,
    };
    if (previous) {
      previous.next = word;
      previous.gapAfter = gapBefore;
    }
    words.push(word);
    previous = word;
  }
  if (previous) previous.gapAfter = text.slice(previous.end);
  return words;
}

/** The word before, unless punctuation parts the two. */
export const wordBefore = (word: Word): Word | undefined =>
  NAME_GAP.test(word.gapBefore) ? word.previous : undefined;

/** The word after, unless punctuation parts the two. */
export const wordAfter = (word: Word): Word | undefined =>
  NAME_GAP.test(word.gapAfter) ? word.next : undefined;

/** A capital that only a proper name explains. */
export const hasTellingCapital = (word: Word): boolean =>
  word.letterCase === 'title' && !word.opensSentence;

/** The entries of a table that is written as words between spaces. */
export const wordList = (table: string): string[] => table.trim().split(/\s+/);
