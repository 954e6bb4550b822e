import { router } from 'expo-router';
import type { Draft } from '@/domain/records';
import { useLiveDevice } from '@/hooks/use-live';
import { useWords } from '@/hooks/use-words';
import { readLocals } from '@/lib/db/locals';
import { useDeleting } from '@/lib/deleting';
import { Folded } from '../common/folded';
import { Card } from '../common/layout';
import { ListRow } from '../common/list-row';
import { Heading } from '../common/text';

/** The drafts of an entry or a client, and the jobs about them that have no draft yet. */
export function DraftLinks({ drafts, about }: { drafts: Draft[]; about: string }) {
  const { t, format } = useWords();
  const deleting = useDeleting(({ ids }) => ids);
  const jobs = useLiveDevice(readLocals<'analysisJobs'>, 'analysisJobs').data?.analysisJobs ?? [];
  const links = [
    ...jobs
      .filter(({ entryIds, clientIds }) => [...entryIds, ...clientIds].includes(about))
      .map(({ id, kind, state }) => ({
        id,
        kind,
        detail: state === 'failed' ? t('itemState.failed') : t('analysis.running'),
      })),
    ...drafts
      .filter(({ id }) => !deleting.includes(id))
      .map(({ id, kind, createdAt }) => ({ id, kind, detail: format.moment(createdAt) })),
  ];
  if (!links.length) return null;
  return (
    <Card gap="xs">
      <Heading>{t('analysis.drafts')}</Heading>
      <Folded items={links}>
        {({ id, kind, detail }) => (
          <ListRow
            key={id}
            icon="sparkles-outline"
            label={t(`analysisKind.${kind}`)}
            detail={detail}
            onPress={() => router.push(`/analysis/${id}`)}
          />
        )}
      </Folded>
    </Card>
  );
}
