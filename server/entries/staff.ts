import { openStorage } from '../db/database';
import { readStorageSettings } from '../settings';
import { parseStaffRequest, runStaffRequest, USAGE } from '../staff/run';
import { RELEASE, requireRealKey, runEntry } from './release';

runEntry(async () => {
  const request = parseStaffRequest(process.argv.slice(2), process.env);
  if (!request) return void process.stdout.write(USAGE);
  const settings = readStorageSettings(process.env);
  requireRealKey(settings);
  const storage = await openStorage(settings, RELEASE);
  try {
    process.stdout.write(
      `${await runStaffRequest({ ...storage, settings, now: Date.now }, request)}\n`,
    );
  } finally {
    await storage.db.destroy();
  }
});
