import { useEffect, useEffectEvent, useRef } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import type { MeetingForm } from '@/domain/forms/meeting';
import type { Booking } from '@/domain/records';
import { instantOf } from '@/domain/time/zones';
import { useLive } from '@/hooks/use-live';
import { useNow } from '@/hooks/use-now';
import { useTimeZone } from '@/hooks/use-practice';
import { useWords } from '@/hooks/use-words';
import { readSuggestion } from '@/lib/queries/suggestion';
import { blankPlan, planValues } from './form-values';

export type BookingForm = UseFormReturn<MeetingForm, unknown, Booking>;
type Suggestion = ReturnType<typeof planValues>;

const suggestedFields = [
  'title',
  'duration',
  'direction',
  'amount',
  'paidBy',
  'payerId',
  'videoLink',
] as const;

/**
 * A meeting takes the price, length and link of the last one like it, except where she has typed
 * her own. One that is being edited does so only when it is handed to other people.
 */
export function useLastPlan(form: BookingForm, editing: boolean) {
  const { format } = useWords();
  const [type, clientIds, day, minutes] = useWatch({
    control: form.control,
    name: ['type', 'clientIds', 'day', 'minutes'],
  });
  const start = instantOf({ day, minutes }, useTimeZone());
  const suggestion = useLive(readSuggestion, blankPlan(type, clientIds), start, useNow()).data;
  const filled = useRef(form.formState.defaultValues as Suggestion);

  const fill = useEffectEvent(({ found, plan }: NonNullable<typeof suggestion>) => {
    const was = filled.current;
    const samePeople = plan.clientIds.some((id) => was.clientIds.includes(id));
    const handedOver = !samePeople && plan.clientIds.length > 0 && was.clientIds.length > 0;
    const onlyMembersChanged = !found && samePeople && plan.type === was.type;
    if (editing ? !handedOver : onlyMembersChanged) return;

    const next = planValues(plan, format);
    for (const name of suggestedFields)
      if (form.getValues(name) === was[name]) form.setValue(name, next[name]);
    for (const id of plan.clientIds) {
      const name = `shares.${id}` as const;
      if ((form.getValues(name) ?? '') === (was.shares[id] ?? ''))
        form.setValue(name, next.shares[id] ?? '');
    }
    filled.current = next;
  });
  useEffect(() => suggestion && fill(suggestion), [suggestion]);
}
