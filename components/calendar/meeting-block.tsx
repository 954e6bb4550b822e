import { StyleSheet } from 'react-native';
import { meetingIcons } from '@/constants/meeting-types';
import { colors, radii } from '@/constants/theme';
import { present } from '@/domain/collections';
import { initialsOf } from '@/domain/people/names';
import { useWords } from '@/hooks/use-words';
import { openMeeting } from '@/lib/navigation';
import type { People } from '@/lib/queries/people';
import { Icon } from '../common/icon';
import { Row } from '../common/layout';
import { Text } from '../common/text';
import { grounds, inkOn } from '../common/tones';
import { Touchable } from '../common/touchable';
import type { Block } from './day-layout';

export const HOUR_HEIGHT = 60;
export const offsetOf = (minutes: number) => (minutes / 60) * HOUR_HEIGHT;
const ROOM_FOR_NAME = 84;

type Props = { block: Block; people: People; columnWidth: number };

export function MeetingBlock({
  block: { meeting, from, to, lane, lanes },
  people,
  columnWidth,
}: Props) {
  const { t, format, name } = useWords();
  const struck = meeting.status === 'cancelled';
  const tone = struck ? 'quiet' : meeting.type === 'client' ? 'navy' : 'sand';
  const ink = inkOn[tone];
  const title = name.meeting(meeting, people);
  const roomy = columnWidth / lanes >= ROOM_FOR_NAME;
  const icon = <Icon name={meetingIcons[meeting.type]} size={14} ink={ink} />;

  return (
    <Touchable
      aria-label={present([
        `${format.hours(meeting)} ${title}`,
        struck && t('meeting.cancelled'),
      ]).join(', ')}
      onPress={() => openMeeting(meeting)}
      style={[
        styles.block,
        grounds[tone],
        roomy ? styles.roomy : styles.narrow,
        {
          top: offsetOf(from),
          height: offsetOf(to - from),
          left: `${(100 * lane) / lanes}%`,
          width: `${100 / lanes}%`,
        },
      ]}
    >
      <Text size={roomy ? 'label' : 'caption'} ink={ink} struck={struck} numberOfLines={1}>
        {roomy
          ? title
          : initialsOf(title)
              .slice(0, lanes > 1 ? 1 : 2)
              .join('')}
      </Text>
      {roomy ? (
        <Row gap="xs">
          {icon}
          <Text size="detail" ink={ink} numberOfLines={1}>
            {format.hours(meeting)}
          </Text>
          {meeting.status === 'held' && <Icon name="checkmark-outline" size={14} ink={ink} />}
        </Row>
      ) : (
        icon
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  block: {
    position: 'absolute',
    overflow: 'hidden',
    paddingTop: 3,
    borderRadius: radii.small,
    borderWidth: 1,
    borderColor: colors.card,
  },
  roomy: { paddingHorizontal: 6 },
  narrow: { alignItems: 'center', gap: 2 },
});
