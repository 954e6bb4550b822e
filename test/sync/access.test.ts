import { expect, test } from 'vitest';
import { DAY } from '@/domain/time/days';
import { dispatch } from '@/lib/sync/outbox';
import { pushDue } from '@/lib/sync/push';
import { all, bodies, openPracticeWithEntry, outbox, syncAll } from './practice';

const PAST_THE_TRIAL = 15 * DAY;
const YEAR = 365 * DAY;

test('text from before access ended is accepted, and later text waits for a purchase', async () => {
  const { phone, laptop, type, wait, account } = await openPracticeWithEntry();
  await type(phone, 'до конца');
  wait(PAST_THE_TRIAL);
  await type(phone, 'до конца и после');
  await syncAll(phone, laptop);
  expect(await bodies(laptop)).toEqual(['до конца']);
  expect(await outbox(phone)).toMatchObject([{ state: 'pending', attempts: 0 }]);

  account().accessUntil += 30 * DAY;
  await syncAll(phone, laptop);
  expect(await bodies(laptop)).toEqual(['до конца и после']);
});

test('a device that has not heard of an early end learns of it and stops asking', async () => {
  const { server, phone, type, account } = await openPracticeWithEntry();
  account().accessUntil = server.clock.now;
  await type(phone, 'после');
  await expect(pushDue(phone)).rejects.toMatchObject({ code: 'access_ended' });
  expect(await pushDue(phone)).toBe(Infinity);
  expect(await outbox(phone)).toMatchObject([{ state: 'pending', attempts: 0 }]);
});

test('erasing works after access has ended, even behind an edit that waits', async () => {
  const { phone, laptop, clientId, type, wait } = await openPracticeWithEntry();
  wait(PAST_THE_TRIAL);
  await type(phone, 'после');
  await dispatch(phone, { type: 'client.erase', id: clientId });
  await syncAll(phone, laptop);
  expect(await all(laptop, 'client')).toEqual([]);
  expect(await bodies(phone)).toEqual([]);
});

test.each([1, 200, -200])(
  'text dated by a clock that is %i years out still syncs',
  async (years) => {
    const { phone, laptop, type } = await openPracticeWithEntry();
    phone.skew = years * YEAR;
    await type(phone, 'не в своё время');
    await syncAll(phone, laptop);
    expect(await bodies(laptop)).toEqual(['не в своё время']);
  },
);
