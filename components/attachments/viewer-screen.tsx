import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Attachment } from '@/domain/records';
import { useLive } from '@/hooks/use-live';
import { usePractice } from '@/hooks/use-practice';
import { recordById } from '@/lib/db/records';
import { readAttachment } from '@/lib/files/attachments';
import { Loaded, LoadedScreen } from '../common/loaded';
import { Notice } from '../common/notice';
import { onDemand } from '../common/on-demand';
import { Screen } from '../common/screen';
import { ImageView } from './image-view';

const PdfView = onDemand('pdf', () => import('./pdf-view'));

function Viewer({ attachment }: { attachment: Attachment }) {
  const { t } = useTranslation();
  const { device } = usePractice();
  const file = useQuery({
    queryKey: ['attachment', attachment.id, attachment.storageKey],
    queryFn: () => readAttachment(device, attachment),
    structuralSharing: false,
  });
  const [problem, setProblem] = useState<'damaged' | 'locked'>();

  return (
    <Screen fixed title={attachment.name}>
      <Loaded live={file}>
        {(bytes) => {
          if (attachment.kind === 'image')
            return <ImageView bytes={bytes} name={attachment.name} />;
          if (problem) return <Notice tone="danger" text={t(`pdfProblem.${problem}`)} />;
          return <PdfView bytes={bytes} onProblem={setProblem} />;
        }}
      </Loaded>
    </Screen>
  );
}

export function ViewerScreen({ id }: { id: string }) {
  return (
    <LoadedScreen live={useLive(recordById<'attachment'>, 'attachment', id)}>
      {(attachment) => <Viewer attachment={attachment} />}
    </LoadedScreen>
  );
}
