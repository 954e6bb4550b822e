import { useState, type ComponentProps } from 'react';
import type { ConfirmedAct } from '@/domain/api/account';
import { usePractice } from '@/hooks/use-practice';
import { useWords } from '@/hooks/use-words';
import { unlessJustSent } from '@/lib/api';
import { CodeForm } from '../auth/code-form';
import { Button } from '../common/button';

type Props = Pick<ComponentProps<typeof CodeForm>, 'label' | 'tone' | 'onCode'> & {
  act: ConfirmedAct;
};

export function ConfirmByCode({ act, ...form }: Props) {
  const { t, language } = useWords();
  const { device, user } = usePractice();
  const [sent, setSent] = useState(false);
  const request = () => device.api.requestConfirmation({ act, language });
  if (sent) return <CodeForm {...form} email={user.email} onResend={request} />;
  return (
    <Button
      label={t('code.get')}
      onPress={() =>
        request()
          .catch(unlessJustSent)
          .then(() => setSent(true))
      }
    />
  );
}
