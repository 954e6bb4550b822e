import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../common/icon-button';

type Props = { addLabel: string; onAdd(): unknown };

export function HeaderActions({ addLabel, onAdd }: Props) {
  const { t } = useTranslation();
  return (
    <>
      <IconButton
        icon="search-outline"
        label={t('search.title')}
        onPress={() => router.push('/search')}
      />
      <IconButton
        icon="settings-outline"
        label={t('settings.title')}
        onPress={() => router.push('/settings')}
      />
      <IconButton edits tone="navy" icon="add-outline" label={addLabel} onPress={onAdd} />
    </>
  );
}
