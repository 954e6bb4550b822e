import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useSubmit } from '@/hooks/use-submit';
import { setPreferences } from '@/lib/editing';
import { wordProblem } from '@/lib/feedback';
import { vault } from '@/lib/keys/vault';
import { lockNow, setLock } from '@/lib/session/lock';
import { useSession } from '@/lib/session/state';
import { Button } from '../common/button';
import { Card } from '../common/layout';
import { Notice } from '../common/notice';
import { Screen } from '../common/screen';
import { Text } from '../common/text';
import { FormText } from '../fields/text-field';

const SHORTEST_PASSCODE = 6;
const typed = z.object({ passcode: z.string(), repeat: z.string() });
const newPasscode = typed
  .refine(({ passcode }) => passcode.length >= SHORTEST_PASSCODE, {
    path: ['passcode'],
    error: 'passcode',
  })
  .refine(({ passcode, repeat }) => passcode === repeat, {
    path: ['repeat'],
    error: 'passcodeRepeat',
  });

function LockSwitch({ hasLock }: { hasLock: boolean }) {
  const { t } = useTranslation();
  const choosing = vault.usesPasscode && !hasLock;
  const form = useSchemaForm(choosing ? newPasscode : typed, { passcode: '', repeat: '' });
  const { submit, error } = useSubmit(form, async ({ passcode }) => {
    await setLock(!hasLock, vault.usesPasscode ? passcode : t('lock.lockedText'));
    await setPreferences({ lockOffered: true });
  });
  return (
    <>
      {vault.usesPasscode && (
        <FormText
          control={form.control}
          name="passcode"
          secureTextEntry
          label={t('lock.passcode')}
          onSubmitEditing={submit}
        />
      )}
      {choosing && (
        <FormText
          control={form.control}
          name="repeat"
          secureTextEntry
          label={t('lock.repeat')}
          onSubmitEditing={submit}
        />
      )}
      {error ? <Notice tone="danger" text={wordProblem(error)} /> : null}
      <Button
        tone={hasLock ? 'sand' : 'navy'}
        label={hasLock ? t('lock.turnOff') : t('lock.turnOn')}
        onPress={submit}
      />
    </>
  );
}

export function LockSettingsScreen() {
  const { t } = useTranslation();
  const hasLock = useSession((session) => session.hasLock);
  return (
    <Screen title={t('lock.title')} subtitle={hasLock ? t('common.on') : t('common.off')}>
      <Card>
        <Text>{vault.usesPasscode ? t('lock.browserText') : t('lock.phoneText')}</Text>
      </Card>
      {hasLock && <Button icon="lock-closed-outline" label={t('lock.now')} onPress={lockNow} />}
      <LockSwitch key={String(hasLock)} hasLock={hasLock} />
    </Screen>
  );
}
