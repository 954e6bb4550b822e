import { setPreferences } from '../editing';
import { showToast } from '../feedback';
import { i18n } from '../i18n';
import { notifier } from './notifier';

export async function askToNotify() {
  const granted = await notifier.askPermission();
  await setPreferences({ notificationsOffered: true });
  showToast({
    text: granted ? i18n.t('notifications.on') : i18n.t('notifications.denied'),
  });
  return granted;
}
