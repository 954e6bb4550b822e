import { filterValues } from '../collections';
import {
  WHOLE,
  type DirectPayment,
  type Meeting,
  type PackagePlace,
  type Payment,
  type Plan,
} from '../records';
import { splitAmount } from './amounts';

export const paymentStates = ['paid', 'unpaid', 'expected'] as const;
export type PaymentState = (typeof paymentStates)[number];

/** What one payer pays for one meeting. Every figure about money is a sum of these. */
export type Charge = {
  meeting: Meeting;
  payer: string;
  clientId: string | null;
  amount: number;
  state: PaymentState | 'free';
  /** The meeting took place or was missed at a cost, so the amount is no longer a forecast. */
  earned: boolean;
  isFee: boolean;
  payment: Payment | undefined;
};

export const isFromPackage = (payment?: Payment): payment is PackagePlace =>
  payment !== undefined && 'packageId' in payment;
export const isDirect = (payment?: Payment): payment is DirectPayment =>
  payment !== undefined && 'paidOn' in payment;

export const hasDirectPayment = (meeting: Meeting) =>
  Object.values(meeting.payments).some(isDirect);

export function pricesOf({ shares, clientIds, payerId, amount }: Plan) {
  return shares
    ? clientIds.map((id) => ({ payer: id, clientId: id as string | null, price: shares[id] ?? 0 }))
    : [{ payer: WHOLE, clientId: payerId ?? clientIds[0] ?? null, price: amount }];
}

/** Each payer's part of a cancellation fee, in proportion to their price. */
export function feeParts(plan: Plan, fee: number): Record<string, number> {
  const prices = pricesOf(plan);
  const parts = splitAmount(
    fee,
    prices.map(({ price }) => price),
  );
  return Object.fromEntries(prices.map(({ payer }, index) => [payer, parts[index]!]));
}

/** The fee, often zero, of each payer who missed the meeting. */
function feesOf(meeting: Meeting) {
  if (meeting.status !== 'cancelled') return meeting.absences;
  const paidAlready = filterValues(meeting.absences, (_, id) => isDirect(meeting.payments[id]));
  return { ...feeParts(meeting, meeting.fee), ...paidAlready };
}

export function chargesOf(meeting: Meeting): Charge[] {
  const fees = feesOf(meeting);
  return pricesOf(meeting).map(({ payer, clientId, price }) => {
    const payment = meeting.payments[payer];
    const fee = fees[payer];
    const missed = fee !== undefined;
    // Money kept for a missed meeting is its fee.
    const due = missed ? fee || (payment ? price : 0) : price;
    const amount = isFromPackage(payment) ? payment.amount : due;
    const earned = missed || meeting.status === 'held';
    const state = amount === 0 ? 'free' : payment ? 'paid' : earned ? 'unpaid' : 'expected';
    return { meeting, payer, clientId, amount, state, earned, isFee: missed, payment };
  });
}

export const payableCharges = (meeting: Meeting) =>
  chargesOf(meeting).filter((charge) => charge.state !== 'free');

export const chargesIn = (meetings: readonly Meeting[], direction: Plan['direction']) =>
  meetings.filter((meeting) => meeting.direction === direction).flatMap(payableCharges);

/** What a meeting's payment chip says. */
export function paymentSummary(meeting: Meeting) {
  const charges = payableCharges(meeting);
  const open = charges.filter((charge) => charge.state !== 'paid');
  const state: Charge['state'] = open.some((charge) => charge.earned)
    ? 'unpaid'
    : ((open[0] ?? charges[0])?.state ?? 'free');
  return { state, paid: charges.length - open.length, of: charges.length };
}
