import { useTranslation } from 'react-i18next';
import type { Day } from '@/domain/time/days';
import { useLive } from '@/hooks/use-live';
import { useTimeZone } from '@/hooks/use-practice';
import { useWords } from '@/hooks/use-words';
import { capitalized } from '@/lib/i18n/formats';
import { newMeeting } from '@/lib/navigation';
import { readSchedule } from '@/lib/queries/calendar';
import { Button } from '../common/button';
import { EmptyState } from '../common/empty-state';
import { Loaded } from '../common/loaded';
import { Heading } from '../common/text';
import { MeetingRow } from '../meetings/meeting-row';
import { TimeOffNotice } from './time-off-notice';

export function NothingBooked({ day }: { day: Day }) {
  const { t } = useTranslation();
  return (
    <EmptyState icon="calendar-clear-outline" title={t('calendar.empty')}>
      <Button
        small
        edits
        tone="sand"
        label={t('booking.book')}
        onPress={() => newMeeting({ day })}
      />
    </EmptyState>
  );
}

export function DayMeetings({ day }: { day: Day }) {
  const { format } = useWords();
  return (
    <Loaded live={useLive(readSchedule, { from: day, to: day }, useTimeZone())}>
      {({ days, meetings, people, timeOff }) => (
        <>
          <Heading>{capitalized(format.day(days.from, 'full'))}</Heading>
          {timeOff.map((away) => (
            <TimeOffNotice key={away.id} timeOff={away} />
          ))}
          {meetings.map((meeting) => (
            <MeetingRow key={meeting.id} meeting={meeting} people={people} />
          ))}
          {!meetings.length && <NothingBooked day={day} />}
        </>
      )}
    </Loaded>
  );
}
