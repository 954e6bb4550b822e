import { randomUUID } from 'expo-crypto';
import { changedFields } from '@/domain/collections';
import { SETTINGS_ID } from '@/domain/ids';
import { defaultSettings } from '@/domain/records';
import type { Api } from '../api';
import type { Database, Reader } from '../db/database';
import { readLocals } from '../db/locals';
import { recordById } from '../db/records';
import type { Device } from '../device';
import type { Blobs } from '../files/blobs';
import { deviceTimeZone, useSession, type Practice } from './state';

export const deviceOf = (db: Database, api: Api, files: Blobs): Device => ({
  db,
  api,
  files,
  clock: () => Date.now(),
  newId: randomUUID,
  random: Math.random,
});

async function readFacts(reader: Reader) {
  const [{ user, preferences, about, clockOffset, signedOut, cursor }, settings] =
    await Promise.all([
      readLocals(reader, 'user', 'preferences', 'about', 'clockOffset', 'signedOut', 'cursor'),
      recordById(reader, 'settings', SETTINGS_ID),
    ]);
  return {
    user: user!,
    preferences,
    about,
    clockOffset,
    signedOut,
    pulled: cursor !== null,
    settings: settings ?? defaultSettings(deviceTimeZone()),
  };
}

/** Hands a practice to the screens, and keeps its facts in step with its store. */
export async function showPractice(parts: Pick<Practice, 'device' | 'demo' | 'work' | 'close'>) {
  const { db } = parts.device;
  db.onChange(async () => {
    const facts = await db.read(readFacts);
    const { practice } = useSession.getState();
    if (practice?.device !== parts.device) return;
    const changed = changedFields(practice, facts);
    if (Object.keys(changed).length) useSession.setState({ practice: { ...practice, ...changed } });
  });
  useSession.setState({ practice: { ...parts, ...(await db.read(readFacts)) } });
}
