import { expect, test } from 'vitest';
import { derivedId } from '@/domain/ids';
import { rowOf } from '@/domain/records';
import { DAY } from '@/domain/time/days';
import { newStoredPractice } from '@/test/domain/stored-practice';
import { search } from '../queries/search';
import { PLACES_A_DAY } from './placing';
import { readRecords } from './records';
import { writeRows } from './write-rows';

const TODAY = Date.parse('2027-03-01');

const note = (body, createdAt = TODAY) =>
  rowOf('entry', { id: derivedId(body), body, tags: [], copyOf: null, createdAt });

async function newStore() {
  const { db, read } = await newStoredPractice();
  return {
    write: (...rows) => db.write((tx) => writeRows(tx, rows)),
    stored: async () => (await read(readRecords, 'entry')).map(({ body }) => body),
    found: async (typed) =>
      (await read(search, typed, 1000)).hits.entry.map(({ record }) => record.body),
  };
}

test('a day with more rows than places loses none, and leaves the next day alone', async () => {
  const { write, stored, found } = await newStore();
  const bodies = Array.from({ length: PLACES_A_DAY + 50 }, (_, index) => `заметка ${index}`);
  await write(note('заметка завтра', TODAY + DAY));
  await write(...bodies.slice(0, -10).map((body) => note(body)));
  for (const body of bodies.slice(-10)) await write(note(body));

  const all = [...bodies, 'заметка завтра'].sort();
  expect((await stored()).sort()).toEqual(all);
  expect((await found('заметка')).sort()).toEqual(all);
});

test('search gives the newest first, in whatever order the rows came', async () => {
  const { write, found } = await newStore();
  await write(note('сон вчера', TODAY - DAY), note('сон в 2099', Date.parse('2099-12-31')));
  await write(note('сон утром'), note('сон в 1990', Date.parse('1990-01-01')));
  await write(note('сон днём'));
  expect(await found('сон')).toEqual([
    'сон в 2099',
    'сон днём',
    'сон утром',
    'сон вчера',
    'сон в 1990',
  ]);
});

test('a row that takes a vacated place is not found by the words of the last one there', async () => {
  const { write, found } = await newStore();
  await write(note('тревога'));
  await write({ ...note('тревога'), data: null, absent: true });
  await write(note('радость'));
  expect([await found('тревога'), await found('радость')]).toEqual([[], ['радость']]);
});
