import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import {
  bytesToHex,
  bytesToUtf8,
  hexToBytes,
  managedNonce,
  utf8ToBytes,
} from '@noble/ciphers/utils.js';
import { textHash } from '@/domain/ids';
import { recordById } from '../db/records';
import { subkey } from '../files/sealed-blobs';
import { enqueue } from '../sync/outbox';
import { NOTHING, saveAction } from './append';
import type { UnsavedText } from './entry-text';
import { openEditors } from './open-editors';
import type { rescue as phoneRescue } from './rescue';

const SLOT = 'kreslo.unsaved';
const cipher = (storeKey: string) => managedNonce(xchacha20poly1305)(subkey(storeKey, 'rescue'));

/**
 * A closing tab can't wait for the store's worker, so the last second of typing is sealed into
 * localStorage, which is written at once, and is saved properly on the next start.
 */
export const rescue: typeof phoneRescue = {
  watch(storeKey) {
    const stash = () => {
      const unsaved = openEditors.unsaved();
      if (unsaved.length)
        localStorage.setItem(
          SLOT,
          bytesToHex(cipher(storeKey).encrypt(utf8ToBytes(JSON.stringify(unsaved)))),
        );
    };
    window.addEventListener('pagehide', stash);
    window.addEventListener('pageshow', rescue.erase);
    return () => {
      window.removeEventListener('pagehide', stash);
      window.removeEventListener('pageshow', rescue.erase);
    };
  },

  async recover(device, storeKey) {
    const sealed = localStorage.getItem(SLOT);
    if (!sealed) return;
    const unsaved: UnsavedText[] = JSON.parse(
      bytesToUtf8(cipher(storeKey).decrypt(hexToBytes(sealed))),
    );
    await device.db.write(async (tx) => {
      for (const { id, owner, body, typedAt, baseHashes } of unsaved) {
        const stored = (await recordById(tx, 'entry', id)) ?? NOTHING;
        const baseHash =
          baseHashes.find((hash) => hash === textHash(stored.body)) ?? baseHashes[0]!;
        await enqueue(tx, device, { ...saveAction(id, owner, stored, body), baseHash }, typedAt);
      }
    });
    rescue.erase();
  },

  erase: () => localStorage.removeItem(SLOT),
};
