import { router } from 'expo-router';
import { groupBy, present } from '@/domain/collections';
import { totalOf, type Spending } from '@/domain/money/totals';
import { useWords } from '@/hooks/use-words';
import { openMeeting } from '@/lib/navigation';
import type { MonthOfMoney } from '@/lib/queries/money';
import { RankedBars } from '../common/bars';
import { Button } from '../common/button';
import { Folded } from '../common/folded';
import { Card } from '../common/layout';
import { ListRow } from '../common/list-row';
import { Heading, Hint } from '../common/text';
import { MoneyFigure } from './money-line';

export function SpendingCards({
  money: { spending, categories, people },
  onAdd,
}: {
  money: MonthOfMoney;
  onAdd(): void;
}) {
  const { t, format, name } = useWords();
  const categoryOf = (id: string | null) => name.category(categories.get(id ?? ''));

  const line = (item: Spending) => (
    <ListRow
      key={item.id}
      edits={'expense' in item}
      label={'expense' in item ? categoryOf(item.categoryId) : name.meeting(item.meeting, people)}
      detail={present([
        format.day(item.date),
        'expense' in item ? name.remark(item.expense.note) : t('money.paidMeeting'),
      ]).join(' · ')}
      end={<MoneyFigure amount={item.amount} />}
      onPress={() =>
        'expense' in item
          ? router.push({ pathname: '/money/expense', params: { id: item.id } })
          : openMeeting(item.meeting)
      }
    />
  );

  return (
    <>
      <Card gap="s">
        <Heading>{t('money.expenses')}</Heading>
        {!spending.length && <Hint>{t('money.noExpenses')}</Hint>}
        <Folded items={spending} first={8}>
          {line}
        </Folded>
        <Button
          small
          edits
          tone="sand"
          icon="add-outline"
          label={t('money.addExpense')}
          onPress={onAdd}
        />
      </Card>
      {spending.length > 0 && (
        <Card>
          <Heading>{t('money.byCategory')}</Heading>
          <RankedBars
            rows={[...groupBy(spending, ({ categoryId }) => categoryId)].map(([id, own]) => ({
              label: categoryOf(id),
              value: format.money(totalOf(own)),
              size: totalOf(own),
            }))}
          />
        </Card>
      )}
    </>
  );
}
