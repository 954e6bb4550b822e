import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '../common/button';
import { Notice } from '../common/notice';

export function ConflictNotice({ copyId, isCopy }: { copyId: string; isCopy?: boolean }) {
  const { t } = useTranslation();
  return (
    <Notice icon="git-compare-outline" title={t('conflict.copy')} text={t('conflict.text')}>
      <Button
        small
        label={t('conflict.compare')}
        onPress={() => router[isCopy ? 'replace' : 'push'](`/conflict/${copyId}`)}
      />
    </Notice>
  );
}
