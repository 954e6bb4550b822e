import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { groupBy } from '@/domain/collections';
import type { LooseEnd } from '@/domain/loose-ends';
import { useLive } from '@/hooks/use-live';
import { useMeetingMarks } from '@/hooks/use-meeting-marks';
import { useNow } from '@/hooks/use-now';
import { usePractice } from '@/hooks/use-practice';
import { useWords } from '@/hooks/use-words';
import { act, setPreferences } from '@/lib/editing';
import { newMeeting, openClient, openJournalOf, openMeeting } from '@/lib/navigation';
import { readLooseEnds } from '@/lib/queries/home';
import type { People } from '@/lib/queries/people';
import { Button } from '../common/button';
import { Chip } from '../common/chip';
import { Folded } from '../common/folded';
import { Icon } from '../common/icon';
import { IconButton } from '../common/icon-button';
import { Card, Column, Row } from '../common/layout';
import { ListRow } from '../common/list-row';
import { Loaded } from '../common/loaded';
import { Text } from '../common/text';

function LooseEndRow({ end, people }: { end: LooseEnd; people: People }) {
  const { t, format, name } = useWords();
  const { toggleHeld, settleDebt } = useMeetingMarks();
  const clientId = 'debt' in end ? end.debt.clientId : 'clientId' in end ? end.clientId : null;
  const who = 'meeting' in end ? name.meeting(end.meeting, people) : name.client(clientId, people);

  function parts() {
    switch (end.kind) {
      case 'unmarked':
        return {
          detail: format.moment(end.meeting.start),
          label: t('meeting.held'),
          settle: () => toggleHeld(end.meeting),
        };
      case 'noNote':
        return {
          detail: format.moment(end.meeting.start),
          label: t('home.write'),
          settle: () => openJournalOf(end.meeting),
        };
      case 'debt':
        return {
          detail: format.money(end.debt.amount),
          label: t('money.settle'),
          settle: () => settleDebt(end.debt, who),
        };
      case 'package':
        return {
          detail: t('package.leftOnly', { left: end.left }),
          label: t('package.renew'),
          settle: () =>
            router.push({ pathname: '/client/package', params: { client: end.clientId } }),
        };
      case 'unbooked':
        return { label: t('home.book'), settle: () => newMeeting({ client: end.clientId }) };
    }
  }

  function open() {
    if (clientId) openClient(clientId);
    else
      openMeeting(
        'meeting' in end
          ? end.meeting
          : (end as Extract<LooseEnd, { kind: 'debt' }>).debt.charges[0]!.meeting,
      );
  }

  const { detail, label, settle } = parts();
  const dismissal = { type: 'looseEnd.dismiss', key: end.key, dismissed: true } as const;
  return (
    <Row gap="none" role="group" aria-label={`${t(`looseEnd.${end.kind}`)}: ${who}`}>
      <ListRow fill end={null} label={who} detail={detail} onPress={open} />
      <Button small edits tone="quiet" label={label} onPress={settle} />
      <IconButton
        icon="close-outline"
        label={t('home.dismiss')}
        onPress={() =>
          act(dismissal, { text: t('home.dismissed'), undo: { ...dismissal, dismissed: false } })
        }
        style={styles.dismiss}
      />
    </Row>
  );
}

export function LooseEnds() {
  const { t } = useWords();
  const open = Boolean(usePractice().preferences.looseEndsOpen);
  return (
    <Loaded live={useLive(readLooseEnds, useNow())}>
      {({ ends, people }) =>
        ends.length > 0 && (
          <Card style={styles.card}>
            <ListRow
              repeats
              aria-expanded={open}
              icon="checkmark-done-outline"
              label={t('home.looseEnds')}
              end={
                <>
                  <Chip label={String(ends.length)} />
                  <Icon
                    name={open ? 'chevron-up-outline' : 'chevron-down-outline'}
                    size={18}
                    ink="muted"
                  />
                </>
              }
              onPress={() => setPreferences({ looseEndsOpen: !open })}
            />
            {open &&
              [...groupBy(ends, ({ kind }) => kind)].map(([kind, group]) => (
                <Column key={kind} gap="s">
                  <Text size="label" ink="muted">
                    {t(`looseEnd.${kind}`)}
                  </Text>
                  <Folded items={group}>
                    {(end) => <LooseEndRow key={end.key} end={end} people={people} />}
                  </Folded>
                </Column>
              ))}
          </Card>
        )
      }
    </Loaded>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 10 }, dismiss: { marginRight: -12 } });
