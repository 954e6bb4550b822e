import { useTranslation } from 'react-i18next';
import { useLiveDevice } from '@/hooks/use-live';
import { usePractice } from '@/hooks/use-practice';
import type { Reader } from '@/lib/db/database';
import { readLocals } from '@/lib/db/locals';
import { useSyncStatus } from '@/lib/sync/background-work';
import { Bar } from '../common/bars';
import { EmptyState } from '../common/empty-state';
import { Card } from '../common/layout';

const readBackfill = async (reader: Reader) => (await readLocals(reader, 'backfill')).backfill;

export function FirstSync() {
  const { t } = useTranslation();
  const { pulled } = usePractice();
  const online = useSyncStatus(({ connection }) => connection === 'online');
  const backfill = useLiveDevice(readBackfill).data;

  if (!pulled) {
    return (
      <EmptyState
        icon="cloud-download-outline"
        title={t('home.loading')}
        text={online ? undefined : t('home.loadingOffline')}
      />
    );
  }
  if (!backfill?.left) return null;
  const share = backfill.done / (backfill.done + backfill.left);
  return (
    <Card role="status">
      <Bar label={t('home.backfill')} value={`${Math.floor(share * 100)}%`} share={share} />
    </Card>
  );
}
