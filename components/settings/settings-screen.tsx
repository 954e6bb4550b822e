import { router, type Href } from 'expo-router';
import { creditsOf } from '@/domain/api/account';
import { language as languages, type Language } from '@/domain/records/fields';
import { useHasAccess } from '@/hooks/use-now';
import { usePractice, useServices } from '@/hooks/use-practice';
import { useWords } from '@/hooks/use-words';
import { mayEdit, setPreferences } from '@/lib/editing';
import { confirmDanger } from '@/lib/feedback';
import { chooseLanguage } from '@/lib/i18n';
import { readUnsent } from '@/lib/queries/outbox';
import { closePractice } from '@/lib/session/lifecycle';
import { openDemo, signOut } from '@/lib/session/sign-in';
import { useSession } from '@/lib/session/state';
import { Button } from '../common/button';
import { Card, TwoColumns } from '../common/layout';
import { ListRow } from '../common/list-row';
import { Screen } from '../common/screen';
import { Segments } from '../common/segments';
import { SwitchRow } from '../common/switch-row';
import { Heading } from '../common/text';
import { describeUnsent } from '../outbox/describe-change';
import { PracticeSettings } from './practice-settings';

/** These need a real account, but outlast its access. */
const ofAccount = (path: Href) => () => mayEdit({ evenWithoutAccess: true }) && router.push(path);

function PrivacySettings() {
  const { t } = useWords();
  const { preferences } = usePractice();
  const hasLock = useSession((session) => session.hasLock);
  return (
    <Card gap="s">
      <Heading>{t('settings.safety')}</Heading>
      <SwitchRow
        icon="eye-off-outline"
        label={t('settings.discreet')}
        detail={t('settings.discreetHint')}
        value={Boolean(preferences.discreet)}
        onChange={(discreet) => setPreferences({ discreet })}
      />
      <ListRow
        icon="lock-closed-outline"
        label={t('lock.title')}
        detail={hasLock ? t('common.on') : t('common.off')}
        onPress={ofAccount('/settings/lock')}
      />
      <ListRow
        icon="phone-portrait-outline"
        label={t('devices.title')}
        onPress={ofAccount('/settings/devices')}
      />
      <ListRow
        icon="footsteps-outline"
        label={t('staff.title')}
        onPress={ofAccount('/settings/staff-log')}
      />
      <ListRow
        icon="download-outline"
        label={t('export.title')}
        onPress={ofAccount('/settings/export')}
      />
      <ListRow
        icon="shield-checkmark-outline"
        label={t('privacy.title')}
        onPress={() => router.push('/legal/privacy')}
      />
      <ListRow
        icon="trash-outline"
        label={t('deleteAccount.title')}
        onPress={ofAccount('/settings/delete-account')}
      />
    </Card>
  );
}

function SignOutButton() {
  const words = useWords();
  const { t } = words;
  const { device, demo } = usePractice();
  const services = useServices();

  async function leave() {
    const lines = describeUnsent(words, await device.db.read(readUnsent));
    const agreed = await confirmDanger({
      title: lines.length ? t('signOut.unsentTitle') : t('signOut.title'),
      text: lines.length ? t('signOut.unsentText') : t('signOut.text'),
      lines,
      label: t('signOut.confirm'),
    });
    if (agreed) await signOut(services);
  }

  return (
    <Button
      tone="sand"
      icon="log-out-outline"
      label={demo ? t('demo.leave') : t('signOut.action')}
      onPress={demo ? closePractice : leave}
    />
  );
}

export function SettingsScreen() {
  const { t, format, language } = useWords();
  const { user, demo } = usePractice();
  const hasAccess = useHasAccess();
  const services = useServices();

  function switchLanguage(next: Language) {
    chooseLanguage(next);
    return demo && openDemo(services);
  }

  const general = (
    <>
      <Segments
        label={t('settings.language')}
        options={languages.options}
        labelOf={(option) => t(`languageName.${option}`)}
        value={language}
        onChange={switchLanguage}
      />
      <Card gap="s">
        <ListRow
          icon="key-outline"
          label={t('access.title')}
          detail={`${t(hasAccess ? 'access.until' : 'access.endedOn', { date: format.date(user.accessUntil) })} · ${t('access.credits', { credits: creditsOf(user) })}`}
          onPress={() => router.push('/access')}
        />
        <ListRow
          icon="cloud-upload-outline"
          label={t('outbox.title')}
          onPress={() => router.push('/outbox')}
        />
      </Card>
      <PracticeSettings />
    </>
  );

  return (
    <Screen spread title={t('settings.title')} subtitle={user.email}>
      <TwoColumns
        main={general}
        side={
          <>
            <PrivacySettings />
            <SignOutButton />
          </>
        }
      />
    </Screen>
  );
}
