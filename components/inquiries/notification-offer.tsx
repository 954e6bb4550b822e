import { useTranslation } from 'react-i18next';
import { useLive } from '@/hooks/use-live';
import { usePractice } from '@/hooks/use-practice';
import { setPreferences } from '@/lib/editing';
import { askToNotify } from '@/lib/notifications/permission';
import { readPage } from '@/lib/queries/inquiries';
import { Button } from '../common/button';
import { Notice } from '../common/notice';

/** For a device other than the one on which the page was turned on. */
export function NotificationOffer() {
  const { t } = useTranslation();
  const { demo, preferences } = usePractice();
  const page = useLive(readPage).data;
  if (demo || preferences.notificationsOffered || !page?.enabled) return null;
  return (
    <Notice tone="quiet" icon="notifications-outline" text={t('notifications.offer')}>
      <Button small label={t('notifications.allow')} onPress={askToNotify} />
      <Button
        small
        tone="plain"
        label={t('common.notNow')}
        onPress={() => setPreferences({ notificationsOffered: true })}
      />
    </Notice>
  );
}
