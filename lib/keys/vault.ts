import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import * as SecureStore from 'expo-secure-store';
import { Problem } from '../problems';

export type Secrets = { storeKey: string; token: string };

export type Vault = {
  /** Whether the lock is a passcode typed in the app, as against the phone's own. */
  usesPasscode: boolean;
  /** Null if there are none. Throws if the key store can't be read just now. */
  read(): Promise<Secrets | 'locked' | null>;
  write(secrets: Secrets): Promise<void>;
  erase(): Promise<void>;
  hasLock(): Promise<boolean>;
  /** `proof` is the passcode in a browser, and the words of the system prompt on a phone. */
  unlock(proof: string): Promise<void>;
  setLock(on: boolean, proof: string): Promise<void>;
};

const SECRETS = 'kreslo.secrets';
const LOCK = 'kreslo.lock';
// Readable by the background task, and never carried to another phone by a backup.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const phoneHasLock = async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;

export const vault: Vault = {
  usesPasscode: false,

  read: async () => JSON.parse((await SecureStore.getItemAsync(SECRETS, options)) ?? 'null'),

  write: (secrets) => SecureStore.setItemAsync(SECRETS, JSON.stringify(secrets), options),

  async erase() {
    await SecureStore.deleteItemAsync(SECRETS, options);
    await SecureStore.deleteItemAsync(LOCK, options);
  },

  hasLock: async () => (await SecureStore.getItemAsync(LOCK, options)) === 'true',

  async unlock(promptMessage) {
    // Removing the phone's code took that code, and must not shut her out of her notes.
    if (!(await phoneHasLock())) return;
    if (!(await authenticateAsync({ promptMessage })).success) throw new Problem('not_unlocked');
  },

  async setLock(on, promptMessage) {
    if (on && !(await phoneHasLock())) throw new Problem('no_device_lock');
    await vault.unlock(promptMessage);
    await SecureStore.setItemAsync(LOCK, String(on), options);
  },
};
