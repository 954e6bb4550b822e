import { live } from './rows';

export const wordsIn = (text) => text.match(/\bword\d+x/g) ?? [];

/** Every save adds a word that no other has, so each piece of text can be followed to the end. */
export class Words {
  /** Where each word was saved. */
  saved = new Map();
  /** Removed by someone who saw them, or given up with the last place that had them. */
  released = new Set();
  #count = 0;

  fresh = () => `word${++this.#count}x`;

  release(text) {
    for (const word of wordsIn(text)) this.released.add(word);
  }
}

function wordsKeptAnywhere({ accounts, phones }) {
  const stores = [...accounts.map(({ rows }) => rows), ...phones.map(({ view }) => view.held)];
  const queued = phones.flatMap(({ view }) => view.outbox.map(({ action }) => action));
  const texts = [...stores.flatMap((rows) => live(rows, 'entry')), ...queued];
  return new Set(texts.flatMap(({ body = '' }) => wordsIn(body)));
}

/** A discard, a sign-out and a restore may lose the words that they take the last copy of. */
export async function givingUpWords(world, act) {
  const before = wordsKeptAnywhere(world);
  await act();
  const after = wordsKeptAnywhere(world);
  for (const word of before) if (!after.has(word)) world.words.released.add(word);
}
