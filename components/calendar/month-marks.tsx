import { StyleSheet, View } from 'react-native';
import { colors, radii } from '@/constants/theme';
import { groupBy, present } from '@/domain/collections';
import { includesDay, monthGrid, monthOf, type Day } from '@/domain/time/days';
import { dayAt } from '@/domain/time/zones';
import { useLive } from '@/hooks/use-live';
import { useTimeZone } from '@/hooks/use-practice';
import { useWords } from '@/hooks/use-words';
import { readSchedule } from '@/lib/queries/calendar';
import { Icon } from '../common/icon';
import { MonthGrid } from '../common/month-grid';

const MOST_MARKS = 5;

/** A month with a dot for each client meeting and a hollow square for each other one. */
export function MonthMarks({ chosen, onChoose }: { chosen: Day; onChoose(day: Day): void }) {
  const { t } = useWords();
  const timeZone = useTimeZone();
  const month = monthOf(chosen);
  const { meetings = [], timeOff = [] } =
    useLive(readSchedule, monthGrid(month), timeZone).data ?? {};
  const byDay = groupBy(
    meetings.filter(({ status }) => status !== 'cancelled'),
    ({ start }) => dayAt(start, timeZone),
  );

  function marksOf(day: Day) {
    const own = byDay.get(day) ?? [];
    const away = timeOff.some((range) => includesDay(range, day));
    return {
      spoken: present([
        own.length > 0 && t('common.meetings', { count: own.length }),
        away && t('timeOff.title'),
      ]).join(', '),
      marks: (
        <View style={styles.marks}>
          {away && <Icon name="airplane-outline" size={12} ink="muted" />}
          {own.slice(0, away ? 2 : MOST_MARKS).map(({ id, type }) => (
            <View key={id} style={type === 'client' ? styles.dot : styles.square} />
          ))}
        </View>
      ),
    };
  }

  return <MonthGrid month={month} chosen={chosen} onChoose={onChoose} marksOf={marksOf} />;
}

const styles = StyleSheet.create({
  marks: { height: 12, flexDirection: 'row', alignItems: 'center', gap: 2 },
  dot: { width: 5, height: 5, borderRadius: radii.round, backgroundColor: colors.navy },
  square: { width: 6, height: 6, borderWidth: 1.5, borderColor: colors.ochre },
});
