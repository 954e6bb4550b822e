import { filterValues } from '../collections';
import { feeParts, isDirect, payableCharges } from '../money/charges';
import type { Meeting, PackagePlace } from '../records';
import type { Workspace } from './workspace';

export type Terms = { fee: number; noShow: boolean; refund: boolean };
export const freeOfCharge = (refund: boolean): Terms => ({ fee: 0, noShow: false, refund });

/** Only a whole fee, by the price or by the place's own worth, uses up a place in a package. */
export const usesUpPlace = (fee: number, price: number, place: PackagePlace) =>
  fee > 0 && fee >= Math.min(price, place.amount);

export function cancelled(meeting: Meeting, { fee, noShow, refund }: Terms): Meeting {
  const fees = feeParts(meeting, fee);
  const payments = filterValues(meeting.payments, (payment, payer) =>
    isDirect(payment)
      ? !refund
      : usesUpPlace(fees[payer] ?? 0, meeting.shares?.[payer] ?? meeting.amount, payment),
  );
  // A fee for the whole meeting takes the place of each person's own.
  const absences = fee ? {} : meeting.absences;
  return { ...meeting, status: 'cancelled', fee, noShow, payments, absences };
}

/** Takes a meeting out of the calendar, unless it was held or money or an entry hangs on it. */
export async function withdraw(rows: Workspace, meeting: Meeting, at: number, refund = false) {
  if (meeting.status === 'held' || meeting.hidden) return;
  const next = meeting.status === 'scheduled' ? cancelled(meeting, freeOfCharge(refund)) : meeting;
  const needed =
    payableCharges(next).length > 0 || (await rows.linkedTo('entry', meeting.id)).length > 0;
  rows.put('meeting', { ...next, hidden: !needed, updatedAt: at });
}
