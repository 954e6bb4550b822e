import { Refusal } from '@/domain/actions';
import { blankEntry } from '@/domain/actions/entries';
import { ApiError } from '@/domain/api/errors';
import { MINUTE } from '@/domain/time/days';
import type { Transaction } from '../db/database';
import { readLocals, updateLocal, type Recording } from '../db/locals';
import { workspaceOf } from '../db/records';
import type { Device } from '../device';
import { appendToEntry } from '../journal/append';
import { openEditors } from '../journal/open-editors';
import type { Services } from '../services';

const RETRY_DELAY = 2 * MINUTE;

/** What was said is stored, encrypted, before anything else is tried. */
export async function keepRecording(
  device: Device,
  details: Omit<Recording, 'id' | 'error'>,
  bytes: Uint8Array,
) {
  const recording = { ...details, id: device.newId(), error: null };
  await device.files.write(recording.id, bytes);
  await device.db.write((tx) =>
    updateLocal(tx, 'recordings', (waiting) => [...waiting, recording]),
  );
}

export async function discardRecording(
  { db, files }: Device,
  id: string,
  first?: (tx: Transaction) => Promise<unknown>,
) {
  await db.write(async (tx) => {
    await first?.(tx);
    await updateLocal(tx, 'recordings', (waiting) =>
      waiting.filter((recording) => recording.id !== id),
    );
  });
  await files.remove(id);
}

const readWaiting = async ({ db }: Device) =>
  (await db.read((reader) => readLocals(reader, 'recordings'))).recordings;

/** Null once the client is erased. If their card was discarded unsent, the words become her own note. */
const currentOwner = ({ db }: Device, { entryId, owner }: Recording) =>
  db
    .read((reader) => blankEntry(workspaceOf(reader), entryId, owner))
    .then(
      (entry) => entry && owner,
      (error: unknown) =>
        error instanceof Refusal
          ? { ...owner, clientId: null, meeting: null }
          : Promise.reject(error),
    );

async function transcribe(device: Device, services: Services, waiting: Recording) {
  const { id, entryId, mimeType, language } = waiting;
  const owner = await currentOwner(device, waiting);
  if (!owner) return discardRecording(device, id);
  const bytes = await device.files
    .read(id)
    .catch(() => Promise.reject(new ApiError('audio_unreadable')));
  const text = await services.transcribe({ bytes, mimeType, language });
  if (!(await readWaiting(device)).some((recording) => recording.id === id)) return;
  if (!text) throw new ApiError('text_empty');

  const inserted = await openEditors.find(entryId)?.insert(text);
  await discardRecording(
    device,
    id,
    async (tx) => inserted || appendToEntry(tx, device, entryId, owner, text),
  );
}

export async function forgetErasedRecordings(device: Device) {
  for (const recording of await readWaiting(device)) {
    if (!(await currentOwner(device, recording))) await discardRecording(device, recording.id);
  }
}

const isHopeless = ({ error }: Recording) => error === 'text_empty' || error === 'audio_unreadable';

/** Returns how long to wait before trying again. */
export async function transcribeWaiting(device: Device, services: Services, onText: () => void) {
  let wait = Infinity;
  for (const recording of await readWaiting(device)) {
    if (isHopeless(recording)) continue;
    try {
      await transcribe(device, services, recording);
      onText();
    } catch (error) {
      if (!(error instanceof ApiError) || error.status === 401) throw error;
      await noteRecordingError(device, recording.id, error.code);
      wait = RETRY_DELAY;
    }
  }
  return wait;
}

export const noteRecordingError = ({ db }: Device, id: string, error: Recording['error']) =>
  db.write((tx) =>
    updateLocal(tx, 'recordings', (waiting) =>
      waiting.map((each) => (each.id === id ? { ...each, error } : each)),
    ),
  );
