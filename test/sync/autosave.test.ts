import { expect, test } from 'vitest';
import { Unreachable } from '@/lib/api';
import { pull } from '@/lib/sync/pull';
import { pushDue } from '@/lib/sync/push';
import { all, bodies, openPracticeWithEntry, outbox, sync, syncAll } from './practice';

const queuedBodies = async (device) => (await outbox(device)).map(({ action }) => action.body);

test('unsent saves of one entry merge into one item with the same result', async () => {
  const { phone, laptop, type } = await openPracticeWithEntry();
  for (const body of ['раз', 'раз два', 'раз два три']) await type(phone, body);
  expect(await queuedBodies(phone)).toEqual(['раз два три']);
  const shown = await all(phone, 'entry');
  await syncAll(phone, laptop);
  expect(await all(laptop, 'entry')).toEqual(shown);
});

test('a save that may have reached the server never changes', async () => {
  const { server, phone, laptop, type } = await openPracticeWithEntry();
  await type(phone, 'раз');
  server.setFault('offline');
  await expect(pushDue(phone)).rejects.toThrow(Unreachable);
  await type(phone, 'раз два');
  await type(phone, 'раз два три');
  expect(await queuedBodies(phone)).toEqual(['раз', 'раз два три']);

  server.setFault(null);
  await syncAll(phone, laptop);
  expect(await bodies(laptop)).toEqual(['раз два три']);
});

test('saves go on merging while every try to send them finds no network', async () => {
  const { server, phone, laptop, type } = await openPracticeWithEntry();
  server.setFault('offline');
  for (let length = 1; length <= 10; length++) {
    await type(phone, 'а'.repeat(length));
    await expect(pushDue(phone)).rejects.toThrow(Unreachable);
  }
  expect(await queuedBodies(phone)).toEqual(['а', 'а'.repeat(10)]);

  server.setFault(null);
  await syncAll(phone, laptop);
  expect(await bodies(laptop)).toEqual(['а'.repeat(10)]);
});

test('an entry continued on another device is the same entry', async () => {
  const { phone, laptop, id, type } = await openPracticeWithEntry();
  await type(laptop, 'начало и конец');
  await syncAll(laptop, phone);
  expect(await all(phone, 'entry')).toMatchObject([{ id, body: 'начало и конец', version: 2 }]);
});

test('the same text from two devices is no conflict, and neither is going on from it', async () => {
  const { phone, laptop, type } = await openPracticeWithEntry();
  await type(phone, 'Начало');
  await type(laptop, 'Начало');
  await sync(laptop);
  await pull(phone);
  await type(phone, 'Начало и конец');
  await syncAll(phone, laptop);
  expect(await bodies(laptop)).toEqual(['Начало и конец']);
});

test.each(['начало', ''])('typing that ends back at "%s" syncs as it was shown', async (stored) => {
  const { phone, laptop, type } = await openPracticeWithEntry();
  await type(phone, 'другое');
  await sync(phone);
  await type(phone, stored);
  await pushDue(phone);
  await type(phone, 'начало и', { body: 'начало', version: 1 });
  await type(phone, stored);
  const shown = await all(phone, 'entry');
  await syncAll(phone, laptop);
  expect(await all(laptop, 'entry')).toEqual(shown);
});
