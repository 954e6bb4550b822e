declare global {
  var earlyStoreWorker: Worker | undefined;
}

export const startWorker = () => new Worker('/workers/store-worker.js', { type: 'module' });

export function takeWorker() {
  const worker = globalThis.earlyStoreWorker ?? startWorker();
  globalThis.earlyStoreWorker = undefined;
  return worker;
}
