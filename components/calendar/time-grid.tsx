import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, layout, radii, space } from '@/constants/theme';
import { daysOf, includesDay, type Day } from '@/domain/time/days';
import { wallTime } from '@/domain/time/zones';
import { useNow, useToday } from '@/hooks/use-now';
import { useTimeZone } from '@/hooks/use-practice';
import { useWords } from '@/hooks/use-words';
import { clockTime } from '@/lib/i18n/formats';
import { newMeeting } from '@/lib/navigation';
import type { Schedule } from '@/lib/queries/calendar';
import { Row } from '../common/layout';
import { Text } from '../common/text';
import { Touchable } from '../common/touchable';
import { layOutDay } from './day-layout';
import { HOUR_HEIGHT, MeetingBlock, offsetOf } from './meeting-block';

const HOURS = Array.from({ length: 24 }, (_, hour) => hour * 60);
const GUTTER = 44;
const WORKDAY_BEGINS = 8.75 * 60;
const SHOWN_BEFORE_NOW = 3 * 60;

function FreeHours({ day }: { day: Day }) {
  const { t, format } = useWords();
  const label = t('calendar.slot', { day: format.day(day, 'long') });
  return HOURS.map((minutes) => (
    <Touchable
      key={minutes}
      edits
      // A week of them would be 168 stops, and "+" books from a keyboard.
      tabIndex={-1}
      aria-label={`${label} ${clockTime(minutes)}`}
      onPress={() => newMeeting({ day, minutes: String(minutes) })}
      style={styles.hour}
    />
  ));
}

function NowLine() {
  const { minutes } = wallTime(useNow(), useTimeZone());
  return <View style={[styles.now, { top: offsetOf(minutes) }]} />;
}

type Props = { schedule: Schedule; onOpenDay(day: Day): void };

export function TimeGrid({
  schedule: { days: range, meetings, people, timeOff },
  onOpenDay,
}: Props) {
  const { format } = useWords();
  const timeZone = useTimeZone();
  const today = useToday();
  const scroller = useRef<ScrollView>(null);
  const [width, setWidth] = useState(useWindowDimensions().width);
  const days = daysOf(range);
  const columns = days.map((day) => layOutDay(meetings, day, timeZone));
  const [openedAt] = useState(() => wallTime(Date.now(), timeZone).minutes);
  const earliest = Math.min(WORKDAY_BEGINS, ...columns.flat().map(({ from }) => from - 15));
  const firstShown =
    days.join() === today ? Math.max(earliest, openedAt - SHOWN_BEFORE_NOW) : earliest;

  useEffect(
    () => scroller.current?.scrollTo({ y: offsetOf(Math.max(0, firstShown)), animated: false }),
    [firstShown],
  );

  return (
    <View style={styles.card} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {days.length > 1 && (
        <Row gap="none" style={styles.heads}>
          {days.map((day, index) => (
            <Touchable
              key={index}
              aria-label={format.day(day, 'full')}
              onPress={() => onOpenDay(day)}
              style={[styles.head, day === today && styles.today]}
            >
              <Text size="caption" ink={day === today ? 'navy' : 'muted'}>
                {format.pattern(day, 'EEEEEE')}
              </Text>
              <Text size="strong" ink="navy">
                {Number(day.slice(8))}
              </Text>
            </Touchable>
          ))}
        </Row>
      )}
      <ScrollView
        ref={scroller}
        tabIndex={0}
        contentOffset={{ x: 0, y: offsetOf(firstShown) }}
        contentContainerStyle={styles.grid}
      >
        <View aria-hidden style={styles.gutter}>
          {HOURS.map((minutes) => (
            <Text
              key={minutes}
              size="caption"
              ink="muted"
              center
              maxFontSizeMultiplier={1.1}
              style={styles.clock}
            >
              {clockTime(minutes)}
            </Text>
          ))}
        </View>
        {days.map((day, index) => (
          <View
            key={index}
            style={[styles.column, timeOff.some((away) => includesDay(away, day)) && styles.away]}
          >
            <FreeHours day={day} />
            {columns[index]!.map((block) => (
              <MeetingBlock
                key={block.meeting.id}
                block={block}
                people={people}
                columnWidth={(width - GUTTER) / days.length}
              />
            ))}
            {day === today && <NowLine />}
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    marginBottom: space.m,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  heads: {
    paddingLeft: GUTTER,
    paddingVertical: space.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
  head: {
    flex: 1,
    minHeight: layout.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  today: { backgroundColor: colors.sand },
  grid: { flexDirection: 'row', paddingTop: space.m },
  gutter: { width: GUTTER, marginTop: -space.s },
  clock: { height: HOUR_HEIGHT },
  column: { flex: 1, borderLeftWidth: 1, borderLeftColor: colors.hairline },
  away: { backgroundColor: colors.hairline },
  hour: { height: HOUR_HEIGHT, borderTopWidth: 1, borderTopColor: colors.hairline },
  now: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 2,
    backgroundColor: colors.danger,
    pointerEvents: 'none',
  },
});
