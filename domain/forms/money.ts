import * as z from 'zod';
import { limits } from '../limits';
import { parsePercent } from '../money/amounts';
import { expenseFields, meetingType, packageFields, settingsFields, timeOff } from '../records';
import * as field from '../records/fields';
import { daysBetween, type Day } from '../time/days';
import { typedAmount, typedNumber } from './fields';

export const expenseForm = expenseFields.extend({
  amount: typedAmount(expenseFields.shape.amount),
});

export const packageForm = z.object({
  meetingType,
  amount: typedAmount(packageFields.shape.amount),
  size: typedNumber(packageFields.shape.size),
  paidOn: field.day,
});

export const priceForm = (today: Day) =>
  z.object({
    clientIds: z.array(field.id).min(1, 'clientRequired').max(limits.bulkRows),
    meetingType,
    amount: typedAmount(field.kopecks.min(1, 'amountZero')),
    from: field.day.refine((day) => day >= today, 'pastDate'),
  });

export const taxForm = z.object({
  taxEnabled: z.boolean(),
  taxLimit: typedAmount(settingsFields.shape.taxLimit),
  taxRate: z
    .string()
    .transform((typed) => {
      const parsed = parsePercent(typed);
      return 'hundredths' in parsed ? parsed.hundredths : -1;
    })
    .pipe(settingsFields.shape.taxRate),
});

export const timeOffForm = timeOff
  .omit({ id: true })
  .refine(({ from, to }) => to >= from, { path: ['to'], error: 'endsBeforeStart' })
  .refine(({ from, to }) => daysBetween(from, to) < limits.timeOffDays, {
    path: ['to'],
    error: 'timeOffTooLong',
  });
