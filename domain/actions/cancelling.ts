import { filterValues } from '../collections';
import { isDirect, payableCharges } from '../money/charges';
import type { Meeting } from '../records';
import type { Workspace } from './workspace';

export type Terms = { fee: number; noShow: boolean; refund: boolean };
export const freeOfCharge = (refund: boolean): Terms => ({ fee: 0, noShow: false, refund });

export function cancelled(meeting: Meeting, { fee, noShow, refund }: Terms): Meeting {
  const wholeFee = fee > 0 && fee >= meeting.amount;
  // Only a whole fee uses up a place in a package; a part of one is owed in money.
  const payments = filterValues(meeting.payments, (payment) =>
    isDirect(payment) ? !refund : wholeFee,
  );
  return { ...meeting, status: 'cancelled', fee, noShow, payments };
}

/** Takes a meeting out of the calendar, unless it was held or money or an entry hangs on it. */
export async function withdraw(rows: Workspace, meeting: Meeting, at: number, refund = false) {
  if (meeting.status === 'held' || meeting.hidden) return;
  const next = meeting.status === 'scheduled' ? cancelled(meeting, freeOfCharge(refund)) : meeting;
  const needed =
    payableCharges(next).length > 0 || (await rows.linkedTo('entry', meeting.id)).length > 0;
  rows.put('meeting', { ...next, hidden: !needed, updatedAt: at });
}
