import { useTranslation } from 'react-i18next';
import { useFirstSync } from '@/hooks/use-first-sync';
import { usePractice } from '@/hooks/use-practice';
import { useSyncStatus } from '@/lib/sync/background-work';
import { Bar } from '../common/bars';
import { EmptyState } from '../common/empty-state';
import { Card } from '../common/layout';

export function FirstSync() {
  const { t } = useTranslation();
  const { pulled } = usePractice();
  const online = useSyncStatus(({ connection }) => connection === 'online');
  const { share } = useFirstSync();

  if (!pulled) {
    return (
      <EmptyState
        icon="cloud-download-outline"
        title={t('home.loading')}
        text={online ? undefined : t('home.loadingOffline')}
      />
    );
  }
  if (share === null) return null;
  return (
    <Card role="status">
      <Bar label={t('home.backfill')} value={`${Math.floor(share * 100)}%`} share={share} />
    </Card>
  );
}
