import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { convertedClientId, textHash } from '@/domain/ids';
import { DAY, HOUR } from '@/domain/time/days';
import { Unreachable } from '@/lib/api';
import { writeRows } from '@/lib/db/write-rows';
import { dispatch } from '@/lib/sync/outbox';
import { backfillPortion, pull } from '@/lib/sync/pull';
import { pushDue } from '@/lib/sync/push';
import {
  addInquiry,
  all,
  attach,
  bodies,
  book,
  bookingOf,
  calendar,
  convert,
  openPracticeWithEntry,
  sync,
  syncAll,
  write,
} from './practice';

async function afterBackup() {
  const practice = await openPracticeWithEntry();
  const { server, phone, laptop, wait } = practice;
  const first = server.storage.backUp();
  async function restore(backup = first) {
    wait(HOUR);
    await server.storage.restore(backup, server.clock.now);
    await phone.signInAgain();
    await laptop.signInAgain();
  }
  return { ...practice, restore };
}

test('the later lost version comes back, though an earlier one is offered last', async () => {
  const { phone, laptop, type, restore } = await afterBackup();
  await type(phone, 'второе');
  await syncAll(phone, laptop);
  await type(phone, 'третье');
  await sync(phone);
  await restore();
  await syncAll(phone, laptop);
  expect(await bodies(laptop)).toEqual(['третье']);
});

test('a lost row that the server would refuse holds up no other', async () => {
  const { phone, laptop, type, restore } = await afterBackup();
  await type(phone, 'второе');
  await sync(phone);
  const id = randomUUID();
  const data = { id, from: '2200-01-01', to: '2200-01-02', note: '' };
  await phone.db.write((tx) =>
    writeRows(tx, [{ kind: 'timeOff', id, data, revision: Number.MAX_SAFE_INTEGER }]),
  );
  await restore();
  await syncAll(phone, laptop);
  expect(await bodies(laptop)).toEqual(await bodies(phone));
  expect(JSON.stringify(await bodies(laptop))).toContain('второе');
});

test('an item that was accepted but never pulled is sent again', async () => {
  const { phone, laptop, type, restore } = await afterBackup();
  await type(phone, 'второе');
  await pushDue(phone);
  await restore();
  await syncAll(phone, laptop);
  expect(await bodies(laptop)).toEqual(['второе']);
});

test('lost text becomes a copy of text written since the restore', async () => {
  const { phone, laptop, type, restore } = await afterBackup();
  await type(phone, 'до');
  await sync(phone);
  await restore();
  await type(laptop, 'после');
  await syncAll(laptop, phone);
  expect(await bodies(laptop)).toEqual(['до', 'после']);
});

test('a device that comes back late undoes nothing done since', async () => {
  const { phone, laptop, clientId, type, restore } = await afterBackup();
  const target = { id: await book(phone, [clientId]) };
  await dispatch(phone, { type: 'meeting.hold', target, held: true });
  await type(phone, 'с ошибкой');
  await syncAll(phone, laptop);
  await restore();
  await sync(phone);
  await dispatch(phone, { type: 'meeting.hold', target, held: false });
  await type(phone, 'исправлено');
  await syncAll(phone, laptop);
  expect(await bodies(laptop)).toEqual(['исправлено']);
  expect(await calendar(laptop)).toMatchObject([{ status: 'scheduled' }]);
});

test('a lost delete leaves text and files added since in a copy', async () => {
  const { phone, laptop, id, owner, type, restore } = await afterBackup();
  await dispatch(phone, {
    type: 'entry.delete',
    id,
    seenHash: textHash('начало'),
    seenAttachmentIds: [],
  });
  await sync(phone);
  await restore();
  await type(laptop, 'после');
  await attach(laptop, id, owner);
  await syncAll(laptop, phone);
  const entries = await all(phone, 'entry');
  expect(entries).toMatchObject([{ copyOf: id, body: 'после' }]);
  expect(await all(phone, 'attachment')).toMatchObject([{ entryId: entries[0].id }]);
});

test('neither the backup nor a stale device brings back an erased client', async () => {
  const { phone, laptop, clientId, owner, restore } = await afterBackup();
  await write(laptop, randomUUID(), owner, 'после копии');
  await sync(laptop);
  await dispatch(phone, { type: 'client.erase', id: clientId });
  await sync(phone);
  await restore();
  await sync(laptop);
  expect([...(await all(laptop, 'client')), ...(await bodies(laptop))]).toEqual([]);
});

test('rows offered after one restore are offered again after the next', async () => {
  const { server, phone, laptop, type, restore } = await afterBackup();
  await type(phone, 'второе');
  await sync(phone);
  await restore();
  const second = server.storage.backUp();
  const { pull: learnOfLoss } = phone.api;
  vi.spyOn(phone.api, 'pull')
    .mockImplementationOnce(learnOfLoss)
    .mockRejectedValueOnce(new Unreachable());
  await expect(pull(phone)).rejects.toThrow(Unreachable);
  await restore(second);
  await syncAll(phone, laptop);
  expect(await bodies(laptop)).toEqual(['второе']);
});

test('restoring a newer backup after an older one keeps the work of both', async () => {
  const { server, phone, laptop, owner, type, restore } = await afterBackup();
  await type(phone, 'в новой копии');
  await write(phone, randomUUID(), owner, 'другая запись');
  await sync(phone);
  const newer = server.storage.backUp();
  await restore();
  await type(laptop, 'поверх старой');
  await sync(laptop);
  await restore(newer);
  await sync(laptop);
  expect(await bodies(laptop)).toEqual(['в новой копии', 'другая запись', 'поверх старой']);
});

test('an entry that a first sync passed over arrives after a restore', async () => {
  const { phone, addDevice, type, restore } = await afterBackup();
  const tablet = await addDevice();
  await pull(tablet);
  await type(phone, 'второе');
  await sync(phone);
  expect(await backfillPortion(tablet)).toBe(false);
  await restore();
  await tablet.signInAgain();
  await sync(tablet);
  expect(await bodies(tablet)).toEqual(['начало']);
});

test('an inquiry converted to a meeting before a restore and to a series after it stops no one', async () => {
  const { server, phone, laptop, restore } = await afterBackup();
  const id = await addInquiry(phone);
  await syncAll(phone, laptop);
  const backup = server.storage.backUp();
  await convert(phone, id, bookingOf([convertedClientId(id)]));
  await sync(phone);
  await restore(backup);
  await convert(laptop, id, bookingOf([convertedClientId(id)], { count: 2 }));
  await syncAll(laptop, phone);
  expect(await calendar(phone)).toHaveLength(2);
});

test('an account that was never restored takes no offer once its access has ended', async () => {
  const { phone, wait } = await afterBackup();
  wait(15 * DAY);
  await expect(phone.api.offer({ epoch: 0, rows: [] })).rejects.toMatchObject({
    code: 'access_ended',
  });
});
