import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { clientMatches } from '@/domain/people/names';
import { useLive } from '@/hooks/use-live';
import { useNow } from '@/hooks/use-now';
import { useSelection } from '@/hooks/use-selection';
import { useWide } from '@/hooks/use-wide';
import { openClient } from '@/lib/navigation';
import { readClientList, type ClientListRow } from '@/lib/queries/clients';
import { Button } from '../common/button';
import { EmptyState } from '../common/empty-state';
import { List } from '../common/list';
import { Loaded } from '../common/loaded';
import { Screen } from '../common/screen';
import { Segments } from '../common/segments';
import { SplitView } from '../common/split-view';
import { SearchField } from '../fields/search-field';
import { HeaderActions } from '../shell/header-actions';
import { ClientRow } from './client-row';
import { ClientScreen } from './client-screen';

const shelves = ['current', 'archive'] as const;
const shelfOf = ({ client }: ClientListRow) =>
  client.status === 'archived' ? 'archive' : 'current';
const addClient = () => router.push('/client/edit');

export function ClientsScreen() {
  const { t } = useTranslation();
  const wide = useWide();
  const clients = useLive(readClientList, useNow());
  const [typed, setTyped] = useState('');
  const [shelf, setShelf] = useState<(typeof shelves)[number]>('current');
  const [selected, setSelected] = useSelection();
  const wanted = typed.trim();
  const hasArchive = clients.data?.some((row) => shelfOf(row) === 'archive');
  const isShown = (row: ClientListRow) =>
    wanted ? clientMatches(row.client, wanted) : !hasArchive || shelfOf(row) === shelf;
  const active = clients.data?.filter(({ client }) => client.status === 'active').length ?? 0;

  const empty = wanted ? (
    <EmptyState icon="search-outline" title={t('search.nothing')} text={t('clients.searchHint')} />
  ) : (
    <EmptyState icon="people-outline" title={t('clients.empty')}>
      <Button small edits tone="sand" label={t('clients.add')} onPress={addClient} />
    </EmptyState>
  );

  const list = (
    <Screen
      root
      fixed
      title={t('tabs.clients')}
      subtitle={t('clients.active', { active })}
      actions={<HeaderActions addLabel={t('clients.new')} onAdd={addClient} />}
    >
      <SearchField label={t('clients.search')} value={typed} onChange={setTyped} />
      {hasArchive && !wanted && (
        <Segments
          label={t('clients.status')}
          options={shelves}
          labelOf={(option) => t(`clientShelf.${option}`)}
          value={shelf}
          onChange={setShelf}
        />
      )}
      <Loaded live={clients}>
        {(rows) => (
          <List
            data={rows.filter(isShown)}
            keyExtractor={({ client }) => client.id}
            ListEmptyComponent={empty}
            renderItem={({ item }) => (
              <ClientRow
                row={item}
                selected={wide && item.client.id === selected}
                onOpen={wide ? setSelected : openClient}
              />
            )}
          />
        )}
      </Loaded>
    </Screen>
  );

  const shown = clients.data?.some(({ client }) => client.id === selected) && selected;
  return (
    <SplitView
      list={list}
      detail={shown && <ClientScreen key={shown} id={shown} pane />}
      placeholder={t('clients.choose')}
    />
  );
}
