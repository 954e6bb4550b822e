import { useTranslation } from 'react-i18next';
import { payableCharges } from '@/domain/money/charges';
import type { Meeting } from '@/domain/records';
import { newMeeting, openJournalOf, openMeeting } from '@/lib/navigation';
import type { Today } from '@/lib/queries/home';
import { TimeOffNotice } from '../calendar/time-off-notice';
import { Button } from '../common/button';
import { EmptyState } from '../common/empty-state';
import { IconButton } from '../common/icon-button';
import { Heading } from '../common/text';
import { HeldButton, PaidButton } from '../meetings/mark-buttons';
import { MeetingRow } from '../meetings/meeting-row';
import { NextMeetingCard } from './next-meeting-card';

function DayRow({ meeting, people }: { meeting: Meeting; people: Today['people'] }) {
  const { t } = useTranslation();
  if (meeting.status === 'cancelled') return <MeetingRow meeting={meeting} people={people} />;
  const [charge, ...others] = payableCharges(meeting);
  const marks = (
    <>
      <HeldButton grow meeting={meeting} />
      {others.length > 0 ? (
        <Button
          small
          grow
          tone="quiet"
          icon="list-outline"
          label={t('home.whoPaid')}
          onPress={() => openMeeting(meeting)}
        />
      ) : (
        charge && <PaidButton grow charge={charge} />
      )}
    </>
  );
  const note = (
    <IconButton
      tone="sand"
      icon="create-outline"
      label={t('home.note')}
      onPress={() => openJournalOf(meeting)}
    />
  );
  return <MeetingRow meeting={meeting} people={people} actions={marks} corner={note} />;
}

export function DayList({ today: { next, meetings, people, timeOff } }: { today: Today }) {
  const { t } = useTranslation();
  return (
    <>
      {next && <NextMeetingCard meeting={next} people={people} />}
      {timeOff.map((range) => (
        <TimeOffNotice key={range.id} timeOff={range} />
      ))}
      {meetings.length ? (
        <Heading>{t('home.day')}</Heading>
      ) : (
        <EmptyState icon="cafe-outline" title={t('home.empty')}>
          <Button small edits tone="sand" label={t('booking.book')} onPress={() => newMeeting()} />
        </EmptyState>
      )}
      {meetings.map((meeting) => (
        <DayRow key={meeting.id} meeting={meeting} people={people} />
      ))}
    </>
  );
}
