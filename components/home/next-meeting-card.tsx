import type { Meeting } from '@/domain/records';
import { MINUTE, plusDays } from '@/domain/time/days';
import { dayAt } from '@/domain/time/zones';
import { useNow, useToday } from '@/hooks/use-now';
import { useTimeZone } from '@/hooks/use-practice';
import { useWords } from '@/hooks/use-words';
import { openMeeting } from '@/lib/navigation';
import type { People } from '@/lib/queries/people';
import { Chip } from '../common/chip';
import { Card, Column, Row } from '../common/layout';
import { Text } from '../common/text';
import { Touchable } from '../common/touchable';
import { MeetingLinks } from '../meetings/meeting-links';

export function NextMeetingCard({ meeting, people }: { meeting: Meeting; people: People }) {
  const { t, format, name } = useWords();
  const today = useToday();
  const day = dayAt(meeting.start, useTimeZone());
  const minutes = (meeting.start - useNow()) / MINUTE;

  function when() {
    if (minutes <= 0) return t('home.now');
    if (minutes <= 90) return t('home.inMinutes', { minutes: Math.ceil(minutes) });
    if (day === today) return t('home.laterToday');
    return day === plusDays(today, 1) ? t('home.tomorrow') : format.day(day, 'weekday');
  }

  const title = t('home.next');
  return (
    <Card role="region" aria-label={title}>
      <Touchable onPress={() => openMeeting(meeting)}>
        <Column gap="xs">
          <Row>
            <Text size="label" ink="muted" fill>
              {title}
            </Text>
            <Chip tone="sand" label={when()} />
          </Row>
          <Text size="title" ink="navy">
            {format.hours(meeting)}
          </Text>
          <Text size="heading">{name.meeting(meeting, people)}</Text>
        </Column>
      </Touchable>
      <MeetingLinks meeting={meeting} />
    </Card>
  );
}
