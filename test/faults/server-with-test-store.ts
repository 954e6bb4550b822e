// The server as a process of its own, trusting a test's certificate in place of Apple's.
import { join } from 'node:path';
import { RELEASE, runEntry } from '../../server/entries/release';
import { createAppStore } from '../../server/purchases/stores/app-store';
import { readSettings } from '../../server/settings';
import { startServer } from '../../server/start';

runEntry(() =>
  startServer(readSettings(process.env), {
    environment: RELEASE,
    pdfTextArguments: [join(__dirname, 'pdf-text.js')],
    demoFilesDir: join(__dirname, 'demo-files'),
    extraStores: { app_store: createAppStore(JSON.parse(process.env.TEST_APP_STORE)) },
  }),
);
