import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { targetOf } from '@/domain/actions';
import { convertedClientId, ownEntryId, textHash } from '@/domain/ids';
import { DAY } from '@/domain/time/days';
import { entryIdFor } from '@/lib/queries/entries';
import { dependantsOf, discardItem, dispatch } from '@/lib/sync/outbox';
import {
  addInquiry,
  all,
  bodies,
  book,
  bookingOf,
  calendar,
  convert,
  openPractice,
  outbox,
  START,
  syncAll,
  write,
} from './practice';

async function writeOnFirstMeeting(device, owner, body) {
  const [meeting] = await calendar(device);
  const id = await device.db.read((reader) => entryIdFor(reader, meeting.id));
  await write(device, id, { ...owner, meeting: targetOf(meeting) }, body);
  return id;
}

async function withInquiry() {
  const practice = await openPractice();
  const inquiryId = await addInquiry(practice.phone);
  await syncAll(practice.phone, practice.laptop);
  const clientId = convertedClientId(inquiryId);
  return { ...practice, inquiryId, clientId, owner: { ...practice.owner, clientId } };
}

test('two offline devices open the same entry for an unsaved occurrence', async () => {
  const { phone, laptop, clientId, owner } = await openPractice();
  await book(phone, [clientId], { count: 3 });
  await syncAll(phone, laptop);
  const id = await writeOnFirstMeeting(phone, owner, 'с телефона');
  expect(await writeOnFirstMeeting(laptop, owner, 'с ноутбука')).toBe(id);
  await syncAll(phone, laptop);

  expect((await all(phone, 'entry')).filter(({ copyOf }) => !copyOf)).toMatchObject([{ id }]);
  expect(await bodies(phone)).toEqual(['с ноутбука', 'с телефона']);
  expect(await calendar(phone)).toHaveLength(3);
});

test("a meeting's entry steps past a deleted one", async () => {
  const { phone, laptop, clientId, owner } = await openPractice();
  const meetingId = await book(phone, [clientId]);
  const id = await writeOnFirstMeeting(phone, owner, 'черновик');
  await dispatch(phone, {
    type: 'entry.delete',
    id,
    seenHash: textHash('черновик'),
    seenAttachmentIds: [],
  });
  await writeOnFirstMeeting(phone, owner, 'начисто');
  await syncAll(phone, laptop);
  expect(await all(laptop, 'entry')).toMatchObject([
    { id: ownEntryId(meetingId, 1), copyOf: null, body: 'начисто' },
  ]);
});

test('a second conversion from an offline device is refused, and its notes reach the one client', async () => {
  const { phone, laptop, inquiryId, clientId, owner } = await withInquiry();
  await convert(phone, inquiryId, bookingOf([clientId]));
  await convert(laptop, inquiryId, bookingOf([clientId], { start: START + 2 * DAY, count: 4 }));
  await write(laptop, randomUUID(), owner, 'первый звонок');
  await syncAll(phone, laptop);

  const items = await outbox(laptop);
  expect(items).toMatchObject([{ state: 'failed', error: 'already_converted' }]);
  expect(await discardItem(laptop, items[0].id)).toEqual([]);
  for (const device of [phone, laptop]) {
    expect(await all(device, 'client')).toHaveLength(2);
    expect(await calendar(device)).toMatchObject([{ start: START + DAY }]);
    expect(await all(device, 'entry')).toMatchObject([{ clientId, body: 'первый звонок' }]);
  }
});

test('a conversion of an inquiry that was deleted elsewhere names the notes that need it', async () => {
  const { phone, laptop, inquiryId, clientId, owner } = await withInquiry();
  await dispatch(phone, { type: 'inquiry.delete', id: inquiryId });
  await convert(laptop, inquiryId, bookingOf([clientId]));
  await write(laptop, randomUUID(), owner, 'первый звонок');
  await syncAll(phone, laptop);

  const [failed] = await outbox(laptop);
  expect(failed).toMatchObject({ state: 'failed', error: 'missing' });
  expect(await dependantsOf(laptop, failed.id)).toMatchObject([
    { action: { body: 'первый звонок' } },
  ]);
});
