import { sql } from 'kysely';
import { byStart } from '@/domain/calendar/meetings';
import {
  END_OF_TIME,
  nextUnsaved,
  occurrenceAt,
  unsavedOccurrences,
} from '@/domain/calendar/occurrences';
import { occurrenceId } from '@/domain/ids';
import type { Meeting, Plan } from '@/domain/records';
import type { Span } from '@/domain/time/zones';
import type { Reader } from '../db/database';
import { linkedTo, ofKind, readRecords, recordById, recordsByIds } from '../db/records';

export const seriesIn = (reader: Reader, { start, end }: Span) =>
  readRecords(reader, 'series', ofKind('series').where('at', '<', end).where('until', '>=', start));

export const storedMeetingsIn = (reader: Reader, { start, end }: Span) =>
  readRecords(reader, 'meeting', ofKind('meeting').where('at', '>=', start).where('at', '<', end));

/**
 * Stored meetings together with the occurrences that `expand` finds among them. Every screen sees
 * occurrences through here. One that was stored and moved elsewhere is found by its id.
 */
export async function withOccurrences(
  reader: Reader,
  stored: Meeting[],
  expand: (known: Meeting[]) => Meeting[],
) {
  for (let known = stored; ;) {
    const unsaved = expand(known);
    const elsewhere = await recordsByIds(
      reader,
      'meeting',
      unsaved.map(({ id }) => id),
    );
    if (!elsewhere.size)
      return [...stored.filter(({ hidden }) => !hidden), ...unsaved].sort(byStart);
    known = [...known, ...elsewhere.values()];
  }
}

/** The meetings that start within a span. */
export async function meetingsIn(reader: Reader, span: Span) {
  const [series, stored] = await Promise.all([
    seriesIn(reader, span),
    storedMeetingsIn(reader, span),
  ]);
  return withOccurrences(reader, stored, (known) => unsavedOccurrences(series, known, span));
}

const isShown = sql<boolean>`not data ->> 'hidden'`;
const isOn = sql<boolean>`data ->> 'status' <> 'cancelled'`;

/** The first `count` meetings from a moment on, however far ahead they lie. */
export async function meetingsFrom(
  reader: Reader,
  from: number,
  count: number,
  options: { withCancelled?: boolean } = {},
) {
  const [series, stored] = await Promise.all([
    seriesIn(reader, { start: from, end: END_OF_TIME }),
    readRecords(
      reader,
      'meeting',
      ofKind('meeting')
        .where('at', '>=', from)
        .where(options.withCancelled ? isShown : isOn)
        .orderBy('at')
        .limit(count),
    ),
  ]);
  // No series can add more than one meeting a week, so none is expanded further than it could matter.
  for (let each = Math.ceil(count / Math.max(1, series.length)); ; each *= 2) {
    const all = await withOccurrences(reader, stored, (known) =>
      nextUnsaved(series, known, { from, count: each, suits: () => true }),
    );
    const first = all.slice(0, count);
    const unsavedOf = (seriesId: string) =>
      first.filter(
        (meeting) => meeting.occurrence?.seriesId === seriesId && !stored.includes(meeting),
      );
    if (each >= count || series.every(({ id }) => unsavedOf(id).length < each)) return first;
  }
}

export const includesClient = (clientId: string) => (plan: Plan) =>
  plan.clientIds.includes(clientId);

/** A client's whole history, and the first `ahead` occurrences of each series after `now`. */
export async function meetingsOfClient(
  reader: Reader,
  clientId: string,
  now: number,
  ahead: number,
) {
  const [series, stored] = await Promise.all([
    readRecords(reader, 'series', linkedTo('series', clientId)),
    readRecords(reader, 'meeting', linkedTo('meeting', clientId)),
  ]);
  const suits = includesClient(clientId);
  return withOccurrences(reader, stored, (known) => [
    ...unsavedOccurrences(series, known, { start: 0, end: now }).filter(suits),
    ...nextUnsaved(series, known, { from: now, count: ahead, suits }),
  ]);
}

/** Names a meeting in an address. An occurrence's id can't, as nothing may be stored under it. */
export const meetingKey = ({ id, occurrence }: Meeting) =>
  occurrence ? `${occurrence.seriesId}~${occurrence.slot}` : id;

export async function meetingByKey(reader: Reader, key: string) {
  const [id = '', slot] = key.split('~');
  const stored = await recordById(reader, 'meeting', slot ? occurrenceId(id, Number(slot)) : id);
  const series = await recordById(reader, 'series', slot ? id : stored?.occurrence?.seriesId);
  const meeting = stored ?? (series && occurrenceAt(series, Number(slot)));
  return meeting && !meeting.hidden ? { meeting, series } : null;
}
