import { phone } from '../support/phone';

export const AFTER_FIRST_UNLOCK = 'after first unlock';
export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 'after first unlock, this device only';

function keychain(key) {
  if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore');
  if (phone.keychainLocked) throw new Error('User interaction is not allowed');
  return phone.keychain;
}

export const getItem = (key) => keychain(key).get(key)?.value ?? null;

export function setItem(key, value, { keychainAccessible = 'when unlocked' } = {}) {
  keychain(key).set(key, { keychainAccessible, ...phone.keychain.get(key), value });
}

export const getItemAsync = async (key) => getItem(key);
export const setItemAsync = async (key, value, options) => setItem(key, value, options);
export const deleteItemAsync = async (key) => void keychain(key).delete(key);
