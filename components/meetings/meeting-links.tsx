import { useTranslation } from 'react-i18next';
import type { Meeting } from '@/domain/records';
import { openJournalOf } from '@/lib/navigation';
import { openLink } from '@/lib/system';
import { Button } from '../common/button';
import { Row } from '../common/layout';

export function MeetingLinks({ meeting }: { meeting: Meeting }) {
  const { t } = useTranslation();
  const link = meeting.status !== 'cancelled' && meeting.videoLink;
  return (
    <Row wrap>
      {link ? (
        <Button
          grow
          icon="videocam-outline"
          label={t('meeting.join')}
          onPress={() => openLink(link)}
        />
      ) : null}
      <Button
        grow
        tone={link ? 'sand' : 'navy'}
        icon="create-outline"
        label={t('journal.title')}
        onPress={() => openJournalOf(meeting)}
      />
    </Row>
  );
}
