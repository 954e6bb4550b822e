import ICAL from 'ical.js';
import { endOf } from '@/domain/calendar/meetings';
import type { Meeting } from '@/domain/records';
import type { ExportFile, Source } from './source';

const text = (name: string, value: string) => [name, {}, 'text', value.replaceAll('\r', '')];
const moment = (name: string, at: number) => [
  name,
  {},
  'date-time',
  new Date(at).toISOString().replace(/\.\d+/, ''),
];

function eventOf({ name, people, now }: Source, meeting: Meeting) {
  const properties = [
    text('uid', `${meeting.id}@kreslo`),
    moment('dtstamp', now),
    moment('dtstart', meeting.start),
    moment('dtend', endOf(meeting)),
    text('summary', name.meeting(meeting, people)),
    text('status', meeting.status === 'cancelled' ? 'CANCELLED' : 'CONFIRMED'),
    ...(meeting.videoLink ? [text('location', meeting.videoLink)] : []),
  ];
  return ICAL.stringify(['vevent', properties, []]);
}

async function* calendar(source: Source) {
  yield 'BEGIN:VCALENDAR\r\nVERSION:2.0\r\nPRODID:-//Kreslo//Export//EN\r\n';
  for await (const { meetings } of source.years())
    yield meetings.map((meeting) => eventOf(source, meeting)).join('');
  yield 'END:VCALENDAR\r\n';
}

export const calendarFile = (source: Source): ExportFile => ({
  name: 'calendar.ics',
  parts: calendar(source),
});
