import type { Client } from '@/domain/records';
import { useWords } from '@/hooks/use-words';
import type { ClientListRow } from '@/lib/queries/clients';
import { Avatar } from '../common/avatar';
import { CardButton } from '../common/card-button';
import { Chip } from '../common/chip';
import { Column, Row } from '../common/layout';
import { Text } from '../common/text';

const statusTones = { active: 'success', paused: 'sand', archived: 'quiet' } as const;

export function ClientChips({ client: { status, tags } }: { client: Client }) {
  const { t } = useWords();
  return (
    <Row wrap gap="xs">
      <Chip tone={statusTones[status]} label={t(`clientStatus.${status}`)} />
      {tags.map((tag) => (
        <Chip key={tag} label={tag} />
      ))}
    </Row>
  );
}

type Props = { row: ClientListRow; selected: boolean; onOpen(id: string): void };

export function ClientRow({ row: { client, sessionsHeld, nextStart }, selected, onOpen }: Props) {
  const { t, format, name } = useWords();
  return (
    <CardButton selected={selected} onPress={() => onOpen(client.id)}>
      <Row top gap="m">
        <Avatar name={name.person(client)} />
        <Column gap="xs" fill>
          <Text size="strong">{name.person(client)}</Text>
          <Text size="detail" ink="muted">
            {t('clients.sessions', { count: sessionsHeld })} ·{' '}
            {nextStart
              ? t('clients.next', { when: format.moment(nextStart) })
              : t('clients.noNext')}
          </Text>
          <ClientChips client={client} />
        </Column>
      </Row>
    </CardButton>
  );
}
