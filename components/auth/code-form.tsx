import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { confirmation, RESEND_SECONDS } from '@/domain/api/account';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useSubmit } from '@/hooks/use-submit';
import { wordProblem } from '@/lib/feedback';
import { Button } from '../common/button';
import { Notice } from '../common/notice';
import type { Tone } from '../common/tones';
import { FormText } from '../fields/text-field';

type Props = {
  email: string;
  label: string;
  tone?: Tone;
  onCode(code: string): Promise<unknown>;
  onResend(): Promise<unknown>;
};

export function CodeForm({ email, label, tone, onCode, onResend }: Props) {
  const { t } = useTranslation();
  const form = useSchemaForm(confirmation, { code: '' });
  const { submit, error, setError } = useSubmit(form, ({ code }) => onCode(code));
  const [sentAt, setSentAt] = useState(Date.now);
  const [now, setNow] = useState(sentAt);
  const wait = Math.min(RESEND_SECONDS, RESEND_SECONDS - Math.floor((now - sentAt) / 1000));

  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);

  function resend() {
    setError(null);
    return onResend().then(() => setSentAt(Date.now()), setError);
  }

  return (
    <>
      <FormText
        control={form.control}
        name="code"
        label={t('code.label')}
        hint={t('code.sent', { email })}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={submit}
      />
      {error ? <Notice tone="danger" text={wordProblem(error)} /> : null}
      <Button label={label} tone={tone} onPress={submit} />
      <Button
        small
        tone="plain"
        disabled={wait > 0}
        label={wait > 0 ? t('code.resendIn', { wait }) : t('code.resend')}
        onPress={resend}
      />
    </>
  );
}
