import { createHash, randomUUID } from 'node:crypto';
import { afterAll, describe, expect, it } from 'vitest';
import { expectRefusal } from '@/test/stores/expect-refusal';
import { startGooglePlayServer } from '@/test/stores/google-play-server';
import { createGooglePlay } from './google-play';

const DAY_MS = 86_400_000;
const accountId = randomUUID();
const productId = 'credits_30';
const sha256 = (text) => createHash('sha256').update(text).digest('hex');

const google = await startGooglePlayServer();
afterAll(() => google.close());

const buy = (fields = {}) =>
  google.buy(productId, { obfuscatedExternalAccountId: accountId, ...fields });
const verify = (receipt, options = {}) =>
  createGooglePlay({ ...google.options, ...options }).verify({ receipt, productId, accountId });

describe('a purchase', () => {
  it.each([
    ['it is paid for', {}],
    ['Google repeats the product', { productId }],
    ['it comes from a promo code', { purchaseType: 1, obfuscatedExternalAccountId: undefined }],
  ])('is accepted when %s', async (_, fields) => {
    const receipt = buy(fields);
    const transactionId = sha256(receipt);
    expect(await verify(receipt)).toMatchObject({ transactionId, productId, quantity: 1 });
  });

  it('carries the quantity bought', async () => {
    expect(await verify(buy({ quantity: 3 }))).toMatchObject({ quantity: 3 });
  });

  it.each([
    [{ purchaseState: 1 }, 'receipt_refunded'],
    [{ purchaseState: 2 }, 'receipt_pending'],
    [{ obfuscatedExternalAccountId: 'someone-else' }, 'receipt_foreign'],
    [{ productId: 'access_12' }, 'receipt_invalid'],
    [{ purchaseType: 0 }, 'receipt_invalid'],
    [{ purchaseType: 2 }, 'receipt_invalid'],
    [{ purchaseState: undefined }, 'store_unreachable'],
    [{ purchaseState: 3 }, 'store_unreachable'],
    [{ quantity: 0 }, 'store_unreachable'],
  ])('with %o is refused as %s', async (fields, reason) => {
    await expectRefusal(verify(buy(fields)), reason);
  });

  it("may be a tester's when the operator allows it", async () => {
    const purchase = await verify(buy({ purchaseType: 0 }), { acceptTestPurchases: true });
    expect(purchase).toMatchObject({ productId });
  });

  it('is invalid when unknown, or made for another product', async () => {
    await expectRefusal(verify('unknown'), 'receipt_invalid');
    await expectRefusal(verify(google.buy('access_1')), 'receipt_invalid');
  });

  it.each([
    [400, 'invalid', 'receipt_invalid'],
    [410, 'purchaseTokenNoLongerValid', 'receipt_invalid'],
    [401, 'permissionDenied', 'store_unreachable'],
    [403, 'accessNotConfigured', 'store_unreachable'],
    [429, 'rateLimitExceeded', 'store_unreachable'],
    [503, 'backendError', 'store_unreachable'],
  ])('answered with %i %s is refused as %s', async (status, error, reason) => {
    google.failNext('purchase', status, error);
    await expectRefusal(verify(buy()), reason);
  });

  it('is not blamed for a wrong package name in settings', async () => {
    await expectRefusal(verify(buy(), { packageName: 'test.typo' }), 'store_unreachable', '404');
  });
});

describe('a purchase token', () => {
  it('reaches Google intact whatever its punctuation', async () => {
    const receipt = google.buy(productId, {}, 'a/b?c#d%2F+=');
    await (await verify(receipt)).finish();
    expect(google.isConsumed(receipt)).toBe(true);
  });

  it('cannot be respelled to count twice', async () => {
    const token = buy();
    const spellings = [`${token}?`, `${token}#1`, `./${token}`, token.replace('.', '%2E')];
    for (const receipt of spellings) await expectRefusal(verify(receipt), 'receipt_invalid');
  });

  it('is refused without a request when malformed', async () => {
    const callsBefore = google.calls.length;
    for (const receipt of ['', '.', '..', 'a b', 'a\n', '\ud800', 'a'.repeat(2049)]) {
      await expectRefusal(verify(receipt), 'receipt_invalid', 'malformed');
    }
    expect(google.calls).toHaveLength(callsBefore);
  });
});

describe('finishing', () => {
  it('consumes the purchase, and is not offered again', async () => {
    const receipt = buy();
    const { finish, ...purchase } = await verify(receipt);
    expect(google.isConsumed(receipt)).toBe(false);
    await finish();
    expect(google.isConsumed(receipt)).toBe(true);
    expect(await verify(receipt)).toStrictEqual(purchase);
  });

  it('reports a failure, and can be tried again', async () => {
    const receipt = buy();
    const { finish } = await verify(receipt);
    google.failNext('consume');
    await expectRefusal(finish(), 'store_unreachable');
    await finish();
    expect(google.isConsumed(receipt)).toBe(true);
  });
});

describe('the list of refunds', () => {
  const play = createGooglePlay(google.options);

  it('runs from the given time through every page, as far back as Google allows', async () => {
    const ids = [2, 3, 4, 5, 29].map((daysAgo) => {
      const receipt = buy();
      google.refund(receipt, Date.now() - daysAgo * DAY_MS);
      return sha256(receipt);
    });
    expect(await play.listRefunded(Date.now() - DAY_MS)).toEqual([]);
    expect(await play.listRefunded(Date.now() - 4.5 * DAY_MS)).toEqual(ids.slice(0, 3));
    expect(await play.listRefunded(0)).toEqual(ids);
  });

  it('fails rather than looking empty when Google is down', async () => {
    google.failNext('voided');
    await expectRefusal(play.listRefunded(0), 'store_unreachable');
  });
});
