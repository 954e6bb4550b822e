import { randomUUID } from 'node:crypto';
import { Platform } from 'react-native';
import { blankClient } from '@/domain/records';
import { boot, eraseDevice } from '@/lib/session/lifecycle';
import { openDemo, signOut } from '@/lib/session/sign-in';
import { dispatch } from '@/lib/sync/outbox';
import { Image } from './native/expo-image';
import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY } from './native/expo-secure-store';
import { disk, filesHolding, filesIn, readFile, temporaryFiles, writeFile } from './support/disk';
import { phone, setOnline } from './support/phone';
import {
  device,
  newAccount,
  quit,
  relaunch,
  services,
  session,
  signedIn,
  stored,
  trySigningIn,
} from './support/session';

const NAME = 'Анна Секретова';
const STORE = '/app/documents/SQLite/kreslo.db';
const FONT = '/app/cache/ExponentAsset-1.ttf';

async function withUnsentClient() {
  await signedIn();
  setOnline(false);
  await dispatch(device(), {
    type: 'client.create',
    id: randomUUID(),
    fields: { ...blankClient, name: NAME },
  });
}

it('keeps a practice through a restart, readable in none of its files', async () => {
  await withUnsentClient();
  expect(filesIn()).toEqual([STORE, `${STORE}-wal`]);
  expect([...filesHolding(NAME), ...filesHolding('SQLite format')]).toEqual([]);
  await relaunch();
  expect(await stored('client')).toMatchObject([{ name: NAME }]);
});

it('keeps its key where a background task can read it and a backup cannot', async () => {
  await signedIn();
  expect([...phone.keychain.values()]).toMatchObject([
    { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY },
  ]);
});

it('refuses to run on an SQLite that cannot encrypt, and says so again after a restart', async () => {
  phone.hasSqlCipher = false;
  await trySigningIn((await newAccount()).email);
  expect(session()).toMatchObject({ obstacle: 'notEncrypted', practice: null });
  expect(filesIn().flatMap((path) => [...readFile(path)])).toEqual([]);
  await relaunch();
  expect(session()).toMatchObject({ obstacle: 'notEncrypted', practice: null });
});

it('waits for a locked key store and loses nothing', async () => {
  await withUnsentClient();
  phone.keychainLocked = true;
  await relaunch();
  expect(session()).toMatchObject({ obstacle: 'keyUnavailable', practice: null });
  phone.keychainLocked = false;
  await boot(services);
  expect(await stored('client')).toMatchObject([{ name: NAME }]);
});

it('erases a store whose key is missing only when told to', async () => {
  await withUnsentClient();
  phone.keychain.clear();
  await relaunch();
  expect(session().obstacle).toBe('keyMissing');
  expect(filesIn()).toContain(STORE);
  await eraseDevice();
  expect([session().obstacle, filesIn()]).toEqual([null, []]);
});

it('drops the secrets that outlived a reinstall', async () => {
  await signedIn();
  await quit();
  disk.clear();
  await boot(services);
  expect(session()).toMatchObject({ obstacle: null, practice: null });
  expect(phone.keychain.size).toBe(0);
});

it('seals a file, gives back exactly its bytes, and notices a changed one', async () => {
  await signedIn();
  const bytes = Uint8Array.from(new TextEncoder().encode(NAME));
  await device().files.write('one', bytes);
  expect(filesHolding(NAME)).toEqual([]);
  expect(await device().files.read('one')).toEqual(bytes);

  const [path] = filesIn('/app/documents/files');
  writeFile(path, readFile(path).reverse());
  await expect(device().files.read('one')).rejects.toThrow();
});

it('clears what a crash left at the next start, but for the icon font and what the system holds', async () => {
  await signedIn();
  const folder = Platform.OS === 'ios' ? '/app/tmp' : '/app/cache';
  phone.undeletable = [`${folder}/held`];
  for (const path of [FONT, '/app/cache/ImagePicker/1.jpg', `${folder}/held`, `${folder}/left.pdf`])
    writeFile(path, 'plain');
  await relaunch();
  expect(temporaryFiles()).toEqual([FONT, `${folder}/held`]);
});

it('check 11: sign-out leaves no database, file, cache or key, even offline', async () => {
  await withUnsentClient();
  await device().files.write('one', Uint8Array.of(1));
  writeFile('/app/cache/DocumentPicker/1.pdf', 'plain');
  Image.clearMemoryCache.mockClear();
  await signOut(services);
  expect([filesIn(), phone.keychain.size, session().obstacle]).toEqual([[], 0, null]);
  expect(Image.clearMemoryCache).toHaveBeenCalled();
});

it('writes nothing to the device for the demo', async () => {
  await openDemo(services);
  expect((await stored('client')).length).toBeGreaterThan(5);
  expect([filesIn(), phone.keychain.size]).toEqual([[], 0]);
});
