import { join } from 'node:path';
import { readSettings } from '../settings';
import { startServer } from '../start';
import { RELEASE, requireRealKey, runEntry } from './release';

runEntry(async () => {
  const settings = readSettings(process.env);
  requireRealKey(settings);
  const server = await startServer(settings, {
    environment: RELEASE,
    pdfTextArguments: [join(__dirname, 'pdf-text.js')],
    demoFilesDir: join(__dirname, 'demo-files'),
    webDir: join(__dirname, '../web'),
  });
  // The listeners stay, since under `npm start` one Ctrl-C arrives twice.
  await new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  await server.stop();
  // A call to the processor or the speech server could otherwise hold the process for minutes.
  process.exit(0);
});
