import { attendeesOf, endOf } from '@/domain/calendar/meetings';
import { END_OF_TIME, nextUnsaved } from '@/domain/calendar/occurrences';
import { byId } from '@/domain/collections';
import { balanceOf, debtsIn } from '@/domain/money/totals';
import { byName } from '@/domain/people/names';
import { linksOf, rowOf, type Client, type Meeting } from '@/domain/records';
import type { Reader } from '../db/database';
import { counters } from '../db/indexing';
import { linkedTo, readCounters, readRecords, recordById } from '../db/records';
import { entriesOfClient, withAttachmentCounts } from './entries';
import {
  includesClient,
  meetingsOfClient,
  seriesIn,
  storedMeetingsIn,
  withOccurrences,
} from './meetings';
import { peopleOf } from './people';

/** When each client who has something booked comes next. */
export async function readNextStarts(reader: Reader, now: number) {
  const span = { start: now, end: END_OF_TIME };
  const [series, stored] = await Promise.all([
    seriesIn(reader, span),
    storedMeetingsIn(reader, span),
  ]);
  const coming = await withOccurrences(reader, stored, (known) =>
    series.flatMap((each) => {
      const own = known.filter(({ occurrence }) => occurrence?.seriesId === each.id);
      return linksOf(rowOf('series', each)).flatMap((id) =>
        nextUnsaved([each], own, { from: now, count: 1, suits: includesClient(id) }),
      );
    }),
  );
  const latestFirst = coming.filter(({ status }) => status === 'scheduled').reverse();
  return new Map(
    latestFirst.flatMap(({ clientIds, start }) => clientIds.map((id) => [id, start] as const)),
  );
}

export const readClients = async (reader: Reader) =>
  (await readRecords(reader, 'client')).sort(byName);

export const readClient = (reader: Reader, id: string | undefined) =>
  recordById(reader, 'client', id);

export type ClientListRow = { client: Client; sessionsHeld: number; nextStart: number | null };

export async function readClientList(reader: Reader, now: number): Promise<ClientListRow[]> {
  // In two calls, so that the series are expanded while SQLite is reading the clients.
  const [next, [clients, held]] = await Promise.all([
    readNextStarts(reader, now),
    reader
      .sendAhead()
      .then(() => Promise.all([readClients(reader), readCounters(reader, counters.held)])),
  ]);
  return clients.map((client) => ({
    client,
    sessionsHeld: held.get(client.id) ?? 0,
    nextStart: next.get(client.id) ?? null,
  }));
}

const OCCURRENCES_AHEAD = 4;

export type ClientCard = NonNullable<Awaited<ReturnType<typeof readClientCard>>>;

export async function readClientCard(reader: Reader, id: string, now: number) {
  const client = await readClient(reader, id);
  if (!client) return null;
  const meetings = await meetingsOfClient(reader, id, now, OCCURRENCES_AHEAD);
  const packages = await readRecords(reader, 'package', linkedTo('package', id));
  const { summary, entries } = await entriesOfClient(reader, id, meetings);
  const isAhead = (meeting: Meeting) => endOf(meeting) > now;
  return {
    client,
    summary,
    entries: await withAttachmentCounts(reader, entries),
    drafts: await readRecords(reader, 'draft', linkedTo('draft', id).orderBy('labels.at', 'desc')),
    meetings: byId(meetings),
    coming: meetings.filter(isAhead),
    past: meetings.filter((meeting) => !isAhead(meeting)).reverse(),
    sessionsHeld: meetings.filter((meeting) => attendeesOf(meeting).includes(id)).length,
    packages,
    balance: balanceOf(id, meetings, packages),
    debt: debtsIn(meetings).find(({ clientId }) => clientId === id) ?? null,
    people: await peopleOf(reader, meetings),
  };
}
