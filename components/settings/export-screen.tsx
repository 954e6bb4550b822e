import { useState } from 'react';
import { useFirstSync } from '@/hooks/use-first-sync';
import { usePractice } from '@/hooks/use-practice';
import { useWords } from '@/hooks/use-words';
import { showProblem } from '@/lib/feedback';
import { Bar } from '../common/bars';
import { Button } from '../common/button';
import { Card } from '../common/layout';
import { Notice } from '../common/notice';
import { Screen } from '../common/screen';
import { Hint, Text } from '../common/text';
import { ConfirmByCode } from './confirm-by-code';

const loadExport = () => import('@/lib/export/save-export');

export function ExportScreen() {
  const { t, language } = useWords();
  const { device, settings } = usePractice();
  const { finished } = useFirstSync();
  const [stage, setStage] = useState<'unconfirmed' | 'ready' | 'saved' | number>('unconfirmed');
  const label = t('export.save');

  async function save() {
    setStage(0);
    const saved = await loadExport()
      .then(({ saveExport }) =>
        saveExport(device, { t, language, timeZone: settings.timeZone }, setStage),
      )
      .catch(showProblem);
    setStage(saved ? 'saved' : 'ready');
  }

  function step() {
    if (!finished) return <Hint>{t('export.wait')}</Hint>;
    if (stage === 'unconfirmed')
      return (
        <ConfirmByCode
          act="export"
          label={label}
          onCode={(code) => device.api.confirmExport(code).then(save)}
        />
      );
    if (typeof stage === 'number')
      return (
        <Card role="status">
          <Bar label={t('export.working')} value={`${Math.floor(stage * 100)}%`} share={stage} />
        </Card>
      );
    return stage === 'saved' ? (
      <Notice tone="success" icon="checkmark-circle-outline" text={t('export.done')} />
    ) : (
      <Button label={label} onPress={save} />
    );
  }

  return (
    <Screen title={t('export.title')} subtitle={t('export.hint')}>
      <Card>
        <Text>{t('export.text')}</Text>
      </Card>
      <Notice icon="warning-outline" text={t('export.warning')} />
      {step()}
    </Screen>
  );
}
