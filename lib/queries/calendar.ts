import { intersects } from '@/domain/calendar/meetings';
import { isFromPackage } from '@/domain/money/charges';
import { DAY, type Day, type DayRange } from '@/domain/time/days';
import { dayAt, spanOfDays, startOfDay } from '@/domain/time/zones';
import type { Reader } from '../db/database';
import { linkedTo, ofKind, readRecords, recordsByIds } from '../db/records';
import { meetingByKey, meetingsFrom, meetingsIn } from './meetings';
import { peopleOf } from './people';

export const timeOffIn = (reader: Reader, { from, to }: DayRange) =>
  readRecords(
    reader,
    'timeOff',
    ofKind('timeOff').where('at', '<=', Date.parse(to)).where('until', '>=', Date.parse(from)),
  );

export type Schedule = Awaited<ReturnType<typeof readSchedule>>;

/** Includes a meeting that began the evening before and runs past midnight. */
export async function readSchedule(reader: Reader, days: DayRange, timeZone: string) {
  const span = spanOfDays(days, timeZone);
  const [around, timeOff] = await Promise.all([
    meetingsIn(reader, { ...span, start: span.start - DAY }),
    timeOffIn(reader, days),
  ]);
  const meetings = around.filter((meeting) => intersects(meeting, span));
  return { days, meetings, timeOff, people: await peopleOf(reader, meetings) };
}

export async function readAgenda(
  reader: Reader,
  from: Day,
  count: number,
  timeZone: string,
): Promise<Schedule> {
  const meetings = await meetingsFrom(reader, startOfDay(from, timeZone), count, {
    withCancelled: true,
  });
  const last = meetings.at(-1);
  const days = { from, to: last ? dayAt(last.start, timeZone) : from };
  return {
    days,
    meetings,
    timeOff: await timeOffIn(reader, days),
    people: await peopleOf(reader, meetings),
  };
}

export type MeetingDetail = NonNullable<Awaited<ReturnType<typeof readMeeting>>>;

export async function readMeeting(reader: Reader, key: string) {
  const found = await meetingByKey(reader, key);
  if (!found) return null;
  const { meeting } = found;
  const packageIds = Object.values(meeting.payments)
    .filter(isFromPackage)
    .map(({ packageId }) => packageId);
  return {
    ...found,
    people: await peopleOf(reader, [meeting]),
    packages: await recordsByIds(reader, 'package', packageIds),
    entries: await readRecords(reader, 'entry', linkedTo('entry', meeting.id)),
  };
}
