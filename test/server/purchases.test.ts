import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { DAY } from '@/domain/time/days';
import { collectGoogleRefunds } from '@/server/purchases/purchases';
import { createAppStore } from '@/server/purchases/stores/app-store';
import { createGooglePlay } from '@/server/purchases/stores/google-play';
import { createAppStoreSigner } from '../stores/app-store-signer';
import { startGooglePlayServer } from '../stores/google-play-server';
import { startTestServer } from '../support/server';
import { appStoreReceipt, notifyAsAppStore } from './support/app-store';
import { openPractice, outcomeOf } from './support/practice';

const apple = createAppStoreSigner();
let server, google, extraStores, practice;
beforeAll(async () => {
  google = await startGooglePlayServer();
  extraStores = {
    app_store: createAppStore(apple.options),
    google_play: createGooglePlay(google.options),
  };
  server = await startTestServer({}, { extraStores });
});
beforeEach(async () => {
  server.clock.offset = Date.parse('2025-01-01T12:00Z') - Date.now();
  practice = await openPractice(server);
});
afterAll(() => server.stop().finally(google.close));

const fromGoogle = (productId, fields) => ({
  store: 'google_play',
  productId,
  receipt: google.buy(productId, fields),
});
const redeem = async (receipt, buyer = practice) => outcomeOf(buyer.api.redeem(await receipt));
const lastDay = async () =>
  new Date((await practice.account()).accessUntil).toISOString().slice(0, 10);
const purchased = async () => (await practice.account()).creditsPurchased;

test.each([
  ['access_1_month', '2025-02-15'],
  ['access_6_months', '2025-07-15'],
  ['access_12_months', '2026-01-15'],
])('%s is added to the end of the trial', async (productId, day) => {
  const { user } = await practice.api.redeem(await appStoreReceipt(apple, productId));
  expect(user).toEqual(await practice.account());
  expect(await lastDay()).toBe(day);
});

test('once access has ended, a period counts from now', async () => {
  server.clock.offset += 40 * DAY;
  await redeem(appStoreReceipt(apple, 'access_1_month'));
  expect(await lastDay()).toBe('2025-03-10');
});

test('a receipt counts once and for one account', async () => {
  const receipt = await appStoreReceipt(apple, 'credits_30');
  const outcomes = await Promise.all(Array.from({ length: 4 }, () => redeem(receipt)));
  expect(outcomes.sort()).toEqual(['accepted', ...Array(3).fill('receipt_used')]);
  expect(await redeem(receipt, await openPractice(server))).toBe('receipt_foreign');
  expect([await purchased(), await lastDay()]).toEqual([30, '2025-01-15']);
});

test('a bad receipt gets its reason and grants nothing', async () => {
  const pack = (fields) => appStoreReceipt(apple, 'credits_30', fields);
  for (const [receipt, reason] of [
    [{ ...(await pack()), receipt: 'a.b.c' }, 'receipt_invalid'],
    [{ ...(await pack()), productId: 'access_12_months' }, 'receipt_invalid'],
    [{ ...(await pack()), store: 'constructor' }, 'receipt_invalid'],
    [appStoreReceipt(createAppStoreSigner(), 'credits_30'), 'receipt_invalid'],
    [pack({ environment: 'Sandbox' }), 'receipt_invalid'],
    [pack({ appAccountToken: randomUUID() }), 'receipt_foreign'],
    [pack({ revocationDate: Date.now() }), 'receipt_refunded'],
    [fromGoogle('credits_30', { purchaseState: 2 }), 'receipt_pending'],
  ])
    expect(await redeem(receipt)).toBe(reason);
  expect(await practice.account()).toEqual(practice.user);
});

test('an App Store refund takes access back once, and its reversal returns it', async () => {
  await redeem(appStoreReceipt(apple, 'access_1_month', { transactionId: '1' }));
  expect(await notifyAsAppStore(createAppStoreSigner(), server, 'REFUND', '1')).toBe(422);
  expect(await lastDay()).toBe('2025-02-15');
  for (const [type, day] of [
    ['REFUND', '2025-01-15'],
    ['REFUND', '2025-01-15'],
    ['REFUND_REVERSED', '2025-02-15'],
  ]) {
    expect(await notifyAsAppStore(apple, server, type, '1')).toBe(200);
    expect(await lastDay()).toBe(day);
  }
});

test('a receipt that was refunded before it arrived is refused', async () => {
  await notifyAsAppStore(apple, server, 'REFUND', '2');
  expect(await redeem(appStoreReceipt(apple, 'credits_30', { transactionId: '2' }))).toBe(
    'receipt_refunded',
  );
});

test('a Google purchase that could not be consumed is consumed on the next try, and granted once', async () => {
  const bought = fromGoogle('credits_30');
  google.failNext('consume');
  expect([await redeem(bought), await redeem(bought)]).toEqual([
    'store_unreachable',
    'receipt_used',
  ]);
  expect(google.isConsumed(bought.receipt)).toBe(true);
  expect(await purchased()).toBe(30);
});

test('a Google refund takes back its own pack, however often it is listed', async () => {
  const packs = [fromGoogle('credits_30'), fromGoogle('credits_30')];
  for (const pack of packs) await redeem(pack);
  google.refund(packs[0].receipt);
  for (let count = 0; count < 2; count++)
    await collectGoogleRefunds(server.context, extraStores.google_play);
  expect(await purchased()).toBe(30);
});
