import { expect, test, vi } from 'vitest';
import { memoryDriver } from '@/test/support/device';
import { Database, StoreTooNew } from './database';
import { statements } from './driver';

const FIRST = ['create table notes (text text not null)'];
const SECOND = ['alter table notes add column tag text'];

/** Closing leaves the store in memory, as it would leave a file. */
const newStore = async () => ({ ...(await memoryDriver()), close: vi.fn(async () => {}) });
const addNote = (tx, text) =>
  tx.run({ sql: 'insert into notes (text) values (?)', parameters: [text] });
const notesOf = (reader) => reader.all({ sql: 'select * from notes' });

async function withOneNote() {
  const store = await newStore();
  const db = await Database.open(store, [FIRST]);
  await db.write(async (tx) => addNote(tx, 'kept'));
  return { store, db };
}

test('an older store is migrated with its rows', async () => {
  const { store } = await withOneNote();
  const db = await Database.open(store, [FIRST, SECOND]);
  expect(await db.read(notesOf)).toEqual([{ text: 'kept', tag: null }]);
});

test('a failed migration leaves nothing of itself', async () => {
  const { store } = await withOneNote();
  await expect(
    Database.open(store, [FIRST, SECOND, ['delete from notes', 'not sql']]),
  ).rejects.toThrow('syntax error');
  expect(store.close).toHaveBeenCalled();
  expect(await store.run(statements('pragma user_version'))).toEqual([[{ user_version: 1 }]]);
  expect(await store.run(statements('select * from notes'))).toEqual([[{ text: 'kept' }]]);
});

test('a store of a newer format is refused and left as it is', async () => {
  const { store } = await withOneNote();
  await Database.open(store, [FIRST, SECOND]);
  await expect(Database.open(store, [FIRST])).rejects.toThrow(StoreTooNew);
  expect(await store.run(statements('pragma user_version'))).toEqual([[{ user_version: 2 }]]);
});

test.each([
  ['a statement fails', async (tx) => addNote(tx, null)],
  ['the work throws', (tx) => notesOf(tx).then(() => Promise.reject(new Error('failed')))],
  [
    'a write that was sent ahead fails',
    async (tx) => {
      addNote(tx, null);
      await tx.sendAhead();
      addNote(tx, 'after');
    },
  ],
  [
    'the work swallows a failure',
    async (tx) => {
      addNote(tx, null);
      await notesOf(tx).catch(() => {});
    },
  ],
])('a write rolls back and tells no listener when %s', async (_, fail) => {
  const { db } = await withOneNote();
  const listener = vi.fn();
  db.onChange(listener);
  const writing = db.write(async (tx) => {
    addNote(tx, 'half');
    await fail(tx);
  });
  await expect(writing).rejects.toThrow('failed');
  expect(listener).not.toHaveBeenCalled();

  await db.write(async (tx) => addNote(tx, 'next'));
  expect(await db.read(notesOf)).toEqual([{ text: 'kept' }, { text: 'next' }]);
  expect(listener).toHaveBeenCalledOnce();
});

test('work that outlives its failed write can change nothing', async () => {
  const { db } = await withOneNote();
  let leftOver;
  const writing = db.write(async (tx) => {
    leftOver = tx;
    await notesOf(tx);
    throw new Error('failed');
  });
  await expect(writing).rejects.toThrow('failed');
  addNote(leftOver, 'late');
  await expect(notesOf(leftOver)).rejects.toThrow('ended');
  expect(await db.read(notesOf)).toEqual([{ text: 'kept' }]);
});

test('a reader never sees half of a write', async () => {
  const { db } = await withOneNote();
  let reading;
  await db.write(async (tx) => {
    addNote(tx, 'one');
    await notesOf(tx);
    reading = db.read(notesOf);
    await notesOf(tx);
    addNote(tx, 'two');
  });
  expect(await reading).toHaveLength(3);
});

test('reads that are asked for together share a call, and each gets its own rows', async () => {
  const { store, db } = await withOneNote();
  const run = vi.spyOn(store, 'run');
  const answers = await db.read((reader) =>
    Promise.all([notesOf(reader), reader.first({ sql: 'select 2 as two' })]),
  );
  expect(answers).toEqual([[{ text: 'kept' }], { two: 2 }]);
  expect(run).toHaveBeenCalledOnce();
});

test('a rehearsal reports a write and keeps none of it', async () => {
  const { db } = await withOneNote();
  const seen = await db.rehearse((tx) => {
    addNote(tx, 'tried');
    return notesOf(tx);
  });
  expect(seen).toHaveLength(2);
  expect(await db.read(notesOf)).toHaveLength(1);
});

test('closing finishes the writes already asked for and refuses later ones', async () => {
  const { store, db } = await withOneNote();
  void db.write(async (tx) => addNote(tx, 'last'));
  await db.close();
  const [notes] = await store.run(statements('select * from notes'));
  expect(notes).toHaveLength(2);
  await expect(db.write(async (tx) => addNote(tx, 'late'))).rejects.toThrow('closed');
});
