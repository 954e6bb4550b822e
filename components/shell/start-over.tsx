import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { eraseDevice } from '@/lib/session/lifecycle';
import { Button } from '../common/button';
import { Notice } from '../common/notice';

/** The way out when the data on this device can't be opened. */
export function StartOver({ label }: { label: string }) {
  const { t } = useTranslation();
  const [asked, setAsked] = useState(false);
  if (!asked) return <Button tone="plain" small label={label} onPress={() => setAsked(true)} />;
  return (
    <Notice tone="danger" text={t('boot.eraseWarning')}>
      <Button small grow label={t('boot.erase')} onPress={eraseDevice} />
      <Button small grow tone="plain" label={t('common.cancel')} onPress={() => setAsked(false)} />
    </Notice>
  );
}
