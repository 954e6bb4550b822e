import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { usePractice } from '@/hooks/use-practice';
import { eraseDevice } from '@/lib/session/lifecycle';
import { Button } from '../common/button';
import { Notice } from '../common/notice';
import { Screen } from '../common/screen';
import { ConfirmByCode } from './confirm-by-code';

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const { device, user } = usePractice();
  return (
    <Screen title={t('deleteAccount.title')} subtitle={user.email}>
      <Notice tone="danger" text={t('deleteAccount.text')} />
      <Button
        tone="sand"
        icon="download-outline"
        label={t('deleteAccount.exportFirst')}
        onPress={() => router.push('/settings/export')}
      />
      <ConfirmByCode
        act="delete_account"
        tone="danger"
        label={t('erase.confirm')}
        onCode={(code) => device.api.deleteAccount(code).then(eraseDevice)}
      />
    </Screen>
  );
}
