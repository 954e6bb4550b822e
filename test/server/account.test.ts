import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, expect, onTestFinished, test } from 'vitest';
import { startDevServer } from '@/dev/server';
import { DAY } from '@/domain/time/days';
import { newEmail, startTestServer } from '../support/server';
import { createClient, openPractice, outcomeOf, photo, saveEntry } from './support/practice';
import { dumpDatabase, mediaNames, runSql } from './support/stored';

let server, laptop, phone, phoneId;
beforeAll(async () => void (server = await startTestServer()));
beforeEach(async () => {
  phoneId = randomUUID();
  laptop = await openPractice(server, newEmail(), { platform: 'web' });
  phone = await openPractice(server, laptop.email, { platform: 'ios', deviceId: phoneId });
});
afterAll(() => server.stop());

const listed = async (platform) =>
  (await laptop.api.devices()).devices.find((device) => device.platform === platform);

async function codeFor(act) {
  await laptop.api.requestConfirmation({ act });
  return server.inbox.codeFor(laptop.email);
}

test.each([
  [false, 'unauthorized', 'signed_out'],
  [true, 'device_lost', 'lost'],
])(
  'a device signed out with lost: %s hears "%s" on its open long poll',
  async (lost, heard, state) => {
    const waiting = outcomeOf(phone.api.pull({ since: await phone.cursor(), wait: 25 }));
    await laptop.api.signOutDevice(phoneId, lost);
    expect(await waiting).toBe(heard);
    expect(await listed('ios')).toMatchObject({ id: phoneId, state, current: false });
    expect(await listed('web')).toMatchObject({ state: 'active', current: true });
  },
);

test('a lost device stays lost, however late it comes online', async () => {
  await laptop.api.signOutDevice(phoneId, true);
  await laptop.api.signOutDevice(phoneId, false);
  expect((await listed('ios')).state).toBe('lost');
  server.clock.offset += 400 * DAY;
  expect(await outcomeOf(phone.rows())).toBe('device_lost');
});

test('a device whose token has lapsed is listed as signed out', async () => {
  for (const state of ['active', 'signed_out']) {
    server.clock.offset += 50 * DAY;
    expect((await listed('ios')).state).toBe(state);
  }
});

test('erasing a client takes entries and files, and a stale device brings none back', async () => {
  const creation = createClient();
  const clientId = await laptop.act(creation);
  const entryId = await laptop.act(saveEntry('Первая', { clientId }));
  const fileId = await laptop.attach(photo, { clientId });
  await laptop.act({ type: 'client.erase', id: clientId });
  const stale = [
    creation,
    saveEntry('Первая, дополненная', { id: entryId, clientId, base: 'Первая' }),
    saveEntry('Вторая', { clientId }),
  ];
  for (const action of stale) await phone.act(action);
  for (const kind of ['client', 'entry', 'attachment'])
    expect(await phone.records(kind)).toEqual([]);
  expect(await mediaNames(server.storage)).not.toContain(fileId);
});

test('a code confirms one act once, also after access has ended', async () => {
  server.clock.offset += 15 * DAY;
  const code = await codeFor('export');
  expect(await outcomeOf(laptop.api.deleteAccount(code))).toBe('code_expired');
  expect(await outcomeOf(laptop.api.confirmExport(code))).toBe('accepted');
  expect(await outcomeOf(laptop.api.confirmExport(code))).toBe('code_expired');
});

test('a deleted account leaves no row or file, wipes its devices and never returns', async () => {
  const neighbour = await openPractice(server);
  const [fileId, neighbourFileId] = [await laptop.attach(photo), await neighbour.attach(photo)];
  await laptop.api.deleteAccount(await codeFor('delete_account'));

  expect(await outcomeOf(phone.rows())).toBe('device_lost');
  expect((await dumpDatabase(server.storage)).includes(laptop.user.id)).toBe(false);
  expect(await mediaNames(server.storage)).not.toContain(fileId);
  expect(await outcomeOf(neighbour.api.download(neighbourFileId))).toBe('accepted');
  const again = await openPractice(server, laptop.email, { accountId: laptop.user.id });
  expect(again.user.id).not.toBe(laptop.user.id);
});

test('a deletion that was cut short is completed when a server next starts', async () => {
  const fileId = await laptop.attach(photo);
  await runSql(
    server.storage,
    'create table obstacle (id uuid references accounts); insert into obstacle select id from accounts',
  );
  expect(await outcomeOf(laptop.api.deleteAccount(await codeFor('delete_account')))).toBe(
    'internal',
  );
  await runSql(server.storage, 'drop table obstacle');

  const restarted = await startDevServer({ ...server.storage, PORT: '0' });
  onTestFinished(restarted.stop);
  await expect.poll(() => mediaNames(server.storage), { timeout: 20_000 }).not.toContain(fileId);
  expect(await outcomeOf(phone.rows())).toBe('device_lost');
});
