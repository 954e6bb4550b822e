import { createStore, del, get, set } from 'idb-keyval';
import { Problem } from '../problems';
import type { Secrets, Vault } from './vault';

/** Sealed under a key that scripts can't export, or under a passcode and then with no key stored. */
type Guard = { key: CryptoKey } | { salt: Uint8Array<ArrayBuffer>; iterations: number };
type Box = { guard: Guard; iv: Uint8Array<ArrayBuffer>; sealed: ArrayBuffer };

const BOX = 'secrets';
const AES = { name: 'AES-GCM', length: 256 };
const ITERATIONS = 600_000;

const shelf = createStore('kreslo-keys', 'keys');
const readBox = () => get<Box>(BOX, shelf);
const randomBytes = (length: number) => crypto.getRandomValues(new Uint8Array(length));
const keyGuard = async () => ({
  key: await crypto.subtle.generateKey(AES, false, ['encrypt', 'decrypt']),
});

let passcodeKey: CryptoKey | null = null;
const keyOf = (guard: Guard) => ('key' in guard ? guard.key : passcodeKey);

async function deriveKey(passcode: string, guard: Guard) {
  const typed = await crypto.subtle.importKey(
    'raw',
    new TextEncoder().encode(passcode.normalize()),
    'PBKDF2',
    false,
    ['deriveKey'],
  );
  return crypto.subtle.deriveKey({ name: 'PBKDF2', hash: 'SHA-256', ...guard }, typed, AES, false, [
    'encrypt',
    'decrypt',
  ]);
}

async function seal(secrets: Secrets, guard: Guard, key: CryptoKey) {
  const iv = randomBytes(12);
  const sealed = await crypto.subtle.encrypt(
    { ...AES, iv },
    key,
    new TextEncoder().encode(JSON.stringify(secrets)),
  );
  await set(BOX, { guard, iv, sealed } satisfies Box, shelf);
}

const unseal = async ({ iv, sealed }: Box, key: CryptoKey): Promise<Secrets> =>
  JSON.parse(new TextDecoder().decode(await crypto.subtle.decrypt({ ...AES, iv }, key, sealed)));

export const vault: Vault = {
  usesPasscode: true,

  async read() {
    const box = await readBox();
    if (!box) return null;
    const key = keyOf(box.guard);
    return key ? unseal(box, key) : 'locked';
  },

  async write(secrets) {
    const guard = (await readBox())?.guard ?? (await keyGuard());
    await seal(secrets, guard, keyOf(guard)!);
  },

  async erase() {
    passcodeKey = null;
    await del(BOX, shelf);
  },

  hasLock: async () => 'salt' in ((await readBox())?.guard ?? {}),

  async unlock(passcode) {
    const box = (await readBox())!;
    const key = await deriveKey(passcode, box.guard);
    await unseal(box, key).catch(() => Promise.reject(new Problem('wrong_passcode')));
    passcodeKey = key;
  },

  async setLock(on, passcode) {
    if (!on) await vault.unlock(passcode);
    const secrets = (await vault.read()) as Secrets;
    const guard = on ? { salt: randomBytes(16), iterations: ITERATIONS } : await keyGuard();
    const key = 'key' in guard ? guard.key : await deriveKey(passcode, guard);
    await seal(secrets, guard, key);
    passcodeKey = key;
  },
};
