import type { Blobs } from './blobs';

/** For the demo, which must leave nothing on the device. */
export function memoryBlobs(blobs = new Map<string, Uint8Array>()): Blobs {
  return {
    write: async (id, bytes) => void blobs.set(id, bytes),
    read: async (id) => blobs.get(id) ?? Promise.reject(new Error('No such file')),
    remove: async (id) => void blobs.delete(id),
  };
}
