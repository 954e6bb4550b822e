import { useState } from 'react';
import { unique } from '@/domain/collections';
import { useWords } from '@/hooks/use-words';
import { useDeleting } from '@/lib/deleting';
import type { ClientCard } from '@/lib/queries/clients';
import { AnalyseButton } from '../analysis/analyse-button';
import { DraftLinks } from '../analysis/draft-links';
import { ChipButton } from '../common/chip';
import { EmptyState } from '../common/empty-state';
import { Folded } from '../common/folded';
import { Row } from '../common/layout';
import { EntryTile } from '../journal/entry-tile';

export function ClientEntries({ card }: { card: ClientCard }) {
  const { t } = useWords();
  const deleting = useDeleting(({ ids }) => ids);
  const [chosen, setChosen] = useState<string | null>(null);
  const entries = card.entries.filter(({ id }) => !deleting.includes(id));
  const tags = unique(entries.flatMap((entry) => entry.tags));
  const tag = tags.find((each) => each === chosen);

  if (!entries.length && !card.summary?.body) {
    return (
      <EmptyState icon="book-outline" title={t('journal.empty')} text={t('journal.emptyText')} />
    );
  }
  return (
    <>
      {tags.length > 0 && (
        <Row wrap gap="xs" role="group" aria-label={t('tags.label')}>
          {tags.map((each) => (
            <ChipButton
              key={each}
              repeats
              role="checkbox"
              aria-checked={each === tag}
              tone={each === tag ? 'navy' : 'card'}
              label={each}
              onPress={() => setChosen(each === tag ? null : each)}
            />
          ))}
        </Row>
      )}
      <Folded items={entries.filter((entry) => !tag || entry.tags.includes(tag))}>
        {(entry) => <EntryTile key={entry.id} entry={entry} context={card} onCard />}
      </Folded>
      <AnalyseButton clientId={card.client.id} forbidden={card.client.neverSend} />
      <DraftLinks drafts={card.drafts} about={card.client.id} />
    </>
  );
}
