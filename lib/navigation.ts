import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import type { Meeting } from '@/domain/records';
import { recordById } from './db/records';
import { stopOfferingUndo } from './deleting';
import { mayEdit } from './editing';
import { entryIdFor } from './queries/entries';
import { meetingKey } from './queries/meetings';
import { useSession } from './session/state';

/** A screen opened by its address has nothing behind it. */
export const goBack = () => (router.canGoBack() ? router.back() : router.replace('/'));

export const openClient = (id: string) => router.push(`/client/${id}`);
export const openEntry = (id: string) => router.push(`/entry/${id}`);
export const openMeeting = (meeting: Meeting) => router.push(`/meeting/${meetingKey(meeting)}`);

export type NewMeeting = {
  client?: string;
  day?: string;
  minutes?: string;
  inquiry?: string;
  like?: string;
};
export const newMeeting = (params: NewMeeting = {}) =>
  router.push({ pathname: '/meeting/edit', params });

export const newEntry = (client?: string, id = randomUUID()) =>
  router.push({ pathname: '/entry/[id]', params: { id, ...(client && { client }) } });

export async function openJournalOf(meeting: Meeting) {
  const { db } = useSession.getState().practice!.device;
  // If she has just deleted this meeting's entry, she now wants a new one.
  stopOfferingUndo();
  const { id, stored } = await db.read(async (reader) => {
    // A screen that has just come back into view may still show the meeting as it was.
    const { clientIds } = (await recordById(reader, 'meeting', meeting.id)) ?? meeting;
    const entryId = await entryIdFor(reader, meeting.id, clientIds);
    return { id: entryId, stored: await recordById(reader, 'entry', entryId) };
  });
  if (stored || mayEdit())
    router.push({ pathname: '/entry/[id]', params: { id, meeting: meetingKey(meeting) } });
}
