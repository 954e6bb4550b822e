import type { ActionOf } from '@/domain/actions';
import type { EntryOwner } from '@/domain/actions/entries';
import { present } from '@/domain/collections';
import { textHash } from '@/domain/ids';
import { limits } from '@/domain/limits';
import type { Entry } from '@/domain/records';
import type { Transaction } from '../db/database';
import { recordById } from '../db/records';
import type { Device } from '../device';
import { enqueue } from '../sync/outbox';

export type Base = Pick<Entry, 'body' | 'version'>;
export const NOTHING: Base = { body: '', version: 0 };

export const saveAction = (
  id: string,
  owner: EntryOwner,
  base: Base,
  body: string,
): ActionOf<'entry.save'> => ({
  type: 'entry.save',
  id,
  owner,
  body,
  version: base.version,
  baseHash: textHash(base.body),
});

/** Text that the entry has no room for starts a new entry beside it. */
export async function appendToEntry(
  tx: Transaction,
  device: Device,
  id: string,
  owner: EntryOwner,
  text: string,
) {
  const base = (await recordById(tx, 'entry', id)) ?? NOTHING;
  const body = present([base.body.trimEnd(), text]).join('\n\n');
  const fits = body.length <= limits.entryText;
  return enqueue(
    tx,
    device,
    fits ? saveAction(id, owner, base, body) : saveAction(device.newId(), owner, NOTHING, text),
  );
}
