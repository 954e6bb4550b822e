import { PAGE_ID } from '@/domain/ids';
import { clientWithContact } from '@/domain/people/contacts';
import type { Inquiry } from '@/domain/records';
import type { Reader } from '../db/database';
import { counters, labels } from '../db/indexing';
import { readCounters, readRecords, recordById, withLabel } from '../db/records';

export const readInquiryCounts = (reader: Reader) => readCounters(reader, counters.inquiries);

export const readInquiries = (reader: Reader, status: Inquiry['status'], count: number) =>
  readRecords(
    reader,
    'inquiry',
    withLabel(labels.inquiries(status)).orderBy('labels.at', 'desc').limit(count),
  );

export async function readInquiry(reader: Reader, id: string) {
  const inquiry = await recordById(reader, 'inquiry', id);
  if (!inquiry) return null;
  const client = inquiry.clientId
    ? await recordById(reader, 'client', inquiry.clientId)
    : clientWithContact(await readRecords(reader, 'client'), inquiry.contact);
  /** The client made from it, or else one who already has its phone or e-mail. */
  return { inquiry, client: client ?? null };
}

export const readPage = (reader: Reader) => recordById(reader, 'page', PAGE_ID);
