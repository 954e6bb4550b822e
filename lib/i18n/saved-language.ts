import { AFTER_FIRST_UNLOCK, getItem, setItem } from 'expo-secure-store';

const KEY = 'kreslo.language';

/** Kept outside the store, because the sign-in and lock screens need it. */
export const savedLanguage = {
  read() {
    try {
      return getItem(KEY);
    } catch {
      // A locked key store must not stop the app from starting and saying so.
      return null;
    }
  },
  write: (language: string) => setItem(KEY, language, { keychainAccessible: AFTER_FIRST_UNLOCK }),
};
