import { isEverydayWord, isFunctionWord, isRole } from '../language/context';
import { CASE_ENDINGS, LONGEST_ENDING, nounForms, surnameForms } from '../language/declension';
import { findGivenNames, findNominatives } from '../language/given-names';
import { append, lazy } from '../language/lexicon';
import { NameLexicon } from '../language/name-lexicon';
import { endsLikePatronymic, endsLikeRussianSurname, isSurname } from '../language/name-shapes';
import { stemSoundsOf } from '../language/transliteration';
import { isLatin, splitWords, type Word } from '../language/words';
import type { Person } from '../types';

/**
 * How a word matches a card, closest first: it is a case of a word on the card, another form of
 * that name («Аня», «Анин»), or only sounds like it in the other alphabet.
 */
const CLOSENESS = ['literal', 'derived', 'sound'] as const;
export type CardMatch = { person: number; closeness: (typeof CLOSENESS)[number] };

type CardWord = { key: string; person: number };

/** A card may say «Анна (мама Пети)», and an alias may hold a name among ordinary words. */
function nameWordsOf({ name, alias }: Person): Word[] {
  const isRemark = ({ key, letterCase }: Word) =>
    letterCase === 'lower' && (isFunctionWord(key) || isRole(key));
  const isName = ({ key, letterCase }: Word) =>
    key.length === 1
      ? letterCase !== 'lower'
      : !isEverydayWord(key) && (findNominatives(key).length > 0 || isSurname(key));
  return [
    ...splitWords(name).filter((word) => !isRemark(word)),
    ...splitWords(alias ?? '').filter(isName),
  ];
}

/** «Сергеевич» is spoken «Сергеич», and «Ивановна» «Иванна». */
const spokenPatronymic = (key: string) =>
  key
    .replace(/ович$/, 'ыч')
    .replace(/ь?евич$/, 'ич')
    .replace(/еевна$/, 'евна')
    .replace(/новна$/, 'нна');

function indexBySound(words: readonly CardWord[]): Map<string, number[]> {
  const people = new Map<string, number[]>();
  for (const { key, person } of words) {
    for (const sound of stemSoundsOf(key)) if (sound.length > 1) append(people, sound, person);
  }
  return people;
}

function possibleStems(key: string): string[] {
  return Array.from({ length: LONGEST_ENDING + 1 }, (_, length) => key.length - length)
    .filter((cut) => cut > 1 && CASE_ENDINGS.has(key.slice(cut)))
    .map((cut) => key.slice(0, cut));
}

/** The names on people's cards, indexed by every form that a note may use. */
export class Cards {
  private readonly forms = new NameLexicon<number>();
  private readonly byFullName = new Map<string, number[]>();
  private readonly initials: string[][] = [];
  private readonly latinWords: CardWord[] = [];
  private readonly cyrillicWords: CardWord[] = [];
  private readonly latinBySound = lazy(() => indexBySound(this.latinWords));
  private readonly cyrillicBySound = lazy(() => indexBySound(this.cyrillicWords));

  constructor(people: readonly Person[]) {
    people.forEach((card, person) => {
      const keys = nameWordsOf(card).map(({ key }) => key);
      for (const key of keys) if (key.length > 1) this.add({ key, person });
      this.initials.push(keys.map((key) => key.charAt(0)));
    });
  }

  /** The people whom a folded word may name, the closest match first. */
  find(key: string): CardMatch[] {
    const matches: CardMatch[] = [];
    for (const { value: person, kind } of this.forms.find(key)) {
      matches.push({ person, closeness: kind === 'case' ? 'literal' : 'derived' });
    }
    for (const { value } of findGivenNames(key)) {
      for (const person of this.byFullName.get(value.fullName) ?? []) {
        matches.push({ person, closeness: 'derived' });
      }
    }
    for (const person of this.soundingLike(key)) matches.push({ person, closeness: 'sound' });
    return matches.sort((a, b) => CLOSENESS.indexOf(a.closeness) - CLOSENESS.indexOf(b.closeness));
  }

  /** Whether each letter, in any order, opens a word of its own on the person's card. */
  hasInitials(person: number, letters: string): boolean {
    const initials = this.initials[person] ?? [];
    return initials.reduce((rest, initial) => rest.replace(initial, ''), letters) === '';
  }

  private add({ key, person }: CardWord): void {
    (isLatin(key) ? this.latinWords : this.cyrillicWords).push({ key, person });

    // The order of words on a card is free, so an unknown word is declined both ways.
    const knownNames = findNominatives(key);
    for (const { fullName } of knownNames) append(this.byFullName, fullName, person);
    if (knownNames.length > 0) {
      this.forms.addGivenName(key, person);
    } else if (endsLikePatronymic(key)) {
      this.forms.add([...nounForms(key), ...nounForms(spokenPatronymic(key))], person);
    } else if (endsLikeRussianSurname(key)) {
      this.forms.add([...surnameForms(key), ...nounForms(key)], person);
    } else {
      this.forms.add(surnameForms(key), person);
      this.forms.addGivenName(key, person);
      // A card that says «Катюша» is a Екатерина's.
      for (const { value, kind } of findGivenNames(key)) {
        if (kind === 'pet') append(this.byFullName, value.fullName, person);
      }
    }
  }

  private soundingLike(key: string): number[] {
    const lookUp = (index: Map<string, number[]>, stems: string[]) =>
      index.size === 0
        ? []
        : stems.flatMap(stemSoundsOf).flatMap((sound) => index.get(sound) ?? []);
    return isLatin(key)
      ? [...lookUp(this.cyrillicBySound(), [key]), ...lookUp(this.latinBySound(), [key])]
      : lookUp(this.latinBySound(), possibleStems(key));
  }
}
