import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { present, toggled } from '@/domain/collections';
import { limits } from '@/domain/limits';
import { clientMatches } from '@/domain/people/names';
import { blankClient, type Client } from '@/domain/records';
import { useLive } from '@/hooks/use-live';
import { usePeople } from '@/hooks/use-people';
import { usePractice } from '@/hooks/use-practice';
import { useWords } from '@/hooks/use-words';
import { act } from '@/lib/editing';
import { readClients } from '@/lib/queries/clients';
import { Button } from '../common/button';
import { CheckRow } from '../common/check-row';
import { List } from '../common/list';
import { Loaded } from '../common/loaded';
import { Sheet } from '../common/sheet';
import { Hint } from '../common/text';
import { PickerField } from '../fields/picker-field';
import { SearchField } from '../fields/search-field';
import type { Bound } from '../fields/text-field';

type Options = {
  label: string;
  /** Closes on the first choice; a partner is added by opening it again. */
  oneAtATime?: boolean;
  offersAllActive?: boolean;
  newcomer?: Client;
};
type PickerProps = Options & { chosen: string[]; onChange(ids: string[]): void; onClose(): void };

function ClientPicker({
  label,
  oneAtATime,
  offersAllActive,
  newcomer,
  chosen,
  onChange,
  onClose,
}: PickerProps) {
  const { t, name } = useWords();
  const { device } = usePractice();
  const [typed, setTyped] = useState('');
  const clients = useLive(readClients);
  const wanted = typed.trim().slice(0, limits.name);
  const isOffered = (client: Client) =>
    wanted
      ? clientMatches(client, wanted)
      : client.status !== 'archived' || chosen.includes(client.id);

  function toggle(id: string) {
    onChange(toggled(chosen, id));
    if (oneAtATime && !chosen.length) onClose();
  }

  async function create() {
    const id = device.newId();
    if (!(await act({ type: 'client.create', id, fields: { ...blankClient, name: wanted } })))
      return;
    setTyped('');
    toggle(id);
  }

  return (
    <Sheet
      tall
      title={label}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <SearchField label={t('clients.search')} value={typed} onChange={setTyped} />
      <Loaded live={clients}>
        {(all) => (
          <List
            data={present([newcomer, ...all]).filter(isOffered)}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => (
              <CheckRow
                label={name.person(item)}
                checked={chosen.includes(item.id)}
                onPress={() => toggle(item.id)}
              />
            )}
            ListHeaderComponent={
              offersAllActive && !wanted ? (
                <Button
                  small
                  tone="sand"
                  label={t('clients.allActive')}
                  onPress={() =>
                    onChange(all.filter(({ status }) => status === 'active').map(({ id }) => id))
                  }
                />
              ) : null
            }
            ListEmptyComponent={
              wanted ? (
                <Button
                  tone="sand"
                  icon="person-add-outline"
                  label={t('clients.createNamed', { name: wanted })}
                  onPress={create}
                />
              ) : (
                <Hint>{t('clients.typeToAdd')}</Hint>
              )
            }
          />
        )}
      </Loaded>
    </Sheet>
  );
}

export function ClientsField<Values extends FieldValues>({
  control,
  name: fieldName,
  ...options
}: Options & Bound<Values>) {
  const { t, name } = useWords();
  const { field, fieldState } = useController({ control, name: fieldName });
  const chosen: string[] = field.value;
  const people = usePeople(chosen, options.newcomer);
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
