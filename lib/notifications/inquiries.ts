import { sql } from 'kysely';
import type { Reader } from '../db/database';
import { labels } from '../db/indexing';
import { readLocals, writeLocals } from '../db/locals';
import { readRecords, withLabel } from '../db/records';
import type { Device } from '../device';
import { i18n } from '../i18n';
import { notifier } from './notifier';

async function readUnannounced(reader: Reader) {
  const { newestInquiryAt } = await readLocals(reader, 'newestInquiryAt');
  const newest = withLabel(labels.inquiries('new'))
    .where('labels.at', '>', newestInquiryAt)
    .where(sql<boolean>`data ->> 'source' = 'page'`)
    .orderBy('labels.at', 'desc')
    .limit(1);
  return (await readRecords(reader, 'inquiry', newest))[0];
}

export async function announceNewInquiry({ db }: Device) {
  if (!(await db.read(readUnannounced))) return;
  // Read again under the write lock, so that two callers announce it once.
  const inquiry = await db.write(async (tx) => {
    const found = await readUnannounced(tx);
    if (found) writeLocals(tx, { newestInquiryAt: found.receivedAt });
    return found;
  });
  if (!inquiry) return;
  await notifier.show({
    title: i18n.t('notifications.inquiry'),
    body: i18n.t('notifications.inquiryText'),
    path: `/inquiry/${inquiry.id}`,
  });
}
