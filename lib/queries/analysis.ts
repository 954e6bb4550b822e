import { clientsOfEntry } from '@/domain/analysis';
import { byId, present } from '@/domain/collections';
import { limits } from '@/domain/limits';
import type { Person } from '@/domain/masking';
import { contactsIn } from '@/domain/people/contacts';
import type { AnalysisKind, Client, Entry } from '@/domain/records';
import type { Reader } from '../db/database';
import { readLocals } from '../db/locals';
import { readRecords, recordById, recordsByIds, workspaceOf } from '../db/records';
import { contextOfEntries, entriesOfClient, entryTime } from './entries';

const ENTRIES_TO_PREPARE = 3;

export type AnalysisWish = { kind: AnalysisKind; entryIds: string[]; clientId?: string };
export type Material = Awaited<ReturnType<typeof readMaterial>>;

async function latestSendable(reader: Reader, clientId: string) {
  const rows = workspaceOf(reader);
  const { summary, entries } = await entriesOfClient(reader, clientId);
  const chosen: Entry[] = [];
  for (const entry of entries) {
    if (chosen.length === ENTRIES_TO_PREPARE) break;
    const others = (await clientsOfEntry(rows, entry)).filter(({ id }) => id !== clientId);
    if (!entry.copyOf && entry.body.trim() && !others.some(({ neverSend }) => neverSend))
      chosen.push(entry);
  }
  return present([summary, ...chosen]);
}

/** The entries that a job would read, oldest first, and everyone whose name must not leave. */
export async function readMaterial(reader: Reader, { kind, entryIds, clientId }: AnalysisWish) {
  const picked =
    kind === 'prep' && clientId
      ? await latestSendable(reader, clientId)
      : [...(await recordsByIds(reader, 'entry', entryIds)).values()];
  const context = await contextOfEntries(reader, picked);
  const entries = picked
    .filter(({ body }) => body.trim())
    .sort(
      (a, b) =>
        Number(b.isSummary) - Number(a.isSummary) ||
        entryTime(a, context.meetings) - entryTime(b, context.meetings),
    )
    .slice(-limits.reviewEntries);

  const rows = workspaceOf(reader);
  const found: Client[] = [];
  for (const entry of entries) found.push(...(await clientsOfEntry(rows, entry)));
  const own = byId(found);
  const everyone: Person[] = [
    ...own.values(),
    ...(await readRecords(reader, 'client')).filter(({ id }) => !own.has(id)),
    ...(await readRecords(reader, 'inquiry')).map(({ name, contact }) => ({
      name,
      ...contactsIn(contact),
    })),
  ];
  const { cursor, backfill } = await readLocals(reader, 'cursor', 'backfill');
  return {
    ...context,
    entries,
    clients: [...own.values()],
    everyone,
    synced: cursor !== null && !backfill,
  };
}

export async function readAnalysis(reader: Reader, id: string) {
  const draft = await recordById(reader, 'draft', id);
  const job =
    (await readLocals(reader, 'analysisJobs')).analysisJobs.find((each) => each.id === id) ?? null;
  const entry = await recordById(reader, 'entry', (draft ?? job)?.entryId);
  return entry && { draft, job, entry, ...(await contextOfEntries(reader, [entry])) };
}
