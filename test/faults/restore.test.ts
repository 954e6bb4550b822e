import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { createApi } from '@/lib/api';
import { readRecords } from '@/lib/db/records';
import { attachFile, uploadDue } from '@/lib/files/attachments';
import { deliverReceipt, deliverReceipts } from '@/lib/purchases';
import { dispatch } from '@/lib/sync/outbox';
import { readOutbox } from '@/lib/sync/replay';
import { appStoreReceipt, notifyAsAppStore } from '../server/support/app-store';
import {
  createClient,
  openPractice,
  outcomeOf,
  ownerOf,
  photo,
  saveEntry,
} from '../server/support/practice';
import { bundledRelease } from '../server/support/release';
import { dumpDatabase, loadDump, mediaNames } from '../server/support/stored';
import { createAppStoreSigner } from '../stores/app-store-signer';
import { newDevice, sync } from '../support/device';
import { newEmail, signIn } from '../support/server';

const apple = createAppStoreSigner();
const install = bundledRelease('test/faults/server-with-test-store.ts');

async function openSite() {
  const release = await install();
  release.settings.TEST_APP_STORE = JSON.stringify(apple.options);
  const site = {
    ...release,
    server: await release.start(),
    olga: await release.hire('olga'),
    backUp: () => dumpDatabase(release.settings),
    async load(backup) {
      await site.server.signal('SIGKILL');
      await loadDump(release.settings, backup);
    },
    async settle() {
      expect(await site.olga(['after-restore'])).toMatchObject({ code: 0 });
      site.server = await release.start();
    },
    restore: (backup) => site.load(backup).then(site.settle),
    answerTo: ({ token }) => outcomeOf(createApi({ url: site.server.url, token }).pull({})),
  };
  return site;
}

/** The app's own store and sync engine. */
async function liveDevice(site, email = newEmail()) {
  const deviceId = randomUUID();
  const session = await signIn(site.server, email, { deviceId });
  const device = await newDevice(session);
  async function settle() {
    await sync(device);
    while ((await uploadDue(device, () => {})) === 0);
    await deliverReceipts(device);
  }
  await settle();
  return Object.assign(device, {
    email,
    token: session.token,
    accountId: session.user.id,
    settle,
    act: (action) => dispatch(device, action).then(() => action.id),
    attach: (clientId) =>
      attachFile(device, randomUUID(), ownerOf(clientId), { name: 'Рисунок.jpg', bytes: photo }),
    records: (kind) => device.db.read((reader) => readRecords(reader, kind)),
    async signInAgain() {
      device.api = (await signIn(site.server, email, { deviceId, accountId: session.user.id })).api;
      await settle();
    },
  });
}

const wordsOf = async ({ records }) =>
  [...(await records('client')), ...(await records('entry'))]
    .flatMap(({ name, body }) => name || body || [])
    .sort();

test('all that devices held comes back, also of an account made after the backup', async () => {
  const site = await openSite();
  const phone = await liveDevice(site);
  const laptop = await liveDevice(site, phone.email);
  const clientId = await phone.act(createClient('Анна'));
  const entryId = await phone.act(saveEntry('До копии', { clientId }));
  const oldFileId = await phone.attach(clientId);
  await phone.settle();
  await deliverReceipt(phone, await appStoreReceipt(apple, 'credits_30'));
  const backup = await site.backUp();

  await phone.act(saveEntry('После копии', { id: entryId, clientId, base: 'До копии' }));
  const fileIds = [oldFileId, await phone.attach(clientId), await phone.attach(clientId)];
  await phone.settle();
  await laptop.act(createClient('Борис'));
  await laptop.settle();
  await phone.act(saveEntry('Последняя правка', { id: entryId, clientId, base: 'После копии' }));
  await phone.settle();
  for (const productId of ['credits_30', 'access_6_months'])
    await deliverReceipt(phone, await appStoreReceipt(apple, productId));
  const { user } = await phone.api.pull({});
  await laptop.act(saveEntry('Не отправлено'));

  const newcomer = await liveDevice(site);
  const newcomerFileId = await newcomer.attach(await newcomer.act(createClient('Вера')));
  await newcomer.act({ type: 'page.update', patch: { slug: 'newcomer' } });
  await newcomer.settle();
  await deliverReceipt(
    newcomer,
    await appStoreReceipt(apple, 'credits_30', { appAccountToken: newcomer.accountId }),
  );

  for (const id of fileIds.slice(0, 2)) await rm(join(site.settings.MEDIA_DIR, user.id, id));
  await site.restore(backup);
  for (const device of [laptop, phone, newcomer]) {
    expect(await site.answerTo(device)).toBe('unauthorized');
    await device.signInAgain();
    expect(await device.db.read(readOutbox)).toEqual([]);
  }
  await laptop.settle();

  const fresh = await openPractice(site.server, phone.email);
  for (const device of [phone, laptop, fresh])
    expect(await wordsOf(device)).toEqual(['Анна', 'Борис', 'Не отправлено', 'Последняя правка']);
  for (const id of fileIds) expect(photo.equals(await fresh.api.download(id))).toBe(true);
  expect(fresh.user).toEqual(user);

  const returned = await openPractice(site.server, newcomer.email);
  expect(returned.user).toMatchObject({
    id: newcomer.accountId,
    creditsPurchased: 30,
    publicPageSlug: 'newcomer',
  });
  expect(await wordsOf(returned)).toEqual(['Вера']);
  expect(photo.equals(await returned.api.download(newcomerFileId))).toBe(true);
});

test('nothing erased, lost, refunded or dismissed since the backup comes back', async () => {
  const site = await openSite();
  const ivan = await site.hire('ivan', site.olga);
  const stale = await liveDevice(site);
  const owner = await openPractice(site.server, stale.email);
  const lostId = randomUUID();
  const lost = await openPractice(site.server, stale.email, { deviceId: lostId });
  const leaver = await openPractice(site.server);
  const clientId = await stale.act(createClient('Стёртая'));
  await stale.act(createClient('Оставшаяся'));
  await stale.act(saveEntry('До копии', { clientId }));
  const fileIds = [await stale.attach(clientId), await leaver.attach(photo)];
  await stale.settle();
  const receipt = await appStoreReceipt(apple, 'credits_30', { transactionId: '1' });
  await owner.api.redeem(receipt);
  const backup = await site.backUp();

  await stale.act(saveEntry('После копии', { clientId }));
  fileIds.push(await stale.attach(clientId));
  await stale.settle();
  await owner.act({ type: 'client.erase', id: clientId });
  await stale.act(saveEntry('После стирания', { clientId }));
  await owner.api.signOutDevice(lostId, true);
  await leaver.api.requestConfirmation({ act: 'delete_account' });
  await leaver.api.deleteAccount(site.inbox.codeFor(leaver.email));
  await notifyAsAppStore(apple, site.server, 'REFUND', '1');
  await site.olga(['remove-staff', 'ivan']);

  await site.restore(backup);
  await stale.signInAgain();
  const fresh = await openPractice(site.server, stale.email);
  for (const device of [stale, fresh]) {
    expect(await wordsOf(device)).toEqual(['Оставшаяся']);
    expect(await device.records('attachment')).toEqual([]);
  }
  for (const id of fileIds) expect(await mediaNames(site.settings)).not.toContain(id);
  for (const device of [lost, leaver]) expect(await site.answerTo(device)).toBe('device_lost');
  const returned = await signIn(site.server, leaver.email, { accountId: leaver.user.id });
  expect(returned.user.id).not.toBe(leaver.user.id);
  expect([fresh.user.creditsPurchased, await outcomeOf(fresh.api.redeem(receipt))]).toEqual([
    0,
    'receipt_refunded',
  ]);
  expect((await ivan(['log'])).output).toContain('unknown staff');
});

test('a loaded backup takes no write until after-restore, which also finds newer files', async () => {
  const site = await openSite();
  const practice = await openPractice(site.server);
  const fileId = await practice.announceFile(photo.length);
  const backup = await site.backUp();
  await practice.upload(fileId, photo);
  expect((await site.olga(['after-restore'])).output).toContain('stop every server');

  await site.load(backup);
  await expect(site.start()).rejects.toThrow('after-restore');
  expect((await site.olga(['grant-credits', practice.email, '1'])).output).toContain(
    'after-restore first',
  );
  await site.settle();
  expect(await site.olga(['verify-log'])).toEqual({
    code: 0,
    output: expect.stringContaining('A restore lost lines 2–2'),
  });
  const { api } = await signIn(site.server, practice.email);
  expect(photo.equals(await api.download(fileId))).toBe(true);
});
