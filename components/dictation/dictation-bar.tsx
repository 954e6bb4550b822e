import { useKeepAwake } from 'expo-keep-awake';
import { openSettings } from 'expo-linking';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { limits } from '@/domain/limits';
import { useDictation } from '@/hooks/use-dictation';
import { usePractice } from '@/hooks/use-practice';
import { setPreferences } from '@/lib/editing';
import { ask } from '@/lib/feedback';
import { clockTime } from '@/lib/i18n/formats';
import type { EntryText } from '@/lib/journal/entry-text';
import { Bar } from '../common/bars';
import { Button } from '../common/button';
import { IconButton } from '../common/icon-button';
import { Column, Row } from '../common/layout';

/** A phone that locks itself would end the dictation. */
function KeepAwake() {
  useKeepAwake();
  return null;
}

/** The editor's tools, which give way to the time and level while she dictates. */
export function DictationBar({ editor, children }: { editor: EntryText; children: ReactNode }) {
  const { t } = useTranslation();
  const { about, preferences } = usePractice();
  const { meter, start, stop } = useDictation(editor);
  const title = t('dictation.title');
  const understood = t('common.understood');

  async function mayRecord() {
    if (about && !about.speech) {
      return ask({ title, text: t('dictation.off'), choices: [], cancelLabel: understood });
    }
    if (preferences.dictationExplained) return true;
    const agreed = await ask({
      title,
      text: t('dictation.explain'),
      choices: [{ label: t('dictation.start'), value: true }],
    });
    if (agreed) await setPreferences({ dictationExplained: true });
    return agreed;
  }

  async function dictate() {
    if (!(await mayRecord()) || (await start())) return;
    const inBrowser = Platform.OS === 'web';
    const toSettings = await ask({
      title: t('dictation.denied'),
      text: inBrowser ? t('dictation.deniedBrowser') : t('dictation.deniedPhone'),
      choices: inBrowser ? [] : [{ label: t('dictation.openSettings'), value: true }],
      cancelLabel: understood,
    });
    if (toSettings) await openSettings();
  }

  if (meter) {
    return (
      <Row gap="m">
        {Platform.OS !== 'web' && <KeepAwake />}
        <Column fill>
          <Bar
            alarming
            label={t('dictation.listening')}
            value={`${clockTime(meter.seconds)} / ${clockTime(limits.recordingSeconds)}`}
            share={meter.level}
          />
        </Column>
        <Button small icon="stop" label={t('dictation.stop')} onPress={stop} />
      </Row>
    );
  }
  return (
    <Row>
      <IconButton
        edits
        tone="navy"
        icon="mic-outline"
        label={t('dictation.action')}
        onPress={dictate}
      />
      {children}
    </Row>
  );
}
