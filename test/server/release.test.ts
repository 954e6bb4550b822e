import { randomBytes } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { DEV_MASTER_KEY, STAND_IN_STORE } from '@/dev/fixtures';
import { withDatabaseName } from '@/dev/postgres';
import { startDevServer } from '@/dev/server';
import { createApi } from '@/lib/api';
import { openPractice, outcomeOf, photo, saveEntry } from './support/practice';
import { bundledRelease } from './support/release';
import { dumpDatabase, runSql } from './support/stored';

const install = bundledRelease();
const newKey = () => randomBytes(32).toString('hex');

test('missing, made-up and unusable settings each get a plain refusal with no stack', async () => {
  const { start, settings } = await install();
  for (const [overrides, message] of [
    [{ MASTER_KEY: '', SMTP_URL: '' }, /MASTER_KEY is not set\s+SMTP_URL is not set/],
    [{ MASTER_KEY: DEV_MASTER_KEY }, /development or made-up key/],
    [{ TRUST_PROXY: 'true', PRICES: '{' }, /TRUST_PROXY: must be IP.*\s+PRICES: must be JSON/],
    [{ ANALYSIS_MODEL: '' }, /ANALYSIS_URL needs ANALYSIS_MODEL/],
    [
      { DATABASE_URL: withDatabaseName(settings.DATABASE_URL, 'kreslo_test_absent') },
      /DATABASE_URL/,
    ],
    [{ MEDIA_DIR: 'package.json/media' }, /MEDIA_DIR can't be used/],
    [
      {
        GOOGLE_PLAY_PACKAGE: 'test.kreslo',
        GOOGLE_PLAY_ACCOUNT: '{"client_email":"a@b.test","private_key":"x"}',
      },
      /GOOGLE_PLAY_ACCOUNT: /,
    ],
  ]) {
    const refusal = await start(overrides).catch((error) => error.message);
    expect(refusal).toMatch(/^Exit 1/);
    expect(refusal).toMatch(message);
    expect(refusal).not.toMatch(/^\s+at /m);
  }
});

test('a database of the release is refused, unchanged, to a wrong key, to dev and to an older release', async () => {
  const { start, settings } = await install();
  await (await start()).signal('SIGTERM');
  await runSql(
    settings,
    `insert into kysely_migration values ('999-later', '2099-01-01T00:00:00Z')`,
  );
  const before = await dumpDatabase(settings);
  await expect(start({ MASTER_KEY: newKey() })).rejects.toThrow('not the key of this database');
  await expect(startDevServer(settings)).rejects.toThrow('This is a release database');
  await expect(start()).rejects.toThrow('Exit 1: A newer release');
  expect(await dumpDatabase(settings)).toBe(before);
});

test('the release refuses a database of dev', async () => {
  const { start, settings } = await install();
  await (await startDevServer(settings)).stop();
  await expect(start()).rejects.toThrow('This is a development database');
});

test('the release serves the app under a strict policy, and takes no stand-in receipt', async () => {
  const server = await (await install()).start();
  for (const path of ['/', '/clients/1', '/api/health', '/api/absent', '/p/absent']) {
    const { headers } = await fetch(server.url + path, {
      headers: { origin: 'https://other.test' },
    });
    expect(headers.get('content-security-policy')).toMatch(
      /default-src 'none'.*frame-ancestors 'none'/,
    );
    expect(headers.get('content-security-policy')).not.toMatch(/https?:|\*|'unsafe-eval'/);
    expect(headers.get('strict-transport-security')).toContain('max-age=');
    expect(headers.get('x-content-type-options')).toBe('nosniff');
    expect(headers.get('referrer-policy')).toBe('no-referrer');
    expect(headers.get('cache-control')).toMatch(/no-store|no-cache/);
    expect(headers.get('access-control-allow-origin')).toBeNull();
  }
  const screen = await fetch(`${server.url}/clients/1`);
  expect([screen.status, await screen.text()]).toEqual([
    200,
    expect.stringContaining('The web app'),
  ]);
  expect((await fetch(`${server.url}/absent.js`)).status).toBe(404);

  const { api } = await openPractice(server);
  const receipt = { store: STAND_IN_STORE, productId: 'credits_30', receipt: 'credits_30:1' };
  expect(await outcomeOf(api.redeem(receipt))).toBe('receipt_invalid');
});

test('asked to stop, even twice, it answers a long poll, finishes an upload and exits with 0', async () => {
  const server = await (await install()).start();
  const practice = await openPractice(server);
  const id = await practice.announceFile(photo.length);
  const since = await practice.cursor();
  const logged = server.output().length;

  const poll = practice.api.pull({ since, wait: 25 });
  const { readable, writable } = new TransformStream();
  const body = writable.getWriter();
  const upload = fetch(`${server.url}/api/attachments?id=${id}`, {
    method: 'POST',
    body: readable,
    duplex: 'half',
    headers: { authorization: `Bearer ${practice.token}`, 'content-type': 'image/jpeg' },
  });
  await body.write(photo.subarray(0, 1000));
  await vi.waitUntil(
    () =>
      server
        .output()
        .slice(logged)
        .match(/incoming request/g)?.length === 2,
    20_000,
  );

  server.signal('SIGINT');
  expect((await poll).rows).toEqual([]);
  server.signal('SIGINT');
  await body.write(photo.subarray(1000));
  await body.close();
  expect((await upload).status).toBe(200);
  expect((await server.ended).code).toBe(0);
});

test('after a key rotation the new key opens notes, files and tokens, and the old one nothing', async () => {
  const release = await install();
  const server = await release.start();
  const olga = await release.hire('olga');
  const practice = await openPractice(server);
  await practice.act(saveEntry('До смены ключа'));
  const fileId = await practice.attach(photo);
  const rows = await practice.rows();
  const NEW_MASTER_KEY = newKey();

  expect(await olga(['rotate-key'], { NEW_MASTER_KEY })).toEqual({
    code: 1,
    output: expect.stringContaining('stop every server'),
  });
  await server.signal('SIGTERM');
  expect((await olga(['rotate-key'], { NEW_MASTER_KEY: DEV_MASTER_KEY })).code).toBe(1);
  expect((await olga(['rotate-key'], { NEW_MASTER_KEY })).code).toBe(0);

  await expect(release.start()).rejects.toThrow('not the key of this database');
  const { url } = await release.start({ MASTER_KEY: NEW_MASTER_KEY });
  const api = createApi({ url, token: practice.token });
  expect((await api.pull({})).rows).toEqual(rows);
  expect(photo.equals(await api.download(fileId))).toBe(true);
});
