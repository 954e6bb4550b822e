import { onTestFinished } from 'vitest';
import { writeRows } from '@/lib/db/write-rows';
import { meetingsIn } from '@/lib/queries/meetings';
import { dispatch } from '@/lib/sync/outbox';
import { newDevice } from '../support/device';
import { at } from './actions';
import { firstRows, practiceOn } from './practice';

/** A practice in the SQLite store of a device that is never online. */
export async function newStoredPractice() {
  const device = await newDevice({ api: null, user: null });
  onTestFinished(() => device.db.close());
  await device.db.write((tx) => writeRows(tx, firstRows));
  const practice = await practiceOn((action, now) => dispatch(device, action, now));
  const read = (query, ...args) => device.db.read((reader) => query(reader, ...args));
  const meetings = () => read(meetingsIn, { start: 0, end: at('2028-02-01 00:00') });
  return Object.assign(practice, { db: device.db, read, meetings });
}
