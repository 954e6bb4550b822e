import * as z from 'zod';
import { billingOf, reconciled, sharesAddUp } from '../calendar/meetings';
import { exceptionsToMove, moved } from '../calendar/moving';
import { meetingAt, placeAt } from '../calendar/occurrences';
import { rewriteFrom, withRhythm } from '../calendar/series';
import { unique } from '../collections';
import { limits } from '../limits';
import { hasDirectPayment, payableCharges } from '../money/charges';
import { interval, plan, seriesEnd, slot, type Meeting, type Series } from '../records';
import * as field from '../records/fields';
import { withdraw } from './cancelling';
import { defineAction } from './define';
import { vetted } from './meeting-target';
import { withoutStrayMarks } from './meetings';
import { Refusal } from './refusal';
import type { Workspace } from './workspace';

const seriesEdit = z.object({
  id: field.id,
  /** 0 for the whole series. */
  fromSlot: slot,
  /** The occurrence that she had open. */
  slot,
  patch: plan.partial(),
  move: z.strictObject({ from: field.instant, to: field.instant }).optional(),
  interval: interval.optional(),
  end: seriesEnd.optional(),
});
export type SeriesEdit = z.infer<typeof seriesEdit>;

export function editedSeries(series: Series, edit: SeriesEdit, at: number) {
  let next = rewriteFrom(series, edit.fromSlot, (rule) => ({
    ...rule,
    plan: reconciled({ ...rule.plan, ...edit.patch }),
  }));
  if (edit.move) next = moved(next, { ...edit, move: edit.move }, at);
  return edit.interval || edit.end ? withRhythm(next, edit.fromSlot, edit, at) : next;
}

export async function saveSeries(rows: Workspace, series: Series) {
  if (!series.rules.length) return rows.remove('series', series.id);
  const rules = [];
  for (const rule of series.rules) rules.push({ ...rule, plan: await vetted(rows, rule.plan) });
  rows.put('series', { ...series, rules });
}

async function storedFrom(rows: Workspace, seriesId: string, fromSlot: number) {
  const stored = await rows.linkedTo('meeting', seriesId);
  const entries = stored.map((meeting) => [meeting.occurrence!.slot, meeting] as const);
  return new Map(entries.filter(([storedSlot]) => storedSlot >= fromSlot));
}

/** Held meetings and charged cancellations are history, which no series edit rewrites. */
export const isSettled = (meeting: Meeting) =>
  meeting.status === 'held' ||
  meeting.hidden ||
  (meeting.status === 'cancelled' && payableCharges(meeting).length > 0);

async function editSeries(rows: Workspace, edit: SeriesEdit, at: number) {
  if (!sharesAddUp(edit.patch)) throw new Refusal('shares_mismatch');
  const before = await rows.get('series', edit.id);
  if (!before) return;
  const after = editedSeries(before, edit, at);
  if (!after.rules.length) throw new Refusal('ends_before_start');
  await saveSeries(rows, after);

  const stored = await storedFrom(rows, edit.id, 0);
  const exceptions = edit.move
    ? exceptionsToMove(before, after, { ...edit, move: edit.move }, [...stored.values()], at)
    : new Map<number, number>();
  for (const each of unique([...stored.keys(), ...exceptions.keys()])) {
    const [was, now, saved] = [placeAt(before, each), placeAt(after, each), stored.get(each)];
    if (!was || !now) {
      if (was && saved) await withdraw(rows, saved, at);
      if (now && saved?.hidden) rows.put('meeting', await vetted(rows, meetingAt(now)));
      continue;
    }
    const current = saved ?? meetingAt(was);
    if (each < edit.fromSlot || isSettled(current)) continue;
    const movedByHand = current.start !== was.start && !(edit.move && each === edit.slot);
    const start = movedByHand ? current.start : (exceptions.get(each) ?? now.start);
    if (!saved && start === now.start) continue;
    const frozen = hasDirectPayment(current) ? billingOf(current) : {};
    const next = { ...current, ...edit.patch, ...frozen, start, updatedAt: at };
    rows.put('meeting', withoutStrayMarks(await vetted(rows, next)));
  }
}

export const seriesActions = [
  defineAction('series.edit', seriesEdit.shape, (rows, edit, { at }) => editSeries(rows, edit, at)),

  defineAction(
    'series.end',
    { id: field.id, fromSlot: slot, refundIds: z.array(field.id).max(limits.bulkRows) },
    async (rows, { id, fromSlot, refundIds }, { at }) => {
      const series = await rows.get('series', id);
      if (series)
        await saveSeries(
          rows,
          rewriteFrom(series, fromSlot, () => null),
        );
      for (const meeting of (await storedFrom(rows, id, fromSlot)).values()) {
        await withdraw(rows, meeting, at, refundIds.includes(meeting.id));
      }
    },
  ),
];
