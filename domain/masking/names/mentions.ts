import type { Word } from '../language/words';
import type { Finding } from '../types';
import type { Cards } from './cards';
import { namePartBefore } from './initials';
import type { FactsOf } from './word-facts';

const MOST_WORDS_IN_NAME = 6;

/** Neighbouring words that name one person, and the listed people who fit all of them. */
type Mention = { first: Word; last: Word; words: Word[]; candidates: readonly number[] };

function common(people: readonly number[], others: readonly number[]): number[] {
  const otherSet = new Set(others);
  return people.filter((person) => otherSet.has(person));
}

function groupIntoMentions(nameWords: readonly Word[], factsOf: FactsOf): Mention[] {
  const mentions: Mention[] = [];
  const hasRoomFor = ({ last, words }: Mention, word: Word) => {
    if (namePartBefore(word) !== last || words.length === MOST_WORDS_IN_NAME) return false;
    const { part } = factsOf(word);
    const isUnknown = (other: Word) =>
      !factsOf(other).knownAs && factsOf(other).matches.length === 0;
    if (isUnknown(last) && isUnknown(word)) return true;
    const isHyphenated = /^[^\s.]$/.test(word.gapBefore);
    return (
      part === 'initial' || isHyphenated || words.every((other) => factsOf(other).part !== part)
    );
  };

  for (const word of nameWords) {
    const people = factsOf(word).matches.map(({ person }) => person);
    const open = mentions[mentions.length - 1];
    const shared =
      open && namePartBefore(word) === open.last ? common(open.candidates, people) : [];
    if (open && (shared.length > 0 || hasRoomFor(open, word))) {
      // Cards often lack the patronymic, but another given name or surname means another person.
      const tellsNothing = (other: Word) => ['initial', 'patronymic'].includes(factsOf(other).part);
      if (shared.length > 0) open.candidates = shared;
      else if (!tellsNothing(word)) open.candidates = open.words.every(tellsNothing) ? people : [];
      open.words.push(word);
      open.last = word;
    } else {
      mentions.push({ first: word, last: word, words: [word], candidates: people });
    }
  }
  return mentions;
}

/** Gives each mention its person, so that «Анна Иванова» and «Ане» share a token. */
export function identifyPeople(
  nameWords: readonly Word[],
  factsOf: FactsOf,
  cards: Cards,
  ownCount: number,
): Finding[] {
  const mentioned = new Set(Array.from({ length: ownCount }, (_, person) => person));

  function listedPersonIn({ words, candidates }: Mention): number | undefined {
    if (candidates.length > 0)
      return candidates.find((person) => mentioned.has(person)) ?? candidates[0];
    const letters = words.map(({ key }) => key).join('');
    const isInitials =
      letters.length <= 3 &&
      words.every((word) => word.key.length === 1 || word.letterCase === 'upper');
    return isInitials
      ? [...mentioned].find((person) => cards.hasInitials(person, letters))
      : undefined;
  }

  return groupIntoMentions(nameWords, factsOf).map((mention) => {
    const { first, last } = mention;
    const endsInDottedInitial = last.key.length === 1 && last.gapAfter.startsWith('.');
    const range = { start: first.start, end: last.end + (endsInDottedInitial ? 1 : 0) };
    const person = listedPersonIn(mention);
    if (person === undefined) {
      const lemmas = mention.words.map((word) => factsOf(word).lemma);
      return { ...range, kind: 'stranger', identity: lemmas.sort().join(' ') };
    }
    mentioned.add(person);
    return { ...range, kind: 'listed', identity: String(person) };
  });
}
