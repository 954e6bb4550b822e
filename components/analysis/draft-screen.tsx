import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { colors, space } from '@/constants/theme';
import { creditsOf } from '@/domain/api/account';
import { draftSections, type Draft, type Entry } from '@/domain/records';
import { useLiveDevice } from '@/hooks/use-live';
import { usePractice } from '@/hooks/use-practice';
import { useWords, type Words } from '@/hooks/use-words';
import { dismissJob } from '@/lib/analysis/jobs';
import type { AnalysisJob } from '@/lib/db/locals';
import { act, deleteWithUndo } from '@/lib/editing';
import { showToast } from '@/lib/feedback';
import { appendToEntry } from '@/lib/journal/append';
import { openEditors } from '@/lib/journal/open-editors';
import { goBack } from '@/lib/navigation';
import { readAnalysis } from '@/lib/queries/analysis';
import { ownerOf } from '@/lib/queries/entries';
import { Button } from '../common/button';
import { CardButton } from '../common/card-button';
import { EmptyState } from '../common/empty-state';
import { Icon } from '../common/icon';
import { IconButton } from '../common/icon-button';
import { Column, Row } from '../common/layout';
import { LoadedScreen } from '../common/loaded';
import { Notice } from '../common/notice';
import { Screen } from '../common/screen';
import { Spinner } from '../common/spinner';
import { Heading, Hint, Text } from '../common/text';

const quoted = ({ t }: Words, quote: string) => t('common.quoted', { quote });

/** The kept lines that the entry doesn't hold yet, under their headings. */
function insertionOf(words: Words, { lines }: Draft, { body }: Entry) {
  return draftSections
    .flatMap((section) => {
      const fresh = lines
        .filter((line) => line.section === section && line.kept)
        .map(({ text, quote }) => `— ${text} ${quoted(words, quote)}`)
        .filter((line) => !body.includes(line));
      return fresh.length ? [[`${words.t(`draftSection.${section}`)}:`, ...fresh].join('\n')] : [];
    })
    .join('\n\n');
}

function DraftLines({ draft: { id, lines } }: { draft: Draft }) {
  const words = useWords();
  return draftSections
    .filter((section) => lines.some((line) => line.section === section))
    .map((section) => (
      <Column key={section} gap="s">
        <Heading>{words.t(`draftSection.${section}`)}</Heading>
        {lines.map(
          ({ text, quote, kept, ...line }, index) =>
            line.section === section && (
              <CardButton
                key={index}
                role="checkbox"
                aria-checked={kept}
                onPress={() => act({ type: 'draft.mark', id, line: index, kept: !kept })}
              >
                <Row top gap="m">
                  <Column gap="s" fill>
                    <Text struck={!kept}>{text}</Text>
                    <Column style={styles.quote}>
                      <Hint>{quoted(words, quote)}</Hint>
                    </Column>
                  </Column>
                  <Icon name={kept ? 'checkbox' : 'square-outline'} />
                </Row>
              </CardButton>
            ),
        )}
      </Column>
    ));
}

function JobState({ job }: { job: AnalysisJob }) {
  const { t } = useWords();
  const { device } = usePractice();
  if (job.error) {
    return (
      <Notice tone="danger" text={t(`problem.${job.error}`)}>
        <Button
          small
          label={t('common.understood')}
          onPress={() => dismissJob(device, job.id).then(goBack)}
        />
      </Notice>
    );
  }
  return (
    <EmptyState
      icon="sparkles-outline"
      title={t('analysis.running')}
      text={t('analysis.runningText')}
    >
      <Spinner />
    </EmptyState>
  );
}

export function DraftScreen({ id }: { id: string }) {
  const words = useWords();
  const { t, name } = words;
  const { device, work, user } = usePractice();

  async function insert(draft: Draft, entry: Entry) {
    const text = insertionOf(words, draft, entry);
    if (!text) return showToast({ text: t('analysis.nothingNew') });
    await device.db.write((tx) => appendToEntry(tx, device, entry.id, ownerOf(entry), text));
    work?.afterEdit();
    if (openEditors.find(entry.id)) goBack();
    else router.replace(`/entry/${entry.id}`);
  }

  function remove() {
    deleteWithUndo({ type: 'draft.delete', id }, t('analysis.deleted'));
    goBack();
  }

  return (
    <LoadedScreen live={useLiveDevice(readAnalysis, id)}>
      {({ draft, job, entry, ...context }) => (
        <Screen
          title={t(`analysisKind.${(draft ?? job!).kind}`)}
          subtitle={`${name.entry(entry, context)} · ${t('access.credits', { credits: creditsOf(user) })}`}
          actions={
            draft && (
              <IconButton
                edits
                icon="trash-outline"
                label={t('analysis.delete')}
                onPress={remove}
              />
            )
          }
          footer={
            draft && (
              <Button edits label={t('analysis.insert')} onPress={() => insert(draft, entry)} />
            )
          }
        >
          {draft ? (
            <>
              <Notice tone="quiet" text={t('analysis.disclaimer')} />
              <DraftLines draft={draft} />
            </>
          ) : (
            <JobState job={job!} />
          )}
        </Screen>
      )}
    </LoadedScreen>
  );
}

const styles = StyleSheet.create({
  quote: { paddingLeft: space.m, borderLeftWidth: 3, borderLeftColor: colors.sand },
});
