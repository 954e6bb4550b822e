import { inspect } from 'node:util';
import { afterAll, afterEach, expect, it, vi } from 'vitest';
import { expectRefusal } from '@/test/stores/expect-refusal';
import { startGooglePlayServer } from '@/test/stores/google-play-server';
import { createGooglePlay } from './google-play';

const google = await startGooglePlayServer();
afterAll(() => google.close());
afterEach(() => vi.restoreAllMocks());

const productId = 'credits_30';
const receipt = google.buy(productId);
const verify = () =>
  createGooglePlay(google.options).verify({ receipt, productId, accountId: 'buyer' });

it('gives up on a request that hangs', async () => {
  const deadline = new AbortController();
  vi.spyOn(AbortSignal, 'timeout').mockReturnValue(deadline.signal);
  google.answerNext('purchase', () => deadline.abort());
  await expectRefusal(verify(), 'store_unreachable');
});

it.each(['token', 'purchase'])('follows no redirect of the %s request', async (endpoint) => {
  google.answerNext(endpoint, (reply) => reply.redirect(reply.request.url, 307));
  await expectRefusal(verify(), 'store_unreachable');
});

it.each([
  ['a dropped connection', (reply) => reply.raw.destroy()],
  ['a page that is not JSON', (reply) => reply.type('text/html').send(`<p>${receipt}</p>`)],
  ['an empty answer', (reply) => reply.send()],
  ['a 404 from a proxy', (reply) => reply.code(404).send({ message: receipt })],
])('treats %s as an outage, without quoting the receipt', async (_, answer) => {
  google.answerNext('purchase', answer);
  const attempt = verify();
  await expectRefusal(attempt, 'store_unreachable');
  expect(await attempt.catch((error) => inspect(error, { depth: null }))).not.toContain(receipt);
});
