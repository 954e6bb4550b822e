import { bytesToHex } from '@noble/hashes/utils.js';
import { getRandomBytesAsync, randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import { platform } from '@/domain/api/account';
import { formatCursor } from '@/domain/api/sync';
import { createApi } from '../api';
import { Database } from '../db/database';
import { readLocals, writeLocals } from '../db/locals';
import { storage } from '../db/storage';
import { writeRows } from '../db/write-rows';
import { memoryBlobs } from '../files/memory-blobs';
import { currentLanguage } from '../i18n';
import { vault, type Secrets } from '../keys/vault';
import type { Services } from '../services';
import { clockOffsetOf } from '../sync/pull';
import { closePractice, eraseDevice, obstacleOf, runPractice } from './lifecycle';
import { deviceOf, showPractice } from './open-practice';
import { deviceTimeZone, useSession } from './state';

/** The same account finds its store and Outbox as it left them; they never go to another. */
export async function signIn(services: Services, email: string, code: string) {
  const held = useSession.getState().practice;
  const returning = held?.user.email === email ? held : null;
  const deviceId = returning
    ? (await returning.device.db.read((reader) => readLocals(reader, 'deviceId'))).deviceId
    : randomUUID();
  const { token, user, serverTime } = await createApi({ url: services.apiUrl }).verify({
    email,
    code,
    deviceId,
    accountId: returning?.user.id,
    platform: platform.catch('other').parse(Platform.OS),
    language: currentLanguage(),
    timeZone: deviceTimeZone(),
  });
  const clockOffset = clockOffsetOf(serverTime, Date.now());

  await (held && held.user.id !== user.id ? eraseDevice() : closePractice());
  const kept = held?.user.id === user.id ? ((await vault.read()) as Secrets) : null;
  if (!kept && (await storage.exists())) return useSession.setState({ obstacle: 'failed' });
  const secrets = { storeKey: kept?.storeKey ?? bytesToHex(await getRandomBytesAsync(32)), token };
  try {
    await vault.write(secrets);
    const db = await Database.open(await storage.open(secrets.storeKey));
    await db.write(async (tx) =>
      writeLocals(tx, {
        user,
        deviceId,
        clockOffset,
        signedOut: false,
        newestInquiryAt: serverTime,
      }),
    );
    useSession.setState({ justSignedIn: true });
    await runPractice(services, db, secrets);
  } catch (error) {
    useSession.setState({ obstacle: obstacleOf(error) });
  }
}

/** Works with no network: the server then lets the token lapse. */
export async function signOut(services: Services) {
  const { token } = (await vault.read()) as Secrets;
  await eraseDevice();
  createApi({ url: services.apiUrl, token })
    .signOut()
    .catch(() => {});
}

/** The demo lives in memory, and never touches the real store. */
export async function openDemo(services: Services) {
  const api = createApi({ url: services.apiUrl });
  const [{ user, rows }, about] = await Promise.all([
    api.demo({ language: currentLanguage(), timeZone: deviceTimeZone() }),
    api.about(),
  ]);
  const db = await Database.open(await storage.openInMemory());
  await db.write(async (tx) => {
    await writeRows(tx, rows);
    writeLocals(tx, { user, about, cursor: formatCursor({ epoch: 0, revision: rows.length }) });
  });
  const previous = useSession.getState().practice;
  await showPractice({
    device: deviceOf(db, api, memoryBlobs()),
    demo: true,
    work: null,
    close: () => db.close(),
  });
  await previous?.close();
}
