import { Platform } from 'react-native';
import { createApi } from '../api';
import { Database, StoreTooNew } from '../db/database';
import { NotEncrypted } from '../db/driver';
import { readLocals, writeLocals } from '../db/locals';
import { storage } from '../db/storage';
import { queueDeletions } from '../deleting';
import { clearFeedback } from '../feedback';
import { clearPlainCopies, diskBlobs, eraseFiles } from '../files/blobs';
import { sealedBlobs } from '../files/sealed-blobs';
import { openEditors } from '../journal/open-editors';
import { rescue } from '../journal/rescue';
import { vault, type Secrets } from '../keys/vault';
import { notifier } from '../notifications/notifier';
import type { Services } from '../services';
import { startBackgroundWork } from '../sync/background-work';
import { deviceOf, showPractice } from './open-practice';
import { useSession, type Obstacle } from './state';

export async function runPractice(services: Services, db: Database, { storeKey, token }: Secrets) {
  const requests = new AbortController();
  const device = deviceOf(
    db,
    createApi({ url: services.apiUrl, token, signal: requests.signal }),
    sealedBlobs(diskBlobs, storeKey),
  );
  // What fails here stays where it is, for the next start.
  await Promise.allSettled([rescue.recover(device, storeKey), queueDeletions(device)]);
  const stopRescuing = rescue.watch(storeKey);
  const work = startBackgroundWork(device, services, {
    onSignedOut: () => db.write(async (tx) => writeLocals(tx, { signedOut: true })),
    onLost: eraseDevice,
  });
  await showPractice({
    device,
    work,
    demo: false,
    async close() {
      work.stop();
      requests.abort();
      stopRescuing();
      await db.close();
    },
  });
}

export async function closePractice() {
  await openEditors.flush();
  const { practice } = useSession.getState();
  useSession.setState({ practice: null });
  clearFeedback();
  await practice?.close();
}

async function eraseStoredData() {
  await storage.erase();
  await eraseFiles();
  rescue.erase();
  // Last, so that a wipe cut short is finished at the next start.
  await vault.erase();
}

/** Leaves no database, file, key or notification on the device. */
export async function eraseDevice() {
  useSession.setState({ starting: true });
  try {
    await closePractice();
    await eraseStoredData();
    await notifier.clear();
    useSession.setState({ obstacle: null, hasLock: false, locked: false });
  } catch {
    useSession.setState({ obstacle: 'failed' });
  }
  useSession.setState({ starting: false });
}

async function yieldToOtherTab() {
  useSession.setState({ obstacle: 'otherTab' });
  await closePractice();
}

async function openStoredPractice(
  services: Services,
  { takeOver = false, unlocked = false },
): Promise<Obstacle | null> {
  if (Platform.OS === 'web' && !isSecureContext) return 'notEncrypted';
  if (!(await storage.claim({ takeOver, onLost: yieldToOtherTab }))) return 'otherTab';
  const [secrets, hasStore] = await Promise.all([
    vault.read().catch(() => 'unavailable' as const),
    storage.exists(),
  ]);
  if (secrets === 'unavailable') return 'keyUnavailable';
  if (!secrets) return hasStore ? 'keyMissing' : null;
  // iOS keeps secrets through a reinstall.
  if (!hasStore) return eraseStoredData().then(() => null);

  const hasLock = await vault.hasLock();
  useSession.setState({ hasLock, locked: hasLock && !unlocked });
  if (secrets === 'locked') return null;
  clearPlainCopies();
  const db = await Database.open(await storage.open(secrets.storeKey));
  const signedIn = (await db.read((reader) => readLocals(reader, 'user'))).user;
  if (signedIn) await runPractice(services, db, secrets);
  else await db.close().then(eraseStoredData);
  return null;
}

export function obstacleOf(error: unknown): Obstacle {
  if (error instanceof NotEncrypted) return 'notEncrypted';
  return error instanceof StoreTooNew ? 'tooNew' : 'failed';
}

let booting = Promise.resolve();

/** Opens whatever this device holds. The app and the background task may both ask at once. */
export const boot = (
  services: Services,
  options: { takeOver?: boolean; unlocked?: boolean } = {},
) =>
  (booting = booting.then(async () => {
    if (useSession.getState().practice) return;
    useSession.setState({ starting: true });
    useSession.setState({
      obstacle: await openStoredPractice(services, options).catch(obstacleOf),
      starting: false,
    });
  }));
