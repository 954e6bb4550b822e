import * as z from 'zod';
import { billingOf, newMeeting, reconciled, sharesAddUp } from '../calendar/meetings';
import { newSeries } from '../calendar/series';
import { filterValues, withoutKey } from '../collections';
import { limits } from '../limits';
import { chargesOf, hasDirectPayment, isDirect, isFromPackage, pricesOf } from '../money/charges';
import { booking, payer, plan, timeOff, WHOLE, type Booking, type Meeting } from '../records';
import * as field from '../records/fields';
import { daysBetween, type Day } from '../time/days';
import { cancelled, freeOfCharge, usesUpPlace, withdraw } from './cancelling';
import { defineAction } from './define';
import { allErased, meetingTarget as target, resolveMeeting, vetted } from './meeting-target';
import { Refusal } from './refusal';
import type { Workspace } from './workspace';

export async function book(rows: Workspace, id: string, draft: Booking, at: number) {
  if (!sharesAddUp(draft.plan)) throw new Refusal('shares_mismatch');
  if (await allErased(rows, draft.plan.clientIds)) {
    return rows.remove(draft.repeat ? 'series' : 'meeting', id);
  }
  const checked = reconciled(draft.plan);
  if (!draft.repeat) return rows.create('meeting', newMeeting(id, draft.start, checked, at));
  const series = newSeries(id, draft.start, checked, draft.repeat, at);
  if (!series.rules.length) throw new Refusal('ends_before_start');
  await rows.create('series', series);
}

export function withPayment(meeting: Meeting, who: string, paidOn: Day | null): Meeting {
  const prices = pricesOf(meeting);
  if (paidOn && who !== WHOLE && !prices.some((price) => price.payer === who)) {
    throw new Refusal('missing');
  }
  const payments = { ...meeting.payments };
  // On a split bill, "paid in whole" is about those who still have something to pay.
  const concerned = prices.filter(({ payer: key, price }) =>
    who === WHOLE && meeting.shares
      ? !paidOn || (!payments[key] && (meeting.absences[key] ?? price) > 0)
      : key === who,
  );
  for (const { payer: key } of concerned) {
    const earlier = payments[key];
    if (paidOn)
      payments[key] = { paidOn, receiptIssued: isDirect(earlier) && earlier.receiptIssued };
    else if (isDirect(earlier)) delete payments[key];
  }
  return { ...meeting, payments, hidden: meeting.hidden && !paidOn };
}

/** Drops the marks of people who no longer pay for the meeting, but never a payment made. */
export function withoutStrayMarks(meeting: Meeting): Meeting {
  const payers = pricesOf(meeting).map((price) => price.payer);
  const payments = filterValues(meeting.payments, (payment, key) => {
    if (isDirect(payment) && !payers.includes(key)) throw new Refusal('payment_in_the_way');
    return payers.includes(key);
  });
  const absences = filterValues(meeting.absences, (_, key) => payers.includes(key));
  return { ...meeting, payments, absences };
}

const paidOtherFee = (meeting: Meeting) =>
  meeting.fee > 0 && meeting.fee !== meeting.amount && hasDirectPayment(meeting);

/** A fee may be kept out of a payment, but no mark may make a payment larger than it was. */
function withinPayments(before: Meeting, after: Meeting) {
  const earlier = chargesOf(before);
  const grows = chargesOf(after).some(
    ({ payment, amount }, index) => isDirect(payment) && amount > earlier[index]!.amount,
  );
  if (grows) throw new Refusal('payment_in_the_way');
  return after;
}

const reopened = { hidden: false, noShow: false, fee: 0 };

export const meetingActions = [
  defineAction('meeting.create', { id: field.id, booking }, (rows, action, { at }) =>
    book(rows, action.id, action.booking, at),
  ),

  defineAction(
    'meeting.update',
    { target, patch: plan.extend({ start: field.instant }).partial() },
    async (rows, action, { at }) => {
      if (!sharesAddUp(action.patch)) throw new Refusal('shares_mismatch');
      const meeting = await resolveMeeting(rows, action.target);
      if (!meeting) return;
      const next = await vetted(rows, { ...meeting, ...action.patch, updatedAt: at });
      rows.put('meeting', withoutStrayMarks(next));
    },
  ),

  defineAction('meeting.hold', { target, held: z.boolean() }, async (rows, action, { at }) => {
    const meeting = await resolveMeeting(rows, action.target, (seen) => seen);
    if (!meeting || action.held === (meeting.status === 'held')) return;
    // A fee already paid must not turn into a full price that never came.
    const amount = paidOtherFee(meeting) ? meeting.fee : meeting.amount;
    const status = action.held ? 'held' : 'scheduled';
    rows.put('meeting', reconciled({ ...meeting, ...reopened, amount, status, updatedAt: at }));
  }),

  defineAction(
    'meeting.pay',
    { target, payer, paidOn: field.day.nullable() },
    async (rows, action, { at }) => {
      const meeting = await resolveMeeting(rows, action.target, billingOf);
      if (!meeting) return;
      rows.put('meeting', { ...withPayment(meeting, action.payer, action.paidOn), updatedAt: at });
    },
  ),

  defineAction(
    'meeting.attend',
    {
      target,
      clientId: field.id,
      absenceFee: field.kopecks.nullable(),
      refund: z.boolean().optional(),
    },
    async (rows, { clientId, absenceFee, ...action }, { at }) => {
      const meeting = await resolveMeeting(rows, action.target);
      const share = meeting?.shares?.[clientId];
      if (!meeting || share === undefined) return;
      const payment = meeting.payments[clientId];
      const freesPlace =
        absenceFee !== null && isFromPackage(payment) && !usesUpPlace(absenceFee, share, payment);
      const next = {
        ...meeting,
        absences:
          absenceFee === null
            ? withoutKey(meeting.absences, clientId)
            : { ...meeting.absences, [clientId]: absenceFee },
        payments:
          freesPlace || (action.refund && isDirect(payment))
            ? withoutKey(meeting.payments, clientId)
            : meeting.payments,
        updatedAt: at,
      };
      rows.put('meeting', withinPayments(meeting, next));
    },
  ),

  defineAction(
    'meeting.cancel',
    { target, fee: field.kopecks, noShow: z.boolean(), refund: z.boolean() },
    async (rows, action, { at }) => {
      const meeting = await resolveMeeting(rows, action.target);
      // The app offers no cancel on a held meeting, so this one was made without seeing it held.
      if (!meeting || meeting.status === 'held') return;
      const hidden = meeting.hidden && action.fee === 0;
      const next = withinPayments(meeting, cancelled(meeting, action));
      rows.put('meeting', { ...next, hidden, updatedAt: at });
    },
  ),

  defineAction('meeting.restore', { target }, async (rows, action, { at }) => {
    const meeting = await resolveMeeting(rows, action.target);
    if (meeting?.status !== 'cancelled') return;
    if (paidOtherFee(meeting)) throw new Refusal('payment_in_the_way');
    rows.put('meeting', { ...meeting, ...reopened, status: 'scheduled', updatedAt: at });
  }),

  defineAction('meeting.remove', { target }, async (rows, action, { at }) => {
    const meeting = await resolveMeeting(rows, action.target);
    if (meeting) await withdraw(rows, meeting, at);
  }),

  defineAction(
    'timeOff.create',
    {
      timeOff,
      cancel: z.array(z.strictObject({ target, refund: z.boolean() })).max(limits.bulkRows),
    },
    async (rows, action, { at }) => {
      const days = daysBetween(action.timeOff.from, action.timeOff.to) + 1;
      if (days < 1) throw new Refusal('ends_before_start');
      if (days > limits.timeOffDays) throw new Refusal('invalid');
      await rows.create('timeOff', action.timeOff);
      for (const each of action.cancel) {
        const meeting = await resolveMeeting(rows, each.target);
        if (meeting?.status !== 'scheduled') continue;
        rows.put('meeting', { ...cancelled(meeting, freeOfCharge(each.refund)), updatedAt: at });
      }
    },
  ),

  defineAction('timeOff.delete', { id: field.id }, (rows, { id }) => rows.remove('timeOff', id)),
];
