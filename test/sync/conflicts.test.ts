import { expect, test } from 'vitest';
import { summaryId, textHash } from '@/domain/ids';
import { DAY } from '@/domain/time/days';
import { dispatch } from '@/lib/sync/outbox';
import {
  all,
  attach,
  bodies,
  editClient,
  one,
  openPractice,
  openPracticeWithEntry,
  sync,
  syncAll,
  write,
} from './practice';

const copies = async (device) => (await all(device, 'entry')).filter(({ copyOf }) => copyOf);
const deleteEntry = (device, id, seen) =>
  dispatch(device, { type: 'entry.delete', id, seenHash: textHash(seen), seenAttachmentIds: [] });

async function inConflict() {
  const practice = await openPracticeWithEntry();
  await practice.type(practice.phone, 'раньше');
  await practice.type(practice.laptop, 'позже');
  return practice;
}

test('changes to different fields both survive, and on one field the last arrival wins', async () => {
  const { phone, laptop, clientId } = await openPractice();
  await editClient(laptop, clientId, { name: 'Анна К.', status: 'paused' });
  await editClient(phone, clientId, { name: 'Анна Т.', alias: 'А.' });
  await syncAll(phone, laptop);
  expect(await one(phone, 'client', clientId)).toMatchObject({
    name: 'Анна К.',
    alias: 'А.',
    status: 'paused',
  });
});

test('a patch from an older app keeps a field that it does not know', async () => {
  const { server, phone, laptop, clientId, account } = await openPractice();
  server.storage.practiceOf(account().id).rows.get(clientId).data.birthday = '1990-05-01';
  await editClient(phone, clientId, { alias: 'А.' });
  await syncAll(phone, laptop);
  expect(await one(laptop, 'client', clientId)).toMatchObject({
    alias: 'А.',
    birthday: '1990-05-01',
  });
});

test.each([
  ['phone', 'laptop'],
  ['laptop', 'phone'],
])(
  'the later edit stays and the other is a linked copy when the %s syncs first',
  async (first, second) => {
    const { id, ...devices } = await inConflict();
    await syncAll(devices[first], devices[second]);
    for (const device of [devices.phone, devices.laptop]) {
      expect(await one(device, 'entry', id)).toMatchObject({ body: 'позже' });
      expect(await copies(device)).toMatchObject([{ copyOf: id, body: 'раньше' }]);
    }
  },
);

test('a wrong clock does not decide which edit is the later', async () => {
  const { phone, laptop, id, type } = await openPracticeWithEntry();
  [phone.skew, laptop.skew] = [DAY, -DAY];
  await syncAll(phone, laptop);
  await type(phone, 'раньше');
  await type(laptop, 'позже');
  await syncAll(laptop, phone);
  expect(await one(phone, 'entry', id)).toMatchObject({ body: 'позже' });
});

test('typing on after a lost conflict goes into the same copy', async () => {
  const { phone, laptop, id, type } = await inConflict();
  await syncAll(phone, laptop);
  await type(phone, 'раньше и ещё', { body: 'раньше', version: 2 });
  await type(phone, 'раньше и ещё немного', { body: 'раньше и ещё', version: 3 });
  await syncAll(phone, laptop);
  expect(await one(laptop, 'entry', id)).toMatchObject({ body: 'позже' });
  expect(await copies(laptop)).toMatchObject([{ body: 'раньше и ещё немного' }]);
});

test.each([
  ['original', 'раньше', ['позже']],
  ['copy', 'позже', ['раньше']],
  ['copy', 'что-то старое', ['позже', 'раньше']],
])('keeping the %s over "%s" leaves %j', async (keep, dropped, left) => {
  const { phone, laptop } = await inConflict();
  await syncAll(phone, laptop);
  const [{ id: copyId }] = await copies(phone);
  await dispatch(phone, { type: 'entry.resolve', copyId, keep, droppedHash: textHash(dropped) });
  await syncAll(phone, laptop);
  expect(await bodies(laptop)).toEqual(left);
  expect(await copies(laptop)).toEqual([]);
});

test('a delete of text that she saw leaves nothing', async () => {
  const { phone, laptop, id } = await openPracticeWithEntry();
  await deleteEntry(phone, id, 'начало');
  await syncAll(phone, laptop);
  expect(await bodies(laptop)).toEqual([]);
});

test.each([
  ['phone', 'laptop'],
  ['laptop', 'phone'],
])(
  'text that the deleter never saw becomes a copy when the %s syncs first',
  async (first, second) => {
    const { id, type, ...devices } = await openPracticeWithEntry();
    await type(devices.laptop, 'начало и новое');
    await deleteEntry(devices.phone, id, 'начало');
    await syncAll(devices[first], devices[second]);
    expect(await all(devices.phone, 'entry')).toMatchObject([
      { copyOf: id, body: 'начало и новое' },
    ]);
  },
);

test.each([
  ['phone', 'laptop'],
  ['laptop', 'phone'],
])(
  'a file that the deleter never saw moves to a copy when the %s syncs first',
  async (first, second) => {
    const { id, owner, ...devices } = await openPracticeWithEntry();
    await attach(devices.laptop, id, owner);
    await deleteEntry(devices.phone, id, 'начало');
    await syncAll(devices[first], devices[second]);
    const [copy] = await copies(devices.phone);
    expect(await all(devices.phone, 'attachment')).toMatchObject([{ entryId: copy.id }]);
  },
);

test('a pinned summary can be written again after it was deleted', async () => {
  const { phone, clientId, owner } = await openPractice();
  const id = summaryId(clientId);
  await write(phone, id, owner, 'старое');
  await deleteEntry(phone, id, 'старое');
  expect(await bodies(phone)).toEqual(['']);
  await write(phone, id, owner, 'новое');
  await sync(phone);
  expect(await all(phone, 'entry')).toMatchObject([{ id, isSummary: true, body: 'новое' }]);
});
