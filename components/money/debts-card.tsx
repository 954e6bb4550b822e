import { useMeetingMarks } from '@/hooks/use-meeting-marks';
import { useWords } from '@/hooks/use-words';
import type { MonthOfMoney } from '@/lib/queries/money';
import { Folded } from '../common/folded';
import { Card } from '../common/layout';
import { ListRow } from '../common/list-row';
import { Heading, Hint } from '../common/text';
import { MoneyFigure } from './money-line';

export function DebtsCard({ money: { debts, people } }: { money: MonthOfMoney }) {
  const { t, format, name } = useWords();
  const { settleDebt } = useMeetingMarks();
  return (
    <Card gap="s">
      <Heading>{t('money.debts')}</Heading>
      {!debts.length && <Hint>{t('money.noDebts')}</Hint>}
      <Folded items={debts}>
        {(debt) => (
          <ListRow
            key={String(debt.clientId)}
            label={name.client(debt.clientId, people)}
            detail={t('money.debtSince', {
              meetings: t('common.meetings', { count: debt.charges.length }),
              date: format.date(debt.charges[0]!.meeting.start),
            })}
            end={<MoneyFigure owed amount={debt.amount} />}
            onPress={() => settleDebt(debt, name.client(debt.clientId, people))}
          />
        )}
      </Folded>
    </Card>
  );
}
