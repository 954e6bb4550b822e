import * as z from 'zod';
import { draftFields } from '../records';
import * as field from '../records/fields';
import { defineAction } from './define';
import { erasedAmong } from './meeting-target';

export const draftActions = [
  defineAction(
    'draft.create',
    { id: field.id, fields: draftFields },
    async (rows, { id, fields }, { at }) => {
      for (const entryId of fields.entryIds) await rows.get('entry', entryId);
      const erased = await erasedAmong(rows, fields.clientIds);
      if (erased.length || !(await rows.get('entry', fields.entryId)))
        return rows.remove('draft', id);
      await rows.create('draft', { ...fields, id, createdAt: at });
    },
  ),

  defineAction(
    'draft.mark',
    { id: field.id, line: z.int().min(0), kept: z.boolean() },
    async (rows, { id, line, kept }) => {
      const draft = await rows.get('draft', id);
      if (!draft) return;
      const lines = draft.lines.map((each, index) => (index === line ? { ...each, kept } : each));
      rows.put('draft', { ...draft, lines });
    },
  ),

  defineAction('draft.delete', { id: field.id }, (rows, { id }) => rows.remove('draft', id)),
];
