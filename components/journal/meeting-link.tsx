import { useState } from 'react';
import type { Meeting } from '@/domain/records';
import { useLive } from '@/hooks/use-live';
import { useNow } from '@/hooks/use-now';
import { useWords } from '@/hooks/use-words';
import { readLinkableMeetings } from '@/lib/queries/entries';
import { Button } from '../common/button';
import { List } from '../common/list';
import { ListRow } from '../common/list-row';
import { Loaded } from '../common/loaded';
import { Sheet } from '../common/sheet';
import { Hint } from '../common/text';

type Props = {
  clientId: string | null;
  meeting: Meeting | null;
  onLink(meeting: Meeting | null): unknown;
};

function MeetingPicker({ clientId, meeting, onLink, onClose }: Props & { onClose(): void }) {
  const { t, format, name } = useWords();

  function link(chosen: Meeting | null) {
    onClose();
    return onLink(chosen);
  }

  return (
    <Sheet
      tall
      title={t('journal.link')}
      onClose={onClose}
      footer={
        meeting && <Button tone="sand" label={t('journal.unlink')} onPress={() => link(null)} />
      }
    >
      <Loaded live={useLive(readLinkableMeetings, clientId, useNow())}>
        {({ meetings, people }) => (
          <List
            data={meetings}
            keyExtractor={({ id }) => id}
            ListEmptyComponent={<Hint>{t('calendar.empty')}</Hint>}
            renderItem={({ item }) => (
              <ListRow
                end={null}
                icon={
                  item.id === meeting?.id ? 'radio-button-on-outline' : 'radio-button-off-outline'
                }
                label={format.moment(item.start)}
                detail={name.meeting(item, people)}
                onPress={() => link(item)}
              />
            )}
          />
        )}
      </Loaded>
    </Sheet>
  );
}

export function MeetingLink(props: Props) {
  const { t, format } = useWords();
  const [open, setOpen] = useState(false);
  const label = props.meeting
    ? t('journal.linked', { when: format.moment(props.meeting.start) })
    : t('journal.link');
  return (
    <>
      <ListRow edits icon="calendar-outline" label={label} onPress={() => setOpen(true)} />
      {open && <MeetingPicker {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
