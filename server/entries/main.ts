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
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, server.stop);
});
