import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { ApiError } from '@/domain/api/errors';
import { Unreachable } from '@/lib/api';
import {
  attachFile,
  readAttachment,
  readUploads,
  removeOrphanFiles,
  retryUpload,
  uploadDue,
} from '@/lib/files/attachments';
import { dispatch } from '@/lib/sync/outbox';
import { newDevice } from '../support/device';
import { signIn, startTestServer } from '../support/server';
import { one, sync, syncAll } from './practice';

let server;
let picture;

beforeAll(async () => {
  server = await startTestServer();
  picture = new Uint8Array(await readFile('assets/images/favicon.png'));
});
afterAll(() => server.stop());

const attachPicture = (device) =>
  attachFile(
    device,
    randomUUID(),
    { clientId: null, meeting: null, createdAt: Date.now() },
    { name: 'рисунок.png', bytes: picture },
  );
const upload = (device) => uploadDue(device, () => {});
const waiting = ({ db }) => db.read(readUploads);

async function withAttachment() {
  const session = await signIn(server);
  const phone = await newDevice(session);
  const laptop = await newDevice(await signIn(server, session.email));
  return { phone, laptop, id: await attachPicture(phone) };
}

test('a file waits until the server knows its attachment, then reaches another device', async () => {
  const { phone, laptop, id } = await withAttachment();
  expect(await upload(phone)).toBe(Infinity);
  await sync(phone);
  await upload(phone);
  expect(await waiting(phone)).toEqual([]);

  await sync(laptop);
  expect(await readAttachment(laptop, await one(laptop, 'attachment', id))).toEqual(picture);
});

test('with no network a file waits and spends no retry', async () => {
  const { phone } = await withAttachment();
  await sync(phone);
  vi.spyOn(phone.api, 'upload').mockRejectedValueOnce(new Unreachable());
  await expect(upload(phone)).rejects.toThrow(Unreachable);
  expect(await waiting(phone)).toMatchObject([{ failed: 0, attempts: 0 }]);
});

test('a refused file blocks no other and can be tried again', async () => {
  const { phone } = await withAttachment();
  await attachPicture(phone);
  await sync(phone);
  vi.spyOn(phone.api, 'upload').mockRejectedValueOnce(new ApiError('too_large'));
  await upload(phone);
  await upload(phone);
  const left = await waiting(phone);
  expect(left).toMatchObject([{ failed: 1, error: 'too_large' }]);

  await retryUpload(phone, left[0].id);
  await upload(phone);
  expect(await waiting(phone)).toEqual([]);
});

test('the bytes of an attachment deleted elsewhere are removed, and no others', async () => {
  const { phone, laptop, id } = await withAttachment();
  await syncAll(phone, laptop);
  await dispatch(laptop, { type: 'attachment.delete', id });
  await syncAll(laptop, phone);
  const unsentId = await attachPicture(phone);
  await removeOrphanFiles(phone);
  await expect(phone.files.read(id)).rejects.toThrow('No such file');
  expect(await phone.files.read(unsentId)).toEqual(picture);
});
