import { expect, test } from 'vitest';
import { actionTypes } from '@/domain/actions';
import { simulate } from './simulate';

const seeds = (count) => Array.from({ length: count }, (_, index) => index + 1);
const slow = { timeout: 300_000 };

test.each(seeds(36))('seed %i keeps every invariant', async (seed) => {
  expect((await simulate(seed)).failure).toBeNull();
});

test('a seed replays exactly', async () => {
  const fingerprints = [];
  for (const seed of [7, 8, 7]) fingerprints.push((await simulate(seed)).fingerprint);
  expect(fingerprints[2]).toBe(fingerprints[0]);
  expect(fingerprints[1]).not.toBe(fingerprints[0]);
});

test('every kind of action gets to change something', slow, async () => {
  let unseen = actionTypes;
  for (const seed of seeds(300)) {
    const { tally } = await simulate(seed);
    unseen = unseen.filter((type) => !tally[type]);
    if (!unseen.length) break;
  }
  expect(unseen).toEqual([]);
});

test.each([
  ['receipts', 'itemsTakeEffectOnceAndInOrder'],
  ['patches', 'onlyRealConflictsCostAnything'],
  ['base-hash', 'savedTextSurvives'],
])('without %s, %s fails', slow, async (without, invariant) => {
  let failure;
  for (const seed of seeds(300)) failure ??= (await simulate(seed, { without })).failure;
  expect(failure?.message).toContain(invariant);
});
