import { StyleSheet } from 'react-native';
import { colors, layout, radii, space } from '@/constants/theme';
import { placesIn } from '@/domain/calendar/occurrences';
import { newSeries } from '@/domain/calendar/series';
import { present } from '@/domain/collections';
import type { Booking } from '@/domain/records';
import { DAY } from '@/domain/time/days';
import { useLive } from '@/hooks/use-live';
import { useTimeZone } from '@/hooks/use-practice';
import { useWords } from '@/hooks/use-words';
import { ask } from '@/lib/feedback';
import { readClashes } from '@/lib/queries/booking';
import { Icon } from '../common/icon';
import { Column } from '../common/layout';
import { Text } from '../common/text';
import { Touchable } from '../common/touchable';

type Props = { booking: Booking; ownId?: string };

function startsOf({ start, plan, repeat }: Booking) {
  if (!repeat) return [start];
  return [
    ...placesIn(newSeries('', start, plan, repeat, start), { start, end: start + 365 * DAY }),
  ].map((place) => place.start);
}

/** Warns, and never blocks. It keeps to two lines, to leave room for the form above a keyboard. */
export function ClashWarning({ booking, ownId }: Props) {
  const { t, format, name } = useWords();
  // For a series being edited, the scope question lists the clashes of each choice.
  const starts = ownId ? [booking.start] : startsOf(booking);
  const clashes = useLive(
    readClashes,
    { starts, durationMin: booking.plan.durationMin, ownIds: present([ownId]) },
    useTimeZone(),
  ).data;
  if (!clashes) return null;

  const { meetings, timeOff, people } = clashes;
  const [title, ...lines] = present([
    meetings.length > 0 &&
      (meetings.length > 1
        ? t('booking.overlaps', { count: meetings.length })
        : t('booking.overlap')),
    timeOff.length > 0 && t('booking.inTimeOff', { days: timeOff.map(format.days).join(', ') }),
    ...meetings.map(
      (meeting) =>
        `${format.date(meeting.start)}, ${format.hours(meeting)} · ${name.meeting(meeting, people)}`,
    ),
  ]);
  if (!title) return null;

  return (
    <Touchable
      aria-live="polite"
      onPress={() => ask({ title, lines, choices: [], cancelLabel: t('common.understood') })}
      style={styles.warning}
    >
      <Icon name="warning-outline" size={19} />
      <Column gap="none" fill>
        <Text size="label" ink="navy">
          {title}
        </Text>
        {lines[0] && (
          <Text size="detail" ink="navy" numberOfLines={1}>
            {lines[0]}
          </Text>
        )}
      </Column>
      {lines.length > 1 && <Icon name="chevron-forward-outline" size={18} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  warning: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    minHeight: layout.touch,
    paddingHorizontal: space.m,
    paddingVertical: 6,
    borderRadius: radii.control,
    backgroundColor: colors.sand,
  },
});
