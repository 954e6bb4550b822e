import { wrap, type Remote } from 'comlink';
import { hasFolder, removeFolder } from '../files/opfs';
import type { Driver } from './driver';
import type { Storage } from './storage';
import { takeWorker } from './worker/start-worker';
import type { StoreWorker } from './worker/store-worker';

const FOLDER = 'store';

async function inWorker(open: (store: Remote<StoreWorker>) => Promise<void>): Promise<Driver> {
  const worker = takeWorker();
  const store = wrap<StoreWorker>(worker);
  try {
    await new Promise((resolve, reject) => {
      worker.onerror = () => reject(new Error('The store worker did not start'));
      open(store).then(resolve, reject);
    });
  } catch (error) {
    worker.terminate();
    throw error;
  }
  return {
    run: (batch) => store.run(batch),
    close: () => store.close().finally(() => worker.terminate()),
  };
}

let owned = false;

export const storage: Storage = {
  claim: ({ takeOver, onLost }) =>
    new Promise((resolve) => {
      if (owned) return resolve(true);
      navigator.locks
        .request(FOLDER, takeOver ? { steal: true } : { ifAvailable: true }, (lock) => {
          resolve((owned = lock !== null));
          return lock && new Promise(() => {});
        })
        .catch(() => {
          owned = false;
          onLost();
        });
    }),

  exists: () => hasFolder(FOLDER),

  open(hexKey) {
    void navigator.storage.persist();
    return inWorker((store) => store.open(FOLDER, hexKey));
  },

  openInMemory: () => inWorker((store) => store.openInMemory()),

  erase: () => removeFolder(FOLDER),
};
