import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { meetingIcons } from '@/constants/meeting-types';
import { colors, layout, radii, space } from '@/constants/theme';
import { endOf } from '@/domain/calendar/meetings';
import type { Meeting } from '@/domain/records';
import { useWords } from '@/hooks/use-words';
import { openMeeting } from '@/lib/navigation';
import type { People } from '@/lib/queries/people';
import { Icon } from '../common/icon';
import { Column, Row } from '../common/layout';
import { Text } from '../common/text';
import { Touchable } from '../common/touchable';
import { PaymentChip } from './payment-chip';
import { StatusChip } from './status-chip';

type Props = {
  meeting: Meeting;
  people: People;
  /** In one client's list the date says more than the name. */
  byDate?: boolean;
  actions?: ReactNode;
  /** A control in place of the type's icon. */
  corner?: ReactNode;
};

export function MeetingRow({ meeting, people, byDate, actions, corner }: Props) {
  const { format, name } = useWords();
  const struck = meeting.status === 'cancelled';
  return (
    <View
      role="group"
      aria-label={`${format.time(meeting.start)} ${name.meeting(meeting, people)}`}
      style={styles.card}
    >
      <Touchable
        onPress={() => openMeeting(meeting)}
        style={[styles.main, Boolean(corner) && styles.besideCorner]}
      >
        <Column gap="none" style={styles.time}>
          <Text size="strong" ink="navy" struck={struck}>
            {format.time(meeting.start)}
          </Text>
          <Text size="detail" ink="muted">
            {format.time(endOf(meeting))}
          </Text>
        </Column>
        <Column gap="xs" fill>
          <Text size="strong" struck={struck}>
            {byDate ? format.date(meeting.start, 'weekday') : name.meeting(meeting, people)}
          </Text>
          <Row wrap gap="xs">
            <PaymentChip meeting={meeting} />
            {!(actions && meeting.status === 'held') && <StatusChip meeting={meeting} />}
          </Row>
        </Column>
        {!corner && <Icon name={meetingIcons[meeting.type]} size={20} ink="muted" />}
      </Touchable>
      {corner ? <View style={styles.corner}>{corner}</View> : null}
      {actions ? <Row style={styles.actions}>{actions}</Row> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, backgroundColor: colors.card },
  main: { flexDirection: 'row', gap: space.m, padding: 14, borderRadius: radii.card },
  besideCorner: { paddingRight: layout.touch + space.l },
  corner: { position: 'absolute', top: space.m, right: 10 },
  time: { minWidth: 44 },
  actions: { paddingHorizontal: 10, paddingBottom: 10, marginTop: -space.xs },
});
