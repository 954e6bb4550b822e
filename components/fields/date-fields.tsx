import { useController, type FieldValues } from 'react-hook-form';
import { yearOf, type Day } from '@/domain/time/days';
import { useToday } from '@/hooks/use-now';
import { useWords } from '@/hooks/use-words';
import { clockTime } from '@/lib/i18n/formats';
import { DayPicker, TimePicker } from './date-pickers';
import type { LabelProps } from './labelled';
import { PickerField } from './picker-field';
import type { Bound } from './text-field';

export function DayField({
  value,
  onChange,
  ...labelled
}: LabelProps & { value: Day; onChange(day: Day): void }) {
  const { format } = useWords();
  const thisYear = yearOf(value) === yearOf(useToday());
  return (
    <PickerField
      {...labelled}
      icon="calendar-outline"
      shown={format.day(value, thisYear ? 'weekday' : 'short')}
      picker={(close) => (
        <DayPicker title={labelled.label} value={value} onChange={onChange} onClose={close} />
      )}
    />
  );
}

export function FormDay<Values extends FieldValues>({
  control,
  name,
  onPick,
  ...labelled
}: LabelProps & Bound<Values> & { onPick?(day: Day): void }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <DayField
      {...labelled}
      value={field.value}
      onChange={(day) => {
        field.onChange(day);
        onPick?.(day);
      }}
      problem={fieldState.error?.message}
    />
  );
}

export function FormTime<Values extends FieldValues>({
  control,
  name,
  ...labelled
}: LabelProps & Bound<Values>) {
  const { value, onChange } = useController({ control, name }).field;
  return (
    <PickerField
      {...labelled}
      icon="time-outline"
      shown={clockTime(value)}
      picker={(close) => (
        <TimePicker title={labelled.label} value={value} onChange={onChange} onClose={close} />
      )}
    />
  );
}
