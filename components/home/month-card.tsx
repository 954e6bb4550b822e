import { router } from 'expo-router';
import { paymentStates } from '@/domain/money/charges';
import { monthOf } from '@/domain/time/days';
import { useLive } from '@/hooks/use-live';
import { useToday } from '@/hooks/use-now';
import { useTimeZone } from '@/hooks/use-practice';
import { useWords } from '@/hooks/use-words';
import { readMonthSummary } from '@/lib/queries/home';
import { CardButton } from '../common/card-button';
import { Icon } from '../common/icon';
import { Row } from '../common/layout';
import { Loaded } from '../common/loaded';
import { Text } from '../common/text';
import { MoneyLine } from '../money/money-line';

export function MonthCard() {
  const { t, format } = useWords();
  const month = monthOf(useToday());
  return (
    <Loaded live={useLive(readMonthSummary, month, useTimeZone())}>
      {({ totals, earlierDebt }) => (
        <CardButton onPress={() => router.navigate('/money')}>
          <Row>
            <Text size="heading" fill>
              {format.month(month)}
            </Text>
            <Icon name="chevron-forward-outline" size={18} ink="muted" />
          </Row>
          {paymentStates.map((state) => (
            <MoneyLine
              key={state}
              label={t(`payment.${state}`)}
              {...totals[state]}
              owed={state === 'unpaid'}
            />
          ))}
          {earlierDebt > 0 && (
            <MoneyLine owed label={t('money.earlierDebt')} amount={earlierDebt} />
          )}
          <MoneyLine label={t('money.net')} amount={totals.net} />
        </CardButton>
      )}
    </Loaded>
  );
}
