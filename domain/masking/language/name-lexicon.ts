import { givenNameForms } from './declension';
import { append, formsOfTable, Lexicon, type Reading } from './lexicon';

const SHORTEST_ROOT = 2;
const LONGEST_ROOT = 12;

const isPetSuffix = formsOfTable(
  `очка ечка ичка онька енька ушка юшка ка ька йка уша юша уля юля уся юся уня юня уха юха ишка
   ушенька юшенька улечка улька усенька усечка уська унечка юнечка чик ьчик ик ок ёк усик юсик унчик юнчик`,
  givenNameForms,
);

/** A lexicon that also knows the regular pet forms of its given names: «Катя» → «Катюшей». */
export class NameLexicon<T> extends Lexicon<T> {
  private readonly byRoot = new Map<string, T[]>();

  addGivenName(name: string, value: T): void {
    this.add(givenNameForms(name), value);
    append(this.byRoot, name.replace(/и?[яй]$|[аь]$/, ''), value);
  }

  override find(key: string): Reading<T>[] {
    const readings = super.find(key);
    for (let cut = Math.min(key.length - 2, LONGEST_ROOT); cut >= SHORTEST_ROOT; cut--) {
      const values = this.byRoot.get(key.slice(0, cut));
      if (!values || !isPetSuffix(key.slice(cut))) continue;
      for (const value of values) readings.push({ value, kind: 'pet' });
    }
    return readings;
  }
}
