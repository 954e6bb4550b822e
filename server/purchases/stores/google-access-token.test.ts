import { generateKeyPairSync } from 'node:crypto';
import { afterAll, afterEach, beforeEach, expect, it, vi } from 'vitest';
import { expectRefusal } from '@/test/stores/expect-refusal';
import { startGooglePlayServer } from '@/test/stores/google-play-server';
import { createGooglePlay } from './google-play';

const google = await startGooglePlayServer();
afterAll(() => google.close());
beforeEach(() => void google.calls.splice(0));
afterEach(() => vi.useRealTimers());

const tokenRequests = () => google.calls.filter((endpoint) => endpoint === 'token').length;

function connect(account = {}) {
  const serviceAccount = { ...google.options.serviceAccount, ...account };
  const play = createGooglePlay({ ...google.options, serviceAccount });
  return () => play.listRefunded(0);
}

it('shares one token between parallel and later calls', async () => {
  const call = connect();
  await Promise.all([call(), call(), call()]);
  await call();
  expect(tokenRequests()).toBe(1);
});

it('renews the token shortly before it expires', async () => {
  vi.useFakeTimers({ toFake: ['Date'] });
  const call = connect();
  await call();
  vi.setSystemTime(Date.now() + 58 * 60_000);
  await call();
  expect(tokenRequests()).toBe(1);
  vi.setSystemTime(Date.now() + 90_000);
  await call();
  expect(tokenRequests()).toBe(2);
});

it.each([
  ['Google rejects the old one', 'voided', 401],
  ['the token service fails', 'token', 503],
])('asks for a new token after %s', async (_, endpoint, status) => {
  const call = connect();
  google.failNext(endpoint, status);
  await expectRefusal(call(), 'store_unreachable');
  expect(await call()).toEqual([]);
  expect(tokenRequests()).toBe(2);
});

it('blames the token service for an account or key that Google does not know', async () => {
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const pem = privateKey.export({ type: 'pkcs8', format: 'pem' });
  for (const account of [{ private_key: pem }, { client_email: 'other@kreslo.test' }]) {
    await expectRefusal(connect(account)(), 'store_unreachable', 'token service');
  }
});

it('refuses to start with an unreadable key', () => {
  expect(() => connect({ private_key: 'not a key' })).toThrow('not a PEM private key');
});
