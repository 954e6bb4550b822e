// npx tsx test/formats/write-sample.ts VERSION
// A released sample is never written again: a change of format gets the next number.
import { randomBytes, randomUUID } from 'node:crypto';
import { cp, mkdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { builtInCategoryId } from '@/domain/ids';
import { kinds } from '@/domain/records';
import { readRecords } from '@/lib/db/records';
import { attachFile, uploadDue } from '@/lib/files/attachments';
import { dispatch } from '@/lib/sync/outbox';
import { createClient, ownerOf, photo, saveEntry } from '../server/support/practice';
import { dumpDatabase } from '../server/support/stored';
import { newDevice, sync } from '../support/device';
import { signIn, startTestServer } from '../support/server';
import { openEncryptedStore } from './encrypted-store';

const NOTE = 'Говорили о тревоге.';

function oneOfEachKind(clientId, entryId) {
  const start = Date.now();
  const day = new Date(start).toISOString().slice(0, 10);
  const plan = {
    type: 'client',
    title: null,
    clientIds: [clientId],
    durationMin: 50,
    videoLink: null,
    direction: 'income',
    amount: 3000_00,
    payerId: null,
    shares: null,
  };
  const weekly = { interval: 1, timeZone: 'Europe/Moscow', end: { by: 'count', count: 10 } };
  const lines = [{ section: 'themes', text: 'Тревога', quote: 'о тревоге', kept: true }];
  const create = (kind, rest) => ({ type: `${kind}.create`, id: randomUUID(), ...rest });
  return [
    { ...createClient(), id: clientId },
    saveEntry(NOTE, { id: entryId, clientId }),
    create('meeting', { booking: { start, plan, repeat: null } }),
    create('meeting', { booking: { start, plan, repeat: weekly } }),
    create('package', {
      fields: {
        clientId,
        meetingType: 'client',
        amount: 10_000_00,
        size: 4,
        paidOn: day,
        coversFrom: start,
      },
    }),
    create('expense', {
      fields: {
        categoryId: builtInCategoryId('rent'),
        amount: 1000_00,
        date: day,
        note: 'Кабинет',
      },
    }),
    create('inquiry', { fields: { name: 'Роман', contact: 'roman@example.org', message: '' } }),
    create('draft', {
      fields: { kind: 'analysis', entryIds: [entryId], entryId, clientIds: [clientId], lines },
    }),
    {
      type: 'timeOff.create',
      timeOff: { id: randomUUID(), from: day, to: day, note: 'Отпуск' },
      cancel: [],
    },
    { type: 'looseEnd.dismiss', key: 'sample', dismissed: true },
  ];
}

async function writeSample(server, folder) {
  const [storeKey, deviceId, clientId, entryId] = [
    randomBytes(32).toString('hex'),
    randomUUID(),
    randomUUID(),
    randomUUID(),
  ];
  const session = await signIn(server, 'sample@example.org', { deviceId });
  const store = await openEncryptedStore(storeKey);
  const device = await newDevice(session, { db: store.db });
  const bytes = photo.subarray(0, 256);

  await sync(device);
  for (const action of oneOfEachKind(clientId, entryId)) await dispatch(device, action);
  const fileId = await attachFile(device, entryId, ownerOf(clientId), {
    name: 'Рисунок.jpg',
    bytes,
  });
  await sync(device);
  await uploadDue(device, () => {});

  const unsent = [
    saveEntry(`${NOTE} И о бессоннице.`, { id: entryId, clientId, base: NOTE }),
    createClient('Борис'),
  ];
  for (const action of unsent) await dispatch(device, action);
  const records = {};
  for (const kind of kinds)
    records[kind] = await store.db.read((reader) => readRecords(reader, kind));

  const sample = {
    writtenAt: Date.now(),
    masterKey: server.context.settings.MASTER_KEY.toString('hex'),
    storeKey,
    token: session.token,
    user: session.user,
    file: { id: fileId, base64: bytes.toString('base64') },
    unsent: unsent.length,
    records,
  };
  await rm(folder, { recursive: true, force: true });
  await mkdir(folder);
  await writeFile(join(folder, 'sample.json'), `${JSON.stringify(sample, null, 2)}\n`);
  await writeFile(join(folder, 'device.db'), await store.closeAndRead());
  await writeFile(join(folder, 'server.sql'), await dumpDatabase(server.storage));
  await cp(server.storage.MEDIA_DIR, join(folder, 'media'), { recursive: true });
}

const [version] = process.argv.slice(2);
if (!/^\d+$/.test(version)) throw new Error('Usage: npx tsx test/formats/write-sample.ts VERSION');
startTestServer().then((server) =>
  writeSample(server, join(__dirname, version)).finally(server.stop),
);
