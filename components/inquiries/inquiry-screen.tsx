import { useState } from 'react';
import { contactsIn } from '@/domain/people/contacts';
import type { Client, Inquiry } from '@/domain/records';
import { useLive } from '@/hooks/use-live';
import { usePractice } from '@/hooks/use-practice';
import { useWords } from '@/hooks/use-words';
import { deleteWithUndo } from '@/lib/deleting';
import { act, mayEdit } from '@/lib/editing';
import { goBack, newMeeting, openClient } from '@/lib/navigation';
import { readInquiry } from '@/lib/queries/inquiries';
import { ContactRows } from '../clients/contact-rows';
import { Button } from '../common/button';
import { Chip } from '../common/chip';
import { IconButton } from '../common/icon-button';
import { Card, Row } from '../common/layout';
import { LoadedScreen } from '../common/loaded';
import { Notice } from '../common/notice';
import { Screen } from '../common/screen';
import { Text } from '../common/text';

const statusTones = { new: 'sand', contacted: 'quiet', client_created: 'success' } as const;

function Message({ text }: { text: string }) {
  const { t } = useWords();
  const { discreet } = usePractice().preferences;
  const [asked, setAsked] = useState(false);
  if (asked || !discreet) return <Text selectable>{text}</Text>;
  return (
    <Button
      small
      tone="quiet"
      icon="eye-outline"
      label={t('inquiries.showMessage')}
      onPress={() => setAsked(true)}
    />
  );
}

function NextSteps({
  inquiry: { id, status },
  client,
}: {
  inquiry: Inquiry;
  client: Client | null;
}) {
  const { t, name } = useWords();
  if (status === 'client_created')
    return (
      client && <Button label={t('inquiries.openClient')} onPress={() => openClient(client.id)} />
    );
  return (
    <>
      {client && (
        <Notice
          icon="person-circle-outline"
          text={t('inquiries.known', { name: name.person(client) })}
        >
          <Button
            small
            edits
            label={t('inquiries.useKnown')}
            onPress={() => newMeeting({ inquiry: id, client: client.id })}
          />
        </Notice>
      )}
      <Button edits label={t('inquiries.convert')} onPress={() => newMeeting({ inquiry: id })} />
      <Button
        edits
        tone="sand"
        label={status === 'new' ? t('inquiries.markContacted') : t('inquiries.markNew')}
        onPress={() =>
          act({ type: 'inquiry.mark', id, status: status === 'new' ? 'contacted' : 'new' })
        }
      />
    </>
  );
}

export function InquiryScreen({ id, onLeavePane }: { id: string; onLeavePane?(): void }) {
  const { t, format, name } = useWords();

  async function remove() {
    if (!mayEdit({ evenWithoutAccess: true })) return;
    await deleteWithUndo({ type: 'inquiry.delete', id }, t('inquiries.deleted'));
    (onLeavePane ?? goBack)();
  }

  return (
    <LoadedScreen pane={Boolean(onLeavePane)} live={useLive(readInquiry, id)}>
      {({ inquiry, client }) => (
        <Screen
          root={Boolean(onLeavePane)}
          title={name.person(inquiry)}
          subtitle={`${format.moment(inquiry.receivedAt)} · ${inquiry.source === 'page' ? t('inquiries.fromPage') : t('inquiries.byHand')}`}
          actions={
            <IconButton icon="trash-outline" label={t('inquiries.delete')} onPress={remove} />
          }
        >
          <Card>
            <Row>
              <Chip
                tone={statusTones[inquiry.status]}
                label={t(`inquiryStatus.${inquiry.status}`)}
              />
            </Row>
            {inquiry.message ? <Message text={inquiry.message} /> : null}
            <ContactRows contacts={contactsIn(inquiry.contact)} />
          </Card>
          <NextSteps inquiry={inquiry} client={client} />
        </Screen>
      )}
    </LoadedScreen>
  );
}
