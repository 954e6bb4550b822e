import { afterAll, beforeAll, expect, test } from 'vitest';
import { demoReply } from '@/domain/api/sync';
import { unsavedOccurrences } from '@/domain/calendar/occurrences';
import { fileTypeOf } from '@/domain/attachments';
import { analysisKinds, inquiryStatuses, linksOf, meetingTypes } from '@/domain/records';
import { DAY } from '@/domain/time/days';
import { instantOf } from '@/domain/time/zones';
import { createApi } from '@/lib/api';
import { startTestServer } from '../support/server';
import { runSql } from './support/stored';

let server, guest;
beforeAll(async () => {
  server = await startTestServer();
  guest = createApi({ url: server.url });
});
afterAll(() => server.stop());

const ofKind = (rows, kind) =>
  rows.flatMap((row) => (row.kind === kind && row.data ? [row.data] : []));

// Every weekday, both ends of a day, a month and a year, a leap day and both clock changes.
test.each([
  ['2027-02-01', 0, 'ru', 'Europe/Moscow'],
  ['2028-02-29', 10.5, 'en', 'Europe/Kaliningrad'],
  ['2027-03-31', 12.9, 'ru', 'Asia/Kamchatka'],
  ['2027-07-15', 17.5, 'en', 'Asia/Kathmandu'],
  ['2027-12-31', 23.9, 'ru', 'Asia/Omsk'],
  ['2028-01-01', 6, 'en', 'America/Los_Angeles'],
  ['2027-03-28', 21.5, 'ru', 'Europe/Berlin'],
  ['2027-10-31', 15, 'en', 'Europe/Berlin'],
])(
  'on %s at %d o’clock the demo (%s, %s) is a whole practice',
  async (day, hour, language, timeZone) => {
    const momentAt = (minutes) => instantOf({ day, minutes }, timeZone);
    server.clock.offset = momentAt(Math.round(hour * 60)) - Date.now();
    const { rows } = demoReply.parse(await guest.demo({ language, timeZone }));
    const all = (kind) => ofKind(rows, kind);
    const valuesOf = (kind, field) => new Set(all(kind).map((record) => record[field]));
    const records = new Map(rows.map(({ id, data }) => [id, data]));

    expect(records.size).toBe(rows.length);
    expect(rows.flatMap(linksOf).filter((id) => !records.get(id))).toEqual([]);
    expect(all('client').length).toBeGreaterThanOrEqual(12);
    expect(valuesOf('meeting', 'type')).toEqual(new Set(meetingTypes));
    expect(valuesOf('inquiry', 'status')).toEqual(new Set(inquiryStatuses));
    expect(valuesOf('draft', 'kind')).toEqual(new Set(analysisKinds));
    expect(/[а-я]/i.test(JSON.stringify(rows))).toBe(language === 'ru');

    const today = { start: momentAt(0), end: momentAt(0) + DAY };
    const meetings = [
      ...all('meeting'),
      ...unsavedOccurrences(all('series'), all('meeting'), today),
    ];
    expect(meetings.filter(({ start }) => start >= today.start && start < today.end)).toHaveLength(
      5,
    );
    expect(
      meetings.filter(({ start, status }) => status === 'held' && start > server.clock.now()),
    ).toEqual([]);

    for (const { lines, entryIds } of all('draft')) {
      const notes = entryIds.map((id) => records.get(id).body).join('\n');
      for (const { quote } of lines) expect(notes).toContain(quote);
    }
  },
);

test('its photo and PDF open with no token, and it makes no account', async () => {
  const attachments = ofKind((await guest.demo({})).rows, 'attachment');
  expect(attachments.map(({ kind }) => kind)).toEqual(['image', 'pdf']);
  for (const { id, kind, sizeBytes } of attachments) {
    const bytes = await guest.download(id);
    expect([fileTypeOf(bytes).kind, bytes.length]).toEqual([kind, sizeBytes]);
  }
  expect(await runSql(server.storage, 'select id from accounts')).toEqual([]);
});
