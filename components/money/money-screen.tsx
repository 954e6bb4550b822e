import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { colors, space } from '@/constants/theme';
import { paymentStates } from '@/domain/money/charges';
import { monthOf, plusMonths, type Month } from '@/domain/time/days';
import { useLive } from '@/hooks/use-live';
import { useToday } from '@/hooks/use-now';
import { usePractice } from '@/hooks/use-practice';
import { useWords } from '@/hooks/use-words';
import { readMoney, type MonthOfMoney } from '@/lib/queries/money';
import { Icon } from '../common/icon';
import { Card, Column, Row, TwoColumns } from '../common/layout';
import { ListRow } from '../common/list-row';
import { Loaded } from '../common/loaded';
import { onDemand } from '../common/on-demand';
import { Screen } from '../common/screen';
import { Stepper } from '../common/stepper';
import { Text } from '../common/text';
import { HeaderActions } from '../shell/header-actions';
import { DebtsCard } from './debts-card';
import { MoneyFigure, MoneyLine } from './money-line';
import { SpendingCards } from './spending-cards';

const YearChart = onDemand('chart', () => import('./year-chart'));

function TotalsCard({
  money: { totals, earlierDebt },
  month,
}: {
  money: MonthOfMoney;
  month: Month;
}) {
  const { t, format } = useWords();
  return (
    <Card gap="xs" role="region" aria-label={t('money.totals')}>
      {paymentStates.map((state) => (
        <ListRow
          key={state}
          label={t(`payment.${state}`)}
          detail={
            state === 'unpaid' && earlierDebt
              ? `${t('money.earlierDebt')}: ${format.money(earlierDebt)}`
              : undefined
          }
          end={
            <>
              <MoneyFigure {...totals[state]} owed={state === 'unpaid'} />
              <Icon name="chevron-forward-outline" size={18} ink="muted" />
            </>
          }
          onPress={() =>
            router.push({ pathname: '/money/meetings', params: { month, payment: state } })
          }
        />
      ))}
      <Column gap="s" style={styles.sum}>
        <MoneyLine label={t('money.expenses')} amount={totals.spent} />
        <Row>
          <Text size="heading" fill>
            {t('money.net')}
          </Text>
          <Text size="figure" ink={totals.net < 0 ? 'danger' : 'navy'}>
            {format.money(totals.net)}
          </Text>
        </Row>
      </Column>
    </Card>
  );
}

export function MoneyScreen() {
  const { t, format } = useWords();
  const { timeZone, taxEnabled } = usePractice().settings;
  const today = useToday();
  const current = monthOf(today);
  const [picked, setMonth] = useState<Month | null>(null);
  const month = picked ?? current;
  const money = useLive(readMoney, month, timeZone);
  const addExpense = () =>
    router.push({
      pathname: '/money/expense',
      params: { day: month === current ? today : `${month}-01` },
    });
  const withinLastYear = month <= current && month > plusMonths(current, -12);

  const tools = (
    <Card gap="xs">
      {taxEnabled && (
        <ListRow
          icon="receipt-outline"
          label={t('tax.title')}
          onPress={() => router.push('/money/tax')}
        />
      )}
      <ListRow
        icon="ribbon-outline"
        label={t('hours.title')}
        onPress={() => router.push('/money/hours')}
      />
      <ListRow
        edits
        icon="pricetag-outline"
        label={t('price.title')}
        onPress={() => router.push('/money/price')}
      />
      <ListRow
        icon="folder-outline"
        label={t('categories.title')}
        onPress={() => router.push('/money/categories')}
      />
    </Card>
  );

  return (
    <Screen
      root
      title={t('tabs.money')}
      actions={<HeaderActions addLabel={t('money.newExpense')} onAdd={addExpense} />}
    >
      <Loaded live={money}>
        {(data) => (
          <TwoColumns
            main={
              <>
                <Stepper
                  label={format.month(month)}
                  onStep={(step) => setMonth(plusMonths(month, step))}
                />
                <TotalsCard money={data} month={month} />
                <SpendingCards money={data} onAdd={addExpense} />
              </>
            }
            side={
              <>
                <DebtsCard money={data} />

                <YearChart
                  last={withinLastYear ? current : month}
                  chosen={month}
                  onChoose={setMonth}
                />

                {tools}
              </>
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  sum: {
    marginTop: space.xs,
    paddingTop: space.m,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
});
