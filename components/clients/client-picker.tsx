import { useState } from 'react';
import { present, toggled } from '@/domain/collections';
import { limits } from '@/domain/limits';
import { clientMatches } from '@/domain/people/names';
import { blankClient, type Client } from '@/domain/records';
import { useLive } from '@/hooks/use-live';
import { usePractice } from '@/hooks/use-practice';
import { useWide } from '@/hooks/use-wide';
import { useWords } from '@/hooks/use-words';
import { act } from '@/lib/editing';
import { readClients } from '@/lib/queries/clients';
import { Button } from '../common/button';
import { CheckRow } from '../common/check-row';
import { List } from '../common/list';
import { ListRow } from '../common/list-row';
import { Loaded } from '../common/loaded';
import { Sheet } from '../common/sheet';
import { SwitchRow } from '../common/switch-row';
import { Hint } from '../common/text';
import { SearchField } from '../fields/search-field';

export type ClientPickerOptions = {
  label: string;
  /** A tap chooses one client and closes, unless she says that several come. */
  usuallyOne?: boolean;
  offersAllActive?: boolean;
  /** Someone who can't be left out, and may not be stored yet. */
  required?: Client;
};
type Props = ClientPickerOptions & {
  chosen: string[];
  onChange(ids: string[]): void;
  onClose(): void;
};

export function ClientPicker({
  label,
  usuallyOne,
  offersAllActive,
  required,
  chosen,
  onChange,
  onClose,
}: Props) {
  const { t, name } = useWords();
  const { device } = usePractice();
  const [typed, setTyped] = useState('');
  const asksHowMany = usuallyOne && !required;
  const [several, setSeveral] = useState(!asksHowMany || chosen.length > 1);
  const wanted = typed.trim().slice(0, limits.name);
  const isOffered = (client: Client) =>
    wanted
      ? clientMatches(client, wanted)
      : client.status !== 'archived' || chosen.includes(client.id);

  function choose(id: string) {
    onChange(several ? toggled(chosen, id) : [id]);
    if (!several) onClose();
  }

  async function create() {
    const id = device.newId();
    if (!(await act({ type: 'client.create', id, fields: { ...blankClient, name: wanted } })))
      return;
    setTyped('');
    choose(id);
  }

  return (
    <Sheet
      tall
      title={label}
      onClose={onClose}
      footer={several && <Button label={t('common.done')} onPress={onClose} />}
    >
      <SearchField
        autoFocus={useWide()}
        label={t('clients.search')}
        value={typed}
        onChange={setTyped}
      />
      {asksHowMany && (
        <SwitchRow
          repeats
          icon="people-outline"
          label={t('clients.several')}
          value={several}
          onChange={setSeveral}
        />
      )}
      <Loaded live={useLive(readClients)}>
        {(all) => (
          <>
            {offersAllActive && !wanted && (
              <Button
                small
                tone="sand"
                label={t('clients.allActive')}
                onPress={() =>
                  onChange(all.filter(({ status }) => status === 'active').map(({ id }) => id))
                }
              />
            )}
            <List
              data={present([required, ...all.filter(({ id }) => id !== required?.id)]).filter(
                isOffered,
              )}
              keyExtractor={({ id }) => id}
              renderItem={({ item }) => (
                <CheckRow
                  disabled={item === required}
                  label={name.person(item)}
                  checked={chosen.includes(item.id)}
                  onPress={() => choose(item.id)}
                />
              )}
              ListEmptyComponent={wanted ? null : <Hint>{t('clients.typeToAdd')}</Hint>}
              ListFooterComponent={
                wanted ? (
                  <ListRow
                    end={null}
                    icon="person-add-outline"
                    label={t('clients.createNamed', { name: wanted })}
                    onPress={create}
                  />
                ) : null
              }
            />
          </>
        )}
      </Loaded>
    </Sheet>
  );
}
