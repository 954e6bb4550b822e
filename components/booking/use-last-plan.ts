import { useRef, useEffect, useEffectEvent } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { sameJson } from '@/domain/collections';
import type { MeetingForm } from '@/domain/forms/meeting';
import type { Booking } from '@/domain/records';
import { instantOf } from '@/domain/time/zones';
import { useLive } from '@/hooks/use-live';
import { useNow } from '@/hooks/use-now';
import { useTimeZone } from '@/hooks/use-practice';
import { useWords } from '@/hooks/use-words';
import { readLastPlan } from '@/lib/queries/booking';
import { blankPlan, planValues } from './form-values';

export type BookingForm = UseFormReturn<MeetingForm, unknown, Booking>;

/** A new meeting takes the price, length and link of the last one like it, except where she has typed her own. */
export function useLastPlan(form: BookingForm, enabled: boolean) {
  const { format } = useWords();
  const [type, clientIds, day, minutes] = useWatch({
    control: form.control,
    name: ['type', 'clientIds', 'day', 'minutes'],
  });
  const start = instantOf({ day, minutes }, useTimeZone());
  const last = useLive(readLastPlan, { type, clientIds, start }, useNow()).data;
  const suggested = JSON.stringify(planValues(last ?? blankPlan(type, []), format));
  const filled = useRef<Partial<MeetingForm>>(form.formState.defaultValues as MeetingForm);

  const fill = useEffectEvent((values: Partial<MeetingForm>) => {
    const untouched = (name: keyof MeetingForm) =>
      sameJson(form.getValues(name), filled.current[name]);
    const names = (
      ['title', 'duration', 'direction', 'amount', 'paidBy', 'payerId', 'videoLink'] as const
    ).filter(untouched);
    for (const name of names) form.setValue(name, values[name]!);
    if (names.includes('amount')) form.setValue('shares', values.shares!);
    filled.current = values;
  });
  useEffect(() => {
    if (enabled) fill(JSON.parse(suggested));
  }, [enabled, suggested]);
}
