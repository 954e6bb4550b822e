import { Buffer } from 'node:buffer';
import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import { Platform } from 'react-native';

export { randomUUID } from 'node:crypto';

const IV = 12;
const TAG = 16;
const joined = (...parts) => new Uint8Array(Buffer.concat(parts));

export const getRandomBytesAsync = async (count) => joined(randomBytes(count));
export const AESEncryptionKey = { import: async (bytes) => ({ bytes }) };
export const AESSealedData = { fromCombined: (bytes) => ({ combined: async () => bytes }) };

export async function aesEncryptAsync(plain, key) {
  const iv = randomBytes(IV);
  const cipher = createCipheriv('aes-256-gcm', key.bytes, iv);
  return AESSealedData.fromCombined(
    joined(iv, cipher.update(plain), cipher.final(), cipher.getAuthTag()),
  );
}

/** Android returns its whole output buffer, which on some devices has room for a tag too. */
export async function aesDecryptAsync(sealed, key) {
  const bytes = await sealed.combined();
  const cipher = createDecipheriv('aes-256-gcm', key.bytes, bytes.subarray(0, IV));
  cipher.setAuthTag(bytes.subarray(-TAG));
  const padding = new Uint8Array(Platform.OS === 'android' ? TAG : 0);
  return joined(cipher.update(bytes.subarray(IV, -TAG)), cipher.final(), padding);
}
