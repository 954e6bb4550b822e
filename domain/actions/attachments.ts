import { attachmentFields } from '../records';
import * as field from '../records/fields';
import { defineAction } from './define';
import { blankEntry, entryOwner, keepCopy } from './entries';

export const attachmentActions = [
  defineAction(
    'attachment.add',
    { id: field.id, fields: attachmentFields, owner: entryOwner },
    async (rows, { id, fields, owner }, stamp) => {
      let entry = await rows.find('entry', fields.entryId);
      if (!entry) {
        const blank = await blankEntry(rows, fields.entryId, owner);
        if (!blank) return rows.remove('attachment', id);
        // A file added to an entry that was deleted elsewhere needs somewhere to live.
        entry = entry === null ? await keepCopy(rows, blank, stamp.id) : blank;
        await rows.create('entry', entry);
      }
      await rows.create('attachment', {
        ...fields,
        id,
        entryId: entry.id,
        storageKey: null,
        extractedText: null,
        createdAt: stamp.at,
      });
    },
  ),

  defineAction('attachment.delete', { id: field.id }, (rows, { id }) =>
    rows.remove('attachment', id),
  ),
];
