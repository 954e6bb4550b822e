import * as z from 'zod';
import { reconciled, sharesAddUp } from '../calendar/meetings';
import { interval, meetingType, plan, seriesCount, type Booking, type SeriesEnd } from '../records';
import * as field from '../records/fields';
import { instantOf } from '../time/zones';
import { fieldReader, optional, typedAmount, typedNumber } from './fields';

export const endings = ['never', 'date', 'count'] as const;
export const payerModes = ['one', 'each'] as const;

const typed = z.object({
  type: meetingType,
  clientIds: z.array(z.string()),
  title: z.string(),
  day: field.day,
  minutes: z.number(),
  duration: z.string(),
  direction: plan.shape.direction,
  amount: z.string(),
  paidBy: z.enum(payerModes),
  payerId: z.string().nullable(),
  shares: z.record(z.string(), z.string().optional()),
  videoLink: z.string(),
  repeats: z.boolean(),
  interval: z.string(),
  endBy: z.enum(endings),
  until: z.string(),
  count: z.string(),
});
export type MeetingForm = z.infer<typeof typed>;

export const paysSeparately = (form: Pick<MeetingForm, 'paidBy' | 'clientIds' | 'direction'>) =>
  form.paidBy === 'each' && form.clientIds.length > 1 && form.direction === 'income';

/** Takes a link as it is pasted: out of an invitation's text, or without its https://. */
const typedLink = z
  .string()
  .trim()
  .overwrite(
    (text) =>
      /(?:^|\s)(https?:\/\/\S+)/i.exec(text)?.[1] ??
      text.replace(/^[\wа-я-]+\.[\wа-я.-]+(\/\S*)?$/i, 'https://$&'),
  )
  .pipe(optional(field.webLink));

export const meetingForm = (timeZone: string) =>
  typed.transform((form, context): Booking => {
    const { read, complain } = fieldReader(context);
    if (form.type === 'client' && !form.clientIds.length) complain('clientIds', 'clientRequired');
    const draft = {
      type: form.type,
      title: read('title', optional(field.name), form.type === 'client' ? '' : form.title),
      clientIds: read('clientIds', plan.shape.clientIds, form.clientIds),
      durationMin: read('duration', typedNumber(plan.shape.durationMin), form.duration),
      videoLink: read('videoLink', typedLink, form.videoLink),
      direction: form.direction,
      amount: read('amount', typedAmount(), form.amount),
      payerId: form.payerId,
      shares: paysSeparately(form)
        ? Object.fromEntries(
            form.clientIds.map((id) => [
              id,
              read(`shares.${id}`, typedAmount(), form.shares[id] ?? ''),
            ]),
          )
        : null,
    };
    if (!context.issues.length && !sharesAddUp(draft)) complain('amount', 'shares');

    function readEnd(): SeriesEnd {
      if (form.endBy === 'never') return { by: 'never' };
      if (form.endBy === 'count')
        return { by: 'count', count: read('count', typedNumber(seriesCount), form.count) };
      if (form.until < form.day) complain('until', 'endsBeforeStart');
      return { by: 'date', until: read('until', field.day, form.until) };
    }
    const repeat = form.repeats
      ? {
          interval: read('interval', typedNumber(interval), form.interval),
          end: readEnd(),
          timeZone,
        }
      : null;
    return context.issues.length
      ? z.NEVER
      : { start: instantOf(form, timeZone), plan: reconciled(draft), repeat };
  });

export const feeChoices = ['none', 'whole', 'part'] as const;

/** Yields the fee. For money already paid there is no default: she must say. */
export const feeForm = (price: number) =>
  z
    .object({ choice: z.enum(feeChoices).nullable(), part: z.string(), noShow: z.boolean() })
    .transform(({ choice, part, noShow }, context) => {
      const { read, complain } = fieldReader(context);
      if (!choice) complain('choice', 'choose');
      const partRule = typedAmount(field.kopecks.min(1, 'amountZero').max(price, 'feeTooBig'));
      return {
        noShow,
        fee: choice === 'part' ? read('part', partRule, part) : choice === 'whole' ? price : 0,
      };
    });
