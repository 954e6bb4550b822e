import { useState } from 'react';
import { sumOf } from '@/domain/collections';
import { plusDays } from '@/domain/time/days';
import { useLive } from '@/hooks/use-live';
import { useToday } from '@/hooks/use-now';
import { useTimeZone } from '@/hooks/use-practice';
import { useWords } from '@/hooks/use-words';
import { readHours } from '@/lib/queries/money';
import { copyText } from '@/lib/system';
import { RankedBars } from '../common/bars';
import { Button } from '../common/button';
import { EmptyState } from '../common/empty-state';
import { Card, Row } from '../common/layout';
import { Loaded } from '../common/loaded';
import { Screen } from '../common/screen';
import { Segments } from '../common/segments';
import { Text } from '../common/text';
import { DayField } from '../fields/date-fields';

export function HoursScreen() {
  const { t, format } = useWords();
  const today = useToday();
  const [from, setFrom] = useState(plusDays(today, -364));
  const [to, setTo] = useState(today);
  const [minutes, setMinutes] = useState(60);
  const live = useLive(readHours, { from, to }, minutes, useTimeZone());
  const unit = (length: number) => t('hours.unit', { minutes: length });
  const inHours = (hours: number) => t('common.hours', { hours: format.number(hours) });

  return (
    <Screen title={t('hours.title')} subtitle={t('hours.hint')}>
      <Row top>
        <DayField fill label={t('common.firstDay')} value={from} onChange={setFrom} />
        <DayField
          fill
          label={t('common.lastDay')}
          value={to}
          onChange={setTo}
          problem={to < from ? 'endsBeforeStart' : undefined}
        />
      </Row>
      <Segments
        label={t('hours.length')}
        options={[60, 45]}
        labelOf={unit}
        value={minutes}
        onChange={setMinutes}
      />
      <Loaded live={live}>
        {(types) => {
          if (!types.length)
            return (
              <EmptyState
                icon="ribbon-outline"
                title={t('hours.none')}
                text={t('hours.noneText')}
              />
            );
          const rows = types.map(({ type, count, hours }) => ({
            label: `${t(`meetingType.${type}`)}, ${t('common.meetings', { count })}`,
            value: inHours(hours),
            size: hours,
          }));
          const total = t('hours.total', { hours: inHours(sumOf(types, ({ hours }) => hours)) });
          const period = [from, to].map((day) => format.pattern(day, 'dd.MM.yyyy')).join(' – ');
          const report = [
            `${t('hours.title')}, ${period}`,
            unit(minutes),
            ...rows.map(({ label, value }) => `${label}: ${value}`),
            total,
          ];
          return (
            <>
              <Card>
                <Text size="figure" ink="navy">
                  {total}
                </Text>
                <RankedBars rows={rows} />
              </Card>
              <Button
                icon="copy-outline"
                label={t('common.copy')}
                onPress={() => copyText(report.join('\n'))}
              />
            </>
          );
        }}
      </Loaded>
    </Screen>
  );
}
