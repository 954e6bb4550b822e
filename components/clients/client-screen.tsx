import { router } from 'expo-router';
import { useState } from 'react';
import { present } from '@/domain/collections';
import { summaryId } from '@/domain/ids';
import { contactLinks } from '@/domain/people/contacts';
import type { Meeting } from '@/domain/records';
import { useLive } from '@/hooks/use-live';
import { useNow } from '@/hooks/use-now';
import { useWords } from '@/hooks/use-words';
import { mayEdit } from '@/lib/editing';
import { newEntry, newMeeting } from '@/lib/navigation';
import { readClientCard, type ClientCard } from '@/lib/queries/clients';
import { Button } from '../common/button';
import { CardButton } from '../common/card-button';
import { EmptyState } from '../common/empty-state';
import { Folded } from '../common/folded';
import { Icon } from '../common/icon';
import { IconButton } from '../common/icon-button';
import { Card, Row } from '../common/layout';
import { LoadedScreen } from '../common/loaded';
import { Screen } from '../common/screen';
import { Segments } from '../common/segments';
import { Heading, Hint, Text } from '../common/text';
import { zoneName } from '../fields/zone-picker';
import { Excerpt } from '../journal/excerpt';
import { MeetingRow } from '../meetings/meeting-row';
import { BalanceCard } from './balance-card';
import { ClientEntries } from './client-entries';
import { ClientChips } from './client-row';
import { ContactRows } from './contact-rows';

const tabs = ['entries', 'meetings'] as const;

function ClientMeetings({ card: { coming, past, people } }: { card: ClientCard }) {
  const { t } = useWords();
  const group = (title: string, meetings: Meeting[]) =>
    meetings.length > 0 && (
      <>
        <Heading size="strong">{title}</Heading>
        <Folded items={meetings}>
          {(meeting) => <MeetingRow key={meeting.id} byDate meeting={meeting} people={people} />}
        </Folded>
      </>
    );
  return (
    <>
      {group(t('clients.coming'), coming)}
      {group(t('clients.past'), past)}
      {!coming.length && !past.length && (
        <EmptyState icon="calendar-clear-outline" title={t('calendar.empty')} />
      )}
    </>
  );
}

function Client({ card, pane }: { card: ClientCard; pane?: boolean }) {
  const { t, name, language } = useWords();
  const [tab, setTab] = useState<(typeof tabs)[number]>('entries');
  const { client, summary, sessionsHeld } = card;
  const title = name.person(client);

  return (
    <Screen
      root={pane}
      title={title}
      subtitle={present([
        client.alias !== title && client.alias,
        t('clients.sessions', { count: sessionsHeld }),
        client.timeZone && zoneName(client.timeZone, language),
      ]).join(' · ')}
      actions={
        <IconButton
          icon="pencil-outline"
          label={t('clients.edit')}
          onPress={() =>
            mayEdit({ evenWithoutAccess: true }) &&
            router.push({ pathname: '/client/edit', params: { id: client.id } })
          }
        />
      }
    >
      <ClientChips client={client} />
      <CardButton edits={!summary} onPress={() => newEntry(client.id, summaryId(client.id))}>
        <Row>
          <Icon name="pin-outline" size={18} />
          <Text size="label" ink="navy">
            {t('summary.title')}
          </Text>
        </Row>
        {summary?.body.trim() ? (
          <Excerpt text={summary.body} lines={8} />
        ) : (
          <Hint>{t('summary.empty')}</Hint>
        )}
      </CardButton>
      <Row wrap>
        <Button grow edits label={t('journal.new')} onPress={() => newEntry(client.id)} />
        <Button
          grow
          edits
          tone="sand"
          label={t('booking.book')}
          onPress={() => newMeeting({ client: client.id })}
        />
      </Row>
      <BalanceCard card={card} />
      {contactLinks(client).length > 0 && (
        <Card gap="xs">
          <ContactRows contacts={client} />
        </Card>
      )}
      <Segments
        label={t('calendar.view')}
        options={tabs}
        labelOf={(option) => t(`cardTab.${option}`)}
        value={tab}
        onChange={setTab}
      />
      {tab === 'entries' ? <ClientEntries card={card} /> : <ClientMeetings card={card} />}
    </Screen>
  );
}

export function ClientScreen({ id, pane }: { id: string; pane?: boolean }) {
  return (
    <LoadedScreen pane={pane} live={useLive(readClientCard, id, useNow())}>
      {(card) => <Client card={card} pane={pane} />}
    </LoadedScreen>
  );
}
