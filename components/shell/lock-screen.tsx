import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useServices } from '@/hooks/use-practice';
import { wordProblem } from '@/lib/feedback';
import { vault } from '@/lib/keys/vault';
import { unlock } from '@/lib/session/lock';
import { Button } from '../common/button';
import { Notice } from '../common/notice';
import { TextField } from '../fields/text-field';
import { Doorway } from './doorway';
import { StartOver } from './start-over';

export function LockScreen() {
  const { t } = useTranslation();
  const services = useServices();
  const [passcode, setPasscode] = useState('');
  const [error, setError] = useState<unknown>();
  const open = () =>
    unlock(services, vault.usesPasscode ? passcode : t('lock.prompt')).catch(setError);

  const promptAtOnce = useEffectEvent(() => {
    if (vault.usesPasscode) return;
    Keyboard.dismiss();
    void open();
  });
  useEffect(() => promptAtOnce(), []);

  return (
    <Doorway title={t('lock.locked')} text={t('lock.lockedText')}>
      {vault.usesPasscode && (
        <TextField
          label={t('lock.passcode')}
          secureTextEntry
          autoFocus
          value={passcode}
          onChangeText={setPasscode}
          onSubmitEditing={open}
        />
      )}
      {error ? <Notice tone="danger" text={wordProblem(error)} /> : null}
      <Button label={t('lock.unlock')} onPress={open} />
      {vault.usesPasscode && <StartOver label={t('lock.forgot')} />}
    </Doorway>
  );
}
