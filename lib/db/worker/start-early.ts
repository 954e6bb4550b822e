// The page loads this first, to get on with what can be done while the app's own bundle is loading.
import { startWorker } from './start-worker';

globalThis.earlyStoreWorker = startWorker();
// The first date format that a page makes loads the browser's calendar and time zone tables.
new Intl.DateTimeFormat('en-US', { hour: 'numeric' });
