import { useTranslation } from 'react-i18next';
import { useLiveDevice } from '@/hooks/use-live';
import { usePractice } from '@/hooks/use-practice';
import { readLocals, type Recording } from '@/lib/db/locals';
import { discardRecording, noteRecordingError } from '@/lib/dictation/recordings';
import { confirmDanger } from '@/lib/feedback';
import { clockTime } from '@/lib/i18n/formats';
import { useSyncStatus } from '@/lib/sync/background-work';
import { Button } from '../common/button';
import { Notice } from '../common/notice';

export function WaitingRecording({ recording: { id, seconds, error } }: { recording: Recording }) {
  const { t } = useTranslation();
  const { device, work } = usePractice();
  const online = useSyncStatus(({ connection }) => connection === 'online');
  const progress = online ? t('dictation.working') : t('dictation.waiting');

  async function discard() {
    if (await confirmDanger({ title: t('dictation.discard'), label: t('common.delete') }))
      await discardRecording(device, id);
  }

  return (
    <Notice
      icon="mic-outline"
      tone={error ? 'danger' : 'sand'}
      title={`${t('dictation.title')}, ${clockTime(seconds)}`}
      text={
        error === 'text_empty' ? t('dictation.silent') : error ? t(`problem.${error}`) : progress
      }
    >
      {error && (
        <Button
          small
          label={t('outbox.retry')}
          onPress={() => noteRecordingError(device, id, null).then(work?.afterRecording)}
        />
      )}
      <Button small tone="card" label={t('common.delete')} onPress={discard} />
    </Notice>
  );
}

export function WaitingRecordings({ entryId }: { entryId: string }) {
  const recordings = useLiveDevice(readLocals<'recordings'>, 'recordings').data?.recordings ?? [];
  return recordings
    .filter((recording) => recording.entryId === entryId)
    .map((recording) => <WaitingRecording key={recording.id} recording={recording} />);
}
