import * as z from 'zod';
import { dismissalId, PAGE_ID, SETTINGS_ID } from '../ids';
import { pageFields, settingsFields } from '../records';
import { defineAction } from './define';

export const practiceActions = [
  defineAction('settings.update', { patch: settingsFields.partial() }, (rows, { patch }) =>
    rows.patch('settings', SETTINGS_ID, patch),
  ),

  defineAction('page.update', { patch: pageFields.partial() }, (rows, { patch }) =>
    rows.patch('page', PAGE_ID, patch),
  ),

  defineAction(
    'looseEnd.dismiss',
    { key: z.string().regex(/^[\w:-]{1,200}$/), dismissed: z.boolean() },
    async (rows, { key, dismissed }) => {
      const id = dismissalId(key);
      await rows.create('dismissal', { id, dismissed });
      await rows.patch('dismissal', id, { dismissed });
    },
  ),
];
