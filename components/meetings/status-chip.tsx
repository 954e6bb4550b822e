import { useTranslation } from 'react-i18next';
import { isUnmarked } from '@/domain/calendar/meetings';
import type { Meeting } from '@/domain/records';
import { useNow } from '@/hooks/use-now';
import { Chip } from '../common/chip';

export function StatusChip({ meeting }: { meeting: Meeting }) {
  const { t } = useTranslation();
  const now = useNow();
  if (meeting.status === 'held') return <Chip tone="success" label={t('meeting.held')} />;
  if (meeting.status === 'cancelled')
    return <Chip label={meeting.noShow ? t('meeting.noShow') : t('meeting.cancelled')} />;
  return isUnmarked(meeting, now) && <Chip tone="sand" label={t('meeting.unmarked')} />;
}
