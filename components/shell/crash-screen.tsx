import type { ErrorBoundaryProps } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '../common/button';
import { Doorway } from './doorway';

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  return (
    <Doorway title={t('boot.crash')} text={t('boot.crashText')}>
      <Button label={t('common.tryAgain')} onPress={retry} />
    </Doorway>
  );
}
