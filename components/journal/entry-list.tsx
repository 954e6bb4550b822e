import { useTranslation } from 'react-i18next';
import { useLive } from '@/hooks/use-live';
import { usePaging } from '@/hooks/use-paging';
import { useDeleting } from '@/lib/deleting';
import { readJournal } from '@/lib/queries/entries';
import { EmptyState } from '../common/empty-state';
import { List } from '../common/list';
import { Loaded } from '../common/loaded';
import { EntryTile } from './entry-tile';

type Props = { clientId?: string; picking?: { chosen: string[]; toggle(id: string): void } };

export function EntryList({ clientId, picking }: Props) {
  const { t } = useTranslation();
  const { count, moreAfter } = usePaging();
  const deleting = useDeleting(({ ids }) => ids);
  return (
    <Loaded live={useLive(readJournal, count, clientId)}>
      {(journal) => (
        <List
          data={journal.entries.filter(({ id }) => !deleting.includes(id))}
          keyExtractor={({ id }) => id}
          onEndReached={moreAfter(journal.entries)}
          ListEmptyComponent={
            <EmptyState
              icon="book-outline"
              title={t('journal.empty')}
              text={t('journal.emptyText')}
            />
          }
          renderItem={({ item }) => (
            <EntryTile
              entry={item}
              context={journal}
              picking={
                picking && {
                  checked: picking.chosen.includes(item.id),
                  toggle: () => picking.toggle(item.id),
                }
              }
            />
          )}
        />
      )}
    </Loaded>
  );
}
