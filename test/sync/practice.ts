import { randomUUID } from 'node:crypto';
import { onTestFinished } from 'vitest';
import { blankClient } from '@/domain/records';
import { DAY } from '@/domain/time/days';
import { createApi } from '@/lib/api';
import { readRecords, recordById } from '@/lib/db/records';
import { NOTHING, saveAction } from '@/lib/journal/append';
import { meetingsIn } from '@/lib/queries/meetings';
import { dispatch } from '@/lib/sync/outbox';
import { readOutbox } from '@/lib/sync/replay';
import { createServer, START, TIME_ZONE } from '../simulation/server';
import { newDevice, sync } from '../support/device';

export { START, sync };

/** One account with one client on the memory server, and two devices that are up to date. */
export async function openPractice(options) {
  const server = createServer(options);
  const url = await server.listen();
  onTestFinished(() => server.stop());
  const { id: accountId, email } = await server.openAccount(randomUUID(), 'vera');

  async function addDevice() {
    const deviceId = randomUUID();
    const connect = async () => {
      const { token, user } = await server.signIn(email, deviceId);
      return { user, api: createApi({ url, token }) };
    };
    const device = await newDevice(await connect(), {
      skew: 0,
      clock: () => server.clock.now + device.skew,
      signInAgain: async () => Object.assign(device, await connect()),
    });
    return device;
  }

  const [phone, laptop] = [await addDevice(), await addDevice()];
  const clientId = await addClient(phone, 'Анна Смирнова');
  await syncAll(phone, laptop);

  return {
    server,
    phone,
    laptop,
    clientId,
    addDevice,
    owner: { clientId, meeting: null, createdAt: START },
    account: () => server.storage.practiceOf(accountId).account,
    wait: (milliseconds) => void (server.clock.now += milliseconds),
  };
}

/** In this order, and again so that the first hear of the last. */
export async function syncAll(...devices) {
  for (const device of [...devices, ...devices]) await sync(device);
}

export const all = ({ db }, kind) => db.read((reader) => readRecords(reader, kind));
export const one = ({ db }, kind, id) => db.read((reader) => recordById(reader, kind, id));
export const outbox = ({ db }) => db.read((reader) => readOutbox(reader));
export const bodies = async (device) => (await all(device, 'entry')).map(({ body }) => body).sort();
export const calendar = ({ db }) =>
  db.read((reader) => meetingsIn(reader, { start: START, end: START + 365 * DAY }));

export async function create(device, type, details) {
  const id = randomUUID();
  await dispatch(device, { type, id, ...details });
  return id;
}

export const addClient = (device, name) =>
  create(device, 'client.create', { fields: { ...blankClient, name } });
export const editClient = (device, id, patch) =>
  dispatch(device, { type: 'client.update', id, patch });

export const addInquiry = (device) =>
  create(device, 'inquiry.create', {
    fields: { name: 'Олег', contact: '+7 912 000-11-22', message: '' },
  });
export const convert = (device, id, booking) =>
  dispatch(device, { type: 'inquiry.convert', id, existingClientId: null, booking });

export const attach = (device, entryId, owner) =>
  create(device, 'attachment.add', {
    owner,
    fields: { entryId, kind: 'pdf', name: 'дневник.pdf', sizeBytes: 10 },
  });

export const bookingOf = (clientIds, { start = START + DAY, count, ...plan } = {}) => ({
  start,
  plan: {
    type: 'client',
    title: null,
    clientIds,
    durationMin: 50,
    videoLink: null,
    direction: 'income',
    amount: 3000_00,
    payerId: null,
    shares: null,
    ...plan,
  },
  repeat: count ? { interval: 1, end: { by: 'count', count }, timeZone: TIME_ZONE } : null,
});
export const book = (device, ...details) =>
  create(device, 'meeting.create', { booking: bookingOf(...details) });

/** Saves as an editor does that started from `base`, or else from what the device shows. */
export async function write(device, id, owner, body, base) {
  return dispatch(
    device,
    saveAction(id, owner, base ?? (await one(device, 'entry', id)) ?? NOTHING, body),
  );
}

/** A practice in which both devices have one entry, which says "начало". */
export async function openPracticeWithEntry(options) {
  const practice = await openPractice(options);
  const { phone, laptop, owner, wait } = practice;
  const id = randomUUID();
  function type(device, body, base) {
    wait(1000);
    return write(device, id, owner, body, base);
  }
  await type(phone, 'начало');
  await syncAll(phone, laptop);
  return { ...practice, id, type };
}
