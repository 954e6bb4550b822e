import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { ApiError } from '@/domain/api/errors';
import { convertedClientId } from '@/domain/ids';
import { DAY } from '@/domain/time/days';
import { search } from '@/lib/queries/search';
import { dispatch } from '@/lib/sync/outbox';
import {
  addInquiry,
  all,
  attach,
  book,
  bookingOf,
  convert,
  editClient,
  openPracticeWithEntry,
  outbox,
  sync,
  syncAll,
  write,
} from './practice';

const RARE_WORD = 'zygomorph';
const erase = (device, id) => dispatch(device, { type: 'client.erase', id });

/** The index leaves out the start that a term shares with the one before it. */
const tablesWithWord = ({ db }) =>
  db.read(async (reader) => {
    const found = [];
    const tables = await reader.all({ sql: "select name from sqlite_schema where type = 'table'" });
    for (const { name } of tables) {
      const cells = (await reader.all({ sql: `select * from ${name}` })).flatMap(Object.values);
      const asBytes = (cell) => Buffer.from(cell instanceof Uint8Array ? cell : String(cell));
      if (cells.some((cell) => asBytes(cell).includes(RARE_WORD.slice(2)))) found.push(name);
    }
    return found;
  });

test('a stale device cannot bring an erased client back', async () => {
  const { phone, laptop, clientId, id, owner, type } = await openPracticeWithEntry();
  await erase(phone, clientId);
  await sync(phone);
  await editClient(laptop, clientId, { alias: 'А.' });
  await type(laptop, 'начало и ещё');
  await write(laptop, randomUUID(), owner, 'новая заметка');
  await attach(laptop, id, owner);
  await book(laptop, [clientId], { title: 'Анна', count: 3 });
  await syncAll(laptop, phone);

  for (const device of [phone, laptop]) {
    for (const kind of ['client', 'entry', 'attachment', 'series'])
      expect(await all(device, kind)).toEqual([]);
  }
  expect(await outbox(laptop)).toEqual([]);
});

test('erased words leave every table, the search index included', async () => {
  const { phone, laptop, clientId, owner, type } = await openPracticeWithEntry();
  await write(phone, randomUUID(), { ...owner, clientId: null }, 'супервизия');
  await type(phone, RARE_WORD);
  await syncAll(phone, laptop);
  expect(await tablesWithWord(laptop)).toEqual(['records', 'search_entry_data']);

  await erase(phone, clientId);
  expect(await tablesWithWord(phone)).toEqual(['shadows']);
  await syncAll(phone, laptop);
  for (const device of [phone, laptop]) {
    expect(await tablesWithWord(device)).toEqual([]);
    const { hits } = await device.db.read((reader) => search(reader, 'супервизия', 5));
    expect(hits.entry).toHaveLength(1);
  }
});

test('a failed save does not keep the words of an erased client', async () => {
  const { phone, laptop, clientId, type } = await openPracticeWithEntry();
  await type(laptop, RARE_WORD);
  vi.spyOn(laptop.api, 'push').mockRejectedValueOnce(new ApiError('too_large'));
  await sync(laptop);
  expect(await outbox(laptop)).toMatchObject([{ state: 'failed' }]);

  await erase(phone, clientId);
  await syncAll(phone, laptop);
  expect(await tablesWithWord(laptop)).toEqual([]);
});

test('nor does a failed first save, whose entry the server never had', async () => {
  const { phone, laptop, clientId, owner } = await openPracticeWithEntry();
  await write(laptop, randomUUID(), owner, RARE_WORD);
  vi.spyOn(laptop.api, 'push').mockRejectedValueOnce(new ApiError('too_large'));
  await sync(laptop);
  await erase(phone, clientId);
  await syncAll(phone, laptop);
  expect(await tablesWithWord(laptop)).toEqual([]);
});

test('an erasure that overtakes the conversion still takes the inquiry', async () => {
  const { phone, laptop, wait, account } = await openPracticeWithEntry();
  const id = await addInquiry(phone);
  wait(15 * DAY);
  await convert(phone, id, bookingOf([convertedClientId(id)]));
  await erase(phone, convertedClientId(id));
  await sync(phone);
  account().accessUntil += 30 * DAY;
  await syncAll(phone, laptop);
  expect(await all(laptop, 'inquiry')).toEqual([]);
});
