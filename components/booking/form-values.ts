import type { MeetingForm } from '@/domain/forms/meeting';
import { splitEvenly } from '@/domain/money/amounts';
import type { MeetingType, Plan, SeriesEnd } from '@/domain/records';
import { plusDays } from '@/domain/time/days';
import type { WallTime } from '@/domain/time/zones';
import type { Formats } from '@/lib/i18n/formats';

const usualLength = { client: 50, group: 90, triad: 90, supervision: 60, training: 180 };

export const blankPlan = (type: MeetingType, clientIds: string[]): Plan => ({
  type,
  title: null,
  clientIds,
  durationMin: usualLength[type],
  videoLink: null,
  direction: type === 'supervision' || type === 'training' ? 'expense' : 'income',
  amount: 0,
  payerId: null,
  shares: type === 'group' ? {} : null,
});

export const planValues = (plan: Plan, format: Formats) => ({
  type: plan.type,
  clientIds: plan.clientIds,
  title: plan.title ?? '',
  duration: String(plan.durationMin),
  direction: plan.direction,
  amount: plan.amount ? format.plainAmount(plan.amount) : '',
  paidBy: plan.shares ? ('each' as const) : ('one' as const),
  payerId: plan.payerId,
  shares: Object.fromEntries(
    Object.entries(plan.shares ?? {}).map(([id, share]) => [id, format.plainAmount(share)]),
  ),
  videoLink: plan.videoLink ?? '',
});

export const evenShares = (amount: number, clientIds: string[], format: Formats) =>
  Object.fromEntries(
    splitEvenly(amount, clientIds.length).map((share, index) => [
      clientIds[index]!,
      format.plainAmount(share),
    ]),
  );

export function formValues(
  plan: Plan,
  when: WallTime,
  rhythm: { interval: number; end: SeriesEnd } | null,
  format: Formats,
): MeetingForm {
  const end = rhythm?.end ?? { by: 'never' };
  return {
    ...planValues(plan, format),
    ...when,
    repeats: false,
    interval: String(rhythm?.interval ?? 1),
    endBy: end.by,
    until: end.by === 'date' ? end.until : plusDays(when.day, 12 * 7),
    count: String(end.by === 'count' ? end.count : 10),
  };
}
