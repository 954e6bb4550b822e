import * as z from 'zod';
import { soleClientOf, withoutClient } from '../calendar/meetings';
import { limits } from '../limits';
import { chargesOf, isDirect } from '../money/charges';
import { clientFields, type Client, type ClientFields } from '../records';
import * as field from '../records/fields';
import { withdraw } from './cancelling';
import { defineAction } from './define';
import { rewriteFuture } from './future-meetings';
import { allErased, vetted } from './meeting-target';
import { withoutStrayMarks, withPayment } from './meetings';
import { Refusal } from './refusal';
import { saveSeries } from './series';
import type { Workspace } from './workspace';

export const newClient = (id: string, fields: ClientFields, at: number): Client => ({
  ...fields,
  id,
  hiddenWords: [],
  newPrice: null,
  createdAt: at,
  updatedAt: at,
});

/** A client's own meetings end; a couple or a group goes on without them. */
async function endMeetings(rows: Workspace, clientId: string, at: number, refund = false) {
  const coming = await rewriteFuture(rows, clientId, at, (plan) =>
    soleClientOf(plan) ? null : withoutClient(plan, clientId),
  );
  for (const meeting of coming) {
    const paid = chargesOf(meeting).find(
      (charge) => charge.clientId === clientId && isDirect(charge.payment),
    );
    if (soleClientOf(meeting)) await withdraw(rows, meeting, at, refund);
    else if (!paid || refund) {
      const unpaid = paid ? withPayment(meeting, paid.payer, null) : meeting;
      rows.put('meeting', withoutStrayMarks({ ...withoutClient(unpaid, clientId), updatedAt: at }));
    }
  }
}

/** Their files, their conflicted copies and the drafts that quote them go too. */
export async function eraseEntries(rows: Workspace, entryIds: string[]) {
  if (!entryIds.length) return;
  for (const id of entryIds) await rows.remove('entry', id);
  for (const kind of ['attachment', 'draft'] as const) {
    await rows.preloadLinked(kind, entryIds);
    for (const entryId of entryIds) {
      for (const { id } of await rows.linkedTo(kind, entryId)) await rows.remove(kind, id);
    }
  }
  await eraseEntriesOf(rows, entryIds);
}

async function eraseEntriesOf(rows: Workspace, ownerIds: string[]) {
  await rows.preloadLinked('entry', ownerIds);
  const entryIds = [];
  for (const ownerId of ownerIds) {
    for (const { id, clientId } of await rows.linkedTo('entry', ownerId)) {
      // A meeting handed to another client still has the entry of the one it was first booked for.
      if (!clientId || !(await rows.find('client', clientId))) entryIds.push(id);
    }
  }
  await eraseEntries(rows, entryIds);
}

/** Meetings and packages stay, under an id that no longer has a name, so that totals hold. */
export async function eraseClient(rows: Workspace, clientId: string, at: number) {
  await rows.remove('client', clientId);
  const ownerIds = [clientId];
  for (const meeting of await rows.linkedTo('meeting', clientId)) {
    if (!(await allErased(rows, meeting.clientIds))) continue;
    rows.put('meeting', await vetted(rows, meeting));
    ownerIds.push(meeting.id);
  }
  await eraseEntriesOf(rows, ownerIds);
  for (const kind of ['inquiry', 'draft'] as const) {
    for (const { id } of await rows.linkedTo(kind, clientId)) await rows.remove(kind, id);
  }
  await endMeetings(rows, clientId, at);
  for (const series of await rows.linkedTo('series', clientId)) await saveSeries(rows, series);
}

export const clientActions = [
  defineAction(
    'client.create',
    { id: field.id, fields: clientFields },
    (rows, { id, fields }, { at }) => rows.create('client', newClient(id, fields, at)),
  ),

  defineAction(
    'client.update',
    {
      id: field.id,
      patch: clientFields.partial(),
      endMeetings: z.strictObject({ refund: z.boolean() }).optional(),
    },
    async (rows, action, { at }) => {
      await rows.patch('client', action.id, { ...action.patch, updatedAt: at });
      if (action.endMeetings) await endMeetings(rows, action.id, at, action.endMeetings.refund);
    },
  ),

  defineAction(
    'client.hideWord',
    { ids: z.array(field.id).max(limits.bulkRows), word: field.name, hidden: z.boolean() },
    async (rows, { ids, word, hidden }) => {
      for (const id of ids) {
        const others =
          (await rows.get('client', id))?.hiddenWords.filter((each) => each !== word) ?? [];
        if (hidden && others.length >= limits.hiddenWords) throw new Refusal('too_many_words');
        await rows.patch('client', id, { hiddenWords: hidden ? [...others, word] : others });
      }
    },
  ),

  defineAction('client.erase', { id: field.id }, (rows, { id }, { at }) =>
    eraseClient(rows, id, at),
  ),
];
