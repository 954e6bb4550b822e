import * as z from 'zod';
import { limits } from '../limits';
import * as field from './fields';

export const meetingTypes = ['client', 'group', 'triad', 'supervision', 'training'] as const;
export const meetingType = z.enum(meetingTypes);
export type MeetingType = z.infer<typeof meetingType>;

/** What a meeting is, apart from when it is and how it went. A series repeats one. */
export const plan = z.strictObject({
  type: meetingType,
  title: field.name.nullable(),
  clientIds: z.array(field.id).max(limits.participants),
  durationMin: z.int('duration').min(1, 'duration').max(limits.durationMin, 'duration'),
  videoLink: field.webLink.nullable(),
  direction: z.enum(['income', 'expense']),
  amount: field.kopecks,
  /** Who pays for everyone; the first client unless named. */
  payerId: field.id.nullable(),
  /** Each person's part of `amount`, when they pay separately. */
  shares: z.record(field.id, field.kopecks).nullable(),
});
export type Plan = z.infer<typeof plan>;

/** The payer of a meeting that is paid as a whole; otherwise a payer is a client's id. */
export const WHOLE = 'whole';
export const payer = z.union([z.literal(WHOLE), field.id]);

const directPayment = z.strictObject({ paidOn: field.day, receiptIssued: z.boolean() });
const packagePlace = z.strictObject({
  packageId: field.id,
  place: z.int().min(0),
  amount: field.kopecks,
});
export type DirectPayment = z.infer<typeof directPayment>;
export type PackagePlace = z.infer<typeof packagePlace>;
export type Payment = DirectPayment | PackagePlace;

/** Weeks since a series began. */
export const slot = z.int().min(0).max(30_000);

export const meeting = plan.extend({
  id: field.id,
  occurrence: z.strictObject({ seriesId: field.id, slot }).nullable(),
  start: field.instant,
  status: z.enum(['scheduled', 'held', 'cancelled']),
  /** Out of the calendar but not deleted, since another device may yet report it held or paid. */
  hidden: z.boolean(),
  noShow: z.boolean(),
  fee: field.kopecks,
  payments: z.record(z.string(), z.union([directPayment, packagePlace])),
  /** The fee, often zero, of each person who missed a meeting that is paid separately. */
  absences: z.record(field.id, field.kopecks),
  createdAt: field.instant,
  updatedAt: field.instant,
});
export type Meeting = z.infer<typeof meeting>;

export const interval = z.int('interval').min(1, 'interval').max(limits.seriesInterval, 'interval');
export const seriesCount = z.int('count').min(1, 'count').max(limits.seriesCount, 'count');

export const seriesEnd = z.discriminatedUnion('by', [
  z.strictObject({ by: z.literal('never') }),
  z.strictObject({ by: z.literal('date'), until: field.day }),
  z.strictObject({ by: z.literal('count'), count: seriesCount }),
]);
export type SeriesEnd = z.infer<typeof seriesEnd>;

/** One weekly rule. "This and following" ends a rule and starts the next. */
const rule = z.strictObject({
  firstSlot: slot,
  lastSlot: slot.nullable(),
  interval,
  /** Days from the Monday of the slot; beyond 0–6 once the series has moved by whole weeks. */
  dayOffset: z.int(),
  minutes: z.int().min(0).max(1439),
  plan,
});
export type Rule = z.infer<typeof rule>;

export const series = z.strictObject({
  id: field.id,
  firstMonday: z.iso.date(),
  timeZone: field.timeZone,
  rules: z.array(rule),
  end: seriesEnd,
  createdAt: field.instant,
});
export type Series = z.infer<typeof series>;

export const repeat = z.strictObject({ interval, end: seriesEnd, timeZone: field.timeZone });
export type Repeat = z.infer<typeof repeat>;

export const booking = z.strictObject({ start: field.instant, plan, repeat: repeat.nullable() });
export type Booking = z.infer<typeof booking>;

export const timeOff = z.strictObject({
  id: field.id,
  from: field.day,
  to: field.day,
  note: field.text(limits.name),
});
export type TimeOff = z.infer<typeof timeOff>;
