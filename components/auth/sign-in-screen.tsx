import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { codeRequest } from '@/domain/api/account';
import { useServices } from '@/hooks/use-practice';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useSubmit } from '@/hooks/use-submit';
import { createApi, unlessJustSent, Unreachable } from '@/lib/api';
import { confirmDanger, wordProblem } from '@/lib/feedback';
import { chooseLanguage, currentLanguage } from '@/lib/i18n';
import { readUnsentCount } from '@/lib/queries/outbox';
import { openDemo, signIn } from '@/lib/session/sign-in';
import { useSession } from '@/lib/session/state';
import { Button } from '../common/button';
import { Row } from '../common/layout';
import { Notice } from '../common/notice';
import { FormText, plainText } from '../fields/text-field';
import { Doorway } from '../shell/doorway';
import { StartOver } from '../shell/start-over';
import { CodeForm } from './code-form';

export function SignInScreen() {
  const { t, i18n } = useTranslation();
  const services = useServices();
  const held = useSession(({ practice }) => (practice?.signedOut ? practice : null));
  const [sentTo, setSentTo] = useState<string | null>(null);
  const form = useSchemaForm(codeRequest, { email: held?.user.email ?? '' });
  const requestCode = (email: string) =>
    createApi({ url: services.apiUrl }).requestCode({ email, language: currentLanguage() });

  async function mayReplaceHeld(email: string) {
    if (!held || held.user.email === email) return true;
    return confirmDanger({
      title: t('signIn.otherTitle'),
      text: t('signIn.otherText', {
        email: held.user.email,
        unsent: (await held.device.db.read(readUnsentCount)).count,
      }),
      label: t('common.continue'),
    });
  }

  const { submit, error } = useSubmit(form, async ({ email }) => {
    if (!(await mayReplaceHeld(email))) return;
    await requestCode(email).catch(unlessJustSent);
    setSentTo(email);
  });

  return (
    <Doorway title={t('common.appName')} text={t('signIn.tagline')}>
      {held && <Notice text={t('signIn.again')} />}
      {sentTo ? (
        <>
          <CodeForm
            email={sentTo}
            label={t('signIn.submit')}
            onCode={(code) => signIn(services, sentTo, code)}
            onResend={() => requestCode(sentTo)}
          />
          <Button
            small
            tone="plain"
            label={t('signIn.otherAddress')}
            onPress={() => setSentTo(null)}
          />
        </>
      ) : (
        <>
          <FormText
            {...plainText}
            control={form.control}
            name="email"
            label={t('signIn.email')}
            hint={t('signIn.hint')}
            inputMode="email"
            autoComplete="email"
            onSubmitEditing={submit}
          />
          {error ? <Notice tone="danger" text={wordProblem(error)} /> : null}
          <Button
            label={error instanceof Unreachable ? t('common.tryAgain') : t('code.get')}
            onPress={submit}
          />
          {held ? (
            <StartOver label={t('signIn.eraseHeld')} />
          ) : (
            <Button tone="sand" label={t('signIn.demo')} onPress={() => openDemo(services)} />
          )}
        </>
      )}
      <Row wrap>
        <Button
          small
          grow
          tone="plain"
          icon="shield-checkmark-outline"
          label={t('privacy.title')}
          onPress={() => router.push('/legal/privacy')}
        />
        <Button
          small
          grow
          tone="plain"
          icon="language-outline"
          label={t('signIn.otherLanguage')}
          onPress={() => chooseLanguage(i18n.language === 'ru' ? 'en' : 'ru')}
        />
      </Row>
    </Doorway>
  );
}
