import { LONGEST_ENDING, type FormKind, type Paradigm } from './declension';
import { fold, wordList } from './words';

export type Reading<T> = { value: T; kind: FormKind };

export function append<K, V>(map: Map<K, V[]>, key: K, value: V): void {
  const values = map.get(key);
  if (values) values.push(value);
  else map.set(key, [value]);
}

/** Finds words by any of their forms. It stores stems, so a look-up costs the same at any size. */
export class Lexicon<T> {
  private readonly byStem = new Map<string, (Reading<T> & Pick<Paradigm, 'endings'>)[]>();

  add(paradigms: readonly Paradigm[], value: T): void {
    for (const { stem, endings, kind } of paradigms) {
      append(this.byStem, stem, { endings, kind, value });
    }
  }

  /** Readings with the longest stem come first. */
  find(key: string): Reading<T>[] {
    const readings: Reading<T>[] = [];
    for (let cut = key.length; cut > 0 && cut >= key.length - LONGEST_ENDING; cut--) {
      const entries = this.byStem.get(key.slice(0, cut));
      if (!entries) continue;
      const ending = key.slice(cut);
      for (const entry of entries) if (entry.endings.has(ending)) readings.push(entry);
    }
    return readings;
  }
}

/** Tables are indexed at first use, which keeps them out of the app's start-up. */
export function lazy<T>(build: () => T): () => T {
  let built: T | undefined;
  return () => (built ??= build());
}

/** A test of whether a folded word is a form of some word in the table. */
export function formsOfTable(
  table: string,
  formsOf: (word: string) => Paradigm[],
): (key: string | undefined) => boolean {
  const lexicon = lazy(() => {
    const words = new Lexicon<null>();
    for (const word of wordList(table)) words.add(formsOf(fold(word)), null);
    return words;
  });
  return (key) => key !== undefined && lexicon().find(key).length > 0;
}
