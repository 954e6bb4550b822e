import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { ensureDatabase } from '@/dev/postgres';
import { startDevServer } from '@/dev/server';
import { createApi } from '@/lib/api';
import { newEmail, throwawayStorage } from '../support/server';
import { createClient, openPractice, photo } from './support/practice';
import { cutConnections } from './support/stored';

let first, second, shared;
beforeAll(async () => {
  shared = await throwawayStorage();
  await ensureDatabase(shared.storage.DATABASE_URL);
  const settings = { ...shared.storage, PORT: '0', LOG_LEVEL: 'silent', CODES_PER_IP_HOUR: '4' };
  [first, second] = await Promise.all([startDevServer(settings), startDevServer(settings)]);
});
afterAll(() => Promise.all([first.stop(), second.stop()]).finally(shared.discard));

test('two instances that start together on an empty database share tokens, rows and files', async () => {
  const practice = await openPractice(first);
  const id = await practice.attach(photo);
  const api = createApi({ url: second.url, token: practice.token });
  expect((await api.pull({})).rows).toEqual(await practice.rows());
  expect(photo.equals(await api.download(id))).toBe(true);
});

test('they share the limit on a visitor, whom the proxy names, and an IPv6 /64 is one visitor', async () => {
  const ask = async ({ url }, visitor) => {
    const headers = { 'content-type': 'application/json', 'x-forwarded-for': visitor };
    return (
      await fetch(`${url}/api/auth/code`, {
        method: 'POST',
        headers,
        body: JSON.stringify({ email: newEmail() }),
      })
    ).status;
  };
  const statuses = [];
  for (const [index, server] of [first, second, first, second, first].entries())
    statuses.push(await ask(server, `2001:db8::${index + 1}`));
  expect(statuses).toEqual([200, 200, 200, 200, 429]);
  expect(await ask(second, '192.0.2.1')).toBe(200);
});

test('a write on one wakes the other, also after their connections were cut', async () => {
  const practice = await openPractice(first);
  const wakeup = () =>
    new Promise((resolve) => second.context.watch(practice.user.id, () => resolve('woken')));

  const reconnected = wakeup();
  await cutConnections(shared.storage);
  await reconnected;
  await vi.waitFor(practice.cursor, 20_000);

  const woken = wakeup();
  await practice.act(createClient());
  expect(await woken).toBe('woken');
});
