import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { devDatabaseUrl, dropDatabase, withDatabaseName } from '@/dev/postgres';
import { startDevServer } from '@/dev/server';
import { createApi } from '@/lib/api';

/** The settings of a database and a media folder that no one else uses. */
export async function throwawayStorage() {
  const storage = {
    DATABASE_URL: withDatabaseName(
      devDatabaseUrl(),
      `kreslo_test_${randomUUID().replaceAll('-', '')}`,
    ),
    MEDIA_DIR: await mkdtemp(join(tmpdir(), 'kreslo-media-')),
  };
  const discard = () =>
    Promise.all([
      dropDatabase(storage.DATABASE_URL),
      rm(storage.MEDIA_DIR, { recursive: true, force: true }),
    ]);
  return { storage, discard };
}

/** The real server on loopback, over throwaway storage, with a clock that tests can move. */
export async function startTestServer(environment = {}, parts = {}) {
  const { storage, discard } = await throwawayStorage();
  const clock = { offset: 0, now: () => Date.now() + clock.offset };
  const server = await startDevServer(
    { ...storage, PORT: '0', LOG_LEVEL: 'silent', ...environment },
    { now: clock.now, ...parts },
  );
  return { ...server, storage, clock, stop: () => server.stop().finally(discard) };
}

export const newEmail = () => `${randomUUID()}@example.org`;

export async function signIn(server, email = newEmail(), details = {}) {
  const guest = createApi({ url: server.url });
  await guest.requestCode({ email });
  const session = await guest.verify({ email, code: server.inbox.codeFor(email), ...details });
  return { ...session, email, api: createApi({ url: server.url, token: session.token }) };
}
