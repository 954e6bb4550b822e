import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useLiveDevice } from '@/hooks/use-live';
import { readUnsentCount } from '@/lib/queries/outbox';
import { useSyncStatus } from '@/lib/sync/background-work';
import { ChipButton } from '../common/chip';

export function SyncBadge() {
  const { t } = useTranslation();
  const { count = 0, failed } = useLiveDevice(readUnsentCount).data ?? {};
  const online = useSyncStatus(({ connection }) => connection === 'online');
  if (!count && online) return null;
  return (
    <ChipButton
      tone={failed ? 'danger' : count ? 'sand' : 'quiet'}
      icon={
        failed ? 'alert-circle-outline' : online ? 'cloud-upload-outline' : 'cloud-offline-outline'
      }
      label={count ? t('outbox.badge', { unsent: count }) : t('outbox.offline')}
      onPress={() => router.push('/outbox')}
    />
  );
}
