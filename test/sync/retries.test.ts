import { expect, test, vi } from 'vitest';
import { ApiError } from '@/domain/api/errors';
import { DAY, MINUTE } from '@/domain/time/days';
import { Unreachable } from '@/lib/api';
import { retryItem } from '@/lib/sync/outbox';
import { pull } from '@/lib/sync/pull';
import { pushDue } from '@/lib/sync/push';
import { apiOver } from '../simulation/wire';
import { addClient, all, editClient, one, openPractice, outbox, sync, syncAll } from './practice';

async function withQueuedEdit() {
  const practice = await openPractice();
  await editClient(practice.phone, practice.clientId, { alias: 'А.' });
  return practice;
}

test('with no network an item waits and spends no retry', async () => {
  const { server, phone, laptop, clientId } = await withQueuedEdit();
  server.setFault('offline');
  for (let turn = 0; turn < 7; turn++) await expect(pushDue(phone)).rejects.toThrow(Unreachable);
  expect(await outbox(phone)).toMatchObject([{ state: 'pending', attempts: 0 }]);

  server.setFault(null);
  await syncAll(phone, laptop);
  expect(await outbox(phone)).toEqual([]);
  expect(await one(laptop, 'client', clientId)).toMatchObject({ alias: 'А.' });
});

test.each([
  [401, 'unauthorized'],
  [402, 'access_ended'],
  [426, 'upgrade_required'],
  [429],
  [502],
  [503, 'unavailable'],
  [504],
])('a %i leaves the Outbox whole and spends no retry', async (statusCode, error = '') => {
  const { phone } = await withQueuedEdit();
  phone.api = apiOver(async () => ({ statusCode, body: JSON.stringify({ error, message: '' }) }));
  await expect(pushDue(phone)).rejects.toThrow(statusCode < 500 ? ApiError : Unreachable);
  expect(await outbox(phone)).toMatchObject([{ state: 'pending', attempts: 0 }]);
});

test.each([
  [500, 'internal'],
  [409, 'pull_first'],
])('five replies of %i fail an item, with a longer wait after each', async (fault, error) => {
  const { server, phone, laptop, clientId, wait } = await withQueuedEdit();
  phone.random = () => 0.5;
  server.setFault(fault);
  for (const backoff of [1500, 3000, 6000, 12_000]) {
    expect(await pushDue(phone)).toBe(backoff);
    wait(backoff - 1);
    expect(await pushDue(phone)).toBe(1);
    wait(1);
  }
  expect(await pushDue(phone)).toBe(Infinity);
  const [item] = await outbox(phone);
  expect(item).toMatchObject({ state: 'failed', attempts: 5, error });

  server.setFault(null);
  await retryItem(phone, item.id);
  await syncAll(phone, laptop);
  expect(await one(laptop, 'client', clientId)).toMatchObject({ alias: 'А.' });
});

test('a 409 makes the device pull', async () => {
  const { server, phone, laptop } = await withQueuedEdit();
  await addClient(laptop, 'Борис');
  await sync(laptop);
  server.setFault(409);
  await pushDue(phone);
  expect(await all(phone, 'client')).toHaveLength(2);
});

test('changes still arrive while a push is failing', async () => {
  const { phone, laptop, clientId } = await withQueuedEdit();
  vi.spyOn(phone.api, 'push').mockRejectedValue(new ApiError('internal'));
  await pushDue(phone);
  await editClient(laptop, clientId, { status: 'paused' });
  await sync(laptop);
  await pull(phone);
  expect(await one(phone, 'client', clientId)).toMatchObject({ alias: 'А.', status: 'paused' });
});

test('a clock that is set back does not prolong a backoff', async () => {
  const { server, phone } = await withQueuedEdit();
  server.setFault(500);
  await pushDue(phone);
  server.setFault(null);
  phone.skew = -DAY;
  await pushDue(phone);
  expect(await outbox(phone)).toMatchObject([{ state: 'sent' }]);
});

test('an item that was being sent when the app died is sent again', async () => {
  const { phone } = await withQueuedEdit();
  await new Promise((sending) => {
    vi.spyOn(phone.api, 'push').mockImplementationOnce(() => new Promise(() => sending()));
    void pushDue(phone);
  });
  expect(await outbox(phone)).toMatchObject([{ state: 'sending' }]);
  await sync(phone);
  expect(await outbox(phone)).toEqual([]);
});

test('an item whose reply was lost does not take effect again', async () => {
  const { phone, laptop, clientId } = await withQueuedEdit();
  const { push } = phone.api;
  vi.spyOn(phone.api, 'push').mockImplementationOnce((body) =>
    push(body).then(() => Promise.reject(new Unreachable())),
  );
  await expect(pushDue(phone)).rejects.toThrow(Unreachable);
  await editClient(laptop, clientId, { alias: 'позже' });
  await sync(laptop);

  await pushDue(phone);
  await pull(phone);
  expect(await one(phone, 'client', clientId)).toMatchObject({ alias: 'позже' });
});

test('a delayed request cannot land after later work', async () => {
  const { phone, wait } = await withQueuedEdit();
  const push = vi.spyOn(phone.api, 'push').mockRejectedValueOnce(new Unreachable());
  await expect(pushDue(phone)).rejects.toThrow(Unreachable);
  wait(MINUTE);
  await sync(phone);
  await expect(phone.api.push(push.mock.calls[0][0])).rejects.toMatchObject({
    code: 'stale_request',
  });
});
