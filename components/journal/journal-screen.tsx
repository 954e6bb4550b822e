import { useTranslation } from 'react-i18next';
import { newEntry } from '@/lib/navigation';
import { IconButton } from '../common/icon-button';
import { Screen } from '../common/screen';
import { EntryList } from './entry-list';

export function JournalScreen() {
  const { t } = useTranslation();
  return (
    <Screen
      fixed
      title={t('journal.title')}
      subtitle={t('journal.hint')}
      actions={
        <IconButton
          edits
          tone="navy"
          icon="add-outline"
          label={t('journal.new')}
          onPress={() => newEntry()}
        />
      }
    >
      <EntryList />
    </Screen>
  );
}
