import type { Action } from '@/domain/actions';
import type { EntryOwner } from '@/domain/actions/entries';
import type { User } from '@/domain/api/account';
import type { ApiErrorCode } from '@/domain/api/errors';
import type { About, Receipt } from '@/domain/api/services';
import type { Masked } from '@/domain/masking';
import type { Draft, Language } from '@/domain/records';
import type { Reader, Transaction } from './database';
import { listOf, query } from './schema';

export type AnalysisJob = Omit<Draft, 'lines'> & {
  state: 'queued' | 'running' | 'failed';
  error: ApiErrorCode | null;
  /** Holds the token map, which never leaves the device. */
  masked: Masked;
};

export type Recording = {
  id: string;
  entryId: string;
  owner: EntryOwner;
  mimeType: string;
  language: Language;
  seconds: number;
  error: ApiErrorCode | null;
};

/** What belongs to this device alone and never syncs. */
const defaults = {
  user: null as User | null,
  deviceId: '',
  /** The server has refused the token. */
  signedOut: false,
  cursor: null as string | null,
  /** While a first sync is still fetching the journal. */
  backfill: null as { upTo: number; done: number; left: number | null } | null,
  requestNumber: 0,
  /** The server's clock less the device's. */
  clockOffset: 0,
  about: null as About | null,
  analysisJobs: [] as AnalysisJob[],
  recordings: [] as Recording[],
  /** Deletes whose undo has not lapsed. */
  deletions: [] as { action: Action & { id: string }; at: number }[],
  receipts: [] as (Receipt & { delivered: boolean })[],
  /** Inquiries up to this moment need no notification. */
  newestInquiryAt: 0,
  preferences: {} as Preferences,
};

export type Preferences = Partial<{
  discreet: boolean;
  reminderMinutes: number;
  lockOffered: boolean;
  notificationsOffered: boolean;
  dictationExplained: boolean;
  declinedTimeZone: string;
  looseEndsOpen: boolean;
}>;

export type Locals = typeof defaults;

export async function readLocals<Key extends keyof Locals>(
  reader: Reader,
  ...keys: Key[]
): Promise<Pick<Locals, Key>> {
  const rows = await reader.all(
    query.selectFrom('locals').selectAll().where('key', 'in', listOf<string>(keys)),
  );
  return {
    ...defaults,
    ...Object.fromEntries(rows.map(({ key, value }) => [key, JSON.parse(value)])),
  };
}

export function writeLocals(tx: Transaction, values: Partial<Locals>) {
  const rows = Object.entries(values).map(([key, value]) => ({
    key,
    value: JSON.stringify(value),
  }));
  tx.run(query.replaceInto('locals').values(rows));
}

export async function updateLocal<Key extends keyof Locals>(
  tx: Transaction,
  key: Key,
  update: (value: Locals[Key]) => Locals[Key],
) {
  writeLocals(tx, { [key]: update((await readLocals(tx, key))[key]) });
}
