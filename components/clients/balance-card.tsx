import { router } from 'expo-router';
import type { Package } from '@/domain/records';
import { useBulkQuestions } from '@/hooks/use-bulk-questions';
import { useMeetingMarks } from '@/hooks/use-meeting-marks';
import { useWords } from '@/hooks/use-words';
import { act } from '@/lib/editing';
import { confirmDanger } from '@/lib/feedback';
import type { ClientCard } from '@/lib/queries/clients';
import { Bar } from '../common/bars';
import { Button } from '../common/button';
import { IconButton } from '../common/icon-button';
import { Card, Column, Row } from '../common/layout';
import { Hint, Text } from '../common/text';

function PackageLine({ bought }: { bought: Package }) {
  const { t, format } = useWords();
  const { preview, listed } = useBulkQuestions();
  const left = bought.size - bought.spent;
  const label = t('package.delete');

  async function remove() {
    const action = { type: 'package.delete', id: bought.id } as const;
    const agreed = await confirmDanger({
      title: `${label}?`,
      text: t('package.deleteText'),
      lines: await listed((await preview(action))?.changes.map(({ meeting }) => meeting) ?? []),
      label: t('common.delete'),
    });
    if (agreed) await act(action);
  }

  return (
    <Row gap="xs">
      <Column fill>
        <Bar
          label={t('package.line', {
            date: format.day(bought.paidOn),
            amount: format.money(bought.amount),
          })}
          value={t('package.left', { left, size: bought.size })}
          share={left / bought.size}
        />
      </Column>
      <IconButton edits icon="trash-outline" label={label} onPress={remove} />
    </Row>
  );
}

export function BalanceCard({ card: { client, balance, debt, packages } }: { card: ClientCard }) {
  const { t, format, name } = useWords();
  const { settleDebt } = useMeetingMarks();
  const amount = format.money(Math.abs(balance));
  const params = { client: client.id };

  return (
    <Card>
      <Row wrap>
        <Column gap="none" fill>
          <Hint>{t('balance.title')}</Hint>
          <Text size="heading" ink={balance < 0 ? 'danger' : balance > 0 ? 'success' : 'navy'}>
            {balance < 0
              ? t('balance.owes', { amount })
              : balance > 0
                ? t('balance.prepaid', { amount })
                : t('balance.even')}
          </Text>
          {debt && debt.amount !== -balance && (
            <Hint>{t('balance.unpaid', { amount: format.money(debt.amount) })}</Hint>
          )}
        </Column>
        {debt && (
          <Button
            small
            edits
            label={t('money.settle')}
            onPress={() => settleDebt(debt, name.person(client))}
          />
        )}
      </Row>
      {packages
        .filter((bought, index) => bought.spent < bought.size || index === packages.length - 1)
        .map((bought) => (
          <PackageLine key={bought.id} bought={bought} />
        ))}
      <Row wrap gap="xs">
        <Button
          small
          grow
          edits
          tone="quiet"
          label={t('package.new')}
          onPress={() => router.push({ pathname: '/client/package', params })}
        />
        <Button
          small
          grow
          edits
          tone="quiet"
          label={t('price.title')}
          onPress={() => router.push({ pathname: '/money/price', params })}
        />
      </Row>
    </Card>
  );
}
