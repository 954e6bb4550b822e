import { areIntervalsOverlapping } from 'date-fns/areIntervalsOverlapping';
import { sumOf, unique } from '../collections';
import { splitAmount } from '../money/amounts';
import { meetingTypes, plan as planSchema, type Meeting, type Plan } from '../records';
import { HOUR, MINUTE } from '../time/days';
import type { Span } from '../time/zones';

type Timed = Pick<Meeting, 'start' | 'durationMin'>;

export const endOf = ({ start, durationMin }: Timed) => start + durationMin * MINUTE;
export const spanOf = (meeting: Timed): Span => ({ start: meeting.start, end: endOf(meeting) });
export const byStart = (a: Meeting, b: Meeting) => a.start - b.start || (a.id < b.id ? -1 : 1);
export const intersects = (meeting: Timed, span: Span) =>
  areIntervalsOverlapping(spanOf(meeting), span);

export const isUnmarked = (meeting: Meeting, now: number) =>
  meeting.status === 'scheduled' && endOf(meeting) <= now;

export const isLateToCancel = (meeting: Meeting, now: number, noticeHours: number) =>
  noticeHours > 0 && meeting.start - now < noticeHours * HOUR;

/** The people for whom this counts as a session held. */
export const attendeesOf = (meeting: Meeting) =>
  meeting.status === 'held' ? meeting.clientIds.filter((id) => !(id in meeting.absences)) : [];

export const soleClientOf = ({ clientIds }: Plan) =>
  clientIds.length === 1 ? clientIds[0]! : null;

export const newMeeting = (id: string, start: number, plan: Plan, at: number): Meeting => ({
  ...plan,
  id,
  occurrence: null,
  start,
  status: 'scheduled',
  hidden: false,
  noShow: false,
  fee: 0,
  payments: {},
  absences: {},
  createdAt: at,
  updatedAt: at,
});

const planKeys = planSchema.keyof().options;
export const planOf = (meeting: Plan) =>
  Object.fromEntries(planKeys.map((key) => [key, meeting[key]])) as Plan;

/** The fields that decide who pays what. A payment freezes them together. */
export function billingOf({ clientIds, direction, amount, payerId, shares }: Plan) {
  return { clientIds, direction, amount, payerId, shares };
}

export const sharesAddUp = ({ shares, amount }: Partial<Plan>) =>
  !shares || sumOf(Object.values(shares), (share) => share) === amount;

/** Fields changed on different devices can disagree: a new price here, new people there. */
export function reconciled<T extends Plan>(plan: T): T {
  const clientIds = unique(plan.clientIds);
  const payerId = plan.payerId && clientIds.includes(plan.payerId) ? plan.payerId : null;
  if (!plan.shares || !clientIds.length || plan.direction === 'expense') {
    return { ...plan, clientIds, payerId, shares: null };
  }
  const parts = splitAmount(
    plan.amount,
    clientIds.map((id) => plan.shares?.[id] ?? 0),
  );
  const shares = Object.fromEntries(clientIds.map((id, index) => [id, parts[index]!]));
  return { ...plan, clientIds, payerId: null, shares };
}

export function withoutClient<T extends Plan>(plan: T, clientId: string): T {
  return reconciled({
    ...plan,
    clientIds: plan.clientIds.filter((id) => id !== clientId),
    amount: plan.amount - (plan.shares?.[clientId] ?? 0),
  });
}

/** Held time by meeting type, the largest first. */
export function heldHours(meetings: readonly Meeting[], minutesInHour: number) {
  return meetingTypes
    .map((type) => {
      const held = meetings.filter((meeting) => meeting.type === type && meeting.status === 'held');
      const hours = sumOf(held, (meeting) => meeting.durationMin) / minutesInHour;
      return { type, count: held.length, hours };
    })
    .filter(({ count }) => count > 0)
    .sort((a, b) => b.hours - a.hours);
}
