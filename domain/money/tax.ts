import type { DirectPayment, Meeting, Package, Settings } from '../records';
import { yearOf } from '../time/days';
import { chargesIn, isDirect } from './charges';
import { totalOf } from './totals';

/** Money on the day it came. `payer` is null for a package, whose meetings are then not counted. */
export type Income = DirectPayment & {
  id: string;
  payer: string | null;
  clientId: string | null;
  amount: number;
  meeting?: Meeting;
};

export function incomeOfYear(year: number, meetings: Meeting[], packages: Package[]): Income[] {
  const direct = chargesIn(meetings, 'income').flatMap(
    ({ meeting, payer, clientId, amount, payment }) =>
      isDirect(payment) ? [{ id: meeting.id, payer, clientId, amount, meeting, ...payment }] : [],
  );
  return [...direct, ...packages.map((bought) => ({ ...bought, payer: null }))]
    .filter(({ paidOn }) => yearOf(paidOn) === year)
    .sort((a, b) => Date.parse(b.paidOn) - Date.parse(a.paidOn));
}

export function taxEstimate(income: readonly Income[], { taxLimit, taxRate }: Settings) {
  const total = totalOf(income);
  return { total, untilLimit: taxLimit - total, tax: Math.round((total * taxRate) / 100_00) };
}
