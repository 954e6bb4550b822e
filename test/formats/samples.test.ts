import { readdirSync, readFileSync } from 'node:fs';
import { cp } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, expect, onTestFinished, test } from 'vitest';
import { startDevServer } from '@/dev/server';
import { pullReply } from '@/domain/api/sync';
import { createApi } from '@/lib/api';
import { readRecords } from '@/lib/db/records';
import { search } from '@/lib/queries/search';
import { readOutbox } from '@/lib/sync/replay';
import { openStorage } from '@/server/db/database';
import { markRestoreSettled } from '@/server/db/restore-mark';
import { readStorageSettings } from '@/server/settings';
import { loadDump } from '../server/support/stored';
import { newDevice, sync } from '../support/device';
import { signIn, throwawayStorage } from '../support/server';
import { openEncryptedStore } from './encrypted-store';

const versions = readdirSync(import.meta.dirname).filter((name) => /^\d+$/.test(name));
const inOrder = (records) => records.toSorted((a, b) => a.id.localeCompare(b.id));

describe.each(versions)('stored format %s', (version) => {
  const pathOf = (name) => join(import.meta.dirname, version, name);
  const sample = JSON.parse(readFileSync(pathOf('sample.json'), 'utf8'));
  const deviceFile = readFileSync(pathOf('device.db'));
  const now = () => sample.writtenAt;

  async function expectSampleRecords(recordsOf) {
    for (const [kind, records] of Object.entries(sample.records)) {
      expect(records, kind).not.toEqual([]);
      expect(inOrder(await recordsOf(kind))).toMatchObject(inOrder(records));
    }
  }

  /** As an upgrade in place finds it: the dump only carries the database here. */
  async function startOnSample() {
    const { storage, discard } = await throwawayStorage();
    onTestFinished(discard);
    const settings = { ...storage, MASTER_KEY: sample.masterKey, PORT: '0' };
    await loadDump(storage, readFileSync(pathOf('server.sql'), 'utf8'));
    await cp(pathOf('media'), storage.MEDIA_DIR, { recursive: true });
    const { db } = await openStorage(readStorageSettings(settings), 'development');
    await markRestoreSettled(db).finally(() => db.destroy());
    const server = await startDevServer(settings, { now });
    onTestFinished(server.stop);
    return server;
  }

  test('the device file opens only with its key', async () => {
    for (const words of ['SQLite format', 'тревоге'])
      expect(deviceFile.includes(words)).toBe(false);
    await expect(openEncryptedStore('00'.repeat(32), deviceFile)).rejects.toThrow('not a database');
  });

  test('the device shows its records, finds words and still holds its unsent items', async () => {
    const { db } = await openEncryptedStore(sample.storeKey, deviceFile);
    await expectSampleRecords((kind) => db.read((reader) => readRecords(reader, kind)));
    expect((await db.read((reader) => search(reader, 'бессонница', 5))).hits.entry).toHaveLength(1);
    expect(await db.read(readOutbox)).toHaveLength(sample.unsent);
  });

  test('the server knows the token and the address, takes the unsent items and serves the file', async () => {
    const server = await startOnSample();
    const api = createApi({ url: server.url, token: sample.token });
    const { db } = await openEncryptedStore(sample.storeKey, deviceFile);
    await sync(await newDevice({ api, user: sample.user }, { db, clock: now }));

    expect(await db.read(readOutbox)).toEqual([]);
    const { rows } = pullReply.parse(await api.pull({}));
    await expectSampleRecords((kind) =>
      rows.flatMap((row) => (row.kind === kind ? [row.data] : [])),
    );
    expect(Buffer.from(await api.download(sample.file.id)).toString('base64')).toBe(
      sample.file.base64,
    );
    expect((await signIn(server, sample.user.email)).user).toMatchObject(sample.user);
  });
});
