import { sql } from 'kysely';
import { targetOf } from '@/domain/actions';
import type { EntryOwner } from '@/domain/actions/entries';
import { soleClientOf } from '@/domain/calendar/meetings';
import { byId, groupBy, present, unique } from '@/domain/collections';
import { ID_PATTERN, ownEntryId, summaryId } from '@/domain/ids';
import type { Entry, Meeting } from '@/domain/records';
import { DAY } from '@/domain/time/days';
import type { Reader } from '../db/database';
import { labels } from '../db/indexing';
import {
  linkedTo,
  ofKind,
  readRecords,
  recordById,
  recordsByIds,
  recordsLinkedTo,
  workspaceOf,
} from '../db/records';
import { listOf, query } from '../db/schema';
import { meetingByKey, meetingsIn, meetingsOfClient } from './meetings';
import { peopleOf, type People } from './people';

/** An entry is dated by its meeting, which is how she remembers it. */
export const entryTime = (entry: Entry, meetings: ReadonlyMap<string, Meeting>) =>
  meetings.get(entry.meetingId ?? '')?.start ?? entry.createdAt;

/** Newest first. An entry of a meeting with several clients belongs to each of them. */
export async function entriesOfClient(reader: Reader, clientId: string, known?: Meeting[]) {
  const meetings = byId(
    known ?? (await readRecords(reader, 'meeting', linkedTo('meeting', clientId))),
  );
  const isTheirs = (entry: Entry) =>
    (entry.clientId ?? clientId) === clientId ||
    meetings.get(entry.meetingId!)!.clientIds.length > 1;
  const all = (await recordsLinkedTo(reader, 'entry', [clientId, ...meetings.keys()])).filter(
    isTheirs,
  );
  return {
    meetings,
    summary: all.find((entry) => entry.isSummary) ?? null,
    entries: all
      .filter((entry) => !entry.isSummary)
      .sort((a, b) => entryTime(b, meetings) - entryTime(a, meetings) || b.createdAt - a.createdAt),
  };
}

export type ListedEntry = Entry & { attachments?: number };

export async function withAttachmentCounts(
  reader: Reader,
  entries: Entry[],
): Promise<ListedEntry[]> {
  const labelOf = ({ id }: Entry) => labels.link('attachment', id);
  const links = await reader.all(
    query
      .selectFrom('labels')
      .select('label')
      .where('label', 'in', listOf(entries.map(labelOf))),
  );
  const counts = groupBy(links, ({ label }) => label);
  return entries.map((entry) => ({
    ...entry,
    attachments: counts.get(labelOf(entry))?.length ?? 0,
  }));
}

/** What it takes to title and date a list of entries. */
export async function contextOfEntries(reader: Reader, entries: Entry[]) {
  const [meetings, owners] = await Promise.all([
    recordsByIds(reader, 'meeting', present(entries.map(({ meetingId }) => meetingId))),
    peopleOf(reader, entries),
  ]);
  const withOthers = [...meetings.values()].filter(({ clientIds }) =>
    clientIds.some((id) => !owners.has(id)),
  );
  const people: People = new Map([...owners, ...(await peopleOf(reader, withOthers))]);
  return { meetings, people };
}
export type EntryContext = Awaited<ReturnType<typeof contextOfEntries>>;

export async function readJournal(reader: Reader, count: number, clientId?: string) {
  const latest = ofKind('entry')
    .where(sql<boolean>`not data ->> 'isSummary'`)
    .orderBy('at', 'desc')
    .limit(count);
  const entries = clientId
    ? (await entriesOfClient(reader, clientId)).entries.slice(0, count)
    : await readRecords(reader, 'entry', latest);
  return {
    entries: await withAttachmentCounts(reader, entries),
    ...(await contextOfEntries(reader, entries)),
  };
}

/** The entry that "Journal" opens for a meeting: the same id on any device, stored yet or not. */
export async function entryIdFor(reader: Reader, meetingId: string, clientIds?: string[]) {
  const rows = workspaceOf(reader);
  const linked = (await rows.linkedTo('entry', meetingId))
    // A meeting handed to someone else still has the entry of the client it was booked for.
    .filter(
      ({ copyOf, clientId }) =>
        !copyOf && (!clientId || !clientIds || clientIds.includes(clientId)),
    )
    .sort((a, b) => a.createdAt - b.createdAt);
  if (linked[0]) return linked[0].id;
  for (let generation = 0; ; generation++) {
    const id = ownEntryId(meetingId, generation);
    if (!(await rows.row(id))) return id;
  }
}

export const ownerOf = (
  { clientId, createdAt }: Pick<Entry, 'clientId' | 'createdAt'>,
  meeting?: Meeting | null,
): EntryOwner => ({
  clientId,
  meeting: meeting ? targetOf(meeting) : null,
  createdAt,
});

/** `client` and `meeting` say whose the entry will be, while nothing is stored under its id. */
export type EntryAddress = { id: string; client?: string; meeting?: string };
export type OpenEntry = NonNullable<Awaited<ReturnType<typeof readEntry>>>;

export async function readEntry(
  reader: Reader,
  address: EntryAddress,
  { evenIfDeleted = false } = {},
) {
  if (!ID_PATTERN.test(address.id)) return null;
  const rows = workspaceOf(reader);
  const row = await rows.row(address.id);
  if (row && (row.kind !== 'entry' || !(row.data || evenIfDeleted))) return null;
  const entry = row?.data ?? null;
  const meeting = entry
    ? await recordById(reader, 'meeting', entry.meetingId)
    : ((await meetingByKey(reader, address.meeting ?? ''))?.meeting ?? null);
  const clientId = entry ? entry.clientId : (address.client ?? (meeting && soleClientOf(meeting)));
  const people = await peopleOf(reader, [{ clientId }, meeting]);
  // Words typed for someone who is erased would be thrown away, so there is nothing to open.
  if (clientId ? !people.has(clientId) : meeting?.clientIds.length && !people.size) return null;
  return {
    id: address.id,
    entry,
    meeting,
    clientId,
    people,
    deleted: row?.data === null,
    isSummary: clientId !== null && address.id === summaryId(clientId),
    copies: await rows.linkedTo('entry', address.id),
    drafts: (await rows.linkedTo('draft', address.id)).sort((a, b) => b.createdAt - a.createdAt),
  };
}

export async function readPreviousEntry(
  reader: Reader,
  { id, clientId, before }: { id: string; clientId?: string; before: number },
) {
  const { entries, meetings } = clientId
    ? await entriesOfClient(reader, clientId)
    : await readJournal(reader, 100);
  const isPrevious = (entry: Entry) =>
    entry.id !== id &&
    !entry.copyOf &&
    (clientId || !entry.clientId) &&
    entryTime(entry, meetings) < before;
  const entry = entries.find(isPrevious);
  return entry ? { entry, at: entryTime(entry, meetings) } : null;
}

const ENTRIES_FOR_TAGS = 300;

/** The most used first. */
export async function readKnownTags(reader: Reader, kind: 'entry' | 'client') {
  const rows = await reader.all(
    ofKind(kind)
      .clearSelect()
      .select(sql<string>`data -> 'tags'`.as('tags'))
      .orderBy('at', 'desc')
      .limit(ENTRIES_FOR_TAGS),
  );
  const uses = groupBy(
    rows.flatMap(({ tags }) => JSON.parse(tags) as string[]),
    (tag) => tag,
  );
  return unique(uses.keys()).sort((a, b) => uses.get(b)!.length - uses.get(a)!.length);
}

export async function readLinkableMeetings(reader: Reader, clientId: string | null, now: number) {
  const all = clientId
    ? await meetingsOfClient(reader, clientId, now, 2)
    : (await meetingsIn(reader, { start: now - 90 * DAY, end: now + 14 * DAY })).filter(
        (meeting) => !soleClientOf(meeting),
      );
  const meetings = all.slice(-60).reverse();
  return { meetings, people: await peopleOf(reader, meetings) };
}

export async function readConflict(reader: Reader, copyId: string) {
  const copy = await recordById(reader, 'entry', copyId);
  return copy?.copyOf ? { copy, original: await recordById(reader, 'entry', copy.copyOf) } : null;
}
