import { StyleSheet } from 'react-native';
import { colors, space } from '@/constants/theme';
import { creditsOf } from '@/domain/api/account';
import { draftSections, type Draft } from '@/domain/records';
import { useLiveDevice } from '@/hooks/use-live';
import { usePractice } from '@/hooks/use-practice';
import { useWords } from '@/hooks/use-words';
import { dismissJob } from '@/lib/analysis/jobs';
import type { AnalysisJob } from '@/lib/db/locals';
import { deleteWithUndo } from '@/lib/deleting';
import { act } from '@/lib/editing';
import { goBack } from '@/lib/navigation';
import { readAnalysis } from '@/lib/queries/analysis';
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
import { InsertButton } from './insert-button';

function DraftLines({ draft: { id, lines } }: { draft: Draft }) {
  const { t } = useWords();
  return draftSections
    .filter((section) => lines.some((line) => line.section === section))
    .map((section) => (
      <Column key={section} gap="s">
        <Heading>{t(`draftSection.${section}`)}</Heading>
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
                      <Hint>{t('common.quoted', { quote })}</Hint>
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
  const { t, name } = useWords();
  const { user } = usePractice();

  async function remove() {
    await deleteWithUndo({ type: 'draft.delete', id }, t('analysis.deleted'));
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
          footer={draft && <InsertButton draft={draft} entry={entry} />}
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
