// The page loads this first, so that SQLite compiles while the app's own bundle is still loading.
import { startWorker } from './start-worker';

globalThis.earlyStoreWorker = startWorker();
