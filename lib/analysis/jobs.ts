import { quotedLines } from '@/domain/analysis';
import { ApiError } from '@/domain/api/errors';
import type { Transaction } from '../db/database';
import { readLocals, updateLocal, type AnalysisJob } from '../db/locals';
import { recordsByIds } from '../db/records';
import type { Device } from '../device';
import { enqueue } from '../sync/outbox';
import { readOutbox } from '../sync/replay';

const updateJob = ({ db }: Device, id: string, fields: Partial<AnalysisJob>) =>
  db.write((tx) =>
    updateLocal(tx, 'analysisJobs', (jobs) =>
      jobs.map((job) => (job.id === id ? { ...job, ...fields } : job)),
    ),
  );

const removeJob = (tx: Transaction, id: string) =>
  updateLocal(tx, 'analysisJobs', (jobs) => jobs.filter((job) => job.id !== id));

export const dismissJob = ({ db }: Device, id: string) => db.write((tx) => removeJob(tx, id));

export async function queueAnalysis(
  device: Device,
  request: Omit<AnalysisJob, 'id' | 'state' | 'error' | 'createdAt'>,
) {
  const job: AnalysisJob = {
    ...request,
    id: device.newId(),
    state: 'queued',
    error: null,
    createdAt: device.clock(),
  };
  await device.db.write((tx) => updateLocal(tx, 'analysisJobs', (jobs) => [...jobs, job]));
  return job.id;
}

async function runJob(
  device: Device,
  { id, kind, entryId, entryIds, clientIds, masked }: AnalysisJob,
) {
  await updateJob(device, id, { state: 'running' });
  const reply = await device.api.analyse({ id, kind, entryIds, text: masked.text });
  const { restoreQuote, restoreWording } = await import('@/domain/masking');
  const lines = quotedLines(reply.lines, masked.text).map(({ section, text, quote }) => ({
    section,
    text: restoreWording(text, masked),
    quote: restoreQuote(quote, masked)!,
    kept: true,
  }));
  if (!lines.length) throw new ApiError('analysis_failed');
  await device.db.write(async (tx) => {
    await enqueue(tx, device, {
      type: 'draft.create',
      id,
      fields: { kind, entryId, entryIds, clientIds, lines },
    });
    await removeJob(tx, id);
  });
}

/** Asking again with the same id is free, so only an answer that settles the job ends it. */
const endsJob = (error: unknown): error is ApiError =>
  error instanceof ApiError && ![401, 426, 500].includes(error.status);

const readJobs = async ({ db }: Device) =>
  (await db.read((reader) => readLocals(reader, 'analysisJobs'))).analysisJobs;

/** A job holds the words of its entries, so it goes when one of them does. */
export async function forgetOrphanJobs(device: Device) {
  for (const { id, entryIds } of await readJobs(device)) {
    const entries = await device.db.read((reader) => recordsByIds(reader, 'entry', entryIds));
    if (entries.size < entryIds.length) await dismissJob(device, id);
  }
}

export async function runAnalysisJobs(device: Device, onDraft: () => void) {
  for (const job of await readJobs(device)) {
    if (job.state === 'failed') continue;
    // The server checks that the entries are hers, so they must get there first.
    const unsent = (await device.db.read(readOutbox)).filter(
      ({ state }) => state === 'pending' || state === 'sending',
    );
    if (unsent.some(({ rowIds }) => rowIds.some((id) => job.entryIds.includes(id)))) continue;
    await runJob(device, job).catch((error: unknown) =>
      endsJob(error)
        ? updateJob(device, job.id, { state: 'failed', error: error.code })
        : Promise.reject(error),
    );
    onDraft();
  }
}
