import { randomUUID } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { limits } from '@/domain/limits';
import { startTestServer } from '../support/server';
import { openPractice, outcomeOf, photo, russianPdf } from './support/practice';
import { mediaBytes, mediaNames } from './support/stored';

let server, practice;
beforeAll(async () => {
  server = await startTestServer();
  practice = await openPractice(server);
});
afterAll(() => server.stop());

const paddedPhoto = (bytes) => Buffer.concat([photo], bytes);
const holds = async (id, bytes) => bytes.equals(await practice.api.download(id));

async function downloadStatus({ token }, id) {
  const headers = { authorization: `Bearer ${token}` };
  return (await fetch(`${server.url}/api/attachments/${id}`, { headers })).status;
}

test('a photo is stored encrypted and comes back whole, under its Cyrillic name', async () => {
  const id = await practice.attach(photo, { name: 'Рисунок «Дом».jpg' });
  expect(await practice.record(id)).toMatchObject({
    name: 'Рисунок «Дом».jpg',
    storageKey: expect.any(String),
  });
  expect(await holds(id, photo)).toBe(true);
  expect((await mediaBytes(server.storage)).includes(photo.subarray(2000, 2032))).toBe(false);
});

test('only the owner can read or replace a file', async () => {
  const id = await practice.attach(photo);
  const stranger = await openPractice(server);
  expect(await downloadStatus(stranger, id)).toBe(404);
  expect(await outcomeOf(stranger.upload(id, photo))).toBe('not_found');
  expect(await outcomeOf(practice.upload(randomUUID(), photo))).toBe('not_found');
});

test.each([
  ['an empty file', () => Buffer.alloc(0), 'file_empty'],
  ['markup named as a photo', () => Buffer.from('<svg onload="alert(1)"/>'.repeat(9)), 'file_type'],
  ['a PDF announced as a photo', () => russianPdf, 'file_type'],
  ['half of the file', () => photo.subarray(0, 30_000), 'bad_request'],
  ['a byte over 20 MB', () => paddedPhoto(limits.attachmentBytes + 1), 'file_too_large'],
])('%s is refused with its reason and leaves nothing', async (_case, bytes, reason) => {
  const before = await mediaNames(server.storage);
  const id = await practice.announceFile(photo.length);
  expect(await outcomeOf(practice.upload(id, bytes()))).toBe(reason);
  expect(await mediaNames(server.storage)).toEqual(before);
  expect(await downloadStatus(practice, id)).toBe(404);
});

test('20 MB is taken, and a stream that states no length is stopped past it', async () => {
  const largest = paddedPhoto(limits.attachmentBytes);
  const id = await practice.attach(largest);
  const response = await fetch(`${server.url}/api/attachments?id=${id}`, {
    method: 'POST',
    body: new Blob([largest, 'more']).stream(),
    duplex: 'half',
    headers: { authorization: `Bearer ${practice.token}`, 'content-type': 'image/jpeg' },
  });
  expect((await response.json()).error).toBe('file_too_large');
  expect(await holds(id, largest)).toBe(true);
});

test('a damaged PDF stays stored, and the Russian text of the next one is still extracted', async () => {
  const damaged = russianPdf.subarray(0, 200);
  const damagedId = await practice.attach(damaged, { kind: 'pdf' });
  const id = await practice.attach(russianPdf, { kind: 'pdf' });
  const text = await vi.waitUntil(async () => (await practice.record(id)).extractedText, 50_000);
  expect(text).toMatch(/дневник/i);
  expect((await practice.record(damagedId)).extractedText).toBeNull();
  expect(await holds(damagedId, damaged)).toBe(true);
});

test('a file that was altered on disk is never delivered whole', async () => {
  const id = await practice.attach(photo);
  const path = join(server.storage.MEDIA_DIR, (await practice.record(id)).storageKey);
  await writeFile(path, (await readFile(path)).fill(0, 100, 132));
  await expect(practice.api.download(id)).rejects.toThrow();
});

test('deleting an attachment removes its file', async () => {
  const id = await practice.attach(photo);
  expect(await mediaNames(server.storage)).toContain(id);
  await practice.act({ type: 'attachment.delete', id });
  expect(await mediaNames(server.storage)).not.toContain(id);
  expect(await outcomeOf(practice.upload(id, photo))).toBe('not_found');
});
