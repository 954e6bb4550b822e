import { sql } from 'kysely';
import { endOf } from '@/domain/calendar/meetings';
import { dismissalId } from '@/domain/ids';
import { LOOK_BACK, looseEndsOf, wantsNote } from '@/domain/loose-ends';
import { byName } from '@/domain/people/names';
import type { Meeting } from '@/domain/records';
import { DAY, type Month } from '@/domain/time/days';
import { dayAt, spanOfDays } from '@/domain/time/zones';
import type { Reader } from '../db/database';
import { counters, labels } from '../db/indexing';
import {
  ofKind,
  readCounters,
  readRecords,
  recordsByIds,
  recordsLinkedTo,
  withLabel,
} from '../db/records';
import { listOf, query } from '../db/schema';
import { readSchedule } from './calendar';
import { readNextStarts } from './clients';
import { meetingsFrom, meetingsIn } from './meetings';
import { readDebts, readEarlierDebt, readMonthTotals } from './money';
import { peopleOf } from './people';

async function withNotes(reader: Reader, meetings: Meeting[]) {
  const ids = new Map(meetings.map(({ id }) => [labels.link('entry', id), id]));
  const found = await reader.all(
    query
      .selectFrom('labels')
      .select('label')
      .where('label', 'in', listOf([...ids.keys()])),
  );
  return new Set(found.map(({ label }) => ids.get(label)!));
}

export type Today = Awaited<ReturnType<typeof readToday>>;

export async function readToday(reader: Reader, now: number, timeZone: string) {
  const day = dayAt(now, timeZone);
  const schedule = await readSchedule(reader, { from: day, to: day }, timeZone);
  const stillToday = schedule.meetings.find(
    (meeting) => meeting.status !== 'cancelled' && endOf(meeting) > now,
  );
  const next =
    stillToday ??
    (await meetingsFrom(reader, spanOfDays(schedule.days, timeZone).end, 1))[0] ??
    null;
  return {
    ...schedule,
    next,
    people: stillToday ? schedule.people : await peopleOf(reader, [...schedule.meetings, next]),
  };
}

export const readMonthSummary = async (reader: Reader, month: Month, timeZone: string) => ({
  totals: await readMonthTotals(reader, month, timeZone),
  earlierDebt: await readEarlierDebt(reader, month, timeZone),
});

export const readConflictedCopies = (reader: Reader) =>
  readRecords(reader, 'entry', withLabel(labels.conflicted));

export async function readLooseEnds(reader: Reader, now: number) {
  const recent = (await meetingsIn(reader, { start: now - LOOK_BACK, end: now + DAY })).filter(
    ({ start, status }) => start < now || status === 'held',
  );
  const activeClients = await readRecords(
    reader,
    'client',
    ofKind('client').where(sql<boolean>`data ->> 'status' = 'active'`),
  );
  const all = looseEndsOf({
    now,
    recent,
    meetingsWithNotes: await withNotes(
      reader,
      recent.filter((meeting) => wantsNote(meeting, now)),
    ),
    debts: await readDebts(reader),
    activeClients: activeClients.sort(byName),
    packages: await recordsLinkedTo(
      reader,
      'package',
      activeClients.map(({ id }) => id),
    ),
    booked: await readNextStarts(reader, now),
    sessionsHeld: await readCounters(reader, counters.held),
  });
  const ids = all.map(({ key }) => dismissalId(key));
  const dismissals = await recordsByIds(reader, 'dismissal', ids);
  const open = all.filter((_, index) => !dismissals.get(ids[index]!)?.dismissed);
  const people = await peopleOf(
    reader,
    open.map((end) => ('meeting' in end ? end.meeting : 'debt' in end ? end.debt : end)),
  );
  // No note can be written for people who are erased.
  const ends = open.filter(
    (end) => end.kind !== 'noNote' || end.meeting.clientIds.some((id) => people.has(id)),
  );
  return { ends, people };
}
