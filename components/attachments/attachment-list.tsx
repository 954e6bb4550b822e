import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { space } from '@/constants/theme';
import { present } from '@/domain/collections';
import type { Attachment } from '@/domain/records';
import { useLiveDevice } from '@/hooks/use-live';
import { usePractice } from '@/hooks/use-practice';
import { useWords } from '@/hooks/use-words';
import type { Reader } from '@/lib/db/database';
import { linkedTo, readRecords } from '@/lib/db/records';
import { deleteWithUndo, useDeleting } from '@/lib/deleting';
import { readUploads, retryUpload } from '@/lib/files/attachments';
import { useSyncStatus } from '@/lib/sync/background-work';
import { IconButton } from '../common/icon-button';
import { Card, Row } from '../common/layout';
import { ListRow } from '../common/list-row';

type Upload = Awaited<ReturnType<typeof readUploads>>[number];
const KILOBYTE = 1024;

export function AttachmentRow({ attachment, upload }: { attachment: Attachment; upload?: Upload }) {
  const { t, format, name: naming } = useWords();
  const { device, work } = usePractice();
  const { id, kind, sizeBytes, storageKey } = attachment;
  const name = naming.file(attachment);
  const percent = useSyncStatus((status) =>
    status.upload?.id === id ? Math.round(status.upload.share * 100) : null,
  );
  const hidden = useDeleting(({ ids }) => ids.includes(id));
  if (hidden) return null;

  const waiting = !upload
    ? 'elsewhere'
    : upload.failed
      ? 'failed'
      : percent === null
        ? 'local'
        : 'uploading';
  const state = storageKey ? 'done' : waiting;
  const size =
    sizeBytes < KILOBYTE ** 2
      ? t('attach.kb', { size: Math.ceil(sizeBytes / KILOBYTE) })
      : t('attach.mb', { size: format.number(sizeBytes / KILOBYTE ** 2) });

  return (
    <Row gap="none" role="group" aria-label={name}>
      <ListRow
        fill
        end={null}
        icon={kind === 'pdf' ? 'document-text-outline' : 'image-outline'}
        label={name}
        detail={present([
          size,
          t(`upload.${state}`, { percent }),
          state === 'failed' && upload?.error && t(`problem.${upload.error}`),
        ]).join(' · ')}
        onPress={() => router.push(`/attachment/${id}`)}
      />
      {state === 'failed' && (
        <IconButton
          icon="refresh-outline"
          label={t('outbox.retry')}
          onPress={() => retryUpload(device, id).then(work?.afterEdit)}
        />
      )}
      <IconButton
        edits
        icon="trash-outline"
        label={t('attach.delete')}
        onPress={() => deleteWithUndo({ type: 'attachment.delete', id }, t('attach.deleted'))}
      />
    </Row>
  );
}

const readAttachments = async (reader: Reader, entryId: string) => ({
  attachments: await readRecords(reader, 'attachment', linkedTo('attachment', entryId)),
  uploads: await readUploads(reader),
});

export function AttachmentList({ entryId }: { entryId: string }) {
  const { attachments = [], uploads = [] } = useLiveDevice(readAttachments, entryId).data ?? {};
  const deleting = useDeleting(({ ids }) => ids);
  if (attachments.every(({ id }) => deleting.includes(id))) return null;
  return (
    <Card gap="xs" style={styles.card}>
      {attachments.map((attachment) => (
        <AttachmentRow
          key={attachment.id}
          attachment={attachment}
          upload={uploads.find(({ id }) => id === attachment.id)}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: space.s, paddingRight: space.xs } });
