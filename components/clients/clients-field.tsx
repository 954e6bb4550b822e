import { useController, type FieldValues } from 'react-hook-form';
import { usePeople } from '@/hooks/use-people';
import { useWords } from '@/hooks/use-words';
import { PickerField } from '../fields/picker-field';
import type { Bound } from '../fields/text-field';
import { ClientPicker, type ClientPickerOptions } from './client-picker';

export function ClientsField<Values extends FieldValues>({
  control,
  name: fieldName,
  ...options
}: ClientPickerOptions & Bound<Values>) {
  const { t, name } = useWords();
  const { field, fieldState } = useController({ control, name: fieldName });
  const chosen: string[] = field.value;
  const people = usePeople(chosen, options.required);
  return (
    <PickerField
      label={options.label}
      problem={fieldState.error?.message}
      shown={chosen.map((id) => name.client(id, people)).join(', ') || t('common.choose')}
      picker={(close) => (
        <ClientPicker {...options} chosen={chosen} onChange={field.onChange} onClose={close} />
      )}
    />
  );
}
