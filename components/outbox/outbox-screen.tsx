import { isWithinAccess } from '@/domain/actions';
import { present } from '@/domain/collections';
import { useLiveDevice } from '@/hooks/use-live';
import { usePractice } from '@/hooks/use-practice';
import { useWords } from '@/hooks/use-words';
import { ask } from '@/lib/feedback';
import { readUnsent, type Unsent } from '@/lib/queries/outbox';
import { useSyncStatus } from '@/lib/sync/background-work';
import { dependantsOf, discardItem, retryItem } from '@/lib/sync/outbox';
import type { OutboxItem } from '@/lib/sync/replay';
import { copyText } from '@/lib/system';
import { AttachmentRow } from '../attachments/attachment-list';
import { Button } from '../common/button';
import { Chip } from '../common/chip';
import { EmptyState } from '../common/empty-state';
import { IconButton } from '../common/icon-button';
import { Card, Row } from '../common/layout';
import { List } from '../common/list';
import { Loaded } from '../common/loaded';
import { Notice } from '../common/notice';
import { Screen } from '../common/screen';
import { Hint, Text } from '../common/text';
import { WaitingRecording } from '../dictation/waiting-recordings';
import { describeChange } from './describe-change';

function ItemCard({ item, unsent }: { item: OutboxItem; unsent: Unsent }) {
  const words = useWords();
  const { t, format } = words;
  const { device, work, user } = usePractice();
  const failed = item.state === 'failed';
  const title = describeChange(words, item.action, unsent);

  async function discard() {
    const lost = [item, ...(await dependantsOf(device, item.id))];
    const text = present(
      lost.map(({ action }) => action.type === 'entry.save' && action.body),
    ).join('\n\n');
    const choice = await ask({
      title: t('outbox.discardTitle'),
      text: t('outbox.discardText'),
      lines: lost.map(({ action }) => describeChange(words, action, unsent)),
      choices: [
        ...(text ? [{ label: t('outbox.copyAndDiscard'), value: 'copy' }] : []),
        { label: t('outbox.discard'), value: 'discard', tone: 'danger' as const },
      ],
    });
    if (choice === 'copy') await copyText(text);
    if (choice) await discardItem(device, item.id).then(work?.afterEdit);
  }

  return (
    <Card gap="s" role="group" aria-label={title}>
      <Text size="strong">{title}</Text>
      <Row>
        <Chip tone={failed ? 'danger' : 'quiet'} label={t(`itemState.${item.state}`)} />
        <Hint>{format.moment(item.at)}</Hint>
      </Row>
      {failed && item.error && (
        <Text size="small" ink="danger">
          {t(`problem.${item.error}`)}
        </Text>
      )}
      {!isWithinAccess(item, user.accessUntil) && <Hint>{t('outbox.awaitsAccess')}</Hint>}
      {failed && (
        <Row>
          <Button
            small
            grow
            label={t('outbox.retry')}
            onPress={() => retryItem(device, item.id).then(work?.syncNow)}
          />
          <Button small grow tone="danger" label={t('outbox.discard')} onPress={discard} />
        </Row>
      )}
    </Card>
  );
}

export function OutboxScreen() {
  const { t } = useWords();
  const { device, work } = usePractice();
  const unsentNow = useLiveDevice(readUnsent);

  async function sendNow() {
    for (const { id, attempts, state } of unsentNow.data?.items ?? [])
      if (attempts || state === 'failed') await retryItem(device, id);
    work?.syncNow();
  }
  const connection = useSyncStatus((status) => status.connection);
  return (
    <Screen
      fixed
      title={t('outbox.title')}
      subtitle={t('outbox.hint')}
      actions={
        work && <IconButton icon="refresh-outline" label={t('outbox.sendNow')} onPress={sendNow} />
      }
    >
      {connection !== 'online' && (
        <Notice icon="cloud-offline-outline" text={t(`connection.${connection}`)} />
      )}
      <Loaded live={unsentNow}>
        {(unsent) => (
          <List
            data={[...unsent.items, ...unsent.uploads, ...unsent.recordings]}
            keyExtractor={({ id }) => id}
            ListEmptyComponent={<EmptyState icon="cloud-done-outline" title={t('outbox.empty')} />}
            renderItem={({ item }) => {
              if ('action' in item) return <ItemCard item={item} unsent={unsent} />;
              return 'attachment' in item ? (
                <Card>
                  <AttachmentRow attachment={item.attachment} upload={item} />
                </Card>
              ) : (
                <WaitingRecording recording={item} />
              );
            }}
          />
        )}
      </Loaded>
    </Screen>
  );
}
