import { targetOf, type Action } from '../actions';
import { billingOf, planOf } from '../calendar/meetings';
import { placeAt } from '../calendar/occurrences';
import { changedFields, sameJson } from '../collections';
import { chargesOf, isDirect } from '../money/charges';
import { totalOf } from '../money/totals';
import { type Plan, type Booking, type Meeting, type Series } from '../records';

export type Scope = 'this' | 'following' | 'all';
export type ScopedAction = { scope: Scope; action: Action };

/** The rhythm that an edit of this meeting may change: none once it is history or has left its series. */
export function rhythmOf(meeting: Meeting, series: Series | null) {
  const place =
    series &&
    meeting.occurrence &&
    meeting.status === 'scheduled' &&
    placeAt(series, meeting.occurrence.slot);
  return place
    ? { id: series.id, slot: place.slot, interval: place.rule.interval, end: series.end }
    : null;
}

const acrossSeries = (slot: number, action: (fromSlot: number) => Action): ScopedAction[] => [
  { scope: 'following', action: action(slot) },
  { scope: 'all', action: action(0) },
];

/** The ways in which what she changed in the editor can be applied. */
export function editsOf(
  meeting: Meeting,
  series: Series | null,
  { start, plan, repeat }: Booking,
): ScopedAction[] {
  // Shares mean nothing apart from their total, so they travel together.
  const billing =
    plan.shares && !sameJson(billingOf(plan), billingOf(meeting)) ? billingOf(plan) : {};
  const patch = { ...changedFields(planOf(meeting), plan), ...billing };
  const moved = start !== meeting.start;
  const single: ScopedAction = {
    scope: 'this',
    action: {
      type: 'meeting.update',
      target: targetOf(meeting),
      patch: { ...patch, ...(moved && { start }) },
    },
  };

  const rhythm = rhythmOf(meeting, series);
  if (!rhythm) return [single];
  const newRhythm = repeat
    ? changedFields(rhythm, { interval: repeat.interval, end: repeat.end })
    : {};
  const changesRhythm = Object.keys(newRhythm).length > 0;
  if (!changesRhythm && !moved && !Object.keys(patch).length) return [single];
  const { id, slot } = rhythm;
  const move = moved ? { from: meeting.start, to: start } : undefined;
  return [
    ...(changesRhythm ? [] : [single]),
    ...acrossSeries(slot, (fromSlot) => ({
      type: 'series.edit',
      id,
      fromSlot,
      slot,
      patch,
      move,
      ...newRhythm,
    })),
  ];
}

export function cancellationsOf(meeting: Meeting, series: Series | null): ScopedAction[] {
  const rhythm = rhythmOf(meeting, series);
  return [
    {
      scope: 'this',
      action: {
        type: 'meeting.cancel',
        target: targetOf(meeting),
        fee: 0,
        noShow: false,
        refund: false,
      },
    },
    ...(rhythm
      ? acrossSeries(rhythm.slot, (fromSlot) => ({
          type: 'series.end',
          id: rhythm.id,
          fromSlot,
          refundIds: [],
        }))
      : []),
  ];
}

/** What would count as received for a meeting under another plan, and from whom. */
export function receivedAfter(meeting: Meeting, plan: Plan) {
  const paid = chargesOf({ ...meeting, ...plan }).filter(({ payment }) => isDirect(payment));
  return {
    amount: totalOf(paid),
    from: paid
      .map(({ clientId }) => `${plan.direction} ${clientId}`)
      .sort()
      .join(),
  };
}
