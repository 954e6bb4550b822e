import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { convertedClientId, summaryId } from '@/domain/ids';
import { Unreachable } from '@/lib/api';
import { readLocals } from '@/lib/db/locals';
import { backfillPortion, pull } from '@/lib/sync/pull';
import { pushDue } from '@/lib/sync/push';
import {
  addClient,
  addInquiry,
  all,
  bodies,
  bookingOf,
  convert,
  one,
  openPractice,
  sync,
  syncAll,
  write,
} from './practice';

const progressOf = async ({ db }) =>
  (await db.read((reader) => readLocals(reader, 'backfill'))).backfill;

async function duringFirstSync() {
  const practice = await openPractice({ pageRows: 2 });
  const { phone, clientId, owner } = practice;
  await write(phone, summaryId(clientId), owner, '1');
  for (const body of ['2', '3', '4', '5']) await write(phone, randomUUID(), owner, body);
  await sync(phone);
  const tablet = await practice.addDevice();
  await pull(tablet);
  return { ...practice, tablet };
}

test('a first sync brings the cards first, then the journal from the newest, and resumes', async () => {
  const { server, tablet } = await duringFirstSync();
  expect(await all(tablet, 'client')).toHaveLength(1);
  expect(await bodies(tablet)).toEqual([]);

  await backfillPortion(tablet);
  server.setFault('offline');
  await expect(backfillPortion(tablet)).rejects.toThrow(Unreachable);
  expect(await bodies(tablet)).toEqual(['4', '5']);
  expect(await progressOf(tablet)).toMatchObject({ done: 2, left: 3 });

  server.setFault(null);
  expect([await backfillPortion(tablet), await backfillPortion(tablet)]).toEqual([true, false]);
  expect(await bodies(tablet)).toEqual(['1', '2', '3', '4', '5']);
  expect(await progressOf(tablet)).toBeNull();
});

test('a journal of many pages arrives whole in no more than twenty commits', async () => {
  const { phone, owner, addDevice } = await openPractice({ pageRows: 2 });
  const written = Array.from({ length: 101 }, (_, index) => String(index + 100));
  for (const body of written) await write(phone, randomUUID(), owner, body);
  await sync(phone);
  const tablet = await addDevice();
  await pull(tablet);

  let commits = 1;
  while (await backfillPortion(tablet)) commits++;
  expect(commits).toBeLessThanOrEqual(20);
  expect(await bodies(tablet)).toEqual(written);
});

test('a note written during a first sync is sent at once', async () => {
  const { phone, tablet, owner } = await duringFirstSync();
  await write(tablet, randomUUID(), owner, '6');
  await pushDue(tablet);
  await pull(phone);
  expect(await bodies(phone)).toContain('6');
});

test('writing in an entry that has not arrived yet loses neither text', async () => {
  const { phone, tablet, clientId, owner } = await duringFirstSync();
  await write(tablet, summaryId(clientId), owner, '6');
  await syncAll(tablet, phone);
  expect(await bodies(tablet)).toEqual(['1', '2', '3', '4', '5', '6']);
});

test('a slow page of the journal does not replace a newer version', async () => {
  const { phone, tablet, owner } = await duringFirstSync();
  const slowPage = await tablet.api.pullJournal((await progressOf(tablet)).upTo);
  const [{ id }] = slowPage.rows;
  await write(phone, id, owner, 'новее');
  await sync(phone);
  await pull(tablet);
  vi.spyOn(tablet.api, 'pullJournal').mockResolvedValueOnce(slowPage);
  await backfillPortion(tablet);
  expect(await one(tablet, 'entry', id)).toMatchObject({ body: 'новее' });
});

test('a pull that breaks off between pages shows no half of an action', async () => {
  const { phone, laptop } = await openPractice({ pageRows: 2 });
  const id = await addInquiry(phone);
  await convert(phone, id, bookingOf([convertedClientId(id)]));
  await sync(phone);

  const { pull: firstPage } = laptop.api;
  vi.spyOn(laptop.api, 'pull')
    .mockImplementationOnce(firstPage)
    .mockRejectedValueOnce(new Unreachable());
  await expect(pull(laptop)).rejects.toThrow(Unreachable);
  expect(await all(laptop, 'client')).toHaveLength(1);
  await pull(laptop);
  expect(await all(laptop, 'client')).toHaveLength(2);
});

test('a long poll is woken by a change on another device', async () => {
  const { phone, laptop } = await openPractice();
  const polling = pull(laptop, { wait: 25 });
  await addClient(phone, 'Борис');
  await sync(phone);
  await polling;
  expect(await all(laptop, 'client')).toHaveLength(2);
});
