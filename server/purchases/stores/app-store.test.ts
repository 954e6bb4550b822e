import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createAppStoreSigner } from '@/test/stores/app-store-signer';
import { expectRefusal } from '@/test/stores/expect-refusal';
import { createAppStore } from './app-store';

const apple = createAppStoreSigner();
const stranger = createAppStoreSigner();
const accountId = randomUUID();
const productId = 'credits_30';
const transactionId = '2000000123456789';

describe('a receipt', () => {
  async function verify(fields, options = {}) {
    const defaults = { transactionId, productId, appAccountToken: accountId };
    const receipt = await apple.signTransaction({ ...defaults, ...fields });
    const store = createAppStore({ ...apple.options, ...options });
    return store.verify({ receipt, productId, accountId });
  }

  it.each([
    ['a consumable', {}],
    ['a period that does not renew', { type: 'Non-Renewing Subscription' }],
    ['a buyer written in upper case', { appAccountToken: accountId.toUpperCase() }],
    ['no named buyer', { appAccountToken: undefined }],
    ['no stated quantity', { quantity: undefined }],
  ])('is accepted for %s', async (_, fields) => {
    expect(await verify(fields)).toStrictEqual({ transactionId, productId, quantity: 1 });
  });

  it('carries the quantity bought', async () => {
    expect(await verify({ quantity: 3 })).toMatchObject({ quantity: 3 });
  });

  it.each([
    [{ bundleId: 'test.other' }, 'another app'],
    [{ productId: 'access_12' }, 'another product'],
    [{ type: 'Auto-Renewable Subscription' }, 'not sold'],
    [{ type: 'Non-Consumable' }, 'not sold'],
    [{ environment: 'Sandbox' }, 'environment'],
    [{ transactionId: '' }, 'malformed'],
    [{ transactionId: 7 }, 'malformed'],
    [{ quantity: 0 }, 'malformed'],
    [{ quantity: 1.5 }, 'malformed'],
  ])('is invalid with %o', async (fields, why) => {
    await expectRefusal(verify(fields), 'receipt_invalid', why);
  });

  it.each(['Production', 'Sandbox'])('may be from %s with the sandbox on', async (environment) => {
    expect(await verify({ environment }, { acceptSandbox: true })).toMatchObject({ transactionId });
  });

  it.each(['Xcode', 'LocalTesting'])('is never accepted from %s', async (environment) => {
    const attempt = verify({ environment }, { acceptSandbox: true });
    await expectRefusal(attempt, 'receipt_invalid', 'environment');
  });

  it("needs Apple's own root by default", async () => {
    await expectRefusal(verify({}, { rootFingerprint: undefined }), 'receipt_invalid', 'pinned');
  });

  it('is foreign when bought for another account', async () => {
    await expectRefusal(verify({ appAccountToken: randomUUID() }), 'receipt_foreign');
  });

  it('is refunded when revoked', async () => {
    await expectRefusal(verify({ revocationDate: Date.now() }), 'receipt_refunded');
  });
});

describe('a notification', () => {
  async function notify(type, parts = {}, options = {}) {
    const signed = await apple.signNotification(type, { transaction: { transactionId }, ...parts });
    return createAppStore({ ...apple.options, ...options }).readNotification(signed);
  }

  it.each([
    ['REFUND', true],
    ['REFUND_REVERSED', false],
  ])('of %s names its transaction', async (type, refunded) => {
    expect(await notify(type)).toEqual({ transactionId, refunded });
  });

  it.each([
    ['REFUND_DECLINED', {}],
    ['CONSUMPTION_REQUEST', {}],
    ['TEST', { data: { signedTransactionInfo: undefined } }],
    ['RENEWAL_EXTENSION', { payload: { data: undefined } }],
  ])('of %s changes nothing', async (type, parts) => {
    expect(await notify(type, parts)).toBeNull();
  });

  it.each([
    ['REFUND', { data: { bundleId: 'test.other' } }, 'bundle id'],
    ['TEST', { data: { bundleId: 'test.other' } }, 'bundle id'],
    ['REFUND', { data: { appAppleId: 1 } }, 'Apple id'],
    ['REFUND', { data: { appAppleId: undefined } }, 'Apple id'],
    ['REFUND', { data: { environment: 'Sandbox' } }, 'environment'],
    ['REFUND', { data: { signedTransactionInfo: undefined } }, 'no transaction'],
    ['REFUND', { payload: { data: undefined } }, 'no transaction'],
    ['REFUND', { transaction: { bundleId: 'test.other' } }, 'bundle id'],
    ['REFUND', { transaction: { environment: 'Sandbox' } }, 'environment'],
  ])('of %s is invalid with %o', async (type, parts, why) => {
    await expectRefusal(notify(type, parts), 'receipt_invalid', why);
  });

  it('needs no Apple id in the sandbox', async () => {
    const data = { environment: 'Sandbox', appAppleId: undefined };
    const transaction = { environment: 'Sandbox', transactionId };
    const result = await notify('REFUND', { data, transaction }, { acceptSandbox: true });
    expect(result).toEqual({ transactionId, refunded: true });
  });

  it('goes by the bundle id alone when no Apple id is set', async () => {
    const result = await notify('REFUND', {}, { appAppleId: undefined });
    expect(result).toEqual({ transactionId, refunded: true });
  });

  it('is invalid when a stranger signed it', async () => {
    const signed = await stranger.signNotification('TEST');
    const attempt = createAppStore(apple.options).readNotification(signed);
    await expectRefusal(attempt, 'receipt_invalid', 'pinned');
  });

  it('is invalid when a stranger signed the transaction inside', async () => {
    const data = { signedTransactionInfo: await stranger.signTransaction() };
    await expectRefusal(notify('REFUND', { data }), 'receipt_invalid', 'pinned');
  });
});
