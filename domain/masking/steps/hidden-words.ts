import { findPhrases } from '../language/phrases';
import type { Finding, Note } from '../types';

/** The words that the user chose to hide. */
export function findHiddenWords({ text, words }: Note, hiddenWords: readonly string[]): Finding[] {
  return findPhrases(text, words, hiddenWords).map(({ phrase, start, end }) => ({
    start,
    end,
    kind: 'hidden',
    identity: phrase,
  }));
}
