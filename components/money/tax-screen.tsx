import { router } from 'expo-router';
import { useState } from 'react';
import { present, groupBy } from '@/domain/collections';
import { limits } from '@/domain/limits';
import { taxEstimate, type Income } from '@/domain/money/tax';
import { monthOf, yearOf } from '@/domain/time/days';
import { useLive } from '@/hooks/use-live';
import { useToday } from '@/hooks/use-now';
import { usePractice } from '@/hooks/use-practice';
import { useWords } from '@/hooks/use-words';
import { act } from '@/lib/editing';
import { openClient, openMeeting } from '@/lib/navigation';
import { readIncome } from '@/lib/queries/money';
import type { People } from '@/lib/queries/people';
import { Bar } from '../common/bars';
import { Button } from '../common/button';
import { Folded } from '../common/folded';
import { IconButton } from '../common/icon-button';
import { Card, Row, TwoColumns } from '../common/layout';
import { ListRow } from '../common/list-row';
import { Loaded } from '../common/loaded';
import { Screen } from '../common/screen';
import { Stepper } from '../common/stepper';
import { Heading, Hint, Text } from '../common/text';
import { MarkButton } from '../meetings/mark-buttons';
import { MoneyLine } from './money-line';

function YearCards({ income }: { income: Income[] }) {
  const { t, format } = useWords();
  const { settings } = usePractice();
  const { total, untilLimit, tax } = taxEstimate(income, settings);
  const figures = {
    limit: format.money(settings.taxLimit),
    amount: format.money(Math.abs(untilLimit)),
  };
  return (
    <>
      <Card>
        <Bar
          label={t('tax.income')}
          value={format.money(total)}
          share={total / settings.taxLimit}
          alarming={untilLimit < 0}
        />
        <Hint>{untilLimit < 0 ? t('tax.over', figures) : t('tax.under', figures)}</Hint>
        <MoneyLine
          label={t('tax.estimate', { rate: format.plainAmount(settings.taxRate) })}
          amount={tax}
        />
        <Hint>{t('tax.disclaimer')}</Hint>
      </Card>
      {income.length > 0 && (
        <Card gap="s">
          <Heading>{t('tax.byMonth')}</Heading>
          {[...groupBy(income, ({ paidOn }) => monthOf(paidOn))].map(([month, own]) => {
            const estimate = taxEstimate(own, settings);
            return (
              <Row key={month}>
                <Text size="small" fill>
                  {format.month(month)}
                </Text>
                <Text size="label" ink="navy">
                  {format.money(estimate.total)} · {format.money(estimate.tax)}
                </Text>
              </Row>
            );
          })}
        </Card>
      )}
    </>
  );
}

function MissingReceipts({ missing, people }: { missing: Income[]; people: People }) {
  const { t, format, name } = useWords();

  function mark(incomes: Income[]) {
    const action = {
      type: 'receipt.mark',
      incomes: incomes.slice(0, limits.bulkRows).map(({ id, payer }) => ({ id, payer })),
      issued: true,
    } as const;
    return act(action, { text: t('tax.marked'), undo: { ...action, issued: false } });
  }

  return (
    <Card gap="s">
      <Heading>{t('tax.missing', { missing: missing.length })}</Heading>
      {!missing.length && <Hint>{t('tax.allIssued')}</Hint>}
      <Folded items={missing} first={10}>
        {(income) => (
          <Row key={`${income.id} ${income.payer}`}>
            <ListRow
              fill
              end={null}
              label={
                income.clientId || !income.meeting
                  ? name.client(income.clientId, people)
                  : name.meeting(income.meeting, people)
              }
              detail={present([
                format.day(income.paidOn),
                format.money(income.amount),
                !income.meeting && t('package.word'),
              ]).join(' · ')}
              onPress={() =>
                income.meeting ? openMeeting(income.meeting) : openClient(income.clientId!)
              }
            />
            <MarkButton label={t('tax.issued')} on={false} onPress={() => mark([income])} />
          </Row>
        )}
      </Folded>
      {missing.length > 1 && (
        <Button small edits tone="sand" label={t('tax.markAll')} onPress={() => mark(missing)} />
      )}
    </Card>
  );
}

export function TaxScreen() {
  const { t } = useWords();
  const [year, setYear] = useState(yearOf(useToday()));
  return (
    <Screen
      spread
      title={t('tax.title')}
      actions={
        <IconButton
          icon="options-outline"
          label={t('tax.settings')}
          onPress={() => router.push('/settings/tax')}
        />
      }
    >
      <Loaded live={useLive(readIncome, year)}>
        {({ income, people }) => (
          <TwoColumns
            main={
              <>
                <Stepper label={String(year)} onStep={(step) => setYear(year + step)} />
                <YearCards income={income} />
              </>
            }
            side={
              <MissingReceipts
                missing={income.filter(({ receiptIssued }) => !receiptIssued)}
                people={people}
              />
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}
