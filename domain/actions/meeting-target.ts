import * as z from 'zod';
import { newMeeting, planOf, reconciled } from '../calendar/meetings';
import { occurrenceAt } from '../calendar/occurrences';
import { occurrenceId } from '../ids';
import { plan, slot, type Meeting, type Plan } from '../records';
import * as field from '../records/fields';
import { Refusal } from './refusal';
import type { Workspace } from './workspace';

/**
 * Names a meeting. An occurrence comes with what the device saw of it, because it may be stored
 * nowhere yet, and its series may have changed by the time the action arrives.
 */
export const meetingTarget = z.strictObject({
  id: field.id,
  seen: z.strictObject({ seriesId: field.id, slot, start: field.instant, plan }).optional(),
});
export type MeetingTarget = z.infer<typeof meetingTarget>;

export function targetOf(meeting: Meeting): MeetingTarget {
  const { id, occurrence, start } = meeting;
  return occurrence ? { id, seen: { ...occurrence, start, plan: planOf(meeting) } } : { id };
}

/** Refuses clients that this account never had, and says which of the rest are erased. */
export async function erasedAmong(rows: Workspace, clientIds: string[]) {
  await rows.preload(clientIds);
  const erased = [];
  for (const id of clientIds) if (!(await rows.get('client', id))) erased.push(id);
  return erased;
}

export async function allErased(rows: Workspace, clientIds: string[]) {
  return clientIds.length > 0 && (await erasedAmong(rows, clientIds)).length === clientIds.length;
}

/** A title or a link can name a person, so neither outlives the people of its meeting. */
export async function vetted<T extends Plan>(rows: Workspace, draft: T): Promise<T> {
  const nameless = await allErased(rows, draft.clientIds);
  return reconciled(nameless ? { ...draft, title: null, videoLink: null } : draft);
}

/**
 * The stored meeting, or else the occurrence as its series now has it, with the part of what the
 * device saw that the action `freezes`. An occurrence that its series has lost comes back hidden.
 */
export async function resolveMeeting(
  rows: Workspace,
  { id, seen }: MeetingTarget,
  freezes: (seen: Plan & { start: number }) => Partial<Meeting> = () => ({}),
): Promise<Meeting | null> {
  if (!seen) return rows.get('meeting', id);
  const stored = await rows.find('meeting', id);
  if (stored !== undefined) return stored;
  if (id !== occurrenceId(seen.seriesId, seen.slot)) throw new Refusal('invalid');
  const series = await rows.get('series', seen.seriesId);
  const current: Meeting = (series && occurrenceAt(series, seen.slot)) ?? {
    ...newMeeting(id, seen.start, seen.plan, seen.start),
    occurrence: { seriesId: seen.seriesId, slot: seen.slot },
    status: 'cancelled',
    hidden: true,
  };
  return vetted(rows, { ...current, ...freezes({ ...seen.plan, start: seen.start }) });
}
