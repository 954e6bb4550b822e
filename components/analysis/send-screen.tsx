import { router } from 'expo-router';
import { useState } from 'react';
import * as z from 'zod';
import { creditsOf } from '@/domain/api/account';
import { analysisTextProblem } from '@/domain/api/services';
import { toggled, unique } from '@/domain/collections';
import { limits } from '@/domain/limits';
import { maskText } from '@/domain/masking';
import { analysisKinds, type AnalysisKind } from '@/domain/records';
import { useLive } from '@/hooks/use-live';
import { usePractice } from '@/hooks/use-practice';
import { useWords } from '@/hooks/use-words';
import { queueAnalysis } from '@/lib/analysis/jobs';
import { act } from '@/lib/editing';
import { readMaterial, type Material } from '@/lib/queries/analysis';
import { entryTime } from '@/lib/queries/entries';
import { useSyncStatus } from '@/lib/sync/background-work';
import { Button } from '../common/button';
import { ChipButton } from '../common/chip';
import { Card, Row } from '../common/layout';
import { LoadedScreen } from '../common/loaded';
import { Notice } from '../common/notice';
import { Screen } from '../common/screen';
import { Heading, Hint } from '../common/text';
import { TextField } from '../fields/text-field';
import { OutgoingText } from './outgoing-text';

const BETWEEN_ENTRIES = '\n\n* * *\n\n';

function HiddenWords({ words, onToggle }: { words: string[]; onToggle(word: string): unknown }) {
  const { t } = useWords();
  const [typed, setTyped] = useState('');

  function hideTyped() {
    if (typed.trim() && !words.includes(typed.trim())) onToggle(typed.trim());
    setTyped('');
  }

  return (
    <>
      <TextField
        label={t('analysis.hideWord')}
        maxLength={limits.name}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={hideTyped}
        onBlur={hideTyped}
      />
      <Row wrap gap="xs">
        {words.map((word) => (
          <ChipButton
            key={word}
            tone="sand"
            icon="close-outline"
            label={word}
            aria-label={t('analysis.unhide', { word })}
            onPress={() => onToggle(word)}
          />
        ))}
      </Row>
    </>
  );
}

function Send({ kind, material }: { kind: AnalysisKind; material: Material }) {
  const { t, format } = useWords();
  const { device, work, user, about, demo } = usePractice();
  const offline = useSyncStatus(({ connection }) => connection === 'offline');
  const { entries, clients, everyone, synced } = material;
  const clientIds = clients.map(({ id }) => id);
  const [hiddenWords, setHiddenWords] = useState(
    unique(clients.flatMap((client) => client.hiddenWords)),
  );
  const text = entries.map(({ body }) => body).join(BETWEEN_ENTRIES);
  const masked = maskText(analysisTextProblem(text) ? '' : text, everyone, {
    hiddenWords,
    ownCount: clients.length,
  });

  function toggleWord(word: string) {
    setHiddenWords(toggled(hiddenWords, word));
    return (
      demo ||
      act({ type: 'client.hideWord', ids: clientIds, word, hidden: !hiddenWords.includes(word) })
    );
  }

  function obstacle() {
    const problem = analysisTextProblem(text) ?? analysisTextProblem(masked.text);
    if (clients.some(({ neverSend }) => neverSend)) return t('problem.never_send');
    if (problem) return t(`problem.${problem}`);
    if (about && !about.analysis) return t('problem.analysis_off');
    if (!synced) return t('analysis.syncing');
    if (offline) return t('problem.unreachable');
    return creditsOf(user) ? null : t('problem.no_credits');
  }

  async function send() {
    const id = await queueAnalysis(device, {
      kind,
      entryIds: entries.map((entry) => entry.id),
      entryId: entries.at(-1)!.id,
      clientIds,
      masked,
    });
    work?.afterEdit();
    router.replace(`/analysis/${id}`);
  }

  const refusal = obstacle();
  const sources = entries.map((entry) =>
    entry.isSummary ? t('summary.title') : format.date(entryTime(entry, material.meetings)),
  );
  return (
    <Screen
      title={t(`analysisKind.${kind}`)}
      subtitle={t('access.credits', { credits: creditsOf(user) })}
      footer={
        <>
          {refusal && (
            <Notice tone="danger" text={refusal}>
              {!creditsOf(user) && (
                <Button small label={t('access.title')} onPress={() => router.push('/access')} />
              )}
            </Notice>
          )}
          <Button edits disabled={Boolean(refusal)} label={t('analysis.send')} onPress={send} />
        </>
      }
    >
      <Notice text={t('analysis.disclosure')} />
      {masked.text ? (
        <>
          <Card gap="s">
            <Heading>{t('analysis.outgoing')}</Heading>
            <Hint>{t('analysis.sources', { sources: sources.join(', ') })}</Hint>
            <OutgoingText masked={masked} onHide={toggleWord} />
            <Hint>
              {t('analysis.tapHint')} {clients.length > 0 && t('analysis.remembered')}
            </Hint>
          </Card>
          <HiddenWords words={hiddenWords} onToggle={toggleWord} />
        </>
      ) : null}
    </Screen>
  );
}

export default function SendScreen(params: { kind?: string; entries?: string; client?: string }) {
  const kind = z.enum(analysisKinds).catch('analysis').parse(params.kind);
  const wish = { kind, entryIds: params.entries?.split('_') ?? [], clientId: params.client };
  return (
    <LoadedScreen live={useLive(readMaterial, wish)}>
      {(material) => <Send kind={kind} material={material} />}
    </LoadedScreen>
  );
}
