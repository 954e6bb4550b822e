import type { Reader } from '@/lib/db/database';
import { openEditors } from '@/lib/journal/open-editors';
import { readEntry, type EntryAddress } from '@/lib/queries/entries';
import { useLive } from './use-live';

/** An entry that another device deletes stays open if she has typed in it; her words go to a copy. */
function readForEditor(reader: Reader, address: EntryAddress) {
  const editor = openEditors.find(address.id);
  return editor?.isTouched
    ? readEntry(
        reader,
        {
          id: address.id,
          client: editor.owner.clientId ?? undefined,
          meeting: address.meeting ?? editor.owner.meeting?.id,
        },
        { evenIfDeleted: true },
      )
    : readEntry(reader, address);
}

export const useOpenEntry = (address: EntryAddress) => useLive(readForEditor, address);
