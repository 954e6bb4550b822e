import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, layout, radii } from '@/constants/theme';
import { chunks, present } from '@/domain/collections';
import { daysOf, monthGrid, monthOf, type Day, type Month } from '@/domain/time/days';
import { useToday } from '@/hooks/use-now';
import { useWords } from '@/hooks/use-words';
import { Row } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

type Props = {
  month: Month;
  chosen: Day;
  onChoose(day: Day): void;
  marksOf?(day: Day): { marks: ReactNode; spoken: string };
};

export function MonthGrid({ month, chosen, onChoose, marksOf }: Props) {
  const { format } = useWords();
  const today = useToday();
  const weeks = chunks(daysOf(monthGrid(month)), 7);

  return (
    <View style={styles.grid}>
      <Row gap="none" aria-hidden style={styles.weekdays}>
        {weeks[0]!.map((day) => (
          <Text key={day} size="caption" ink="muted" fill center>
            {format.pattern(day, 'EEEEEE')}
          </Text>
        ))}
      </Row>
      {weeks.map((week, row) => (
        <Row key={row} gap="none">
          {week.map((day, column) => {
            const extra = marksOf?.(day);
            return (
              <Touchable
                key={column}
                repeats
                aria-label={present([format.pattern(day, 'd MMMM yyyy'), extra?.spoken]).join(', ')}
                onPress={() => onChoose(day)}
                style={[
                  styles.day,
                  extra && styles.marked,
                  day === today && styles.today,
                  day === chosen && styles.chosen,
                ]}
              >
                <Text
                  size={day === chosen ? 'strong' : 'body'}
                  ink={day === chosen ? 'navy' : monthOf(day) === month ? 'text' : 'muted'}
                >
                  {Number(day.slice(8))}
                </Text>
                {extra?.marks}
              </Touchable>
            );
          })}
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { padding: 4, borderRadius: radii.card, backgroundColor: colors.card },
  weekdays: { paddingVertical: 8 },
  day: {
    flex: 1,
    minHeight: layout.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 1.5,
    borderColor: colors.clear,
  },
  marked: { minHeight: 50 },
  today: { borderColor: colors.navy },
  chosen: { backgroundColor: colors.sand },
});
