import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';
import type { Blobs } from './blobs';

const IV_AND_TAG_BYTES = 28;

export const subkey = (storeKey: string, purpose: string) =>
  hkdf(sha256, hexToBytes(storeKey), undefined, utf8ToBytes(purpose), 32);

export function sealedBlobs(blobs: Blobs, storeKey: string): Blobs {
  const key = () => AESEncryptionKey.import(subkey(storeKey, 'files'));
  return {
    write: async (id, bytes) =>
      blobs.write(id, await (await aesEncryptAsync(bytes, await key())).combined()),
    async read(id) {
      const sealed = await blobs.read(id);
      const plain = await aesDecryptAsync(AESSealedData.fromCombined(sealed), await key());
      // Some Android devices pad the result with zero bytes.
      return plain.subarray(0, sealed.length - IV_AND_TAG_BYTES);
    },
    remove: blobs.remove,
  };
}
