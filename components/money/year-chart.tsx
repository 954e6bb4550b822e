import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { colors, radii, space } from '@/constants/theme';
import { sumOf } from '@/domain/collections';
import type { Month } from '@/domain/time/days';
import { useLive } from '@/hooks/use-live';
import { useTimeZone } from '@/hooks/use-practice';
import { useWords } from '@/hooks/use-words';
import { readYearFlow } from '@/lib/queries/money';
import { Card, Row } from '../common/layout';
import { Loaded } from '../common/loaded';
import { Heading, Text } from '../common/text';
import { Touchable } from '../common/touchable';

const HEIGHT = 120;
const series = [
  { key: 'income', label: 'direction.income', color: colors.navy, x: '12%' },
  { key: 'spent', label: 'direction.expense', color: colors.ochre, x: '52%' },
] as const;

type Props = { last: Month; chosen: Month; onChoose(month: Month): void };

export default function YearChart({ last, chosen, onChoose }: Props) {
  const { t, format } = useWords();
  return (
    <Card>
      <Heading>{t('money.year')}</Heading>
      <Loaded live={useLive(readYearFlow, last, useTimeZone())}>
        {(months) => {
          const scale =
            HEIGHT / Math.max(1, ...months.flatMap(({ income, spent }) => [income, spent]));
          return (
            <>
              <Row gap="none">
                {months.map((flow) => (
                  <Touchable
                    key={flow.month}
                    repeats
                    aria-label={[
                      format.month(flow.month),
                      ...series.map(({ key, label }) => `${t(label)} ${format.money(flow[key])}`),
                    ].join(', ')}
                    onPress={() => onChoose(flow.month)}
                    style={[styles.month, flow.month === chosen && styles.chosen]}
                  >
                    <Svg width="100%" height={HEIGHT + 1}>
                      {series.map(({ key, color, x }) => (
                        <Rect
                          key={key}
                          x={x}
                          width="36%"
                          y={HEIGHT - flow[key] * scale}
                          height={flow[key] * scale}
                          rx={3}
                          fill={color}
                        />
                      ))}
                      <Rect y={HEIGHT} width="100%" height={1} fill={colors.outline} />
                    </Svg>
                    <Text size="caption" ink={flow.month === chosen ? 'navy' : 'muted'} center>
                      {format.pattern(`${flow.month}-01`, 'LLLLL')}
                    </Text>
                  </Touchable>
                ))}
              </Row>
              <Row wrap gap="m">
                {series.map(({ key, label, color }) => (
                  <Row key={key} gap="xs">
                    <View style={[styles.swatch, { backgroundColor: color }]} />
                    <Text size="small">
                      {t(label)} {format.money(sumOf(months, (flow) => flow[key]))}
                    </Text>
                  </Row>
                ))}
              </Row>
            </>
          );
        }}
      </Loaded>
    </Card>
  );
}

const styles = StyleSheet.create({
  month: { flex: 1, gap: space.xs, paddingVertical: space.xs, borderRadius: radii.small },
  chosen: { backgroundColor: colors.quiet },
  swatch: { width: 10, height: 10, borderRadius: 3 },
});
