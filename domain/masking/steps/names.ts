import { wordAfter, wordBefore, type Word } from '../language/words';
import { Cards } from '../names/cards';
import { findInitials } from '../names/initials';
import { isKnownName } from '../names/known-names';
import { identifyPeople } from '../names/mentions';
import { continuesName, isUnknownName } from '../names/unknown-names';
import { wordFacts, type FactsOf } from '../names/word-facts';
import type { Finding, Note } from '../types';

function addNeighbours(names: Set<Word>, factsOf: FactsOf): void {
  // A set's iterator also visits what is added on the way, so a name grows word by word.
  for (const name of names) {
    for (const word of [wordBefore(name), wordAfter(name)]) {
      if (word && !names.has(word) && continuesName(word, factsOf(word), name, factsOf(name)))
        names.add(word);
    }
  }
}

/** The names of listed people and of strangers. */
export function findNames({ words, people, ownCount }: Note): Finding[] {
  const cards = new Cards(people);
  const factsOf = wordFacts(cards, ownCount);
  const ownPeople = people.slice(0, ownCount);
  const areOwnInitials = (letters: string) =>
    ownPeople.some((_, person) => cards.hasInitials(person, letters));

  const names = new Set(
    words.filter((word) => isKnownName(word, factsOf(word)) || isUnknownName(word, factsOf(word))),
  );
  addNeighbours(names, factsOf);
  for (const initial of findInitials(words, { names, areOwnInitials })) names.add(initial);

  return identifyPeople(
    words.filter((word) => names.has(word)),
    factsOf,
    cards,
    ownCount,
  );
}
