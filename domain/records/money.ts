import * as z from 'zod';
import { limits } from '../limits';
import { meetingType } from './calendar';
import * as field from './fields';

export const builtInCategories = ['rent', 'supervision'] as const;

export const category = z.strictObject({
  id: field.id,
  name: field.name,
  builtIn: z.enum(builtInCategories).nullable(),
  archived: z.boolean(),
});
export type Category = z.infer<typeof category>;

export const expenseFields = z.strictObject({
  categoryId: field.id,
  amount: field.kopecks.min(1, 'amountZero'),
  date: field.day,
  note: field.text(limits.note),
});
export const expense = expenseFields.extend({ id: field.id });
export type Expense = z.infer<typeof expense>;

export const packageFields = z.strictObject({
  clientId: field.id,
  meetingType,
  amount: field.kopecks.min(1, 'amountZero'),
  size: z.int('packageSize').min(1, 'packageSize').max(limits.packageSize, 'packageSize'),
  paidOn: field.day,
  /** Meetings from this moment on are paid from it. */
  coversFrom: field.instant,
});
export const prepaidPackage = packageFields.extend({
  id: field.id,
  /** Places taken by meetings that were held or charged, as against only booked. */
  spent: z.int().min(0),
  receiptIssued: z.boolean(),
  createdAt: field.instant,
});
export type Package = z.infer<typeof prepaidPackage>;
