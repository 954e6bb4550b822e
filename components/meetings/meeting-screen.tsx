import { router } from 'expo-router';
import { meetingIcons } from '@/constants/meeting-types';
import { targetOf } from '@/domain/actions';
import { placeAt } from '@/domain/calendar/occurrences';
import { present, unique } from '@/domain/collections';
import { payableCharges } from '@/domain/money/charges';
import { wallTime } from '@/domain/time/zones';
import { useLive } from '@/hooks/use-live';
import { useTimeZone } from '@/hooks/use-practice';
import { useWords, type Words } from '@/hooks/use-words';
import { act } from '@/lib/editing';
import { confirmDanger } from '@/lib/feedback';
import { capitalized } from '@/lib/i18n/formats';
import { goBack, newMeeting, openClient } from '@/lib/navigation';
import { readMeeting, type MeetingDetail } from '@/lib/queries/calendar';
import { meetingKey } from '@/lib/queries/meetings';
import { copyText } from '@/lib/system';
import { Button } from '../common/button';
import { Icon } from '../common/icon';
import { Card, Row, TwoColumns } from '../common/layout';
import { ListRow } from '../common/list-row';
import { LoadedScreen } from '../common/loaded';
import { Screen } from '../common/screen';
import { Hint, Text } from '../common/text';
import { zoneName } from '../fields/zone-picker';
import { CancelButton } from './cancel-button';
import { ClientTime } from './client-time';
import { HeldButton } from './mark-buttons';
import { MeetingLinks } from './meeting-links';
import { PaymentsCard } from './payments-card';
import { ruleInWords } from './rule-in-words';
import { StatusChip } from './status-chip';

function reminderText(
  { t, format, language }: Words,
  { meeting, people }: MeetingDetail,
  ownZone: string,
) {
  const { start, videoLink, clientIds } = meeting;
  const zones = unique(clientIds.map((id) => people.get(id)?.timeZone ?? ownZone));
  const when = zones
    .map(
      (zone) =>
        `${format.date(start, 'full', zone)}, ${format.time(start, zone)} (${zoneName(zone, language)})`,
    )
    .join('; ');
  return present([t('meeting.reminder', { when }), videoLink]).join('\n');
}

function CancelledActions({ meeting, entries }: MeetingDetail) {
  const { t } = useWords();
  const target = targetOf(meeting);
  const { day, minutes } = wallTime(meeting.start, useTimeZone());
  const label = t('meeting.remove');
  async function remove() {
    if (
      (await confirmDanger({ title: `${label}?`, label: t('common.remove') })) &&
      (await act({ type: 'meeting.remove', target }))
    )
      goBack();
  }
  return (
    <>
      <Button
        edits
        tone="sand"
        icon="arrow-undo-outline"
        label={t('meeting.restore')}
        onPress={() => act({ type: 'meeting.restore', target })}
      />
      <Button
        edits
        tone="quiet"
        icon="add-outline"
        label={t('meeting.bookInstead')}
        onPress={() => newMeeting({ day, minutes: String(minutes) })}
      />
      {!entries.length && !payableCharges(meeting).length && (
        <Button edits tone="danger" icon="trash-outline" label={label} onPress={remove} />
      )}
    </>
  );
}

function Meeting({ detail }: { detail: MeetingDetail }) {
  const words = useWords();
  const { t, format, name } = words;
  const timeZone = useTimeZone();
  const { meeting, series, people, packages } = detail;
  const key = meetingKey(meeting);
  const place = series && placeAt(series, meeting.occurrence!.slot);

  const about = (
    <Card>
      <Row wrap>
        <Text size="figure" ink="navy" struck={meeting.status === 'cancelled'}>
          {format.hours(meeting)}
        </Text>
        {meeting.status !== 'held' && <StatusChip meeting={meeting} />}
      </Row>
      <ClientTime start={meeting.start} clientIds={meeting.clientIds} people={people} />
      <Row>
        <Icon name={meetingIcons[meeting.type]} size={18} ink="muted" />
        <Hint>
          {t(`meetingType.${meeting.type}`)} ·{' '}
          {t('common.minutes', { minutes: meeting.durationMin })}
        </Hint>
      </Row>
      {place && (
        <Row top>
          <Icon name="repeat-outline" size={18} ink="muted" />
          <Hint>
            {ruleInWords(words, wallTime(place.start, timeZone), {
              interval: place.rule.interval,
              end: series.end,
            })}
          </Hint>
        </Row>
      )}
      <MeetingLinks meeting={meeting} />
      {meeting.status !== 'cancelled' && <HeldButton meeting={meeting} />}
    </Card>
  );

  const actions = (
    <>
      <Card gap="xs">
        <ListRow
          edits
          icon="calendar-outline"
          label={t('meeting.edit')}
          onPress={() => router.push({ pathname: '/meeting/edit', params: { meeting: key } })}
        />
        {!place && (
          <ListRow
            edits
            icon="add-circle-outline"
            label={t('meeting.bookNext')}
            onPress={() => newMeeting({ like: key })}
          />
        )}
        {meeting.status === 'scheduled' && meeting.clientIds.length > 0 && (
          <ListRow
            icon="copy-outline"
            end={null}
            label={t('meeting.copyReminder')}
            onPress={() => copyText(reminderText(words, detail, timeZone))}
          />
        )}
        {present(meeting.clientIds.map((id) => people.get(id))).map((client) => (
          <ListRow
            key={client.id}
            icon="person-circle-outline"
            label={name.person(client)}
            onPress={() => openClient(client.id)}
          />
        ))}
      </Card>
      {meeting.status === 'scheduled' && <CancelButton meeting={meeting} series={series} />}
      {meeting.status === 'cancelled' && <CancelledActions {...detail} />}
    </>
  );

  return (
    <Screen
      spread
      title={name.meeting(meeting, people)}
      subtitle={capitalized(format.date(meeting.start, 'full'))}
    >
      <TwoColumns
        main={
          <>
            {about}
            <PaymentsCard meeting={meeting} people={people} packages={packages} />
          </>
        }
        side={actions}
      />
    </Screen>
  );
}

export function MeetingScreen({ address }: { address: string }) {
  return (
    <LoadedScreen live={useLive(readMeeting, address)}>
      {(detail) => <Meeting detail={detail} />}
    </LoadedScreen>
  );
}
