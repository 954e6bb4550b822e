import { formsFromAnyCase } from '../language/declension';
import { Lexicon } from '../language/lexicon';
import { splitWords, type Word } from '../language/words';
import type { Finding } from '../types';

/** One word of an entry, which may have several: «Нижний Новгород», «Альфа-Банк». */
type Part = { entry: string; position: number; length: number };

const hasDigits = (entry: string) => /\d/.test(entry);

function findInAnyForm(words: readonly Word[], entries: readonly string[]): Finding[] {
  const parts = new Lexicon<Part>();
  for (const entry of entries) {
    splitWords(entry).forEach(({ key }, position, { length }) =>
      parts.add(formsFromAnyCase(key), { entry, position, length }),
    );
  }
  const partsOf = (word: Word) => parts.find(word.key).map(({ value }) => value);

  function lastWordOf(part: Part, word: Word): Word | undefined {
    if (part.position === part.length - 1) return word;
    if (!word.next) return undefined;
    const following = partsOf(word.next).find(
      ({ entry, position }) => entry === part.entry && position === part.position + 1,
    );
    return following && lastWordOf(following, word.next);
  }

  return words.flatMap((word) =>
    partsOf(word).flatMap((part): Finding[] => {
      const last = part.position === 0 && lastWordOf(part, word);
      return last
        ? [{ start: word.start, end: last.end, kind: 'hidden', identity: part.entry }]
        : [];
    }),
  );
}

/** «1С», «Х5» and «57» don't decline. */
function findAsWritten(text: string, entry: string): Finding[] {
  const literal = entry.trim().replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
  return [...text.matchAll(new RegExp(`(?<!\\d)${literal}(?!\\d)`, 'gi'))].map(
    ({ 0: match, index: start }) => ({
      start,
      end: start + match.length,
      kind: 'hidden',
      identity: entry,
    }),
  );
}

/** The words that the user chose to hide. */
export function findHiddenWords(
  text: string,
  words: readonly Word[],
  entries: readonly string[],
): Finding[] {
  return [
    ...findInAnyForm(
      words,
      entries.filter((entry) => !hasDigits(entry)),
    ),
    ...entries.filter(hasDigits).flatMap((entry) => findAsWritten(text, entry)),
  ];
}
