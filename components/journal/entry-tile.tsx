import { useWords } from '@/hooks/use-words';
import { openEntry } from '@/lib/navigation';
import { entryTime, type EntryContext, type ListedEntry } from '@/lib/queries/entries';
import { CardButton } from '../common/card-button';
import { Chip } from '../common/chip';
import { Icon } from '../common/icon';
import { Row } from '../common/layout';
import { Text } from '../common/text';
import { Excerpt } from './excerpt';

type Props = {
  entry: ListedEntry;
  context: EntryContext;
  /** On a client's own card their name would say nothing. */
  onCard?: boolean;
  picking?: { checked: boolean; toggle(): void };
};

export function EntryTile({ entry, context, onCard, picking }: Props) {
  const { t, format, name } = useWords();
  const ownHeading = entry.meetingId ? t('journal.ofMeeting') : t('journal.loose');
  return (
    <CardButton
      role={picking ? 'checkbox' : 'button'}
      aria-checked={picking?.checked}
      selected={picking?.checked}
      repeats={Boolean(picking)}
      onPress={picking?.toggle ?? (() => openEntry(entry.id))}
    >
      <Row>
        {picking && <Icon name={picking.checked ? 'checkbox' : 'square-outline'} />}
        <Text size="strong" ink="navy" fill>
          {onCard && entry.clientId ? ownHeading : name.entry(entry, context)}
        </Text>
        <Text size="detail" ink="muted">
          {format.date(entryTime(entry, context.meetings))}
        </Text>
      </Row>
      {entry.body.trim() ? <Excerpt text={entry.body} lines={3} /> : null}
      {Boolean(entry.copyOf || entry.tags.length || entry.attachments) && (
        <Row wrap gap="xs">
          {entry.copyOf && <Chip tone="danger" label={t('conflict.copy')} />}
          {entry.tags.map((tag) => (
            <Chip key={tag} label={tag} />
          ))}
          {Boolean(entry.attachments) && (
            <Chip icon="attach-outline" label={String(entry.attachments)} />
          )}
        </Row>
      )}
    </CardButton>
  );
}
